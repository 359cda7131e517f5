import { act, fireEvent, render, screen } from '@testing-library/react-native';
import * as SecureStore from 'expo-secure-store';
import { Platform } from 'react-native';
import App from '../App';
import { navigator } from '../src/navigation/navigator';
import { store } from '../src/store';
import { serve, SESSION, USER } from './support/fake-server';

jest.useFakeTimers();

const LISTED = {
  id: 'item',
  title: 'Sample kayak',
  category: 'water',
  price: 900,
  priceUnit: 'hour',
  cardUrl: '/media/a-card.webp',
  ratingCount: 0,
};
const ITEM = {
  ...LISTED,
  ownerId: 'other',
  owner: USER,
  lat: 51.5,
  lng: -0.1,
  photos: [{ url: '/media/a.jpg' }],
  unavailablePeriods: [],
};

// Effects run when an act ends, and each round of them can start another call.
async function settle() {
  for (let round = 0; round < 5; round += 1)
    await act(() => jest.advanceTimersByTimeAsync(150));
}

async function fire(element, ...event) {
  await act(async () => void fireEvent(element, ...event));
  await settle();
}

const press = (label) => fire(screen.getByLabelText(label), 'press');
const type = (label, text) =>
  fire(screen.getByLabelText(label), 'changeText', text);
const sees = (text) => expect(screen.getByText(text)).toBeOnTheScreen();

let calls;
const callTo = (route) => calls.find((call) => call.route === route);

beforeEach(async () => {
  calls = serve({
    'GET /installation': { currency: 'USD' },
    'POST /sessions': SESSION,
    'GET /me': USER,
    'GET /items': { items: [{ ...LISTED, distanceKm: 1.2 }], nextCursor: null },
    'GET /items/item': ITEM,
  });
  const signedIn = Boolean(store.getState().session.user);
  render(<App />);
  await settle();
  if (!signedIn) {
    await type('Email', 'lender@example.com');
    await type('Password', 'a sample password');
    await press('Sign in');
  }
  sees('Sample kayak');
});

async function openUpload() {
  await press('My items');
  await press('Upload item');
}

test('signing in keeps the tokens in secure storage, and loads the feed from the dev computer', async () => {
  expect(JSON.parse(await SecureStore.getItemAsync('tokens'))).toEqual({
    sessionToken: 'first',
    refreshToken: 'refresh',
  });
  expect(JSON.stringify(store.getState())).not.toContain('"first"');
  expect(callTo('GET /items')).toMatchObject({
    baseURL: 'http://computer.test:4000/api',
    headers: { Authorization: 'Bearer first' },
  });
  sees('My location · 25 km');
});

test('the pin picker has a map, except in an Android build with no key', async () => {
  await openUpload();
  await press('Location: Home area');
  if (Platform.OS === 'android') {
    sees('No map in this build');
    await press('Use my position');
    sees('Chosen: 51.5000, -0.1200');
  } else {
    await fire(screen.getByTestId('map'), 'touchStart');
    await fire(screen.getByTestId('map'), 'regionChangeComplete', {
      latitude: 51.5,
      longitude: -0.12,
    });
  }
  await press('Confirm');
  sees('Pinned, 1.4 km from home');
});

test('Item detail, the request form and the other tabs draw', async () => {
  await fire(screen.getByText('Sample kayak'), 'press');
  sees('Insured for both of you');
  await press('Request');
  await press('One hour more');
  sees('Send request · $20.70');

  for (const [tab, text] of [
    ['Bookings', 'Nothing borrowed yet'],
    ['Inbox', 'No chats yet'],
    ['Profile', 'Member since'],
  ]) {
    act(() => navigator.navigate('Tabs', { screen: tab }, { pop: true }));
    await settle();
    sees(text);
  }
});
