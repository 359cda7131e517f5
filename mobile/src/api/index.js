import { createApi } from '@reduxjs/toolkit/query/react';
import { settledQuery } from './base-query';

export { baseQuery } from './base-query';

export const api = createApi({
  baseQuery: settledQuery,
  tagTypes: [
    'Me',
    'Cards',
    'Item',
    'Bookings',
    'Booking',
    'Chats',
    'Notices',
    'Claims',
    'Alerts',
    'Account',
    'Blocks',
  ],
  refetchOnMountOrArgChange: true,
  refetchOnReconnect: true,
  endpoints: () => ({}),
});

/** For answers that should still be there offline. */
export const KEPT = { keepUnusedDataFor: 24 * 60 * 60 };

/** For a hook that only holds a query, and draws nothing of it. */
export const NO_RENDER = { selectFromResult: () => ({}) };

export const BY_CURSOR = {
  initialPageParam: '',
  getNextPageParam: (page) => page.nextCursor,
};

/** A list that the server pages by cursor. `request(arg)` gives its `url` and `params`. */
export const pagedList = (build, request, options) =>
  build.infiniteQuery({
    infiniteQueryOptions: BY_CURSOR,
    query({ queryArg, pageParam }) {
      const { url, params } = request(queryArg);
      return { url, params: { ...params, cursor: pageParam || undefined } };
    },
    ...options,
  });

/** Calls that share a `key` have one effect between them. Without one, each call gets its own. */
const writeBy = (method) => (url, data, key) => ({
  method,
  url,
  data,
  headers: key && { 'Idempotency-Key': key },
});

export const post = writeBy('POST');
export const put = writeBy('PUT');
export const remove = writeBy('DELETE');
export const patch = writeBy('PATCH');

export const itemTag = (id) => ({ type: 'Item', id });

/** For lists that change with their items' bookings. */
export const BOOKED_CARDS = { type: 'Cards', id: 'booked' };
