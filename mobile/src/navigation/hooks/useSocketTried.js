import { useEffect, useState } from 'react';
import { useDispatch } from 'react-redux';
import { api } from '../../api';
import { useSocketEvent } from '../../hooks/useSocketEvent';

const LONGEST_WAIT_MS = 5000;

async function untilNoReadRuns(dispatch) {
  const running = () => dispatch(api.util.getRunningQueriesThunk());
  while (running().length > 0) await Promise.all(running());
}

/**
 * Whether the socket has connected, failed or taken too long. Connecting reloads
 * all that was read before it, so a read that waits for this is made only once.
 */
export function useSocketTried() {
  const dispatch = useDispatch();
  const [tried, setTried] = useState(false);
  // RTK Query puts that reload off until no read is under way.
  useSocketEvent('connect', () =>
    untilNoReadRuns(dispatch).then(() => setTried(true)),
  );
  useSocketEvent('connect_error', () => setTried(true));
  useEffect(() => {
    const timer = setTimeout(setTried, LONGEST_WAIT_MS, true);
    return () => clearTimeout(timer);
  }, []);
  return tried;
}
