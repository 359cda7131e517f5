import { cancelSplit, splitTotal } from './pricing.js';
import { REFUSALS } from './refusals.js';
import { DAY, HOUR, millis } from './time.js';
import {
  BookingAction as Action,
  BookingStatus as Status,
  MoneyMove,
  Party,
} from './vocabulary.js';

const ANSWER_WITHIN = 24 * HOUR;
const HANDOVER_OPENS_BEFORE = 24 * HOUR;
const COMPLETES_ITSELF_AFTER = 7 * DAY;

const UNDER_WAY = [Status.APPROVED, Status.ACTIVE, Status.RETURN_PENDING];

/** Approved and not yet ended: the chat is open, and the borrower may see the exact pin. */
export const isUnderWay = (booking) => UNDER_WAY.includes(booking.status);

/** A booking holds its dates until it has ended in some way. */
export const holdsDates = (booking) =>
  booking.status === Status.REQUESTED || isUnderWay(booking);

export function partyOf(booking, userId) {
  if (userId === booking.borrowerId) return Party.BORROWER;
  return userId === booking.lenderId ? Party.LENDER : null;
}

export const otherParty = (party) =>
  party === Party.LENDER ? Party.BORROWER : Party.LENDER;

export const idOfParty = (booking, party) => booking[`${party}Id`];

const handoverField = (party) => `${party}HandoverAt`;
export const hasConfirmedHandover = (booking, party) =>
  Boolean(booking[handoverField(party)]);

export const NOT_BACK_AFTER = 24 * HOUR;

/** The item went out, and a day after the end the booking has still not completed. */
export const isNotBackYet = (booking, now) =>
  bookingAt(booking, now).status === Status.RETURN_PENDING &&
  millis(now) >= millis(booking.end) + NOT_BACK_AFTER;

const EITHER = [Party.BORROWER, Party.LENDER];
const atEnd = (booking) => millis(booking.end);
const releaseHold = (booking) => ({ [MoneyMove.RELEASE]: booking.total });

const completion = {
  from: Status.RETURN_PENDING,
  to: Status.COMPLETED,
  stamps: () => 'completedAt',
  moves: (booking) => splitTotal(booking, { refund: 0, earn: 100 }),
};

const handover = {
  from: Status.APPROVED,
  action: Action.HANDOVER,
  by: EITHER,
  stamps: handoverField,
  refusal(booking, party, now) {
    if (hasConfirmedHandover(booking, party)) return REFUSALS.ALREADY_CONFIRMED;
    return now < millis(booking.start) - HANDOVER_OPENS_BEFORE
      ? REFUSALS.HANDOVER_TOO_EARLY
      : null;
  },
};

/**
 * Every change to a booking. A row is taken either by a person (`action`,
 * `by`) or at an instant (`deadline`).
 *
 * - `when` picks between rows with the same trigger.
 * - `refusal` says why the action is shown but not allowed.
 * - `needs` is a move that must succeed before the row takes effect.
 * - `moves` is the money that follows, in cents by kind.
 * - `stamps` names the booking field that records the time.
 */
