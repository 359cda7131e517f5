import { useEffect, useState } from 'react';
import { useOnline } from './useOnline';

// A short drop can fail an image without the app ever counting as offline.
const WAITS_MS = [500, 2000, 8000, 30_000];

/** An image never asks twice by itself. After a failure `attempt` changes a few times, and again after each reconnect. */
export function useImageRetry(uri) {
  const online = useOnline();
  const [attempt, setAttempt] = useState(0);
  const [failed, setFailed] = useState(null);
  // A recycled row gives the same view another image.
  const failures = failed && failed.uri === uri ? failed.count : 0;
  if (!online && failures > 1) setFailed({ uri, count: 1 });

  useEffect(() => {
    const wait = WAITS_MS[failures - 1];
    if (!online || !wait) return undefined;
    const timer = setTimeout(() => setAttempt((last) => last + 1), wait);
    return () => clearTimeout(timer);
  }, [failures, online]);

  return {
    attempt,
    onError: () => setFailed({ uri, count: failures + 1 }),
    onLoad: () => setFailed(null),
  };
}
