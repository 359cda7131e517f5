import { useId, useLayoutEffect } from 'react';
import { controlReplaced, countTap } from '../services/double-taps';

/** A press handler that takes part in the double-tap shield. Under a new `purpose` its control counts as another. */
export function useTap(purpose, onPress) {
  const control = useId();
  useLayoutEffect(() => () => controlReplaced(control), [control, purpose]);
  return (event) => {
    if (countTap(control, event)) onPress(event);
  };
}
