import { screen } from '@testing-library/react-native';
import Constants from 'expo-constants';
import { Linking, Platform } from 'react-native';
import MapView from 'react-native-maps';
import { phone, resetPhone } from './support/expo-location';
import {
  fire,
  leaveAndReturn,
  press,
  pressText,
  sees,
  seesButton,
  seesNo,
  startApp,
  wait,
} from './support/signed-in-app';

jest.useFakeTimers();

const ANDROID = Platform.OS === 'android';
const NO_HOME = { homeLat: null, homeLng: null };
const animateToRegion = jest.spyOn(MapView.prototype, 'animateToRegion');

beforeEach(() => {
  resetPhone();
  Constants.executionEnvironment = 'storeClient';
});

const map = () => screen.getByTestId('map');
const mapSettles = (latitude, longitude, degrees) =>
  fire(map(), 'regionChangeComplete', {
    latitude,
    longitude,
    latitudeDelta: degrees,
    longitudeDelta: degrees,
  });

async function gesture(...region) {
  await fire(map(), 'touchStart');
  await mapSettles(...region);
}

async function openPinPicker(user) {
  await startApp({ user });
  await press('My items');
  await press('Upload item');
  await press(/^Location/);
}

describe('a pin', () => {
  test.each([
    ['an exact fix', {}, /^Pinned/],
    ['a rough one', { satelliteMetres: 2000 }, /^Your position is only approx/],
  ])('is offered in one tap with no home area: %s', async (_, state, text) => {
    Object.assign(phone, state);
    await startApp({ user: NO_HOME });
    await press('My items');
    await press('Upload item');
    await press('It is here, where I am');
    sees(text);
  });

  test('takes a fix from the satellites, and not the feed’s rough one', async () => {
    await openPinPicker(NO_HOME);
    await press('Confirm');
    sees(/^Move the map to the place/);
    await press('Use my position');
    await press('Confirm');
    sees('Pinned');
  });

  test.each([
    ['approximate permission', { permission: 'approximate' }],
    ['no satellites in sight', { satelliteMetres: 2000 }],
    ['no word on its accuracy', { satelliteMetres: null }],
  ])('must be placed by hand after a fix with %s', async (_, state) => {
    Object.assign(phone, state);
    await openPinPicker();
    await press('Use my position');
    await mapSettles(51.5, -0.12, 0.015);
    await press('Confirm');
    sees(/^Your position is only approximate/);

    await gesture(51.5, -0.13, 0.015);
    await press('Confirm');
    sees('Pinned, 2.1 km from home');
  });
});

test('the home map opens where the items are, and takes a drag but not a tap or a pinch', async () => {
  phone.permission = 'denied';
  const calls = await startApp({
    user: NO_HOME,
    routes: { 'GET /map-start': { lat: 59.9, lng: 10.7 } },
  });
  await press('Set home area');
  expect(animateToRegion).toHaveBeenLastCalledWith(
    expect.objectContaining({ latitude: 59.9, longitude: 10.7 }),
  );
  await mapSettles(59.9, 10.7, 0.4);
  await gesture(59.9, 10.7, 0.4);
  await gesture(59.91, 10.72, 0.1);
  await press('Confirm');
  sees(/^Move the map to the place/);

  await gesture(59.93, 10.75, 0.1);
  await press('Confirm');
  const { data } = calls.find(({ route }) => route === 'PATCH /me');
  expect(JSON.parse(data)).toEqual({ homeLat: 59.93, homeLng: 10.75 });
});

// Google's map says "ready" and takes gestures even while it is black. Apple's never says "loaded".
describe('a map that never says that it has loaded', () => {
  const givenUp = () => screen.queryByText('The map did not load') !== null;

  test('gives way on Android, where a blind drag moves no pin', async () => {
    await openPinPicker();
    await fire(map(), 'mapReady');
    await gesture(51.5, -0.13, 0.015);
    await wait(10_000);
    expect(givenUp()).toBe(ANDROID);
    await press('Confirm');
    sees(ANDROID ? 'Home area' : 'Pinned, 2.1 km from home');
  });

  test('hands an item’s place to a maps app, and comes back if it loads late or is asked for', async () => {
    Linking.openURL.mockResolvedValue(true);
    await startApp();
    await pressText('Sample kayak');
    await pressText('Approximate area');
    await wait(10_000);
    expect(givenUp()).toBe(ANDROID);
    if (ANDROID) {
      await press('Open in a maps app');
      expect(Linking.openURL).toHaveBeenCalledWith('geo:0,0?q=51.5,-0.1');
      await fire(map(), 'mapLoaded');
      await wait(10_000);
      expect(givenUp()).toBe(false);

      await press('Close');
      await pressText('Approximate area');
      await wait(10_000);
      await press('Show the map anyway');
      expect(givenUp()).toBe(false);
    }
  });
});

describe('the feed’s position', () => {
  test('with location off, Android asks to turn it on only when the member wants it', async () => {
    phone.locationIsOn = false;
    await startApp();
    await leaveAndReturn();
    expect(phone.settingsDialogs).toBe(0);
    await press('Home area · 25 km');
    await pressText('My location');
    sees(/^Your position is not available/);
    expect(phone.settingsDialogs).toBe(Number(ANDROID));
  });

  test.each([
    ['denied', Number(ANDROID)],
    ['approximate', 0],
  ])(
    'with permission %s, a return to the app asks for no more',
    async (permission, prompts) => {
      phone.permission = permission;
      await startApp();
      await leaveAndReturn();
      expect(phone.permissionPrompts).toBe(prompts);
    },
  );

  test('follows a return to the app, and is not called "My location" while no new one comes', async () => {
    const calls = await startApp();
    phone.at = { lat: 48.85, lng: 2.35 };
    await leaveAndReturn();
    expect(
      calls.findLast(({ route }) => route === 'GET /items').params,
    ).toMatchObject(phone.at);
    seesButton('My location · 25 km');

    phone.neverAnswers = true;
    await leaveAndReturn();
    await wait(4000);
    seesButton('Last place · 25 km');
    sees('Sample kayak');
  });

  test('once it is denied, a member with no home area is asked for one', async () => {
    await startApp({ user: NO_HOME });
    phone.permission = 'denied';
    await leaveAndReturn();
    sees('Where should we look?');
    seesNo('Sample kayak');
  });
});
