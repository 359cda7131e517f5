import { launch, newPhone } from './support/relaunch';

jest.useFakeTimers();
afterEach(newPhone);

test('a start makes five calls, the feed first and none twice', async () => {
  await launch();
  const app = await launch();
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
