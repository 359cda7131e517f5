import { useIsFocused } from '@react-navigation/native';
import { useEffect } from 'react';
import { chatCalls } from '../api/chats';

/** Looking at a booking or one of its claims counts as seeing the notices about it. */
export function useSeenNotices(bookingId) {
  const focused = useIsFocused();
  const [markSeen] = chatCalls.useMarkNoticesSeenMutation();
  const notices = chatCalls.useNoticesInfiniteQuery(undefined, {
    refetchOnMountOrArgChange: false,
  }).data?.pages[0].items;
  const until = notices?.find(
    (notice) => !notice.seen && notice.bookingId === bookingId,
  )?.createdAt;
  useEffect(() => {
    if (focused && until) markSeen({ until, bookingId });
  }, [bookingId, focused, markSeen, until]);
}
