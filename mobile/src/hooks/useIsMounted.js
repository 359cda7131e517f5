import { useCallback, useEffect, useRef } from 'react';

/** For code that runs after a wait, by when the member may have left the screen. */
export function useIsMounted() {
  const mounted = useRef(true);
  useEffect(() => {
    mounted.current = true;
    return () => void (mounted.current = false);
  }, []);
  return useCallback(() => mounted.current, []);
}
