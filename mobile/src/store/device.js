import { createSlice } from '@reduxjs/toolkit';
import { accountCalls } from '../api/accounts';

/** What belongs to the device and its server, whoever is signed in. */
export const deviceSlice = createSlice({
  name: 'device',
  initialState: { appearance: 'dark', installation: null },
  reducers: {
    appearanceChosen(state, { payload }) {
      state.appearance = payload;
    },
  },
  extraReducers: (builder) =>
    builder.addMatcher(
      accountCalls.endpoints.installation.matchFulfilled,
      (state, { payload }) => {
        state.installation = payload;
      },
    ),
});

export const { appearanceChosen } = deviceSlice.actions;
export const selectInstallation = (state) => state.device.installation;
