import { createSlice, isAnyOf } from '@reduxjs/toolkit';
import { accountCalls } from '../api/accounts';
import { sessionExpired, signedOut } from './events';

const { createAccount, signIn, signInByPhone, resetPassword, me, saveProfile } =
  accountCalls.endpoints;
const fulfilled = (...endpoints) =>
  isAnyOf(...endpoints.map((endpoint) => endpoint.matchFulfilled));

export const sessionSlice = createSlice({
  name: 'session',
  initialState: { user: null, expired: false },
  reducers: {},
  extraReducers: (builder) =>
    builder
      .addCase(sessionExpired, (state) => ({
        user: null,
        expired: state.expired || Boolean(state.user),
      }))
      .addCase(signedOut, () => ({ user: null, expired: false }))
      .addMatcher(
        fulfilled(createAccount, signIn, signInByPhone, resetPassword),
        (state, { payload }) => ({ user: payload, expired: false }),
      )
      .addMatcher(fulfilled(me, saveProfile), (state, { payload }) => {
        if (state.user) state.user = payload;
      }),
});

export const selectUser = (state) => state.session.user;
