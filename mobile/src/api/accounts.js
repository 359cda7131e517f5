import { api, BOOKED_CARDS, patch, post } from '.';
import { writeTokens } from './token-storage';

const postTo =
  (url) =>
  ({ key, ...fields }) =>
    post(url, fields, key);

// The tokens go to secure storage, and only the user reaches the store.
const signInAt = (build, url) =>
  build.mutation({
    query: postTo(url),
    async transformResponse(answer) {
      await writeTokens(answer);
      return answer.user;
    },
  });

export const accountCalls = api.injectEndpoints({
  endpoints: (build) => ({
    installation: build.query({ query: () => ({ url: '/installation' }) }),
    createAccount: signInAt(build, '/accounts'),
    signIn: signInAt(build, '/sessions'),
    signInByPhone: signInAt(build, '/sessions/phone'),
    resetPassword: signInAt(build, '/sessions/reset'),
    sendPhoneCode: build.mutation({ query: postTo('/phone-codes') }),
    sendResetCode: build.mutation({ query: postTo('/reset-codes') }),
    endSession: build.mutation({
      query: (unsignedToken) => post('/sessions/end', { unsignedToken }),
    }),
    me: build.query({ query: () => ({ url: '/me' }), providesTags: ['Me'] }),
    saveProfile: build.mutation({
      query: (fields) => patch('/me', fields),
      invalidatesTags: (user, error, { awayPeriods }) =>
        user ? ['Me', ...(awayPeriods ? ['Item', BOOKED_CARDS] : [])] : [],
    }),
    createPayoutLink: build.mutation({ query: () => post('/me/payout-link') }),
  }),
});
