/* expo-location, answering as its Kotlin and Swift modules do. Tests set `phone` and read what it counted. */
import { Platform } from 'react-native';

export const Accuracy = { Lowest: 1, Low: 2, Balanced: 3, High: 4, Highest: 5 };

const APPROXIMATE_PERMISSION_M = 2000;

export const phone = {};

export const resetPhone = () =>
  Object.assign(phone, {
    at: { lat: 51.5, lng: -0.12 },
    /** "precise", "approximate" or "denied" */
    permission: 'precise',
    locationIsOn: true,
    neverAnswers: false,
    satelliteMetres: 8,
    networkMetres: 600,
    permissionPrompts: 0,
    settingsDialogs: 0,
  });
resetPhone();

const coded = (code) => Object.assign(new Error(code), { code });

export async function getForegroundPermissionsAsync() {
  const granted = phone.permission !== 'denied';
  const precise = phone.permission === 'precise';
  return {
    granted,
    status: granted ? 'granted' : 'denied',
    canAskAgain: true,
    ...Platform.select({
      ios: { ios: { accuracy: precise ? 'full' : 'reduced' } },
      android: { android: { accuracy: precise ? 'fine' : 'coarse' } },
    }),
  };
}

export function requestForegroundPermissionsAsync() {
  // iOS asks only once. Android asks again for whatever it has not been given.
  if (Platform.OS === 'android' && phone.permission !== 'precise')
    phone.permissionPrompts += 1;
  return getForegroundPermissionsAsync();
}

export async function getCurrentPositionAsync({
  accuracy = Accuracy.Balanced,
  mayShowUserSettingsDialog = true,
} = {}) {
  if (phone.permission === 'denied') throw coded('ERR_LOCATION_UNAUTHORIZED');
  if (!phone.locationIsOn) {
    if (Platform.OS === 'android' && mayShowUserSettingsDialog)
      phone.settingsDialogs += 1;
    throw coded('ERR_CURRENT_LOCATION_IS_UNAVAILABLE');
  }
  if (phone.neverAnswers) await new Promise(() => {});
  const best =
    accuracy >= Accuracy.High ? phone.satelliteMetres : phone.networkMetres;
  return {
    timestamp: Date.now(),
    coords: {
      latitude: phone.at.lat,
      longitude: phone.at.lng,
      accuracy:
        phone.permission === 'precise' ? best : APPROXIMATE_PERMISSION_M,
    },
  };
}
