import { LIMITS } from '@nearlend/rules/limits';
import { createSlice } from '@reduxjs/toolkit';
import { createTransform } from 'redux-persist';
import { endsSignIn } from '../api/events';

export const RECENT_MESSAGES = LIMITS.pageSizeMax;
// Android's storage holds about 2 MB a row, and a character can take 3 bytes.
const CHARACTERS_KEPT = 600_000;

const NO_MESSAGES = [];
const initialState = { byId: {}, watchedId: null };

const threadIn = (state, chatId) =>
  (state.byId[chatId] ??= { open: true, messages: [] });

/** The messages that the server has stored, newest first for each chat, however they reached the app. */
export const threadsSlice = createSlice({
  name: 'threads',
  initialState,
  reducers: {
    messagesArrived(state, { payload: { chatId, messages } }) {
      const thread = threadIn(state, chatId);
      // A later copy wins, since its photo link lasts longer.
      const byPosition = new Map(
        [...thread.messages, ...messages].map((each) => [each.position, each]),
      );
      thread.messages = [...byPosition.values()].sort(
        (a, b) => b.position - a.position,
      );
    },
    openChatsListed(state, { payload: ids }) {
      for (const [id, thread] of Object.entries(state.byId))
        thread.open = ids.includes(id);
    },
    /** The payload is the chat that is on the screen, or null. */
    chatWatched(state, { payload: chatId }) {
      state.watchedId = chatId;
    },
  },
  extraReducers: (builder) =>
    builder.addMatcher(endsSignIn, () => initialState),
});

export const { messagesArrived, openChatsListed, chatWatched } =
  threadsSlice.actions;

export const messageArrived = (message) =>
  messagesArrived({ chatId: message.chatId, messages: [message] });

export const selectMessages = (state, chatId) =>
  state.threads.byId[chatId]?.messages ?? NO_MESSAGES;

export const selectIsLoaded = (state, chatId) => chatId in state.threads.byId;

/** The newest message with nothing missing between it and the oldest. Positions count up with no gaps. */
export const lastUnbroken = (messages) =>
  messages.find(
    ({ position }, index) =>
      position - messages.at(-1).position === messages.length - 1 - index,
  );

/** What is written to the device: the newest messages of open bookings, with equal room for each. */
export function recentThreads(byId) {
  const open = Object.entries(byId).filter(([, thread]) => thread.open);
  return Object.fromEntries(
    open.map(([id, thread]) => {
      let room = CHARACTERS_KEPT / open.length;
      const messages = thread.messages
        .slice(0, RECENT_MESSAGES)
        .filter((message) => (room -= JSON.stringify(message).length) >= 0);
      return [id, { ...thread, messages }];
    }),
  );
}

export const boundThreads = createTransform(recentThreads, (byId) => byId, {
  whitelist: ['byId'],
});
