import { DAY, HOUR } from '@nearlend/rules/time';
import {
  act,
  newLender,
  newMember,
  period,
  publish,
  rental,
  request,
  requestFields,
  upload,
} from '../../testing/factories.js';
import { later, tryAct } from './support/booking-steps.js';
import { expectBooksToBalance } from './support/expect-books.js';
import { refused, startServer } from './support/test-server.js';

let server, lender, borrower, pair;
beforeAll(async () => {
  server = await startServer();
  lender = await newLender(server, { displayName: 'Sample lender' });
});
beforeEach(async () => {
  borrower = await newMember(server);
  pair = { lender, borrower };
});
afterEach(() => expectBooksToBalance(server));

const tryRequest = (item, options, member = borrower) =>
  member.send('POST', '/api/bookings', requestFields(server, item, options));
const read = (booking) => borrower.get(`/api/bookings/${booking.id}`);
const stored = ({ id }) => server.db.booking.findUnique({ where: { id } });
const moveTo = (instant, offset = 0) =>
  server.clock.moveTo(later(instant, offset));

describe('requesting', () => {
  test('authorizes the computed total', async () => {
    expect(await request(borrower, await publish(lender))).toMatchObject({
      status: 'requested',
      units: 3,
      subtotal: 6000,
      serviceFee: 600,
      insuranceFee: 300,
      total: 6900,
      currency: 'USD',
      chatId: null,
      payment: { state: 'authorized', captured: 0, refunded: 0 },
      timeline: [{ status: 'requested' }],
    });
  });

  test('overlapping dates and blocked days are unavailable, and back-to-back dates are not', async () => {
    const item = await publish(lender, {
      blockedPeriods: [period(server, 20 * DAY, DAY)],
    });
    await request(borrower, item);
    for (const startsIn of [DAY, 5 * DAY - 1, 18 * DAY]) {
      expect(await tryRequest(item, { startsIn })).toMatchObject({
        status: 409,
        body: { message: 'Dates unavailable' },
      });
    }
    expect((await tryRequest(item, { startsIn: 5 * DAY })).status).toBe(201);
  });

  test.each([
    [{ startsIn: HOUR }, { startsIn: HOUR - 1 }],
    [{ length: HOUR }, { length: HOUR - 1 }],
    [{ length: 31 * DAY }, { length: 31 * DAY + 1 }],
    [{ startsIn: 366 * DAY }, { startsIn: 366 * DAY + 1 }],
    [{ message: 'x'.repeat(1000) }, { message: 'x'.repeat(1001) }],
  ])('a limit is checked from both sides (%#)', async (good, bad) => {
    const item = await publish(lender);
    expect(await tryRequest(item, bad)).toMatchObject(refused(400));
    expect((await tryRequest(item, good)).status).toBe(201);
  });

  test('a declined card gives the provider’s message, and leaves the dates free', async () => {
    const item = await publish(lender);
    expect(
      await tryRequest(item, { paymentMethod: 'card_declined' }),
    ).toMatchObject({
      status: 402,
      body: { message: 'Your card was declined.' },
    });
    expect(await server.db.booking.count({ where: { itemId: item.id } })).toBe(
      0,
    );
    expect((await tryRequest(item)).status).toBe(201);
  });

  test('a changed price charges nothing and gives the new total', async () => {
    const item = await publish(lender);
    const holds = await server.db.localIntent.count();
    expect(await tryRequest(item, { expectedTotal: 6000 })).toMatchObject({
      status: 409,
      body: { code: 'price_changed', total: 6900 },
    });
    expect(await server.db.localIntent.count()).toBe(holds);
  });

  test('your own item, a paused item and an eleventh unanswered request are refused', async () => {
    const [item, paused] = [await publish(lender), await publish(lender)];
    await lender.patch(`/api/items/${paused.id}`, { status: 'paused' });
    expect(await tryRequest(item, {}, lender)).toMatchObject(
      refused(409, 'own_item'),
    );
    expect(await tryRequest(paused)).toMatchObject(refused(409, 'item_paused'));
    for (let day = 2; day < 12; day += 1)
      await request(borrower, item, { startsIn: day * DAY, length: DAY });
    expect(await tryRequest(item, { startsIn: 20 * DAY })).toMatchObject(
      refused(409, 'too_many_unanswered'),
    );
  });

  test('a booking keeps what it was requested with', async () => {
    const { item, booking } = await rental(pair, 'requested');
    await lender.patch(`/api/items/${item.id}`, {
      title: 'Changed',
      price: 1,
      priceUnit: 'hour',
      photoUrls: [(await upload(lender)).url],
    });
    expect(await read(booking)).toEqual(booking);
  });
});

