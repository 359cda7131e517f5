import { act, render, screen } from '@testing-library/react-native';
import * as SecureStore from 'expo-secure-store';
import { Platform } from 'react-native';
import App from '../App';
import { signedOut } from '../src/api/events';
import { navigator } from '../src/services/navigator';
import { store } from '../src/store';
import { serve, SESSION, USER } from './support/fake-server';
import {
  fire,
  press,
  pressText,
  sees,
  seesButton,
  settle,
  startApp,
} from './support/signed-in-app';

jest.useFakeTimers();

const type = (label, text) =>
  fire(screen.getByLabelText(label), 'changeText', text);

test('signing in keeps the tokens in secure storage, and loads the feed from the dev computer', async () => {
  const calls = serve({
    'GET /installation': { currency: 'USD' },
    'POST /sessions': SESSION,
    'GET /me': USER,
  });
  store.dispatch(signedOut());
  render(<App />);
  await settle();
  await type('Email', 'lender@example.com');
  await type('Password', 'a sample password');
  await press('Sign in');

  expect(JSON.parse(await SecureStore.getItemAsync('tokens'))).toEqual({
    sessionToken: 'first',
    refreshToken: 'refresh',
  });
  expect(JSON.stringify(store.getState())).not.toContain('"first"');
  expect(calls.find(({ route }) => route === 'GET /items')).toMatchObject({
    baseURL: 'http://computer.test:4000/api',
    headers: { Authorization: 'Bearer first' },
  });
  seesButton('My location · 25 km');
});

test('the pin picker has a map, except in an Android build with no key', async () => {
  await startApp();
  await press('My items');
  await press('Upload item');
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
      latitudeDelta: 0.015,
      longitudeDelta: 0.015,
    });
  }
  await press('Confirm');
  sees('Pinned, 1.4 km from home');
});

test('Item detail, the request form and the other tabs draw', async () => {
  await startApp();
  await pressText('Sample kayak');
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
