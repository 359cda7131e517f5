import { useEffect, useRef } from 'react';

/** For code that runs after a wait, and needs the value as it is by then. */
export function useLatest(value) {
  const latest = useRef(value);
  useEffect(() => {
    latest.current = value;
  });
  return latest;
}
