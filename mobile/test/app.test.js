import {
  act,
  fireEvent,
  render,
  screen,
  waitFor,
} from '@testing-library/react-native';
import * as ImagePicker from 'expo-image-picker';
import * as SecureStore from 'expo-secure-store';
import { Platform } from 'react-native';
import App from '../App';
import { navigator } from '../src/navigation/navigator';
import { discardDraft } from '../src/services/listing/publish';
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
const SLOW = { timeout: 20_000 };

const press = async (name, role = 'button') =>
  fireEvent.press(await screen.findByRole(role, { name }, SLOW));
const sees = async (text) =>
  expect(await screen.findByText(text, {}, SLOW)).toBeOnTheScreen();
const type = (label, text) =>
  fireEvent.changeText(screen.getByLabelText(label), text);

let calls;
const callTo = (route) => calls.find((call) => call.route === route);

beforeEach(async () => {
  calls = serve({
    'GET /installation': { currency: 'USD' },
    'POST /sessions': SESSION,
    'GET /me': USER,
    'GET /items': { items: [{ ...LISTED, distanceKm: 1.2 }], nextCursor: null },
    'GET /items/item': ITEM,
    'POST /media': { url: '/media/new.jpg' },
    'POST /items': { id: 'new', ownerId: USER.id },
  });
  const signedIn = Boolean(store.getState().session.user);
  await store.dispatch(discardDraft(`${USER.id}/new`));
  render(<App />);
  if (!signedIn) {
    await screen.findByLabelText('Email', {}, SLOW);
    type('Email', 'lender@example.com');
    type('Password', 'a sample password');
    await press('Sign in');
  }
  await sees('Sample kayak');
});

async function openUpload() {
  await press('My items', 'tab');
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
  await sees('My location · 25 km');
});

test('a HEIC photo goes up as a 1600 px JPEG file part, and the item is published', async () => {
  ImagePicker.launchImageLibraryAsync.mockResolvedValue({
    assets: [{ uri: 'file:///cache/IMG_1.HEIC' }],
  });
  await openUpload();
  await press(/from the gallery/);
  await screen.findByLabelText('Photo 1, cover, uploaded', {}, SLOW);
  const { data, headers } = callTo('POST /media');
  expect(headers['Content-Type']).toBe('multipart/form-data');
  expect(data.getParts()).toMatchObject([
    { fieldName: 'purpose', string: 'item' },
    {
      fieldName: 'file',
      uri: 'file:///cache/1200x1600.jpg',
      name: 'photo.jpg',
      type: 'image/jpeg',
    },
  ]);

  type('Title', 'Cordless drill');
  type('Price', '12,50');
  await press('Publish');
  await sees(/^Published/);
  expect(JSON.parse(callTo('POST /items').data)).toMatchObject({
    category: 'tools',
    price: 1250,
    photoUrls: ['/media/new.jpg'],
    lat: 51.5,
  });
  expect(callTo('POST /items').headers['Idempotency-Key']).toMatch(
    /^[\da-f-]{36}$/,
  );
});

test('denied camera and gallery permission each say what to do', async () => {
  ImagePicker.requestCameraPermissionsAsync.mockResolvedValue({
    granted: false,
  });
  ImagePicker.launchImageLibraryAsync.mockRejectedValue(
    Object.assign(new Error('Rejected'), {
      code: 'ERR_USER_REJECTED_PERMISSIONS',
    }),
  );
  await openUpload();
  await press(/with the camera/);
  await sees(/may not use the camera. Allow it in Settings/);
  expect(ImagePicker.launchCameraAsync).not.toHaveBeenCalled();
  await press(/from the gallery/);
  await sees(/may not open your photos. Allow it in Settings/);
});

test('a photo taken while the system ended the app joins the draft, and a PNG stays one', async () => {
  ImagePicker.getPendingResultAsync.mockResolvedValueOnce({
    assets: [{ uri: 'file:///cache/shot.png' }],
  });
  await openUpload();
  await waitFor(
    () =>
      expect(callTo('POST /media').data.getParts()[1].type).toBe('image/png'),
    SLOW,
  );
});

test('the pin picker has a map, except in an Android build with no key', async () => {
  await openUpload();
  await press('Location: Home area');
  if (Platform.OS === 'android') {
    await sees('No map in this build');
    await press('Use my position');
    await sees('Chosen: 51.5000, -0.1200');
  } else {
    fireEvent(await screen.findByTestId('map'), 'regionChangeComplete', {
      latitude: 51.5,
      longitude: -0.12,
    });
  }
  await press('Confirm');
  await sees('Pinned, 1.4 km from home');
});

test('Item detail, the request form and the other tabs draw', async () => {
  await press(/Sample kayak/, 'link');
  await sees('Insured for both of you');
  await press('Request');
  await press('One hour more');
  await sees('Send request · $20.70');

  for (const [tab, text] of [
    ['Bookings', 'Nothing borrowed yet'],
    ['Inbox', 'No chats yet'],
    ['Profile', 'Member since'],
  ]) {
    act(() => navigator.navigate('Tabs', { screen: tab }, { pop: true }));
    await sees(text);
  }
});
