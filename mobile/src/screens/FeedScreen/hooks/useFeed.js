import { skipToken } from '@reduxjs/toolkit/query';
import { useMemo, useState } from 'react';
import { useSelector } from 'react-redux';
import { NO_RENDER } from '../../../api';
import { itemCalls } from '../../../api/items';
import { useDebounced } from '../../../hooks/useDebounced';
import { useOnline } from '../../../hooks/useOnline';
import { selectArea } from '../../../store/browsing';
import { cardsFor, selectClosestFeed } from '../../../store/saved-feed';

const SLOW_ANSWER_MS = 1000;

function useStandIn(wanted, needed) {
  const online = useOnline();
  const slow = useDebounced(wanted, SLOW_ANSWER_MS) === wanted;
  const saved = useSelector(
    (state) => needed && selectClosestFeed(state, wanted),
  );
  return useMemo(() => {
    if (!saved) return null;
    const { cards, savedKmAway } = cardsFor(wanted, saved);
    // On a good line, another place's cards would only flash by.
    if (cards.length === 0 || (savedKmAway && online && !slow)) return null;
    return { currentData: { pages: [{ items: cards }] }, savedKmAway };
  }, [online, saved, slow, wanted]);
}

/** The nearby feed. Until it has an answer, it shows what fits from the feeds saved on the device. */
export function useFeed(category) {
  const { origin, radius } = useSelector(selectArea);
  const wanted = useMemo(
    () => origin && { ...origin, radius, category },
    [category, origin, radius],
  );
  // The first was asked for as the app started.
  const [first] = useState(wanted);
  const options = { refetchOnMountOrArgChange: wanted !== first };
  const feed = itemCalls.useFeedInfiniteQuery(wanted ?? skipToken, options);
  // The app starts on "All", and the cache drops a list that nothing holds.
  itemCalls.useFeedInfiniteQuery(origin ? { ...origin, radius } : skipToken, {
    ...options,
    ...NO_RENDER,
  });

  const standIn = useStandIn(wanted, Boolean(wanted) && !feed.currentData);
  if (!standIn) return feed;
  // What follows the saved cards is the feed itself.
  return {
    ...feed,
    ...standIn,
    hasNextPage: true,
    isFetchNextPageError: feed.isError,
    fetchNextPage: feed.refetch,
  };
}
