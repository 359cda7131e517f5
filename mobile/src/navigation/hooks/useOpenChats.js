import { SocketEvent } from '@nearlend/rules/vocabulary';
import { useCallback } from 'react';
import { useStore } from 'react-redux';
import { chatCalls } from '../../api/chats';
import { useRetried } from '../../hooks/useRetried';
import { useSocketEvent } from '../../hooks/useSocketEvent';
import { catchUpOpenChats, isHeldUpTo } from '../../services/chat/threads';
import { socket } from '../../services/connection/socket';

/** Keeps the inbox and open bookings' chats up to date, whichever screen is open. */
export function useOpenChats() {
  const { dispatch, getState } = useStore();
  const { data, isError } = chatCalls.useChatsInfiniteQuery();
  const page = data?.pages[0];
  const isAwaited = !page && !isError;
  // An inbox of one page names every open chat, which saves asking for them.
  const all = isError || page?.nextCursor ? undefined : page?.items;

  // Before the socket is up, whatever is fetched could at once fall behind.
  const { retry } = useRetried(
    useCallback(
      () => !isAwaited && socket.connected && dispatch(catchUpOpenChats(all)),
      [all, dispatch, isAwaited],
    ),
  );
  useSocketEvent(SocketEvent.NEW, (message) => {
    if (!isHeldUpTo(getState(), message)) retry();
  });
}
