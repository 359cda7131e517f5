import { REFUSALS } from '@nearlend/rules/refusals';
import { useEffect, useState } from 'react';
import { useOnline } from './useOnline';
import { useSocketEvent } from './useSocketEvent';

const FIRST_WAIT_MS = 1000;
const LONGEST_WAIT_MS = 10_000;

/**
 * Runs `work` until it succeeds, and again when it changes or the line comes
 * back. It is a memoized function that is safe to repeat. Gives the last
 * `failure`, and `retry` to run it now.
 */
export function useRetried(work) {
  const online = useOnline();
  const [round, setRound] = useState(0);
  const [failure, setFailure] = useState(null);
  const retry = () => setRound((last) => last + 1);
  useSocketEvent('connect', retry);

  useEffect(() => {
    let timer;
    let wanted = true;
    async function attempt(wait) {
      try {
        await work();
        if (wanted) setFailure(null);
      } catch (failed) {
        if (!wanted) return;
        setFailure(failed);
        if (online && failed.code !== REFUSALS.NOT_FOUND.code)
          timer = setTimeout(
            attempt,
            wait,
            Math.min(2 * wait, LONGEST_WAIT_MS),
          );
      }
    }
    setFailure(null);
    attempt(FIRST_WAIT_MS);
    return () => {
      wanted = false;
      clearTimeout(timer);
    };
  }, [online, round, work]);

  return { failure, retry };
}
