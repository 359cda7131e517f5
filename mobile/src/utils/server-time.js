import AsyncStorage from '@react-native-async-storage/async-storage';

const KEY = 'clock-offset';

// How far the server's clock is ahead of the device's.
let offset = 0;
let heard = false;
const listeners = new Set();

/** The server's time, in milliseconds. Deadlines go by it, and a phone's clock can be hours off. */
export const serverNow = () => Date.now() + offset;

export function onClockCorrected(listener) {
  listeners.add(listener);
  return () => void listeners.delete(listener);
}

function correctTo(corrected) {
  offset = corrected;
  for (const listener of listeners) listener();
}

/**
 * The server read its clock at some point between `sentAt` and now. The offset
 * moves only as far as that demands, so a slow answer cannot spoil a good one.
 */
export function learnServerTime(stamp, sentAt) {
  const serverTime = Date.parse(stamp);
  if (Number.isNaN(serverTime)) return;
  const corrected = Math.max(
    serverTime - Date.now(),
    Math.min(offset, serverTime - sentAt),
  );
  if (heard && corrected === offset) return;
  heard = true;
  correctTo(corrected);
  // If storage fails, here or below, the next answer corrects the clock anyway.
  AsyncStorage.setItem(KEY, String(offset)).catch(() => {});
}

AsyncStorage.getItem(KEY).then(
  (kept) => heard || correctTo(Number(kept)),
  () => {},
);
