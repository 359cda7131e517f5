import { REFUSALS } from './refusals.js';
import { DAY, millis } from './time.js';
import { BookingStatus } from './vocabulary.js';

const REVIEW_WINDOW = 14 * DAY;

/** Why a party cannot review now, or null. */
export function reviewRefusal({ booking, reviewed, now }) {
  if (booking.status !== BookingStatus.COMPLETED)
    return REFUSALS.REVIEW_TOO_EARLY;
  if (reviewed) return REFUSALS.ALREADY_REVIEWED;
  return millis(now) > millis(booking.completedAt) + REVIEW_WINDOW
    ? REFUSALS.REVIEW_TOO_LATE
    : null;
}

/** With no reviews the average is null, never 0 stars. */
export const averageRating = ({ ratingSum, ratingCount }) =>
  ratingCount === 0 ? null : Math.round((ratingSum / ratingCount) * 100) / 100;
