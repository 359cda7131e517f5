import { useSyncExternalStore } from 'react';
import { onClockCorrected, serverNow } from '../utils/server-time';

const TICK_MS = 15_000;

function subscribe(onChange) {
  const timer = setInterval(onChange, TICK_MS);
  const stopListening = onClockCorrected(onChange);
  return () => {
    clearInterval(timer);
    stopListening();
  };
}

// React needs two readings in one render to agree.
const toTheSecond = () => Math.ceil(serverNow() / 1000) * 1000;

/** The server's time, refreshed often enough for buttons that open and close with it. */
export const useNow = () => useSyncExternalStore(subscribe, toTheSecond);
