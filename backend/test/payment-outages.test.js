import { DAY, HOUR, MINUTE } from '@nearlend/rules/time';
import {
  act,
  publish,
  rental,
  request,
  requestFields,
} from '../../testing/factories.js';
import { waitFor } from '../../testing/wait-for.js';
import { TimersService } from '../src/jobs/timers.service.js';
import { newsFor, readAs, tryAct } from './support/booking-steps.js';
import { startWithCast } from './support/cast.js';
import { expectBooksToBalance } from './support/expect-books.js';
import { refused } from './support/test-server.js';

let server, agent, pair, lender, borrower, neighbour, calls;
beforeAll(async () => {
  ({ server, agent, pair, lender, borrower, neighbour } =
    await startWithCast());
});
afterEach(async () => {
  server.provider.recover();
  await pass(20 * DAY);
  await expectBooksToBalance(server);
});

function pass(time) {
  server.clock.advance(time);
  return server.runTimers();
}

/** Fails each call of one kind, and notes its time in `calls`. */
function failEvery(failing) {
  calls = [];
  server.provider.failure = (kind) =>
    kind === failing && calls.push(server.clock.now()) && 'before';
}

async function owedRefund() {
  const { item, booking } = await rental(pair, 'approved');
  failEvery('refund');
  await act(borrower, booking, 'cancel');
  return { item, booking };
}

test('a call that hangs is given up, and its late effect counts once', async () => {
  const { booking } = await rental(pair, 'approved');
  const refund = server.provider.hold('refund', { timeoutMs: 50 });
  let answer;
  void act(borrower, booking, 'cancel').then((given) => (answer = given));
  await waitFor(() => answer).finally(refund.release);
  expect(answer).toMatchObject({
    status: 'cancelled',
    payment: { pending: { refund: 6900 } },
  });
  expect((await refund.reached).signal.aborted).toBe(true);
  await pass(MINUTE);
  expect((await readAs(borrower, booking)).payment.refunded).toBe(6900);
});

test('the wait between tries doubles, up to an hour', async () => {
  await owedRefund();
  for (const seconds of [15, 30, 60, 120, 240, 480, 960, 1920, 3600, 3600]) {
    const before = calls.length;
    await pass(seconds * 1000 - 1);
    expect(calls).toHaveLength(before);
    await pass(1);
    expect(calls).toHaveLength(before + 1);
  }
});

test('no other member’s call retries the lender’s approval', async () => {
  const { item, booking } = await rental(pair, 'requested');
  failEvery('capture');
  await tryAct(lender, booking, 'approve');
  await request(neighbour, item, { startsIn: 9 * DAY });
  await readAs(borrower, booking);
  expect(await tryAct(borrower, booking, 'cancel')).toMatchObject(refused(409));
  expect(calls).toHaveLength(1);
});

test('a request does not wait for the release of the expired one whose dates it takes', async () => {
  const { item } = await rental(pair, 'requested');
  const release = server.provider.hold('release');
  server.clock.advance(DAY);
  let made;
  void request(neighbour, item, { startsIn: DAY }).then((got) => (made = got));
  await waitFor(() => made).finally(release.release);
  expect(made.status).toBe('requested');
});

test('a request that failed frees its dates at once', async () => {
  const item = await publish(lender);
  const fields = requestFields(server, item);
  server.provider.failure = () => 'after';
  expect(await borrower.send('POST', '/api/bookings', fields)).toMatchObject(
    refused(503),
  );
  expect(
    (await neighbour.get(`/api/items/${item.id}`)).unavailablePeriods,
  ).toEqual([]);
  failEvery('release');
  expect((await neighbour.post('/api/bookings', fields)).status).toBe(
    'requested',
  );
  expect(calls).toEqual([]);
});

test('a hanging retry holds up neither deadlines nor escalations', async () => {
  const { booking: active } = await rental(pair, 'active');
  const { body: claim } = await tryAct(lender, active, 'claims', {
    type: 'damaged',
    description: 'Bent.',
  });
  const { booking } = await rental(pair, 'requested');
  await owedRefund();

  const refund = server.provider.hold('refund');
  const tick = (time) => {
    server.clock.advance(time);
    server.app.get(TimersService).tick();
  };
  tick(MINUTE);
  await refund.reached;
  tick(DAY);
  const stored = (model, { id }) => model.findUnique({ where: { id } });
  const bothDone = async () => {
    tick(0);
    return (
      (await stored(server.db.booking, booking)).status === 'expired' &&
      (await stored(server.db.claim, claim)).escalatedAt !== null
    );
  };
  await waitFor(bothDone).finally(refund.release);
  expect(await bothDone()).toBe(true);
});

test('agents are told once of a move that is still failing after half an hour, and see it until it is made', async () => {
  const { booking } = await owedRefund();
  const stuck = () => agent.getAll('/api/agent/stuck-payments');
  await pass(29 * MINUTE);
  expect(await newsFor(agent, booking)).toEqual([]);
  await pass(MINUTE);
  await pass(HOUR);
  expect(await newsFor(agent, booking)).toEqual([
    expect.stringMatching(/refund.*stuck/),
  ]);
  expect(await stuck()).toMatchObject([
    { bookingId: booking.id, kind: 'refund', amount: 6900, failures: 4 },
  ]);
  server.provider.recover();
  await pass(HOUR);
  expect(await stuck()).toEqual([]);
});
