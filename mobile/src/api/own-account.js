import { api, patch, post, put, remove } from '.';

const changes = { invalidatesTags: (account) => (account ? ['Account'] : []) };

// None takes a form's key: the server would not tell one password from another under it.
export const ownAccountCalls = api.injectEndpoints({
  endpoints: (build) => ({
    account: build.query({
      query: () => ({ url: '/me/account' }),
      providesTags: ['Account'],
    }),
    chooseMail: build.mutation({
      query: (fields) => patch('/me/account', fields),
      ...changes,
    }),
    sendProofCode: build.mutation({ query: () => post('/me/codes') }),
    sendEmailCode: build.mutation({ query: () => post('/me/email/codes') }),
    verifyEmail: build.mutation({
      query: (fields) => post('/me/email/verification', fields),
      ...changes,
    }),
    changeEmail: build.mutation({
      query: (fields) => put('/me/email', fields),
      ...changes,
    }),
    changePassword: build.mutation({
      query: (fields) => put('/me/password', fields),
      ...changes,
    }),
    signOutOthers: build.mutation({ query: () => remove('/sessions/others') }),
    // A mutation, so that no cache keeps it.
    exportData: build.mutation({ query: () => ({ url: '/me/export' }) }),
    deleteAccount: build.mutation({ query: (proof) => remove('/me', proof) }),
  }),
});
