import { SocketEvent } from '@nearlend/rules/vocabulary';
import { useEffect } from 'react';
import { useDispatch } from 'react-redux';
import { api, NO_RENDER } from '../api';
import { accountCalls } from '../api/accounts';
import { bookingTags } from '../api/bookings';
import { chatCalls } from '../api/chats';
import { useSocketEvent } from '../hooks/useSocketEvent';
import { runOutbox } from '../services/chat/outbox';
import { openSocket } from '../services/connection/socket';
import { notify } from '../services/notifications';
import { messageArrived } from '../store/threads';
import { useAnswersDue } from './hooks/useAnswersDue';
import { useBookingNews } from './hooks/useBookingNews';
import { useOpenChats } from './hooks/useOpenChats';
import { useSocketTried } from './hooks/useSocketTried';
import { useUnfinishedWork } from './hooks/useUnfinishedWork';

/** Holds what the tab bar counts, and what must be there offline. */
function KeptFresh() {
  accountCalls.useMeQuery(undefined, { refetchOnFocus: true, ...NO_RENDER });
  useAnswersDue();
  chatCalls.useNoticesInfiniteQuery(undefined, NO_RENDER);
  useOpenChats();
  return null;
}

/** What runs for as long as somebody is signed in: the socket, uploads and the outbox. It draws nothing. */
export function SignedInServices() {
  const dispatch = useDispatch();
  const reload = (...tags) => dispatch(api.util.invalidateTags(tags));

  useUnfinishedWork();
  useBookingNews();
  useEffect(() => dispatch(runOutbox()), [dispatch]);
  useEffect(() => openSocket(dispatch), [dispatch]);

  // Whatever happened while the socket was down was not heard.
  useSocketEvent('connect', () =>
    reload('Me', 'Notices', 'Claims', 'Chats', 'Bookings'),
  );
  useSocketEvent(SocketEvent.NEW, (message) => {
    dispatch(messageArrived(message));
    reload('Chats');
  });
  useSocketEvent(SocketEvent.READ, () => reload('Chats'));
  useSocketEvent(SocketEvent.NOTICE, (notice) => {
    reload(
      'Me',
      'Notices',
      'Claims',
      ...(notice.bookingId ? bookingTags(notice.bookingId) : []),
    );
    if (notice.itemId) reload('Cards');
    if (!notice.seen) dispatch(notify(notice));
  });

  return useSocketTried() && <KeptFresh />;
}
