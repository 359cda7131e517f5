import { BookingSide } from '@nearlend/rules/vocabulary';
import {
  api,
  BOOKED_CARDS,
  BY_CURSOR,
  itemTag,
  KEPT,
  pagedList,
  post,
} from '.';
import { readBookings } from './booking-pages';

const bookingTag = (id) => ({ type: 'Booking', id });

export const bookingTags = (id) => ['Bookings', 'Chats', bookingTag(id)];

/** What a booking changes about its item: the free dates, and whether it is back or paused. */
export const bookedItemTags = ({ itemId }) => [itemTag(itemId), BOOKED_CARDS];

/** The answer is the booking as it now stands, so its old buttons go without waiting for a reload. */
async function showAnswer({ id }, { dispatch, queryFulfilled }) {
  const { data } = await queryFulfilled.catch(() => ({}));
  if (!data) return;
  dispatch(
    api.util.updateQueryData('booking', id, (shown) =>
      shown.updatedAt > data.updatedAt ? shown : data,
    ),
  );
}

export const bookingCalls = api.injectEndpoints({
  endpoints: (build) => ({
    bookings: build.infiniteQuery({
      infiniteQueryOptions: BY_CURSOR,
      queryFn: ({ queryArg, pageParam }, _api, _options, send) =>
        readBookings(queryArg, pageParam, send),
      providesTags: ['Bookings'],
      ...KEPT,
    }),
    booking: build.query({
      query: (id) => ({ url: `/bookings/${encodeURIComponent(id)}` }),
      providesTags: (booking, error, id) => [bookingTag(id)],
      ...KEPT,
    }),
    earnings: pagedList(build, () => ({ url: '/me/earnings' }), {
      providesTags: ['Bookings'],
      ...KEPT,
    }),
    // A refusal also reloads the item, since its price or its free dates may be why.
    requestItem: build.mutation({
      query: ({ key, ...fields }) => post('/bookings', fields, key),
      invalidatesTags: (booking, error, asked) => [
        'Bookings',
        ...bookedItemTags(asked),
      ],
    }),
    actOnBooking: build.mutation({
      query: ({ booking, action, key, ...fields }) =>
        post(`/bookings/${booking.id}/${action}`, fields, key),
      onQueryStarted: ({ booking }, call) => showAnswer(booking, call),
      invalidatesTags: (answer, error, { booking }) => [
        ...bookingTags(booking.id),
        ...bookedItemTags(booking),
      ],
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

const LIST_SELECTORS = Object.values(BookingSide).map((side) =>
  bookingCalls.endpoints.bookings.select(side),
);

/** The copy of a booking in either side's list. */
export const selectListedBooking = (state, id) =>
  LIST_SELECTORS.flatMap((select) => select(state).data?.pages ?? [])
    .flatMap((page) => page.items)
    .find((booking) => booking.id === id);
