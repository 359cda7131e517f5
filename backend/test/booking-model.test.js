import { TRANSITIONS } from '@nearlend/rules/booking-flow';
import { DAY, HOUR } from '@nearlend/rules/time';
import fc from 'fast-check';
import {
  newLender,
  newMember,
  publish,
  requestFields,
} from '../../testing/factories.js';
import { OPENINGS, step } from './support/booking-plays.js';
import { expectAvailabilityToFollowRules } from './support/expect-availability.js';
import { expectBooksToBalance } from './support/expect-books.js';
import { startServer } from './support/test-server.js';

// Written out from the product's rules, apart from the table that the server uses:
// each event, the changes of status that it may make, and who may bring it about.
const EITHER = ['lender', 'borrower'];
const TIME = [null];
const ALLOWED = {
  approved: ['requested>approved', ['lender']],
  charge_failed: ['requested>requested', ['lender']],
  resent: ['requested>requested', ['borrower']],
  denied: ['requested>denied', ['lender']],
  withdrawn: ['requested>cancelled', ['borrower']],
  expired: ['requested>expired', TIME],
  expired_unpaid: ['requested>expired', TIME],
  handover_confirmed: ['approved>approved', EITHER],
  handed_over: ['approved>active', EITHER],
  cancelled: ['approved>cancelled', EITHER],
  cancel_disputed: ['approved>approved', ['borrower']],
  start_reached: ['approved>approved', TIME],
  never_collected: ['approved>cancelled', TIME],
  handover_disputed: ['approved>approved', TIME],
  no_show_reported: ['approved>approved', EITHER],
  no_show_agreed: ['approved>cancelled', EITHER],
  no_show_objected: ['approved>approved', EITHER],
  no_show_unanswered: ['approved>cancelled', TIME],
  ruled_refund_all: ['approved>cancelled', ['agent']],
  ruled_late_cancel: ['approved>cancelled', ['agent']],
  ruled_handed_over: ['approved>active', ['agent']],
  ended: ['approved>return_pending active>return_pending', TIME],
  offered_back: ['active>return_pending', ['borrower']],
  called_off: ['requested>cancelled approved>cancelled', TIME],
  returned: ['return_pending>completed', ['lender']],
  completed_by_time: ['return_pending>completed', TIME],
  spot_moved: [
    'approved>approved active>active return_pending>return_pending',
    ['lender'],
  ],
};

/** The part of the total that the borrower is due back, by how the booking ended. */
function shareRefunded({ status, start, timeline, chatId }) {
  if (status !== 'cancelled' || !chatId) return 0;
  const { event, by, at } = timeline.at(-1);
  const report = timeline.findLast((step) => step.event === 'no_show_reported');
  const isLate =
    event === 'ruled_late_cancel' ||
    (event.startsWith('no_show') && report.by === 'lender') ||
    (event === 'cancelled' && by === 'borrower' && start - new Date(at) <= DAY);
  return isLate ? 0.5 : 1;
}

let server, actors;

function attempt({ actor, action, body, outcome, pin, removal }, item, id) {
  if (removal)
    return actors.agent.send('POST', '/api/agent/moderations', {
      action: 'remove_item',
      subjectId: item.id,
      reason: 'Spam',
    });
  if (pin) return actors.lender.send('PATCH', `/api/items/${item.id}`, pin);
  if (!outcome)
    return actors[actor].send('POST', `/api/bookings/${id}/${action}`, body);
  return actors.agent.send('POST', `/api/agent/disputes/${id}/outcome`, {
    outcome,
  });
}

async function pass(time) {
  server.clock.advance(time);
  await server.runTimers();
}

async function play(price, steps) {
  // Years pass over the runs, and a sign-in that is never used would end.
  await actors.stranger.get('/api/me');
  const item = await publish(actors.lender, { price, priceUnit: 'hour' });
  let latest;
  for (const {
    card: paymentMethod,
    together = [],
    jump,
    timers,
    failure: fails,
  } of steps) {
    server.provider.failure = () => fails;
    if (jump) server.clock.advance(jump);
    if (timers) await server.runTimers();
    if (paymentMethod) {
      const { status, body } = await actors.borrower.send(
        'POST',
        '/api/bookings',
        requestFields(server, item, {
          startsIn: 30 * HOUR,
          length: 7 * HOUR,
          paymentMethod,
        }),
      );
      expect([201, 402, 409, 503]).toContain(status);
      latest = body.id ?? latest;
    }
    await Promise.all(
      together.map(async (move) => {
        const { status } = await attempt(move, item, latest);
        if (move.actor === 'stranger') expect(status).toBe(404);
        else if (move.removal) expect(status).toBe(201);
        else if (move.outcome) expect([200, 404, 409]).toContain(status);
        else expect([200, 402, 403, 409, 503]).toContain(status);
      }),
    );
    if (!together.some(({ removal }) => removal))
      await expectAvailabilityToFollowRules(server, actors.stranger, item);
  }

  // Time ends every booking but those that wait for an agent.
  server.provider.recover();
  await pass(12 * DAY);
  for (const { id } of await actors.agent.getAll('/api/agent/disputes'))
    await attempt({ outcome: 'handed_over' }, item, id);
  await pass(8 * DAY);
  expect(
    await server.db.booking.findMany({
      where: { OR: [{ holding: true }, { status: 'authorizing' }] },
    }),
  ).toEqual([]);
  await expectBooksToBalance(server);
}

beforeAll(async () => {
  server = await startServer();
  actors = {
    lender: await newLender(server),
    borrower: await newMember(server),
    stranger: await newMember(server),
    agent: await server.newAgent(),
  };
});

test.each(Object.keys(OPENINGS).map((name, seed) => [name, seed]))(
  'after %s, random actions, clock jumps and provider failures lose no cent',
  async (name, seed) => {
    const [opening, ...next] = OPENINGS[name];
    const examples = [[], ...next.map((each) => [each])].map((steps) => [
      1999,
      steps,
    ]);
    const run = fc.asyncProperty(
      fc.integer({ min: 1, max: 9999 }),
      fc.array(step, { minLength: 3, maxLength: 9 }),
      (price, steps) => play(price, [...opening, ...steps]),
    );
    await fc.assert(run, {
      seed,
      examples,
      numRuns: examples.length + 3,
      unbiased: true,
      endOnFailure: true,
    });
  },
);

test('those runs took every transition, each as the rules allow and with the right refund', async () => {
  const bookings = await server.db.booking.findMany({
    include: { ledger: true },
  });
  const taken = bookings.flatMap(({ timeline }) =>
    timeline.slice(1).map((each, index) => ({
      ...each,
      change: `${timeline[index].status}>${each.status}`,
    })),
  );
  const isAllowed = ({ event, change, by: who }) =>
    ALLOWED[event][0].split(' ').includes(change) &&
    ALLOWED[event][1].includes(who);
  expect(taken.filter((each) => !isAllowed(each))).toEqual([]);

  const refundOf = ({ ledger }) =>
    ledger.find(({ kind }) => kind === 'refund')?.amount ?? 0;
  expect(
    bookings.filter(
      (each) => refundOf(each) !== Math.ceil(each.total * shareRefunded(each)),
    ),
  ).toEqual([]);

  const eventsOf = (rows) =>
    [...new Set(rows.map(({ event }) => event))].sort();
  expect(eventsOf(taken)).toEqual(
    eventsOf(TRANSITIONS.filter(({ passing }) => !passing)),
  );
  // The two that no timeline keeps.
  for (const event of ['approval_pending', 'not_back'])
    expect(await server.db.notice.count({ where: { event } })).toBeGreaterThan(
      0,
    );
});
