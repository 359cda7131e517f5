import { act, fireEvent, render, screen } from '@testing-library/react-native';
import { Image } from 'expo-image';
import {
  BackHandler,
  DeviceEventEmitter,
  Linking,
  Platform,
} from 'react-native';
import App from '../App';
import { accountCalls } from '../src/api/accounts';
import { sessionExpired, signedOut } from '../src/api/events';
import { navigator } from '../src/services/navigator';
import { store } from '../src/store';
import { serve, SESSION, USER } from './support/fake-server';

jest.useFakeTimers();

// Effects run when an act ends, and each round of them can start another call.
async function after(step) {
  await act(async () => void step?.());
  for (let round = 0; round < 5; round += 1)
    await act(() => jest.advanceTimersByTimeAsync(100));
}

const fire = (label, ...event) =>
  after(() => fireEvent(screen.getByLabelText(label), ...event));
const signIn = () =>
  after(() => store.dispatch(accountCalls.endpoints.signIn.initiate({})));
const goTo = (name) => after(() => navigator.navigate(name));
const current = () => navigator.getCurrentRoute();

const isAndroid = Platform.OS === 'android';
const systemBack = () =>
  after(() => DeviceEventEmitter.emit('hardwareBackPress'));
// An iPhone has no Back key, so there the screen's own control does the same.
const back = (label = 'Back') =>
  isAndroid ? systemBack() : fire(label, 'press');

async function launch(url = null) {
  Linking.getInitialURL.mockResolvedValue(url);
  render(<App />);
  await after();
}

beforeEach(() => {
  const never = () => new Promise(() => {});
  serve({
    'GET /installation': { currency: 'USD' },
    'POST /sessions': SESSION,
    'GET /me': USER,
    'GET /items/kayak': never,
    'GET /bookings/rental': never,
  });
  jest.spyOn(Image, 'clearDiskCache').mockReset().mockResolvedValue(true);
  jest.spyOn(Image, 'clearMemoryCache').mockReset().mockResolvedValue(true);
  store.dispatch(signedOut());
});

describe('a link from a cold start', () => {
  test.each([
    ['nearlend://items/kayak', 'ItemDetail', 'kayak'],
    ['nearlend://bookings/rental', 'BookingDetail', 'rental'],
  ])('%s opens its screen, with the feed behind it', async (url, name, id) => {
    await signIn();
    await launch(url);
    expect(current()).toMatchObject({ name, params: { id } });
    await back();
    expect(current().name).toBe('Feed');
  });

  test('that leads nowhere opens the feed', async () => {
    await signIn();
    await launch('nearlend://no/such/screen');
    expect(current().name).toBe('Feed');
  });

  test('waits for a sign-in, and goes with it, as the cached photos do', async () => {
    await launch('nearlend://items/kayak');
    await signIn();
    expect(current().name).toBe('ItemDetail');
    await after(() => store.dispatch(sessionExpired()));
    expect(Image.clearDiskCache).toHaveBeenCalledTimes(1);
    expect(Image.clearMemoryCache).toHaveBeenCalledTimes(1);
    await signIn();
    expect(current().name).toBe('Feed');
  });
});

test('Back asks about unsaved changes, closes the question, and only from the feed leaves the app', async () => {
  const exitApp = jest.spyOn(BackHandler, 'exitApp').mockImplementation();
  await signIn();
  await launch();
  await goTo('EditProfile');
  await fire('Display name', 'changeText', 'Sample rename');
  await back();
  expect(screen.getByText('Discard your changes?')).toBeOnTheScreen();
  await back('Close');
  expect(screen.queryByText('Discard your changes?')).toBeNull();
  expect(screen.getByDisplayValue('Sample rename')).toBeOnTheScreen();

  await back();
  await fire('Discard', 'press');
  expect([current().name, exitApp.mock.calls.length]).toEqual(['Feed', 0]);
  await systemBack();
  expect(exitApp).toHaveBeenCalledTimes(isAndroid ? 1 : 0);
});

test('a question that opens under the finger is shielded there for a moment', async () => {
  const shield = () =>
    screen.queryByTestId('tap-shield', { includeHiddenElements: true });
  await signIn();
  await launch('nearlend://profile');
  await fire('Sign out', 'press', { nativeEvent: { pageX: 200, pageY: 700 } });
  expect(shield()).toHaveStyle({ left: 176, top: 676, width: 48, height: 48 });
  await after();
  expect(shield()).toBeNull();
});
