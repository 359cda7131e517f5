import { launch, newPhone } from './support/relaunch';
import { CARD } from './support/signed-in-app';

jest.useFakeTimers();
afterEach(newPhone);

test('a start makes five calls, the feed first and none twice', async () => {
  const routes = { 'GET /items': { items: [{ ...CARD, distanceKm: 1 }] } };
  await launch(routes);
  const app = await launch(routes);
  // NetInfo reports the present network to each new listener.
  const { addEventListener } = require('@react-native-community/netinfo');
  await app.settle(() => {
    for (const [listener] of addEventListener.mock.calls)
      listener({ type: 'wifi', isConnected: true });
  });

  const [first, ...others] = app.calls.map(({ route }) => route);
  expect(first).toBe('GET /items');
  expect(others.sort()).toEqual([
    'GET /bookings',
    'GET /chats',
    'GET /me',
    'GET /notices',
  ]);
});
