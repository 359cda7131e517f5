import { createSlice } from '@reduxjs/toolkit';
import { signedOut } from '../api/events';
import { selectUser } from './session';
import { messagesArrived } from './threads';

const isCopyOf = (entry) => (message) =>
  message.clientId === entry.clientId && message.authorId === entry.authorId;

/**
 * Messages that were sent and are not yet known to be stored, oldest first, as
 * `{ clientId, chatId, authorId, body, photoKey, after, failure }`. `after` is the
 * position that it followed. Like a draft, each waits for its author if the
 * sign-in merely ends.
 */
export const outboxSlice = createSlice({
  name: 'outbox',
  initialState: { entries: [] },
  reducers: {
    messageQueued(state, { payload: entry }) {
      state.entries.push(entry);
    },
    messagesFailed(state, { payload: { clientIds, failure } }) {
      for (const entry of state.entries)
        if (clientIds.includes(entry.clientId)) entry.failure = failure;
    },
    messageRetried(state, { payload: clientId }) {
      for (const entry of state.entries)
        if (entry.clientId === clientId) delete entry.failure;
    },
    messageRemoved(state, { payload: clientId }) {
      state.entries = state.entries.filter(
        (entry) => entry.clientId !== clientId,
      );
    },
  },
  extraReducers: (builder) =>
    builder
      .addCase(messagesArrived, (state, { payload: { messages } }) => {
        const left = state.entries.filter(
          (entry) => !messages.some(isCopyOf(entry)),
        );
        if (left.length < state.entries.length) state.entries = left;
      })
      .addCase(signedOut, () => outboxSlice.getInitialState()),
});

export const { messageQueued, messagesFailed, messageRetried, messageRemoved } =
  outboxSlice.actions;

/** The signed-in member's entries for one chat. */
export const selectUnsent = (state, chatId) =>
  state.outbox.entries.filter(
    (entry) =>
      entry.chatId === chatId && entry.authorId === selectUser(state)?.id,
  );

export const selectHasFailed = (state, chatId) =>
  selectUnsent(state, chatId).some(({ failure }) => failure);

export const selectOutboxPhotoKeys = (state) =>
  state.outbox.entries.flatMap(({ photoKey }) => photoKey ?? []);
