import { api, pagedList, patch, post } from '.';
import { bookedItemTags, bookingTags } from './bookings';

// One tag for all of lender services' work, so that a notice or Refresh reloads all that is shown.
export const DESK_TAGS = ['Claims'];

const reads = { providesTags: DESK_TAGS };
const changes = { invalidatesTags: DESK_TAGS };

export const claimCalls = api.injectEndpoints({
  endpoints: (build) => ({
    claim: build.query({
      query: (id) => ({ url: `/claims/${encodeURIComponent(id)}` }),
      ...reads,
    }),
    fileClaim: build.mutation({
      query: ({ booking, key, ...fields }) =>
        post(`/bookings/${booking.id}/claims`, fields, key),
      invalidatesTags: (claim, error, { booking }) => [
        ...bookingTags(booking.id),
        ...bookedItemTags(booking),
      ],
    }),
    claimQueue: pagedList(
      build,
      (state) => ({ url: '/agent/claims', params: { state } }),
      reads,
    ),
    setSeverity: build.mutation({
      query: ({ id, severity }) => patch(`/agent/claims/${id}`, { severity }),
      ...changes,
    }),
    replyToClaim: build.mutation({
      query: ({ id, key, body }) =>
        post(`/agent/claims/${id}/replies`, { body }, key),
      ...changes,
    }),
    closeClaim: build.mutation({
      query: ({ id, key, ...outcome }) =>
        post(`/agent/claims/${id}/outcome`, outcome, key),
      ...changes,
    }),
    disputeQueue: pagedList(
      build,
      (state) => ({ url: '/agent/disputes', params: { state } }),
      reads,
    ),
    dispute: build.query({
      query: (id) => ({ url: `/agent/disputes/${encodeURIComponent(id)}` }),
      ...reads,
    }),
    settleDispute: build.mutation({
      query: ({ id, key, ...ruling }) =>
        post(`/agent/disputes/${id}/outcome`, ruling, key),
      ...changes,
    }),
    stuckPayments: pagedList(
      build,
      () => ({ url: '/agent/stuck-payments' }),
      reads,
    ),
  }),
});
