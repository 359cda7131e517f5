import { LIMITS } from '@nearlend/rules/limits';
import { useCallback, useState } from 'react';
import { chatCalls } from '../../../api/chats';
import { useInView } from '../../../hooks/useInView';
import { useRetried } from '../../../hooks/useRetried';

const NONE = [];
const HALF_SHOWN = { itemVisiblePercentThreshold: 50, minimumViewTime: 0 };

/** The ids of all that `notices` has ever held. */
function useIdsSoFar(notices) {
  const [ids, setIds] = useState(() => new Set());
  const added = notices.map(({ id }) => id).filter((id) => !ids.has(id));
  if (added.length > 0) setIds(new Set([...ids, ...added]));
  return ids;
}

/** A notice counts as seen once it has been on the screen, but stays among `newIds` for this visit. */
export function useSeenOnSight(notices = NONE) {
  const inView = useInView();
  const [markSeen] = chatCalls.useMarkNoticesSeenMutation();
  // By index, since the list says nothing when another notice moves into a place that was already visible.
  const [shownIndexes, setShownIndexes] = useState(NONE);
  const onViewableItemsChanged = useCallback(
    ({ viewableItems }) =>
      setShownIndexes(viewableItems.map(({ index }) => index)),
    [],
  );

  const unseen = notices.filter(({ seen }) => !seen);
  const newIds = useIdsSoFar(unseen);
  const shownIds = useIdsSoFar(
    notices.filter((notice, index) => inView && shownIndexes.includes(index)),
  );

  // One call at a time, for whatever was shown while the last was on its way.
  const [batch, setBatch] = useState(NONE);
  const markedIds = useIdsSoFar(batch);
  const due = unseen.filter(({ id }) => shownIds.has(id) && !markedIds.has(id));
  if (batch === NONE && due.length > 0)
    setBatch(due.slice(0, LIMITS.pageSizeMax));
  useRetried(
    useCallback(async () => {
      if (batch === NONE) return;
      const ids = batch.map(({ id }) => id);
      await markSeen({ ids, until: batch[0].createdAt }).unwrap();
      setBatch((current) => (current === batch ? NONE : current));
    }, [batch, markSeen]),
  );

  return {
    newIds,
    listProps: { onViewableItemsChanged, viewabilityConfig: HALF_SHOWN },
  };
}
