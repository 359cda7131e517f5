import * as Location from 'expo-location';

export const FIX_WAIT_MS = 4000;

const toFivePlaces = (degrees) => Math.round(degrees * 1e5) / 1e5;

/** The device's position, or null if it is refused or fails. It may never settle. */
export async function readPosition() {
  try {
    const { granted } = await Location.requestForegroundPermissionsAsync();
    if (!granted) return null;
    // Browsers would otherwise be handed a position of any age.
    const { coords } = await Location.getCurrentPositionAsync({
      accuracy: Location.Accuracy.Balanced,
      maximumAge: 0,
    });
    return {
      lat: toFivePlaces(coords.latitude),
      lng: toFivePlaces(coords.longitude),
    };
  } catch {
    return null;
  }
}

/** Gives undefined if `promise` takes longer than `milliseconds`. */
export function within(milliseconds, promise) {
  let timer;
  const late = new Promise(
    (resolve) => (timer = setTimeout(resolve, milliseconds)),
  );
  return Promise.race([promise, late]).finally(() => clearTimeout(timer));
}
