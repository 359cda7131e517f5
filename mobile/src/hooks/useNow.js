import { useEffect, useState } from 'react';

const TICK_MS = 15_000;

/** The time, refreshed often enough for buttons that open and close with it. */
export function useNow() {
  const [, setTicks] = useState(0);
  useEffect(() => {
    const timer = setInterval(() => setTicks((ticks) => ticks + 1), TICK_MS);
    return () => clearInterval(timer);
  }, []);
  return Date.now();
}
