import { BookingSide, SocketEvent } from '@nearlend/rules/vocabulary';
import { useEffect } from 'react';
import { useDispatch } from 'react-redux';
import { api } from '../../api';
import { accountCalls } from '../../api/accounts';
import { bookingCalls, bookingTags } from '../../api/bookings';
import { useSocketEvent } from '../../hooks/useSocketEvent';
import { openSocket } from '../../services/connection/socket';
import { notify } from '../../services/notifications';
import { useBookingNews } from './useBookingNews';
import { useChatServices } from './useChatServices';
import { useUnfinishedWork } from './useUnfinishedWork';

const NO_RENDER = { selectFromResult: () => ({}) };

/** What runs for as long as somebody is signed in: the socket, uploads, and what must be there offline. */
export function useSignedInServices() {
  const dispatch = useDispatch();
  const reload = (...tags) => dispatch(api.util.invalidateTags(tags));

  accountCalls.useMeQuery(undefined, { refetchOnFocus: true, ...NO_RENDER });
  bookingCalls.useBookingsInfiniteQuery(BookingSide.BORROWING, NO_RENDER);
  bookingCalls.useBookingsInfiniteQuery(BookingSide.LENDING, NO_RENDER);

  useUnfinishedWork();
  useBookingNews();
  useChatServices();
  useEffect(() => openSocket(dispatch), [dispatch]);

  // Whatever happened while the socket was down was not heard.
  useSocketEvent('connect', () =>
    reload('Me', 'Notices', 'Claims', 'Chats', 'Bookings'),
  );
  useSocketEvent(SocketEvent.NEW, () => reload('Chats'));
  useSocketEvent(SocketEvent.READ, () => reload('Chats'));
  useSocketEvent(SocketEvent.NOTICE, (notice) => {
    reload(
      'Me',
      'Notices',
      'Claims',
      ...(notice.bookingId ? bookingTags(notice.bookingId) : []),
    );
    if (!notice.seen) dispatch(notify(notice));
  });
}
