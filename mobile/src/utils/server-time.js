import AsyncStorage from '@react-native-async-storage/async-storage';
import { watched } from './watched';

const KEY = 'clock-offset';

// How far the server's clock is ahead of the device's.
const offset = watched(0);
let heard = false;

/** The server's time, in milliseconds. Deadlines go by it, and a phone's clock can be hours off. */
export const serverNow = () => Date.now() + offset.get();

export const onClockCorrected = offset.subscribe;

/**
 * The server read its clock at some point between `sentAt` and now. The offset
 * moves only as far as that demands, so a slow answer cannot spoil a good one.
 */
export function learnServerTime(stamp, sentAt) {
  const serverTime = Date.parse(stamp);
  if (Number.isNaN(serverTime)) return;
  const corrected = Math.max(
    serverTime - Date.now(),
    Math.min(offset.get(), serverTime - sentAt),
  );
  if (heard && corrected === offset.get()) return;
  heard = true;
  offset.set(corrected);
  // If storage fails, here or below, the next answer corrects the clock anyway.
  AsyncStorage.setItem(KEY, String(corrected)).catch(() => {});
}

AsyncStorage.getItem(KEY).then(
  (kept) => heard || offset.set(Number(kept)),
  () => {},
);
