import { useEffect, useState } from 'react';

/**
 * Gives a list's `onEndReached`. A list says so only once, and a query ignores
 * it during a reload, so the wish is kept until the page has arrived.
 */
export function useNextPage(query) {
  const { currentData, isFetching, isFetchNextPageError, fetchNextPage } =
    query;
  const pages = currentData?.pages ?? [];
  const hasMore = Boolean(pages.at(-1)?.nextCursor);
  const [pagesAtEnd, setPagesAtEnd] = useState(null);
  const due =
    hasMore &&
    pagesAtEnd === pages.length &&
    !isFetching &&
    !isFetchNextPageError;

  useEffect(() => {
    if (due) fetchNextPage();
  }, [due, fetchNextPage]);

  return () => hasMore && setPagesAtEnd(pages.length);
}
