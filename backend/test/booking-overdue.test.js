import { DAY, HOUR } from '@nearlend/rules/time';
import {
  act,
  LONDON,
  period,
  rental,
  request,
  requestFields,
} from '../../testing/factories.js';
import { later, newsFor, readAs, tryAct } from './support/booking-steps.js';
import { startWithCast } from './support/cast.js';
import { expectBooksToBalance } from './support/expect-books.js';
import { refused } from './support/test-server.js';

let server, agent, pair, lender, borrower, neighbour;
beforeAll(async () => {
  ({ server, agent, pair, lender, borrower, neighbour } =
    await startWithCast());
});
afterEach(() => expectBooksToBalance(server));

const saying = (pattern) => (news) => news.filter((body) => pattern.test(body));

describe('an item that is not back', () => {
  const notBack = saying(/not back yet/);
  let item, booking;
  beforeEach(async () => {
    ({ item, booking } = await rental(pair, 'active'));
  });

  const fromEnd = (offset) => server.clock.moveTo(later(booking.end, offset));
  const tryRequest = () =>
    neighbour.send('POST', '/api/bookings', requestFields(server, item));
  const isFound = async (query) =>
    (await neighbour.getAll('/api/items', { ...LONDON, ...query })).some(
      ({ id }) => id === item.id,
    );
  const claimIt = () =>
    lender.post(`/api/bookings/${booking.id}/claims`, {
      type: 'not_returned',
      description: 'No word from them.',
    });
  const decide = (claim, status) =>
    agent.post(`/api/agent/claims/${claim.id}/outcome`, {
      status,
      resolution: 'Decided.',
    });

  test('says so, is free on no day and holds no card, from a day after the end until it is returned', async () => {
    const standing = async () => [
      (await neighbour.get(`/api/items/${item.id}`)).notBackYet,
      await isFound(period(server, 40 * DAY, DAY)),
    ];
    fromEnd(DAY - 1);
    expect(await standing()).toEqual([false, true]);
    fromEnd(DAY);
    expect(await standing()).toEqual([true, false]);
    expect(await tryRequest()).toMatchObject(refused(409, 'item_not_back'));
    await act(lender, booking, 'return');
    expect(await standing()).toEqual([false, true]);
    expect((await tryRequest()).status).toBe(201);
  });

  test('is told once to its two parties and the next borrower, who also hears when it is back', async () => {
    const book = async (startsIn) =>
      act(lender, await request(neighbour, item, { startsIn }), 'approve');
    const [distant, next] = [await book(90 * DAY), await book(6 * DAY)];
    fromEnd(DAY);
    await server.runTimers();
    server.clock.advance(HOUR);
    await server.runTimers();
    const told = await Promise.all([
      newsFor(lender, booking),
      newsFor(borrower, booking),
      newsFor(neighbour, next),
      newsFor(neighbour, distant),
    ]);
    expect(told.map((news) => notBack(news).length)).toEqual([1, 1, 1, 0]);
    expect((await readAs(neighbour, next)).itemNotBackYet).toBe(true);

    await act(lender, booking, 'return');
    expect((await newsFor(neighbour, next))[0]).toMatch(/is back/);
    expect((await readAs(neighbour, next)).itemNotBackYet).toBe(false);
  });

  test('is paused by a "not returned" claim, and by no other', async () => {
    fromEnd(2 * DAY);
    await tryAct(lender, booking, 'claims', {
      type: 'damaged',
      description: 'Bent.',
    });
    expect(await isFound()).toBe(true);
    await claimIt();
    expect((await lender.get(`/api/items/${item.id}`)).status).toBe('paused');
    expect(await isFound()).toBe(false);
  });

  test.each([
    ['time', () => fromEnd(8 * DAY)],
    ['the lender', () => act(lender, booking, 'return')],
  ])(
    'invites no review from its borrower once that claim is upheld and %s completes the booking',
    async (_, complete) => {
      fromEnd(2 * DAY);
      await decide(await claimIt(), 'resolved');
      await complete();
      expect(await readAs(lender, booking)).toMatchObject({
        status: 'completed',
        payment: { paidOut: 5700 },
      });
      expect(saying(/review/)(await newsFor(borrower, booking))).toEqual([]);
      expect(
        await tryAct(borrower, booking, 'reviews', { stars: 1 }),
      ).toMatchObject(refused(409, 'review_not_returned'));
      expect(
        (await tryAct(lender, booking, 'reviews', { stars: 1 })).status,
      ).toBe(201);
    },
  );

  test('still invites one if the claim is rejected', async () => {
    fromEnd(2 * DAY);
    await decide(await claimIt(), 'rejected');
    fromEnd(8 * DAY);
    await server.runTimers();
    expect((await newsFor(borrower, booking))[0]).toMatch(/leave a review/);
  });
});

test('a moved pin is told to each borrower who has the meetup spot, and to nobody else', async () => {
  const moved = saying(/moved the meetup spot/);
  const { item, booking } = await rental(pair, 'approved');
  const asked = await request(neighbour, item, { startsIn: 9 * DAY });
  const edit = (fields) => lender.patch(`/api/items/${item.id}`, fields);

  await edit({ title: 'Same place', ...LONDON });
  expect(moved(await newsFor(borrower, booking))).toEqual([]);

  await edit({ lat: LONDON.lat + 0.144, lng: LONDON.lng });
  expect(moved(await newsFor(borrower, booking))).toEqual([
    expect.stringContaining('by 16 km'),
  ]);
  expect((await readAs(borrower, booking)).timeline.at(-1)).toMatchObject({
    event: 'spot_moved',
    status: 'approved',
    by: 'lender',
  });
  expect(moved(await newsFor(neighbour, asked))).toEqual([]);
});
