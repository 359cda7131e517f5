import { idOfParty, isNotBackYet } from '@nearlend/rules/booking-flow';
import { isBarredFromReview } from '@nearlend/rules/reviews';
import { BookingStatus, Party } from '@nearlend/rules/vocabulary';
import { findNextBooking } from './bookings.queries.js';

/** One notice for each party. `by` is null when time made the change. It is no news to one who `attended` it. */
export const forParties = (booking, event, by, { attended = true, km }) =>
  Object.values(Party).map((party) => ({
    userId: idOfParty(booking, party),
    event,
    bookingId: booking.id,
    seen: party === by && attended,
    actor: booking[by],
    details: {
      title: booking.title,
      by,
      km,
      lending: party === Party.LENDER,
      mayReview:
        booking.status === BookingStatus.COMPLETED &&
        !isBarredFromReview(booking, party),
    },
  }));

/** The notice, if any, for whoever is to have a late item next. `late` has just taken `event`. */
export async function forNextBorrower(tx, late, event, now) {
  const isNews =
    (event === 'not_back' && isNotBackYet(late, now)) ||
    (event === 'returned' && late.notBackAt);
  const next = isNews && (await findNextBooking(tx, late.itemId, now));
  if (!next) return [];
  return [
    {
      userId: next.borrowerId,
      event: `earlier_${event}`,
      bookingId: next.id,
      details: { title: next.title },
    },
  ];
}
