import { createSlice } from '@reduxjs/toolkit';
import { accountCalls } from '../api/accounts';

/** What belongs to the device and its server, whoever is signed in. */
export const deviceSlice = createSlice({
  name: 'device',
  initialState: {
    appearance: 'dark',
    inMiles: false,
    twoColumns: false,
    installation: null,
  },
  reducers: {
    unitChosen(state, { payload: inMiles }) {
      state.inMiles = inMiles;
    },
    columnsChosen(state, { payload: twoColumns }) {
      state.twoColumns = twoColumns;
    },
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

export const { appearanceChosen, unitChosen, columnsChosen } =
  deviceSlice.actions;
export const selectInstallation = (state) => state.device.installation;
