import { act, screen } from '@testing-library/react-native';
import {
  AppState,
  DeviceEventEmitter,
  KeyboardAvoidingView,
  Platform,
  ScrollView,
  StyleSheet,
} from 'react-native';
import { navigator } from '../src/services/navigator';
import { activeRental, USER } from './support/fake-server';
import { FakeWebSocket } from './support/fake-websocket';
import {
  fire,
  press,
  sees,
  seesNo,
  settle,
  startApp,
} from './support/signed-in-app';

// Here Socket.IO and NetInfo are the real libraries, over a stand-in link and native module.
jest.mock('socket.io-client', () => jest.requireActual('socket.io-client'));
jest.mock('ws', () => ({
  WebSocket: require('./support/fake-websocket').FakeWebSocket,
}));
jest.mock('@react-native-community/netinfo', () => {
  Object.assign(require('react-native').NativeModules.RNCNetInfo, {
    configure() {},
    getCurrentState: async () => ({ type: 'wifi', isConnected: true }),
  });
  return jest.requireActual('@react-native-community/netinfo');
});

jest.useFakeTimers();

const HEALTH = { 'GET /health': { status: 'ok' } };

const isIos = Platform.OS === 'ios';

// Only Android's native side says whether the internet is reachable.
const network = (type, details) => ({
  type,
  isConnected: true,
  details,
  ...(!isIos && { isInternetReachable: true }),
});
const wifi = (ipAddress, strength) => network('wifi', { ipAddress, strength });
const HOME_WIFI = wifi('192.168.1.20', 90);
const MOBILE_DATA = network('cellular', { cellularGeneration: '4g' });

const chatId = 'chat';
let stored, readUpTo;

function keep(fields) {
  const position = stored.length + 1;
  const sentAt = new Date().toISOString();
  stored.unshift({ id: `m${position}`, chatId, position, sentAt, ...fields });
  return stored[0];
}

const otherSays = (body) => keep({ authorId: 'other', clientId: body, body });

FakeWebSocket.onEvent = (event, payload) => {
  if (event === 'message:send') return keep({ ...payload, authorId: USER.id });
  readUpTo = payload.position ?? stored.length;
  return { chatId };
};

const link = () => FakeWebSocket.opened.at(-1);

// About a second passes, which is far less than any of the socket's own timeouts.
async function happen(event) {
  await act(async () => void event());
  await settle();
}

const device = (...event) => happen(() => DeviceEventEmitter.emit(...event));
const joinNetwork = (state) => device('netInfo.networkStatusDidChange', state);

const page = () => screen.UNSAFE_getAllByType(KeyboardAvoidingView).at(-1);

const layOut = (view, { height }) =>
  happen(() =>
    view.props.onLayout({
      persist() {},
      nativeEvent: { layout: { x: 0, y: 0, width: 390, height } },
    }),
  );

async function moveApp(...states) {
  const { calls, results } = AppState.addEventListener.mock;
  for (const state of states.filter((each) => isIos || each !== 'inactive')) {
    AppState.currentState = state;
    const listening = calls.filter(
      (_, index) => results[index].value.remove.mock.calls.length === 0,
    );
    await happen(() => listening.forEach(([, listener]) => listener(state)));
  }
}

async function send(text) {
  await fire(screen.getByLabelText('Message'), 'changeText', text);
  await press('Send');
}

beforeEach(async () => {
  [stored, readUpTo] = [[], 0];
  otherSays('Hello');
  AppState.currentState = 'active';
  const routes = {
    ...HEALTH,
    [`GET /chats/${chatId}`]: { unreadCount: 1, lastMessage: stored[0] },
    [`GET /chats/${chatId}/messages`]: () => ({ items: [...stored] }),
    [`GET /bookings/${chatId}`]: activeRental(chatId),
  };
  await startApp({ routes });
  await joinNetwork(HOME_WIFI);
  await happen(() => navigator.navigate('Chat', { id: chatId }));
  await layOut(page().findByType(ScrollView), { height: 600 });
  sees('Hello');
});

test.each([
  ['mobile data', MOBILE_DATA],
  ['another Wi-Fi network', wifi('10.0.0.7', 90)],
])(
  'on a change to %s, chat goes on at once in both directions',
  async (_, next) => {
    link().dead = true;
    otherSays('Where are you?');
    await send('At the gate');
    await joinNetwork(next);
    sees('Where are you?');
    expect(stored.map(({ body }) => body)).toEqual([
      'At the gate',
      'Where are you?',
      'Hello',
    ]);
    seesNo(/Sending/);
  },
);

test('a weaker signal, or a system dialog over the app, leaves the socket alone', async () => {
  const before = link();
  await joinNetwork(wifi(HOME_WIFI.details.ipAddress, 40));
  await moveApp('inactive', 'active');
  expect([link(), before.dead]).toEqual([before, false]);
});

test('on resume, a socket that the system froze is replaced', async () => {
  await moveApp('inactive', 'background');
  link().dead = true;
  otherSays('Where are you?');
  await moveApp('inactive', 'active');
  sees('Where are you?');
});

test('a message that arrives in the background is read only on resume', async () => {
  await moveApp('inactive', 'background');
  const event = ['message:new', otherSays('Where are you?')];
  await happen(() => link().push(`42${JSON.stringify(event)}`));
  sees('Where are you?');
  expect(readUpTo).toBe(1);
  await moveApp('inactive', 'active');
  expect(readUpTo).toBe(2);
});

test('the box stays above the keyboard, which Send leaves open and a drag on the thread closes', async () => {
  const [width, height, keyboardHeight] = [390, 844, 336];
  const pageView = () => page().find(({ type }) => type === 'View');
  const roomBelow = () =>
    StyleSheet.flatten(pageView().props.style).paddingBottom;
  const keyboard = (change, covered) =>
    device(`keyboard${isIos ? 'Will' : 'Did'}${change}`, {
      duration: isIos ? 250 : 0,
      easing: 'keyboard',
      endCoordinates: {
        screenX: 0,
        screenY: height - covered,
        width,
        height: covered,
      },
    });
  await layOut(pageView(), { height });

  await keyboard('Show', keyboardHeight);
  const box = screen.getByLabelText('Message');
  expect(page().findAll((each) => each === box)).toHaveLength(1);
  expect(roomBelow()).toBe(keyboardHeight);

  // A box that was replaced or disabled would lose the focus, and the keyboard with it.
  await send('At the gate');
  expect(box).toBeOnTheScreen();
  expect(box).toBeEnabled();
  expect(box).toHaveDisplayValue('');
  const thread = page().findByType(ScrollView).props;
  expect(thread.keyboardDismissMode).toBe('on-drag');
  expect(thread.keyboardShouldPersistTaps).toBe('handled');

  await keyboard('Hide', 0);
  expect(roomBelow()).toBe(0);
});
