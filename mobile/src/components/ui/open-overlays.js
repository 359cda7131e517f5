import { useId, useLayoutEffect, useSyncExternalStore } from 'react';

/* Android has no modal views, and iOS hides only a modal view's siblings. So whatever lies behind an overlay hides itself from screen readers. */

let open = [];
const listeners = new Set();

function subscribe(listener) {
  listeners.add(listener);
  return () => listeners.delete(listener);
}

function change(overlays) {
  open = overlays;
  for (const listener of listeners) listener();
}

export const useTopOverlay = () =>
  useSyncExternalStore(subscribe, () => open.at(-1));

/** Counts the caller as an open overlay for as long as it is mounted. */
export function useIsTopOverlay() {
  const id = useId();
  useLayoutEffect(() => {
    change([...open, id]);
    return () => change(open.filter((other) => other !== id));
  }, [id]);
  return useTopOverlay() === id;
}
