import { useContext, useRef, useState } from 'react';
import { raiseShield } from '../services/double-taps';
import { CountWrites } from './screen-writes';
import { useOnline } from './useOnline';

/**
 * What every button shares: it is busy until `onPress` settles, ignores a second
 * tap meanwhile, and is disabled offline if it `writes`.
 */
export function useAction({ onPress, writes, disabled, busy }) {
  const [running, setRunning] = useState(false);
  const locked = useRef(false);
  const countWrites = useContext(CountWrites);
  const online = useOnline();
  const needsConnection = Boolean(writes) && !online;

  function setWaiting(waiting) {
    locked.current = waiting;
    setRunning(waiting);
    if (writes) countWrites(waiting ? 1 : -1);
  }

  async function press() {
    if (locked.current || busy) return;
    const result = onPress();
    if (!result?.then) return;
    // On a fast line a write is over before the second tap, which would send it again.
    if (writes) raiseShield();
    setWaiting(true);
    await Promise.resolve(result).finally(() => setWaiting(false));
  }

  return {
    press,
    needsConnection,
    isBusy: running || Boolean(busy),
    isDisabled: Boolean(disabled) || needsConnection,
  };
}
