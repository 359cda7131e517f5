import { DAY, HOUR } from '@nearlend/rules/time';
import { act, newLender, newMember, rental } from '../../testing/factories.js';
import { later } from './support/booking-steps.js';
import { retryPayments, withPayingPair } from './support/paying-pair.js';

let server, borrower, lender, pair;
withPayingPair((cast) => ({ server, borrower } = cast));
beforeEach(async () => {
  lender = await newLender(server);
  pair = { lender, borrower };
});

// Three days at $20.00, less 5%.
const SHARE = 5700;

const earnings = (query) => lender.get('/api/me/earnings', query);
const totals = async () => {
  const { paid, upcoming, items } = await earnings();
  return [paid, upcoming, items.length];
};

test('a share is upcoming from approval until its payout has moved', async () => {
  expect(await earnings()).toEqual({
    paid: 0,
    upcoming: 0,
    currency: 'USD',
    months: [],
    items: [],
    nextCursor: null,
  });
  const { booking } = await rental(pair, 'requested');
  expect(await totals()).toEqual([0, 0, 0]);
  await act(lender, booking, 'approve');
  expect(await totals()).toEqual([0, SHARE, 1]);
  await act(lender, booking, 'cancel');
  expect(await totals()).toEqual([0, 0, 0]);

  const returning = await rental(pair, 'return_pending');
  server.provider.failure = () => 'before';
  await act(lender, returning.booking, 'return');
  expect(await totals()).toEqual([0, SHARE, 1]);
  await retryPayments(server);
  expect(await totals()).toEqual([SHARE, 0, 1]);
  expect(await borrower.get('/api/me/earnings')).toMatchObject({
    paid: 0,
    upcoming: 0,
  });
});

test('a late cancel earns half', async () => {
  const { booking } = await rental(pair, 'approved');
  server.clock.moveTo(later(booking.start, -HOUR));
  await act(borrower, booking, 'cancel');
  expect(await totals()).toEqual([SHARE / 2, 0, 1]);
});

test('months are those of the item’s zone, and items come most first, deleted or not', async () => {
  // The first rental ends on the evening of 31 January there.
  server.clock.moveTo('2090-01-29T01:00:00Z');
  lender = await newLender(server);
  pair = { lender, borrower: await newMember(server) };
  const timeZone = 'America/Los_Angeles';
  const rent = (status, title, price, request) =>
    rental(pair, status, { item: { title, price, timeZone }, request });
  const { item } = await rent('completed', 'Tent', 2000);
  await rent('completed', 'Kayak', 4000);
  await rent('approved', 'Ladder', 2000, { startsIn: 30 * DAY });
  await lender.call('DELETE', `/api/items/${item.id}`);

  expect(await earnings({ limit: 1 })).toMatchObject({
    paid: 3 * SHARE,
    upcoming: SHARE,
    months: [
      { month: '2090-03', paid: 0, upcoming: SHARE },
      { month: '2090-02', paid: 2 * SHARE, upcoming: 0 },
      { month: '2090-01', paid: SHARE, upcoming: 0 },
    ],
  });
  expect(await lender.getAll('/api/me/earnings', { limit: 1 })).toMatchObject([
    { title: 'Kayak', paid: 2 * SHARE, upcoming: 0 },
    { title: 'Tent', paid: SHARE, upcoming: 0 },
    { title: 'Ladder', paid: 0, upcoming: SHARE },
  ]);
});
