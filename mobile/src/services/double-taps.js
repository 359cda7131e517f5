import { watched } from '../utils/watched';

/*
 * The second tap of a double tap must not hit what the first one brought up. So
 * when the thing under the finger is replaced, a shield covers that spot for the
 * rest of the double tap's time. Taps elsewhere, and repeated taps on a control
 * that stays what it is, all count.
 */

const DOUBLE_TAP_MS = 650;
export const SHIELD_RADIUS = 24;

let lastTap = null;
let expiry;
let raised = 0;

/** The shielded spot as `{ x, y, key }`, or null. */
export const shield = watched(null);

function spotOf({ pageX: x, pageY: y }) {
  return x || y ? { x, y } : null;
}

/** The shield stops neither a key, nor a finger that was down before it rose. */
function repeatsLastTap(control, spot) {
  if (!lastTap?.replaced || lastTap.control !== control) return false;
  if (!spot || !lastTap.spot) return spot === lastTap.spot;
  const { x, y } = lastTap.spot;
  return Math.hypot(spot.x - x, spot.y - y) < SHIELD_RADIUS;
}

/** Notes a tap on `control`, which is any value that stands for it. Gives whether the tap counts. */
export function countTap(control, event) {
  if (!event?.nativeEvent) return true;
  const spot = spotOf(event.nativeEvent);
  if (repeatsLastTap(control, spot)) return false;
  lastTap = { control, spot };
  clearTimeout(expiry);
  expiry = setTimeout(() => {
    lastTap = null;
    shield.set(null);
  }, DOUBLE_TAP_MS);
  shield.set(null);
  return true;
}

/** Shields the last tap's spot, as when a screen or sheet has come over it. */
export function raiseShield() {
  if (!lastTap) return;
  lastTap.replaced = true;
  if (lastTap.spot) shield.set({ ...lastTap.spot, key: ++raised });
}

/** `control` has gone, or now does something else. */
export function controlReplaced(control) {
  if (lastTap?.control === control) raiseShield();
}
