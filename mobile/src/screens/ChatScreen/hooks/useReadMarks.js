import { SocketEvent } from '@nearlend/rules/vocabulary';
import { useCallback, useState } from 'react';
import { useSelector } from 'react-redux';
import { chatCalls } from '../../../api/chats';
import { useInView } from '../../../hooks/useInView';
import { useRetried } from '../../../hooks/useRetried';
import { ask } from '../../../services/connection/socket';
import { selectUser } from '../../../store/session';
import { lastUnbroken } from '../../../store/threads';

const selectInbox = chatCalls.endpoints.chats.select();

const selectListed = (state, chatId) =>
  selectInbox(state)
    .data?.pages.flatMap((page) => page.items)
    .find(({ id }) => id === chatId);

const readUpToIn = (chat) =>
  chat?.lastMessage ? chat.lastMessage.position - chat.unreadCount : 0;

/** Knows which messages are unread, and tells the server of those that `markSeen` is given. */
export function useReadMarks(chatId, messages) {
  const userId = useSelector(selectUser)?.id;
  const inView = useInView();
  const { currentData: chat, isError } = chatCalls.useChatQuery(chatId);
  const listed = useSelector((state) => selectListed(state, chatId));
  const [seenUpTo, setSeenUpTo] = useState(0);

  // A message that is still missing cannot have been read.
  const position = Math.min(seenUpTo, lastUnbroken(messages)?.position ?? 0);
  useRetried(
    useCallback(
      () => position > 0 && ask(SocketEvent.READ, { chatId, position }),
      [chatId, position],
    ),
  );

  const readUpTo = Math.max(seenUpTo, readUpToIn(chat), readUpToIn(listed));
  const isTheirs = ({ authorId }) => authorId !== userId;
  return {
    canRead: inView && Boolean(chat ?? listed ?? isError),
    isUnread: (row) => isTheirs(row) && row.position > readUpTo,
    markSeen: (rows) =>
      setSeenUpTo((last) => Math.max(last, rows.find(isTheirs)?.position ?? 0)),
  };
}
