import * as Location from 'expo-location';

export const FIX_WAIT_MS = 4000;

const toFivePlaces = (degrees) => Math.round(degrees * 1e5) / 1e5;

async function isAllowed({ mayAsk, forPin }) {
  const { granted } = await Location.getForegroundPermissionsAsync();
  // "Granted" may mean approximate only. Asked again, Android offers precise.
  if (!mayAsk || (granted && !forPin)) return granted;
  return (await Location.requestForegroundPermissionsAsync()).granted;
}

/**
 * The device's `point` and the `metres` that it may be off by. With no point,
 * `refused` tells a denial from a failure. It may never settle.
 */
export async function readPosition({ mayAsk, mayAskToTurnOn, forPin }) {
  try {
    if (!(await isAllowed({ mayAsk, forPin }))) return { refused: true };
    const { coords } = await Location.getCurrentPositionAsync({
      accuracy: forPin ? Location.Accuracy.High : Location.Accuracy.Balanced,
      mayShowUserSettingsDialog: Boolean(mayAskToTurnOn),
      // Browsers would otherwise be handed a position of any age.
      maximumAge: 0,
    });
    return {
      point: {
        lat: toFivePlaces(coords.latitude),
        lng: toFivePlaces(coords.longitude),
      },
      metres: coords.accuracy ?? undefined,
    };
  } catch {
    return { refused: false };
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
