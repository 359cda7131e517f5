import { SocketEvent } from '@nearlend/rules/vocabulary';
import { useDispatch } from 'react-redux';
import { api } from '../../api';
import {
  bookedItemTags,
  bookingCalls,
  bookingTags,
  selectListedBooking,
} from '../../api/bookings';
import { useSocketEvent } from '../../hooks/useSocketEvent';

const reloadItemOf = (id) => async (dispatch, getState) => {
  const fetched = () =>
    dispatch(bookingCalls.endpoints.booking.initiate(id, { subscribe: false }));
  const booking = selectListedBooking(getState(), id) ?? (await fetched()).data;
  if (booking) dispatch(api.util.invalidateTags(bookedItemTags(booking)));
};

/** Follows what a booking's news changes besides its status: its item's dates, and its money. */
export function useBookingNews() {
  const dispatch = useDispatch();
  useSocketEvent(SocketEvent.NOTICE, ({ bookingId, claimId, queue }) => {
    if (bookingId && !claimId && !queue) dispatch(reloadItemOf(bookingId));
  });
  useSocketEvent(SocketEvent.PAYMENT, ({ bookingId }) =>
    dispatch(api.util.invalidateTags(bookingTags(bookingId))),
  );
}
