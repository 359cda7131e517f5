import { useEffect } from 'react';
import { bookingCalls } from '../api/bookings';

/** A side's bookings, which come in order of status. Pages load for as long as the last entry is `wanted`. */
export function useBookingsWhile(side, wanted, options) {
  const { currentData, isFetching, isError, hasNextPage, fetchNextPage } =
    bookingCalls.useBookingsInfiniteQuery(side, options);
  const bookings = currentData?.pages.flatMap((page) => page.items) ?? [];
  const wantsMore =
    hasNextPage && !isFetching && !isError && wanted(bookings.at(-1));
  useEffect(() => {
    if (wantsMore) fetchNextPage();
  }, [fetchNextPage, wantsMore]);
  return bookings;
}
