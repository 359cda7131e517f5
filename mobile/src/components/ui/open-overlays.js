import { useId, useLayoutEffect, useSyncExternalStore } from 'react';
import { watched } from '../../utils/watched';

/* Android has no modal views, and iOS hides only a modal view's siblings. So whatever lies behind an overlay hides itself from screen readers. */

const open = watched([]);

export const useTopOverlay = () =>
  useSyncExternalStore(open.subscribe, () => open.get().at(-1));

/** Counts the caller as an open overlay for as long as it is mounted. */
export function useIsTopOverlay() {
  const id = useId();
  useLayoutEffect(() => {
    open.set([...open.get(), id]);
    return () => open.set(open.get().filter((other) => other !== id));
  }, [id]);
  return useTopOverlay() === id;
}
