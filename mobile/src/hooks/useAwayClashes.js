import {
  bookingAt,
  clashesWithAway,
  holdsDates,
} from '@nearlend/rules/booking-flow';
import { BookingSide } from '@nearlend/rules/vocabulary';
import { useBookingsWhile } from './useBookingsWhile';
import { useNow } from './useNow';

/** The bookings of the member's items that overlap these periods. */
export function useAwayClashes(periods) {
  const now = useNow();
  const options = { skip: periods.length === 0 };
  return useBookingsWhile(BookingSide.LENDING, holdsDates, options).filter(
    (booking) => clashesWithAway(bookingAt(booking, now), periods),
  );
}
