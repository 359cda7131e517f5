import { useEffect, useReducer } from 'react';
import { onClockCorrected, serverNow } from '../utils/server-time';

const TICK_MS = 15_000;

/** The server's time, refreshed often enough for buttons that open and close with it. */
export function useNow() {
  const [, tick] = useReducer((ticks) => ticks + 1, 0);
  useEffect(() => {
    const timer = setInterval(tick, TICK_MS);
    return () => clearInterval(timer);
  }, []);
  useEffect(() => onClockCorrected(tick), []);
  return serverNow();
}
