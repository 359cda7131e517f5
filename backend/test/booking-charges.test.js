import { DAY, HOUR } from '@nearlend/rules/time';
import { act, rental } from '../../testing/factories.js';
import { waitFor } from '../../testing/wait-for.js';
import { newsFor, readAs, tryAct } from './support/booking-steps.js';
import { expectBooksToBalance } from './support/expect-books.js';
import { heardBy } from './support/open-chat.js';
import { retryPayments, withPayingPair } from './support/paying-pair.js';
import { refused, statusesOf } from './support/test-server.js';

let server, pair, lender, borrower, booking;
withPayingPair((made) => ({ server, pair, lender, borrower } = made));

const read = () => readAs(borrower, booking);

describe('a charge that fails at approval', () => {
  const resend = (paymentMethod, member = borrower) =>
    tryAct(member, booking, 'resend', { paymentMethod });

  beforeEach(async () => {
    ({ booking } = await rental(pair, 'requested', {
      request: { paymentMethod: 'card_capture_fails' },
    }));
    expect((await tryAct(lender, booking, 'approve')).status).toBe(402);
  });

  test('is told to the borrower, and is the reason given if the request expires', async () => {
    expect(await read()).toMatchObject({
      status: 'requested',
      chargeFailedAt: expect.any(String),
    });
    expect(await newsFor(borrower, booking)).toEqual([
      expect.stringMatching(/could not be charged.*another card/),
    ]);
    server.clock.advance(DAY);
    expect((await read()).timeline.at(-1)).toMatchObject({
      event: 'expired_unpaid',
      status: 'expired',
    });
  });

  test('can be sent again with another card, which swaps the holds and gives the lender a new day', async () => {
    server.clock.advance(23 * HOUR);
    expect(await resend('card_ok', lender)).toMatchObject(refused(403));
    expect(await resend('card_ok')).toMatchObject({
      status: 200,
      body: {
        id: booking.id,
        status: 'requested',
        chargeFailedAt: null,
        payment: { state: 'authorized' },
      },
    });
    await expectBooksToBalance(server);
    expect((await newsFor(lender, booking))[0]).toMatch(/another card/);
    server.clock.advance(23 * HOUR);
    expect((await act(lender, booking, 'approve')).payment.captured).toBe(6900);
  });

  test('still stands if the other card is declined, or the provider is down', async () => {
    expect(await resend('card_declined')).toMatchObject(refused(402));
    server.provider.failure = () => 'after';
    expect(await resend('card_ok')).toMatchObject(refused(503));
    await retryPayments(server);
    expect(await read()).toMatchObject({
      status: 'requested',
      paymentIntentId: booking.paymentIntentId,
    });
    expect((await resend('card_ok')).status).toBe(200);
  });

  test('keeps one hold when it is sent again twice at once', async () => {
    expect(
      statusesOf(await Promise.all([resend('card_ok'), resend('card_ok')])),
    ).toEqual([200, 409]);
    await expectBooksToBalance(server);
  });

  test('releases the new hold too if the lender denies meanwhile', async () => {
    const authorize = server.provider.hold('authorize');
    const resent = resend('card_ok');
    await Promise.race([authorize.reached, resent]);
    await act(lender, booking, 'deny');
    authorize.release();
    expect(await resent).toMatchObject(refused(409));
    await expectBooksToBalance(server);
  });
});

test('an approval that the provider misses is pending for both, until it goes through', async () => {
  ({ booking } = await rental(pair, 'requested'));
  server.provider.failure = () => 'before';
  for (let tries = 0; tries < 2; tries += 1) {
    expect(await tryAct(lender, booking, 'approve')).toMatchObject({
      status: 503,
      body: { approvalPending: true, message: expect.stringMatching(/itself/) },
    });
  }
  server.clock.advance(DAY);
  for (const member of [lender, borrower]) {
    expect(await readAs(member, booking)).toMatchObject({
      status: 'requested',
      approvalPending: true,
    });
  }
  expect(await newsFor(borrower, booking)).toEqual([
    expect.stringMatching(/pending/),
  ]);
  expect(await tryAct(lender, booking, 'deny')).toMatchObject(
    refused(409, 'approval_pending'),
  );

  await retryPayments(server);
  expect(await read()).toMatchObject({
    status: 'approved',
    approvalPending: false,
  });
  expect((await newsFor(lender, booking))[0]).toMatch(/chat is open/);
});

test('a slow refund shows as on its way, the cancel waits for it, and both hear when it has moved', async () => {
  ({ booking } = await rental(pair, 'approved'));
  const sockets = [await lender.connect(), await borrower.connect()];
  const refund = server.provider.hold('refund');
  const cancel = act(lender, booking, 'cancel');
  await refund.reached;
  const meanwhile = await read();
  const toldEarly = sockets.flatMap((socket) => heardBy(socket, 'payment'));
  refund.release();
  expect(meanwhile.payment).toMatchObject({
    refunded: 0,
    pending: { refund: 6900 },
  });
  expect((await cancel).payment).toMatchObject({
    refunded: 6900,
    pending: { refund: 0 },
  });
  expect(toldEarly).toEqual([]);
  for (const socket of sockets) {
    await waitFor(() => heardBy(socket, 'payment').length > 0);
    expect(heardBy(socket, 'payment')[0]).toEqual({ bookingId: booking.id });
    socket.close();
  }
});

test('the ledger cannot be changed', async () => {
  await rental(pair, 'approved');
  await expect(
    server.db.ledgerEntry.updateMany({ data: { amount: 1 } }),
  ).rejects.toThrow(/append-only/);
  await expect(server.db.ledgerEntry.deleteMany()).rejects.toThrow(
    /append-only/,
  );
});
