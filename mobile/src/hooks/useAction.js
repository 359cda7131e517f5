import { useRef, useState } from 'react';
import { useOnline } from './useOnline';

/**
 * What every button shares: it is busy until `onPress` settles, ignores a second
 * tap meanwhile, and is disabled offline if it `writes`.
 */
export function useAction({ onPress, writes, disabled, busy }) {
  const [running, setRunning] = useState(false);
  const locked = useRef(false);
  const online = useOnline();
  const needsConnection = Boolean(writes) && !online;

  async function press() {
    if (locked.current || busy) return;
    const result = onPress();
    if (!result?.then) return;
    locked.current = true;
    setRunning(true);
    try {
      await result;
    } finally {
      locked.current = false;
      setRunning(false);
    }
  }

  return {
    press,
    needsConnection,
    isBusy: running || Boolean(busy),
    isDisabled: Boolean(disabled) || needsConnection,
  };
}
