import { useEffect, useSyncExternalStore } from 'react';

/** The state of a `codeLoader`, which it starts. */
export function useCode(loader) {
  useEffect(() => void loader.load(), [loader]);
  return useSyncExternalStore(loader.subscribe, loader.get);
}
