import { api, KEPT, pagedList, post } from '.';

export const bookingTags = (id) => [
  'Bookings',
  'Chats',
  { type: 'Booking', id },
];

const itemTag = (id) => ({ type: 'Item', id });

export const bookingCalls = api.injectEndpoints({
  endpoints: (build) => ({
    bookings: pagedList(
      build,
      (side) => ({ url: '/bookings', params: { side } }),
      { providesTags: ['Bookings'], ...KEPT },
    ),
    booking: build.query({
      query: (id) => ({ url: `/bookings/${encodeURIComponent(id)}` }),
      providesTags: (booking, error, id) => [{ type: 'Booking', id }],
      ...KEPT,
    }),
    // A refusal also reloads the item, since its price or its free dates may be why.
    requestItem: build.mutation({
      query: ({ key, ...fields }) => post('/bookings', fields, key),
      invalidatesTags: (booking, error, { itemId }) => [
        'Bookings',
        itemTag(itemId),
      ],
    }),
    actOnBooking: build.mutation({
      query: ({ id, action, ...fields }) =>
        post(`/bookings/${id}/${action}`, fields),
      invalidatesTags: (booking, error, { id }) => bookingTags(id),
    }),
    postReview: build.mutation({
      query: ({ bookingId, key, ...fields }) =>
        post(`/bookings/${bookingId}/reviews`, fields, key),
      invalidatesTags: (review) =>
        review
          ? [
              ...bookingTags(review.bookingId),
              itemTag(review.itemId ?? ''),
              'Cards',
            ]
          : [],
    }),
  }),
});
