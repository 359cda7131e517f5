import { claimsCloseAt, NOT_BACK_AFTER } from './booking-facts.js';
import { REFUSALS } from './refusals.js';
import { HOUR, millis } from './time.js';
import {
  BookingStatus,
  ClaimSeverity,
  ClaimStatus,
  ClaimType,
  Party,
} from './vocabulary.js';

export const ESCALATE_BEFORE_DUE = HOUR;

export const RESPONSE_HOURS = Object.freeze({
  [ClaimSeverity.HIGH]: 2,
  [ClaimSeverity.MEDIUM]: 24,
  [ClaimSeverity.LOW]: 48,
});

/** What a claim counts as until an agent sets its severity. */
export const ASSUMED_SEVERITY = ClaimSeverity.MEDIUM;

const UNDECIDED_STATUSES = [ClaimStatus.OPEN, ClaimStatus.IN_REVIEW];
export const isUndecided = (claim) => UNDECIDED_STATUSES.includes(claim.status);

const CLAIMABLE = [
  BookingStatus.ACTIVE,
  BookingStatus.RETURN_PENDING,
  BookingStatus.COMPLETED,
];

export const dueBy = (filedAt, severity) =>
  new Date(
    millis(filedAt) + RESPONSE_HOURS[severity ?? ASSUMED_SEVERITY] * HOUR,
  );

export const isOverdue = (claim, now) =>
  !claim.answeredAt && millis(now) > millis(claim.dueBy);

export const notReturnedOpensAt = (booking) =>
  new Date(millis(booking.end) + NOT_BACK_AFTER);

/** Why no claim of any type can be filed now, or null. */
export function claimWindowRefusal(booking, now) {
  if (!CLAIMABLE.includes(booking.status))
    return REFUSALS.CLAIM_BEFORE_HANDOVER;
  return millis(now) > claimsCloseAt(booking) ? REFUSALS.CLAIM_TOO_LATE : null;
}

/** Why `party` cannot file this type now, or null. `ownClaims` are theirs on this booking. */
export function claimRefusal({ booking, party, type, ownClaims, now }) {
  const notReturned = type === ClaimType.NOT_RETURNED;
  if (notReturned && party !== Party.LENDER) return REFUSALS.WRONG_PARTY;
  const closed = claimWindowRefusal(booking, now);
  if (closed) return closed;
  if (notReturned && booking.status === BookingStatus.COMPLETED)
    return REFUSALS.CLAIM_AFTER_RETURN;
  if (notReturned && millis(now) <= notReturnedOpensAt(booking))
    return REFUSALS.CLAIM_TOO_EARLY;
  const repeated = ownClaims.some(
    (claim) => claim.type === type && isUndecided(claim),
  );
  return repeated ? REFUSALS.CLAIM_ALREADY_OPEN : null;
}
