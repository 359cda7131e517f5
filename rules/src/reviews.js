import { REVIEW_WINDOW } from './booking-facts.js';
import { REFUSALS } from './refusals.js';
import { millis } from './time.js';
import { BookingStatus, Party } from './vocabulary.js';

/** A borrower who was found not to have returned the item has no review to give. */
export const isBarredFromReview = (booking, party) =>
  party === Party.BORROWER && Boolean(booking.notReturnedUpheld);

/** Why a party cannot review now, or null. */
export function reviewRefusal({ booking, party, reviewed, now }) {
  if (booking.status !== BookingStatus.COMPLETED)
    return REFUSALS.REVIEW_TOO_EARLY;
  if (reviewed) return REFUSALS.ALREADY_REVIEWED;
  if (isBarredFromReview(booking, party)) return REFUSALS.REVIEW_NOT_RETURNED;
  return millis(now) > millis(booking.completedAt) + REVIEW_WINDOW
    ? REFUSALS.REVIEW_TOO_LATE
    : null;
}

/** With no reviews the average is null, never 0 stars. */
export const averageRating = ({ ratingSum, ratingCount }) =>
  ratingCount === 0 ? null : Math.round((ratingSum / ratingCount) * 100) / 100;
