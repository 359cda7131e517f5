import STORED from './fixtures/0.2.0-device-with-chat.json';
import { launch, phoneWith, stored } from './support/relaunch';

jest.useFakeTimers();

test('the recent and unsent messages stored by 0.2.0 open whole', async () => {
  const { rows, booking } = STORED;
  phoneWith(rows);
  const app = await launch({
    'GET /me': stored(rows, 'session', 'user'),
    [`GET /bookings/${booking.id}`]: booking,
    [`GET /chats/${booking.id}/messages`]: () => new Promise(() => {}),
  });
  await app.settle(() =>
    require('../src/services/navigator').navigator.navigate('Chat', {
      id: booking.id,
    }),
  );
  app.sees('Sample message that arrived');
  app.sees('Sample message that waits');
});
