import { SocketEvent } from '@nearlend/rules/vocabulary';
import { useCallback, useEffect } from 'react';
import { useStore } from 'react-redux';
import { useRetried } from '../../hooks/useRetried';
import { useSocketEvent } from '../../hooks/useSocketEvent';
import { runOutbox } from '../../services/chat/outbox';
import { catchUpOpenChats, isHeldUpTo } from '../../services/chat/threads';
import { socket } from '../../services/connection/socket';
import { messageArrived } from '../../store/threads';

/** Sends the outbox and keeps open bookings' chats up to date, whichever screen is open. */
export function useChatServices() {
  const { dispatch, getState } = useStore();
  useEffect(() => dispatch(runOutbox()), [dispatch]);

  // Before the socket is up, whatever is fetched could at once fall behind.
  const { retry } = useRetried(
    useCallback(
      () => socket.connected && dispatch(catchUpOpenChats()),
      [dispatch],
    ),
  );
  useSocketEvent(SocketEvent.NEW, (message) => {
    dispatch(messageArrived(message));
    if (!isHeldUpTo(getState(), message)) retry();
  });
}
