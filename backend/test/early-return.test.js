import { DAY, HOUR, MINUTE } from '@nearlend/rules/time';
import { act, rental, requestFields } from '../../testing/factories.js';
import { startWithCast } from './support/cast.js';
import { expectBooksToBalance } from './support/expect-books.js';
import { refused } from './support/test-server.js';

let server, lender, borrower, neighbour, pair;
beforeAll(async () => {
  ({ server, lender, borrower, neighbour, pair } = await startWithCast());
});

test('an early return frees the dates and moves the end only once the lender confirms, with no refund', async () => {
  const { item, booking } = await rental(pair, 'active', {
    request: { length: 10 * DAY },
  });
  const askForLater = () =>
    neighbour.send('POST', '/api/bookings', requestFields(server, item));
  server.clock.advance(DAY);
  await expect(act(lender, booking, 'return')).rejects.toMatchObject(
    refused(409, 'return_too_early'),
  );
  expect(await act(borrower, booking, 'return-early')).toMatchObject({
    status: 'return_pending',
    end: booking.end,
  });
  server.clock.advance(2 * DAY);
  await server.runTimers();
  expect(await askForLater()).toMatchObject(refused(409, 'dates_unavailable'));

  expect(await act(lender, booking, 'return')).toMatchObject({
    status: 'completed',
    end: server.clock.now().toISOString(),
    bookedEnd: booking.end,
    total: booking.total,
    payment: { refunded: 0, paidOut: 19_000 },
  });
  expect((await askForLater()).status).toBe(201);
  await expectBooksToBalance(server);
});

test('an item can come back before the start, and a late confirmation moves nothing', async () => {
  for (const wait of [0, 4 * DAY + HOUR]) {
    const { booking } = await rental(pair, 'active');
    await act(borrower, booking, 'return-early');
    server.clock.advance(wait);
    expect(await act(lender, booking, 'return')).toMatchObject(
      wait
        ? { end: booking.end, bookedEnd: null }
        : { end: new Date(Date.parse(booking.start) + MINUTE).toISOString() },
    );
  }
});
