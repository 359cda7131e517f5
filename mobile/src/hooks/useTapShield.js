import { useLayoutEffect } from 'react';
import { raiseShield } from '../services/double-taps';

/** Stops the second half of a double tap that brought the caller up, or sent it away. */
export function useTapShield() {
  useLayoutEffect(() => {
    raiseShield();
    return raiseShield;
  }, []);
}
