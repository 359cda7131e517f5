import { overlaps } from './periods.js';
import { DAY, HOUR, millis } from './time.js';
import { BookingStatus as Status, Party } from './vocabulary.js';

export const ANSWER_WITHIN = 24 * HOUR;
export const WAIT_AFTER_DENIAL = 24 * HOUR;
export const HANDOVER_OPENS_BEFORE = 24 * HOUR;
export const NO_SHOW_OPENS_AFTER = 2 * HOUR;
export const NO_SHOW_ANSWER_HOURS = 48;
export const NOT_BACK_AFTER = 24 * HOUR;
export const CLAIM_WINDOW = 7 * DAY;
export const REVIEW_WINDOW = 14 * DAY;

const UNDER_WAY = [Status.APPROVED, Status.ACTIVE, Status.RETURN_PENDING];

/** Approved and not yet ended: the chat is open, and the borrower may see the exact pin. */
export const isUnderWay = (booking) => UNDER_WAY.includes(booking.status);

/** A booking holds its dates until it has ended in some way. */
export const holdsDates = (booking) =>
  booking.status === Status.REQUESTED || isUnderWay(booking);

/** Those in which the item has yet to go out. */
export const UPCOMING_STATUSES = [Status.REQUESTED, Status.APPROVED];

export function partyOf(booking, userId) {
  if (userId === booking.borrowerId) return Party.BORROWER;
  return userId === booking.lenderId ? Party.LENDER : null;
}

export const otherParty = (party) =>
  party === Party.LENDER ? Party.BORROWER : Party.LENDER;

export const idOfParty = (booking, party) => booking[`${party}Id`];

export const handoverField = (party) => `${party}HandoverAt`;
export const hasConfirmedHandover = (booking, party) =>
  Boolean(booking[handoverField(party)]);

export const nobodyConfirmedHandover = (booking) =>
  !Object.values(Party).some((party) => hasConfirmedHandover(booking, party));

/** The borrower has offered the item back before the end. */
export const isOfferedBack = (booking) =>
  booking.status === Status.RETURN_PENDING &&
  booking.timeline.some(({ event }) => event === 'offered_back');

/** The parties disagree about the handover, and the money waits for an agent. */
export const isDisputed = (booking) =>
  Boolean(booking.disputedAt) && !booking.disputeClosedAt;

/** One party has reported a no-show, and the other has yet to answer. */
export const awaitsNoShowAnswer = (booking) =>
  booking.status === Status.APPROVED &&
  Boolean(booking.noShowAt) &&
  !booking.disputedAt;

/** The booking waits for a word from `party`: on a request, a declined card or a no-show. */
export function awaitsAnswerOf(booking, party) {
  if (awaitsNoShowAnswer(booking)) return party !== booking.noShowBy;
  if (booking.status !== Status.REQUESTED || booking.approvalPending)
    return false;
  return party === (booking.chargeFailedAt ? Party.BORROWER : Party.LENDER);
}

export const clashesWithAway = (booking, awayPeriods) =>
  holdsDates(booking) && awayPeriods.some((away) => overlaps(away, booking));

export const noShowAnswerDue = (booking) =>
  millis(booking.noShowAt) + NO_SHOW_ANSWER_HOURS * HOUR;

/** A report or a dispute can keep the handover open past the end. What it held up follows its last word. */
export const notBeforeHandover = (booking, instant) =>
  Math.max(
    ...[
      instant,
      booking.borrowerHandoverAt,
      booking.lenderHandoverAt,
      booking.disputeClosedAt,
    ].map((each) => millis(each ?? 0)),
  );

/** The last instant at which a claim can be filed. */
export const claimsCloseAt = (booking) =>
  notBeforeHandover(booking, booking.end) + CLAIM_WINDOW;
