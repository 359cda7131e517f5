import { createSlice, nanoid } from '@reduxjs/toolkit';
import { endsSignIn } from '../api/events';

export const toastSlice = createSlice({
  name: 'toast',
  initialState: null,
  reducers: {
    /** `opens` is the screen and its params, for a toast with a button. */
    toastShown: {
      prepare: (text, opens, label = 'Open') => ({
        payload: { id: nanoid(), text, opens, label },
      }),
      reducer: (state, { payload }) => payload,
    },
    toastDismissed: () => null,
  },
  extraReducers: (builder) => builder.addMatcher(endsSignIn, () => null),
});

export const { toastShown, toastDismissed } = toastSlice.actions;
