import { skipToken } from '@reduxjs/toolkit/query';
import { useSelector } from 'react-redux';
import { itemCalls } from '../api/items';
import { selectArea } from '../store/browsing';

function selectLatestFeed(state, category) {
  const kept = itemCalls.util
    .selectCachedArgsForQuery(state, 'feed')
    .filter((query) => query.category === category)
    .map((query) => itemCalls.endpoints.feed.select(query)(state))
    .filter(({ data }) => data);
  return kept.sort((a, b) => b.fulfilledTimeStamp - a.fulfilledTimeStamp)[0]
    ?.data;
}

/** The nearby feed. Offline, a device that has moved gets the last feed that it saw. */
export function useFeed(category) {
  const { origin, radius } = useSelector(selectArea);
  const feed = itemCalls.useFeedInfiniteQuery(
    origin ? { ...origin, radius, category } : skipToken,
  );
  const lastSeen = useSelector((state) =>
    state.connection.online || feed.currentData
      ? undefined
      : selectLatestFeed(state, category),
  );
  return lastSeen ? { ...feed, currentData: lastSeen } : feed;
}
