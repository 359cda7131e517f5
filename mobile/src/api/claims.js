import { api, pagedList, patch, post } from '.';
import { bookingTags } from './bookings';

const invalidatesTags = ['Claims'];

export const claimCalls = api.injectEndpoints({
  endpoints: (build) => ({
    claim: build.query({
      query: (id) => ({ url: `/claims/${encodeURIComponent(id)}` }),
      providesTags: ['Claims'],
    }),
    fileClaim: build.mutation({
      query: ({ bookingId, key, ...fields }) =>
        post(`/bookings/${bookingId}/claims`, fields, key),
      invalidatesTags: (claim, error, { bookingId }) => bookingTags(bookingId),
    }),
    claimQueue: pagedList(build, () => ({ url: '/agent/claims' }), {
      providesTags: ['Claims'],
    }),
    setSeverity: build.mutation({
      query: ({ id, severity }) => patch(`/agent/claims/${id}`, { severity }),
      invalidatesTags,
    }),
    replyToClaim: build.mutation({
      query: ({ id, key, body }) =>
        post(`/agent/claims/${id}/replies`, { body }, key),
      invalidatesTags,
    }),
    closeClaim: build.mutation({
      query: ({ id, ...outcome }) =>
        post(`/agent/claims/${id}/outcome`, outcome),
      invalidatesTags,
    }),
  }),
});
