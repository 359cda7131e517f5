import { useCallback } from 'react';
import { chatCalls } from '../api/chats';
import { useInView } from './useInView';
import { useRetried } from './useRetried';

/** The time of the newest notice that may be unseen and about this booking. */
function newestUnseen({ items, unseen }, bookingId) {
  const listed = items.filter(({ seen }) => !seen);
  const own = listed.find((notice) => notice.bookingId === bookingId);
  return (own ?? (unseen > listed.length ? items.at(-1) : null))?.createdAt;
}

/** Looking at a booking or one of its claims counts as seeing the notices about it. */
export function useSeenNotices(bookingId) {
  const inView = useInView();
  const [markSeen] = chatCalls.useMarkNoticesSeenMutation();
  const page = chatCalls.useNoticesInfiniteQuery(undefined, {
    refetchOnMountOrArgChange: false,
  }).data?.pages[0];
  const until = inView && bookingId && page && newestUnseen(page, bookingId);
  useRetried(
    useCallback(
      () => until && markSeen({ until, bookingId }).unwrap(),
      [bookingId, markSeen, until],
    ),
  );
}
