import fc from 'fast-check';
import {
  actionsFor,
  bookingAt,
  changesFrom,
  holdsDates,
  isDisputed,
  isNotBackYet,
  nextDeadline,
} from '../src/booking-flow.js';
import { DAY, HOUR } from '../src/time.js';

const [start, end] = [3 * DAY, 4 * DAY];
const booking = (status, fields) => ({
  status,
  createdAt: 1,
  start,
  end,
  openClaims: 0,
  ...fields,
});

const buttons = (...args) =>
  actionsFor(...args)
    .map(({ action, refusal }) => (refusal ? `(${action})` : action))
    .join(' ');

test.each([
  ['requested', 'lender', HOUR, 'approve deny'],
  ['requested', 'borrower', HOUR, 'cancel'],
  ['requested', 'lender', DAY + 1, ''],
  ['approved', 'borrower', HOUR, 'cancel (handover) (no-show)'],
  ['approved', 'lender', start - DAY, 'cancel handover (no-show)'],
  ['approved', 'lender', start, '(cancel) handover (no-show)'],
  ['approved', 'borrower', start + 2 * HOUR, '(cancel) handover no-show'],
  ['approved', 'lender', end, ''],
  ['active', 'lender', start, '(return)'],
  ['active', 'lender', end, 'return'],
  ['active', 'borrower', end, ''],
])(
  'a booking that is %s shows its %s at %i ms: "%s"',
  (status, party, now, expected) => {
    expect(buttons(booking(status), party, now)).toBe(expected);
  },
);

test('an open claim stops a booking from completing by itself', () => {
  expect(
    bookingAt(booking('active', { openClaims: 1 }), end + 30 * DAY).status,
  ).toBe('return_pending');
  expect(bookingAt(booking('active'), end + 7 * DAY).status).toBe(
    'return_pending',
  );
  expect(bookingAt(booking('active'), end + 7 * DAY + 1).status).toBe(
    'completed',
  );
});

test.each([
  ['active', end + DAY - 1, false],
  ['active', end + DAY, true],
  ['return_pending', end + 7 * DAY, true],
  ['return_pending', end + 7 * DAY + 1, false],
  ['approved', end + DAY, false],
  ['completed', end + DAY, false],
])('a booking stored as %s is not back yet at %i ms: %s', (status, now, is) => {
  expect(isNotBackYet(booking(status), now)).toBe(is);
});

test('whatever the parties do, time ends the booking or hands it to an agent, and only the borrower’s word completes it', () => {
  const moves = fc.array(
    fc.record({
      wait: fc.constantFrom(0, HOUR, 20 * HOUR),
      party: fc.constantFrom('borrower', 'lender'),
      pick: fc.nat(),
    }),
    { maxLength: 14, size: 'max' },
  );
  const endings = new Set();
  const play = (first, steps) => {
    let [current, now] = [
      booking(first.status, { start: 30 * HOUR, end: 60 * HOUR }),
      first.now,
    ];
    for (const { wait, party, pick } of steps) {
      now += wait;
      current = bookingAt(current, now);
      const allowed = actionsFor(current, party, now).filter(
        ({ transition }) => transition,
      );
      if (allowed.length === 0) continue;
      const { transition } = allowed[pick % allowed.length];
      current = { ...current, ...changesFrom(transition, current, party, now) };
      // So the timeline never runs backwards.
      expect(Number(nextDeadline(current)?.at ?? now)).toBeGreaterThanOrEqual(
        now,
      );
    }
    const last = bookingAt(current, 100 * DAY);
    endings.add(last.status);
    expect(holdsDates(last)).toBe(isDisputed(last));
    expect(
      last.status !== 'completed' || Boolean(last.borrowerHandoverAt),
    ).toBe(true);
  };
  const firsts = fc.constantFrom(
    { status: 'requested', now: 1 },
    { status: 'approved', now: 32 * HOUR },
  );
  fc.assert(fc.property(firsts, moves, play), { seed: 4, numRuns: 2000 });
  expect([...endings].sort()).toEqual([
    'approved',
    'cancelled',
    'completed',
    'denied',
    'expired',
  ]);
});
