import { createSlice } from '@reduxjs/toolkit';
import { signedOut } from './events';

/** A draft belongs to one account, and to either a new listing or one item's edit. */
export const draftName = (userId, itemId = 'new') => `${userId}/${itemId}`;

export const draftsSlice = createSlice({
  name: 'drafts',
  initialState: { byName: {}, lastPins: {} },
  reducers: {
    /** `start` is the draft before its first change, which is when it begins to be kept. */
    draftChanged(state, { payload: { name, start, changes } }) {
      state.byName[name] = { ...(state.byName[name] ?? start), ...changes };
    },
    draftRemoved(state, { payload: name }) {
      delete state.byName[name];
    },
    pinUsed(state, { payload: { userId, pin } }) {
      state.lastPins[userId] = pin;
    },
  },
  extraReducers: (builder) =>
    builder.addCase(signedOut, () => draftsSlice.getInitialState()),
});

export const { draftChanged, draftRemoved, pinUsed } = draftsSlice.actions;
