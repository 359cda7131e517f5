import { createSlice, isAnyOf } from '@reduxjs/toolkit';
import { accountCalls } from '../api/accounts';
import { sessionExpired, signedOut } from '../api/events';

const {
  createAccount,
  signIn,
  signInByPhone,
  resetPassword,
  endSession,
  me,
  saveProfile,
} = accountCalls.endpoints;
const fulfilled = (...endpoints) =>
  isAnyOf(...endpoints.map((endpoint) => endpoint.matchFulfilled));

export const sessionSlice = createSlice({
  name: 'session',
  initialState: { user: null, expired: false, untoldSignOuts: [] },
  reducers: {
    signOutNoted(state, { payload: unsignedToken }) {
      state.untoldSignOuts.push(unsignedToken);
    },
  },
  extraReducers: (builder) =>
    builder
      .addCase(sessionExpired, (state) => ({
        ...state,
        user: null,
        expired: state.expired || Boolean(state.user),
      }))
      .addCase(signedOut, (state) => ({ ...state, user: null, expired: false }))
      .addMatcher(
        fulfilled(createAccount, signIn, signInByPhone, resetPassword),
        (state, { payload }) => ({ ...state, user: payload, expired: false }),
      )
      .addMatcher(fulfilled(endSession), (state, { meta }) => {
        state.untoldSignOuts = state.untoldSignOuts.filter(
          (token) => token !== meta.arg.originalArgs,
        );
      })
      .addMatcher(fulfilled(me, saveProfile), (state, { payload }) => {
        if (state.user) state.user = payload;
      }),
});

export const { signOutNoted } = sessionSlice.actions;
export const selectUser = (state) => state.session.user;

const NEVER = [];
/** A member stored by the first release has none until they are loaded again. */
export const selectAwayPeriods = (state) =>
  selectUser(state)?.awayPeriods ?? NEVER;