export const TRANSITIONS = [
  {
    event: 'approved',
    from: Status.REQUESTED,
    to: Status.APPROVED,
    action: Action.APPROVE,
    by: [Party.LENDER],
    needs: MoneyMove.CAPTURE,
  },
  {
    event: 'denied',
    from: Status.REQUESTED,
    to: Status.DENIED,
    action: Action.DENY,
    by: [Party.LENDER],
    moves: releaseHold,
  },
  {
    event: 'withdrawn',
    from: Status.REQUESTED,
    to: Status.CANCELLED,
    action: Action.CANCEL,
    by: [Party.BORROWER],
    moves: releaseHold,
  },
  {
    event: 'expired',
    from: Status.REQUESTED,
    to: Status.EXPIRED,
    deadline: (booking) =>
      Math.min(
        millis(booking.createdAt) + ANSWER_WITHIN,
        millis(booking.start),
      ),
    moves: releaseHold,
  },
  {
    ...handover,
    event: 'handover_confirmed',
    to: Status.APPROVED,
    when: (booking, party) => !hasConfirmedHandover(booking, otherParty(party)),
  },
  {
    ...handover,
    event: 'handed_over',
    to: Status.ACTIVE,
    when: (booking, party) => hasConfirmedHandover(booking, otherParty(party)),
  },
  {
    event: 'cancelled',
    from: Status.APPROVED,
    to: Status.CANCELLED,
    action: Action.CANCEL,
    by: EITHER,
    refusal: (booking, party, now) =>
      now >= millis(booking.start) ? REFUSALS.ALREADY_STARTED : null,
    moves: cancelSplit,
  },
  {
    event: 'start_reached',
    from: Status.APPROVED,
    to: Status.APPROVED,
    when: (booking) => !booking.remindedAt,
    deadline: (booking) => millis(booking.start),
    stamps: () => 'remindedAt',
  },
  {
    event: 'never_collected',
    from: Status.APPROVED,
    to: Status.CANCELLED,
    when: (booking) => !hasConfirmedHandover(booking, Party.BORROWER),
    deadline: atEnd,
    moves: (booking) => splitTotal(booking, { refund: 100, earn: 0 }),
  },
  {
    event: 'ended',
    from: Status.APPROVED,
    to: Status.RETURN_PENDING,
    when: (booking) => hasConfirmedHandover(booking, Party.BORROWER),
    deadline: atEnd,
  },
  {
    event: 'ended',
    from: Status.ACTIVE,
    to: Status.RETURN_PENDING,
    deadline: atEnd,
  },
  {
    ...completion,
    event: 'returned',
    action: Action.RETURN,
    by: [Party.LENDER],
  },
  {
    ...completion,
    event: 'completed_by_time',
    when: (booking) => booking.openClaims === 0,
    // Strictly after the last instant at which a claim can be filed.
    deadline: (booking) =>
      Math.max(
        atEnd(booking) + COMPLETES_ITSELF_AFTER + 1,
        millis(booking.claimClosedAt ?? 0),
      ),
  },
];

const rowsFor = (booking, party) =>
  TRANSITIONS.filter(
    (row) =>
      row.from === booking.status && (row.when?.(booking, party) ?? true),
  );

/** The next row that time alone will take: `{ transition, at }`, or null. */
export function nextDeadline(booking) {
  const timed = rowsFor(booking, Party.BORROWER)
    .filter((row) => row.deadline)
    .map((transition) => ({
      transition,
      at: new Date(transition.deadline(booking)),
    }));
  return timed.sort((a, b) => a.at - b.at)[0] ?? null;
}

/** The booking's fields after a row is taken. */
export const changesFrom = (transition, party, at) => ({
  status: transition.to,
  ...(transition.stamps && { [transition.stamps(party)]: at }),
});

/** The booking as it stands at `now`, whether or not a timer has run. */
export function bookingAt(booking, now) {
  const next = nextDeadline(booking);
  if (!next || next.at > millis(now)) return booking;
  return bookingAt(
    { ...booking, ...changesFrom(next.transition, null, next.at) },
    now,
  );
}

/** What happens if `party` tries `action`: `{ transition }` or `{ refusal }`. */
export function decide(stored, action, party, now) {
  const booking = bookingAt(stored, now);
  const mayEver = TRANSITIONS.some(
    (row) => row.action === action && row.by.includes(party),
  );
  if (!mayEver) return { refusal: REFUSALS.WRONG_PARTY };

  const transition = rowsFor(booking, party).find(
    (row) => row.action === action,
  );
  if (!transition) {
    const tooEarly =
      action === Action.RETURN && booking.status === Status.ACTIVE;
    return {
      refusal: tooEarly ? REFUSALS.RETURN_TOO_EARLY : REFUSALS.WRONG_STATUS,
    };
  }
  if (!transition.by.includes(party)) return { refusal: REFUSALS.WRONG_PARTY };
  const refusal = transition.refusal?.(booking, party, millis(now));
  return refusal ? { refusal } : { transition };
}

/** The buttons that `party` sees: `{ action, transition }`, or `{ action, refusal }` if disabled. */
export const actionsFor = (booking, party, now) =>
  Object.values(Action)
    .map((action) => ({ action, ...decide(booking, action, party, now) }))
    .filter(
      ({ refusal }) =>
        refusal !== REFUSALS.WRONG_PARTY && refusal !== REFUSALS.WRONG_STATUS,
    );

/** What goes back to the borrower, as a refund or a released hold. */
export function amountGivenBack(transition, booking, party, now) {
  const moves = transition.moves?.(booking, party, now) ?? {};
  return moves[MoneyMove.RELEASE] ?? moves[MoneyMove.REFUND] ?? 0;
}
