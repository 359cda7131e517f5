import { useEffect } from 'react';
import { AppState } from 'react-native';
import { useLatest } from './useLatest';

/** Calls `listener` each time that the app comes back to the front. */
export function useResume(listener) {
  const latest = useLatest(listener);
  useEffect(() => {
    const subscription = AppState.addEventListener(
      'change',
      (state) => state === 'active' && latest.current(),
    );
    return () => subscription.remove();
  }, [latest]);
}
