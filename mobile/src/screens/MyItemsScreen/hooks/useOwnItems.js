import { useState } from 'react';
import { listingCalls } from '../../../api/listings';
import { useDebounced } from '../../../hooks/useDebounced';

const PAUSE_MS = 250;

/** The `query` for the list, as the search `text` and the `status` narrow it. */
export function useOwnItems() {
  const [text, setText] = useState('');
  const [status, setStatus] = useState();
  const q = useDebounced(text.trim(), PAUSE_MS) || undefined;
  const isNarrowed = Boolean(q || status);
  const all = listingCalls.useOwnItemsInfiniteQuery();
  const found = listingCalls.useFoundOwnItemsInfiniteQuery(
    { q, status },
    { skip: !isNarrowed },
  );
  return {
    query: isNarrowed ? found : all,
    isNarrowed,
    hasAny: all.currentData?.pages.some(({ items }) => items.length > 0),
    text,
    setText,
    status,
    setStatus,
    showAll() {
      setText('');
      setStatus(undefined);
    },
  };
}