describe('answering', () => {
  test('approval captures the payment, opens the chat and shares the spot', async () => {
    const { item, booking } = await rental(pair, 'requested');
    expect(await tryAct(borrower, booking, 'approve')).toMatchObject(
      refused(403),
    );
    await act(lender, booking, 'approve');
    expect(await read(booking)).toMatchObject({
      status: 'approved',
      chatId: expect.any(String),
      meetup: { lat: item.lat },
      payment: { state: 'captured', captured: 6900 },
    });
    expect(await tryAct(lender, booking, 'approve')).toMatchObject(
      refused(409),
    );
  });

  test('a failed capture leaves the request standing, and still able to expire', async () => {
    const { booking } = await rental(pair, 'requested', {
      request: { paymentMethod: 'card_capture_fails' },
    });
    expect(await tryAct(lender, booking, 'approve')).toMatchObject({
      status: 402,
      body: { message: expect.stringMatching(/could not be charged/) },
    });
    expect((await read(booking)).status).toBe('requested');
    server.clock.advance(DAY);
    expect(await read(booking)).toMatchObject({
      status: 'expired',
      payment: { state: 'released' },
    });
  });

  test.each([
    ['deny', 'lender', 'denied'],
    ['cancel', 'borrower', 'cancelled'],
  ])(
    '%s by the %s releases the hold and the dates',
    async (action, party, status) => {
      const { item, booking } = await rental(pair, 'requested');
      expect(await act(pair[party], booking, action)).toMatchObject({
        status,
        payment: { state: 'released' },
      });
      expect((await tryRequest(item, {}, await newMember(server))).status).toBe(
        201,
      );
    },
  );

  test.each([
    [2 * DAY, DAY],
    [3 * HOUR, 3 * HOUR],
  ])(
    'a request that starts in %i ms expires after %i ms, timer or not',
    async (startsIn, life) => {
      const { booking } = await rental(pair, 'requested', {
        request: { startsIn },
      });
      server.clock.advance(life - 1);
      await server.runTimers();
      expect((await stored(booking)).status).toBe('requested');
      server.clock.advance(1);
      expect(await tryAct(lender, booking, 'approve')).toMatchObject(
        refused(409),
      );
      await server.runTimers();
      expect((await stored(booking)).status).toBe('expired');
    },
  );

  test('an expired request frees its dates before any timer runs', async () => {
    const { item } = await rental(pair, 'requested');
    server.clock.advance(DAY);
    expect((await tryRequest(item, { startsIn: DAY })).status).toBe(201);
  });
});

describe('cancelling an approved booking', () => {
  test.each([
    ['borrower', DAY + 1, { state: 'refunded', refunded: 6900, paidOut: 0 }],
    [
      'borrower',
      DAY,
      { state: 'partly_refunded', refunded: 3450, paidOut: 2850 },
    ],
    ['lender', DAY + 1, { state: 'refunded', refunded: 6900, paidOut: 0 }],
    ['lender', 1, { state: 'refunded', refunded: 6900, paidOut: 0 }],
  ])('by the %s, %i ms before the start', async (party, before, payment) => {
    const { booking } = await rental(pair, 'approved');
    moveTo(booking.start, -before);
    expect(await act(pair[party], booking, 'cancel')).toMatchObject({
      status: 'cancelled',
      payment,
    });
  });

  test('is refused from the start, or if the refund is not the one shown', async () => {
    const { booking } = await rental(pair, 'approved');
    moveTo(booking.start, -HOUR);
    expect(
      await tryAct(borrower, booking, 'cancel', { expectedRefund: 6900 }),
    ).toMatchObject({ status: 409, body: { refund: 3450 } });
    moveTo(booking.start);
    expect(await tryAct(borrower, booking, 'cancel')).toMatchObject(
      refused(409, 'already_started'),
    );
  });
});

describe('the rental', () => {
  test('needs both parties at handover and the lender at return, then pays the lender', async () => {
    const { booking } = await rental(pair, 'approved');
    expect(await tryAct(lender, booking, 'handover')).toMatchObject(
      refused(409, 'handover_too_early'),
    );
    moveTo(booking.start, -DAY);
    expect((await act(lender, booking, 'handover')).status).toBe('approved');
    expect(await tryAct(lender, booking, 'handover')).toMatchObject(
      refused(409, 'already_confirmed'),
    );
    expect((await act(borrower, booking, 'handover')).status).toBe('active');
    expect(await tryAct(lender, booking, 'return')).toMatchObject(
      refused(409, 'return_too_early'),
    );
    moveTo(booking.end);
    expect(await tryAct(borrower, booking, 'return')).toMatchObject(
      refused(403),
    );
    expect(await act(lender, booking, 'return')).toMatchObject({
      status: 'completed',
      meetup: null,
      payment: { paidOut: 5700 },
    });
  });

  test.each([
    ['lender', { status: 'approved', payment: { refunded: 0, paidOut: 0 } }],
    ['borrower', { status: 'return_pending', payment: { refunded: 0 } }],
  ])(
    'at its end, with only the %s’s word for the handover',
    async (party, outcome) => {
      const { booking } = await rental(pair, 'approved');
      moveTo(booking.start);
      await act(pair[party], booking, 'handover');
      moveTo(booking.end);
      expect(await read(booking)).toMatchObject(outcome);
    },
  );

  test('after downtime the timer takes each deadline at its own instant', async () => {
    const { booking } = await rental(pair, 'active');
    moveTo(booking.end, 30 * DAY);
    await server.runTimers();
    const { status, timeline, completedAt } = await stored(booking);
    expect([
      status,
      timeline.at(-2).at,
      completedAt - new Date(booking.end),
    ]).toEqual(['completed', booking.end, 7 * DAY + 1]);
  });
});
