import { SocketEvent } from '@nearlend/rules/vocabulary';
import { useIsFocused } from '@react-navigation/native';
import { useEffect, useMemo, useRef, useState } from 'react';
import { chatCalls } from '../api/chats';
import { newId } from '../services/ids';
import { ask } from '../services/socket';
import { useSocketEvent } from './useSocketEvent';

const BEFORE_ANY_MESSAGE = '2000-01-01T00:00:00Z';

const newestFirst = (messages) =>
  [...new Map(messages.map((message) => [message.id, message])).values()].sort(
    (a, b) => b.position - a.position,
  );

/** The newest message with nothing missing before it. */
const lastUnbroken = (messages) =>
  [...messages]
    .reverse()
    .find(
      (message, index, all) =>
        all[index + 1]?.position !== message.position + 1,
    );

/** One chat: its history, what arrives live, and what was missed while the socket was down. */
export function useChat(chatId) {
  const history = chatCalls.useMessagesInfiniteQuery(chatId, {
    refetchOnReconnect: false,
  });
  const [readSince] = chatCalls.useLazyMessagesSinceQuery();
  const [arrived, setArrived] = useState([]);
  const add = (messages) => setArrived((earlier) => [...earlier, ...messages]);

  const pages = history.currentData?.pages;
  const messages = useMemo(
    () =>
      newestFirst([
        ...arrived,
        ...(pages?.flatMap((page) => page.items) ?? []),
      ]),
    [arrived, pages],
  );

  async function catchUp() {
    if (history.isError) history.refetch();
    const since = lastUnbroken(messages)?.sentAt ?? BEFORE_ANY_MESSAGE;
    add((await readSince({ chatId, since })).data ?? []);
  }
  useSocketEvent('connect', catchUp);
  useSocketEvent(SocketEvent.NEW, (message) => {
    if (message.chatId !== chatId) return;
    add([message]);
    if (pages && message.position > (lastUnbroken(messages)?.position ?? 0) + 1)
      catchUp();
  });

  const focused = useIsFocused();
  const newestId = messages[0]?.id;
  useEffect(() => {
    // If this is lost, the chat only stays marked unread.
    if (focused && newestId) ask(SocketEvent.READ, { chatId }).catch(() => {});
  }, [chatId, focused, newestId]);

  // The same content keeps its id until it is acknowledged, so a second try cannot repeat it.
  const unsent = useRef(null);
  async function send(content) {
    const text = JSON.stringify(content);
    if (unsent.current?.text !== text)
      unsent.current = { text, clientId: newId() };
    add([
      await ask(SocketEvent.SEND, {
        chatId,
        clientId: unsent.current.clientId,
        ...content,
      }),
    ]);
    unsent.current = null;
  }

  return { history, messages, send };
}
