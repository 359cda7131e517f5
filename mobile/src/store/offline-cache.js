import { createTransform } from 'redux-persist';

// The newest answers kept for each endpoint. Android's storage holds about 2 MB a row.
const ANSWERS_KEPT = {
  feed: 3,
  feedOfCategory: 8,
  item: 30,
  reviews: 10,
  ownItems: 1,
  savedItems: 1,
  earnings: 1,
  bookings: 2,
  booking: 20,
  chats: 1,
  chat: 20,
  notices: 1,
};
const PAGES_KEPT = 3;

// Categories have room of their own, so that they never push out "All", where the app starts.
const shelfOf = ({ endpointName, originalArgs }) =>
  endpointName === 'feed' && originalArgs?.category
    ? 'feedOfCategory'
    : endpointName;

const firstPages = (data) =>
  data.pages
    ? {
        pages: data.pages.slice(0, PAGES_KEPT),
        pageParams: data.pageParams.slice(0, PAGES_KEPT),
      }
    : data;

/** The part of RTK Query's cache that is written to the device. */
export function boundedCache(queries) {
  const room = { ...ANSWERS_KEPT };
  const kept = Object.entries(queries)
    .filter(([, { data }]) => data)
    .sort(([, a], [, b]) => b.fulfilledTimeStamp - a.fulfilledTimeStamp)
    .filter(([, entry]) => room[shelfOf(entry)]-- > 0)
    // A reload that is under way or has failed still holds the last good answer.
    .map(([key, { error, direction, ...entry }]) => [
      key,
      { ...entry, status: 'fulfilled', data: firstPages(entry.data) },
    ]);
  return Object.fromEntries(kept);
}

export const boundCache = createTransform(boundedCache, (queries) => queries, {
  whitelist: ['queries'],
});
