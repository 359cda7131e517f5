import { createSlice, nanoid } from '@reduxjs/toolkit';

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
});

export const { toastShown, toastDismissed } = toastSlice.actions;
