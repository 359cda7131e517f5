import { useSyncExternalStore } from 'react';
import { shield, SHIELD_RADIUS } from '../services/double-taps';
import { TapCatcher } from './TapCatcher';

/** Unseen, and in front of everything. See `services/double-taps.js`. */
export function TapShield() {
  const spot = useSyncExternalStore(shield.subscribe, shield.get);
  if (!spot) return null;
  const box = {
    position: 'absolute',
    left: spot.x - SHIELD_RADIUS,
    top: spot.y - SHIELD_RADIUS,
    width: 2 * SHIELD_RADIUS,
    height: 2 * SHIELD_RADIUS,
  };
  // A new key puts it in front of a sheet that has opened since.
  return <TapCatcher key={spot.key} box={box} />;
}
