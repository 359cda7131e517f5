import { DAY, HOUR, MINUTE } from '@nearlend/rules/time';
import fc from 'fast-check';
import {
  newLender,
  newMember,
  publish,
  requestFields,
} from '../../testing/factories.js';
import { expectBooksToBalance } from './support/expect-books.js';
import { startServer } from './support/test-server.js';

// Written out from the product's rules, apart from the table that the server uses.
const ALLOWED = [
  'requested>approved:lender',
  'requested>denied:lender',
  'requested>cancelled:borrower',
  'requested>expired:null',
  'approved>approved:lender',
  'approved>approved:borrower',
  'approved>approved:null',
  'approved>active:lender',
  'approved>active:borrower',
  'approved>cancelled:lender',
  'approved>cancelled:borrower',
  'approved>cancelled:null',
  'approved>return_pending:null',
  'active>return_pending:null',
  'return_pending>completed:lender',
  'return_pending>completed:null',
];

const weighted = (...pairs) =>
  fc.oneof(...pairs.map(([weight, arbitrary]) => ({ weight, arbitrary })));
const failure = weighted(
  [5, fc.constant(null)],
  [1, fc.constantFrom('before', 'after')],
);

const requesting = fc.record({
  startsIn: fc.constantFrom(2 * HOUR, 20 * HOUR, 30 * HOUR),
  length: fc.constantFrom(HOUR, 7 * HOUR),
  paymentMethod: weighted(
    [8, fc.constant('card_ok')],
    [1, fc.constantFrom('card_declined', 'card_capture_fails')],
  ),
});
const acting = fc.record({
  actor: weighted(
    [5, fc.constant('lender')],
    [4, fc.constant('borrower')],
    [1, fc.constant('stranger')],
  ),
  action: weighted(
    [3, fc.constant('approve')],
    [4, fc.constant('handover')],
    [2, fc.constant('return')],
    [1, fc.constantFrom('deny', 'cancel', 'cancel')],
  ),
});
const step = weighted(
  [1, fc.record({ request: requesting, failure })],
  [
    8,
    fc.record({
      together: fc.array(acting, { minLength: 1, maxLength: 3 }),
      failure,
    }),
  ],
  [
    2,
    fc.record({
      jump: fc.constantFrom(MINUTE, HOUR, 4 * HOUR, 9 * HOUR, DAY),
      timers: fc.boolean(),
      failure,
    }),
  ],
);

test('random actions, clock jumps and provider failures break no rule and lose no cent', async () => {
  const server = await startServer();
  const actors = {
    lender: await newLender(server),
    borrower: await newMember(server),
    stranger: await newMember(server),
  };

  const play = async (price, first, steps) => {
    const item = await publish(actors.lender, { price, priceUnit: 'hour' });
    let latest;
    for (const { request, together = [], jump, timers, failure: fails } of [
      { request: first },
      ...steps,
    ]) {
      server.provider.failure = () => fails;
      if (jump) server.clock.advance(jump);
      if (timers) await server.runTimers();
      if (request) {
        const { status, body } = await actors.borrower.send(
          'POST',
          '/api/bookings',
          requestFields(server, item, request),
        );
        expect([201, 402, 409, 503]).toContain(status);
        latest = body.id ?? latest;
      }
      const attempt = async ({ actor, action }) => {
        const { status } = await actors[actor].send(
          'POST',
          `/api/bookings/${latest}/${action}`,
        );
        expect(
          actor === 'stranger' ? [404] : [200, 402, 403, 409, 503],
        ).toContain(status);
      };
      if (latest) await Promise.all(together.map(attempt));
    }

    server.provider.recover();
    server.clock.advance(10 * DAY);
    await server.runTimers();
    expect(
      await server.db.booking.findMany({
        where: { OR: [{ holding: true }, { status: 'authorizing' }] },
      }),
    ).toEqual([]);
    await expectBooksToBalance(server);
  };
  const steps = fc.array(step, { minLength: 15, maxLength: 25 });
  await fc.assert(
    fc.asyncProperty(
      fc.integer({ min: 1, max: 9999 }),
      requesting,
      steps,
      play,
    ),
    { seed: 6, numRuns: 25, endOnFailure: true },
  );

  const taken = (await server.db.booking.findMany()).flatMap(({ timeline }) =>
    timeline
      .slice(1)
      .map(
        ({ status, by }, index) => `${timeline[index].status}>${status}:${by}`,
      ),
  );
  expect(taken.filter((change) => !ALLOWED.includes(change))).toEqual([]);
  expect(new Set(taken).size).toBeGreaterThanOrEqual(ALLOWED.length - 2);
});
