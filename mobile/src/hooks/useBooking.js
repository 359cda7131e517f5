import { useSelector } from 'react-redux';
import { bookingCalls, selectListedBooking } from '../api/bookings';
import { useSocketEvent } from './useSocketEvent';

/** A booking's query. Until it answers, and offline, the copy in the Bookings list stands in. */
export function useBooking(id) {
  const query = bookingCalls.useBookingQuery(id);
  const listed = useSelector((state) => selectListedBooking(state, id));
  useSocketEvent('connect', query.refetch);
  const own = query.currentData;
  return {
    ...query,
    currentData: own && !(listed?.updatedAt > own.updatedAt) ? own : listed,
  };
}
