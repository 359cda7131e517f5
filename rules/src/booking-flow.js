import { isUnderWay, NOT_BACK_AFTER } from './booking-facts.js';
import { REFUSALS } from './refusals.js';
import { millis } from './time.js';
import { ANSWERING } from './transitions/answering.js';
import { HANDING_OVER } from './transitions/handing-over.js';
import { NO_SHOWS } from './transitions/no-shows.js';
import { RETURNING } from './transitions/returning.js';
import {
  BookingAction as Action,
  BookingStatus as Status,
  MoneyMove,
} from './vocabulary.js';

export * from './booking-facts.js';

/**
 * Every change to a booking. A row is taken by a party (`action`, `by`), by an
 * agent (`outcome`), at an instant (`deadline`), or else by name, when
 * something outside the booking brings it about.
 *
 * - `when` picks between rows with the same trigger.
 * - `refusal` says why the action is shown but not allowed.
 * - `needs` is a move that must succeed before the row takes effect.
 * - `moves` is the money that follows, in cents by kind.
 * - `sets` gives the booking's other fields that change.
 * - `passing` is told to the parties, but not kept in the timeline.
 */
export const TRANSITIONS = [
  ...ANSWERING,
  ...HANDING_OVER,
  ...NO_SHOWS,
  ...RETURNING,
  ...Object.values(Status)
    .filter((status) => isUnderWay({ status }))
    .map((status) => ({ event: 'spot_moved', from: status, to: status })),
];

const rowsFor = (booking, party) =>
  TRANSITIONS.filter(
    (row) =>
      row.from === booking.status && (row.when?.(booking, party) ?? true),
  );

/** The row whose `event` or `outcome` has this value, if the booking can take it. */
export const transitionBy = (column, value, booking) =>
  rowsFor(booking).find((row) => row[column] === value);

/** The next row that time alone will take: `{ transition, at }`, or null. */
export function nextDeadline(booking) {
  const timed = rowsFor(booking)
    .filter((row) => row.deadline)
    .map((transition) => ({
      transition,
      at: new Date(transition.deadline(booking)),
    }));
  return timed.sort((a, b) => a.at - b.at)[0] ?? null;
}

/** The booking's fields after a row is taken. */
export const changesFrom = (transition, booking, party, at) => ({
  status: transition.to,
  ...transition.sets?.({ booking, party, at }),
});

/** The booking as it stands at `now`, whether or not a timer has run. */
export function bookingAt(booking, now) {
  const next = nextDeadline(booking);
  if (!next || next.at > millis(now)) return booking;
  return bookingAt(
    { ...booking, ...changesFrom(next.transition, booking, null, next.at) },
    now,
  );
}

/** The item went out, and a day after the end the booking has still not completed. */
export const isNotBackYet = (booking, now) =>
  bookingAt(booking, now).status === Status.RETURN_PENDING &&
  millis(now) >= millis(booking.end) + NOT_BACK_AFTER;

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
      ({ refusal, transition }) =>
        !transition?.hasNoButton &&
        refusal !== REFUSALS.WRONG_PARTY &&
        refusal !== REFUSALS.WRONG_STATUS,
    );

/** What goes back to the borrower, as a refund or a released hold. */
export function amountGivenBack(transition, booking, party, now) {
  const moves = transition.moves?.(booking, party, now) ?? {};
  return moves[MoneyMove.RELEASE] ?? moves[MoneyMove.REFUND] ?? 0;
}
