import { useSelector } from 'react-redux';
import { bookingCalls } from '../api/bookings';
import { useSocketEvent } from './useSocketEvent';

const selectListed = (state, id) =>
  bookingCalls.util
    .selectCachedArgsForQuery(state, 'bookings')
    .flatMap(
      (side) =>
        bookingCalls.endpoints.bookings.select(side)(state).data?.pages ?? [],
    )
    .flatMap((page) => page.items)
    .find((booking) => booking.id === id);

/** A booking's query. Until it answers, and offline, the copy in the Bookings list stands in. */
export function useBooking(id) {
  const query = bookingCalls.useBookingQuery(id);
  const listed = useSelector((state) => selectListed(state, id));
  useSocketEvent('connect', query.refetch);
  const own = query.currentData;
  return {
    ...query,
    currentData: own && !(listed?.updatedAt > own.updatedAt) ? own : listed,
  };
}
