import { createApi } from '@reduxjs/toolkit/query/react';
import {
  connectionDoubted,
  RECONNECT_TO_CONTINUE,
  sessionExpired,
} from '../store/events';
import { call, isSignedOut, NO_ANSWER } from './http';

/** Every call goes through here. It gives `{ data }` or `{ error }`, and tells the store what a failure means. */
export async function baseQuery(config, { dispatch, getState, signal }) {
  const writes = Boolean(config.method);
  if (writes && !getState().connection.online)
    return { error: { code: NO_ANSWER, message: RECONNECT_TO_CONTINUE } };
  try {
    return { data: await call({ ...config, signal }) };
  } catch (error) {
    if (error.code === NO_ANSWER && !signal?.aborted)
      dispatch(connectionDoubted());
    if (isSignedOut(error)) dispatch(sessionExpired());
    return { error };
  }
}

export const api = createApi({
  baseQuery,
  tagTypes: [
    'Me',
    'Cards',
    'Item',
    'Bookings',
    'Booking',
    'Chats',
    'Notices',
    'Claims',
  ],
  refetchOnMountOrArgChange: true,
  refetchOnReconnect: true,
  endpoints: () => ({}),
});

/** For answers that should still be there offline. */
export const KEPT = { keepUnusedDataFor: 24 * 60 * 60 };

/** A list that the server pages by cursor. `request(arg)` gives its `url` and `params`. */
export const pagedList = (build, request, options) =>
  build.infiniteQuery({
    infiniteQueryOptions: {
      initialPageParam: '',
      getNextPageParam: (page) => page.nextCursor,
    },
    query({ queryArg, pageParam }) {
      const { url, params } = request(queryArg);
      return { url, params: { ...params, cursor: pageParam || undefined } };
    },
    ...options,
  });

/** With a `key`, a repeat after a lost answer has no second effect. */
export const post = (url, data, key) => ({
  method: 'POST',
  url,
  data,
  headers: key && { 'Idempotency-Key': key },
});

export const patch = (url, data) => ({ method: 'PATCH', url, data });
