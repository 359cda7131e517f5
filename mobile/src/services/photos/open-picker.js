import AsyncStorage from '@react-native-async-storage/async-storage';
import * as ImagePicker from 'expo-image-picker';

const DESTINATION = 'picker-destination';

// At full quality the picker copies a file instead of decoding it.
const OPTIONS = { mediaTypes: ['images'], quality: 1 };

// Android's file browser can give a file of any kind, and its type is then null.
const filesOf = (result) =>
  (result?.assets ?? []).map(({ uri, type }) => ({
    uri,
    isPhoto: type !== null,
  }));

async function launch({ camera, room }) {
  // The system's gallery picker needs no permission up front. Old systems refuse at launch.
  if (!camera) {
    return ImagePicker.launchImageLibraryAsync({
      ...OPTIONS,
      allowsMultipleSelection: room > 1,
      selectionLimit: room,
      orderedSelection: true,
    });
  }
  const { granted } = await ImagePicker.requestCameraPermissionsAsync();
  if (!granted) throw new Error('No camera permission');
  return ImagePicker.launchCameraAsync(OPTIONS);
}

// Full storage must not keep the picker shut.
const keepDestination = (destination) =>
  AsyncStorage.setItem(DESTINATION, JSON.stringify(destination)).catch(
    () => {},
  );
const forgetDestination = () =>
  AsyncStorage.removeItem(DESTINATION).catch(() => {});

/** Android may end the app while the picker is open, so `destination` is stored first. */
export async function openPicker({ destination, ...picker }) {
  await keepDestination(destination);
  try {
    return filesOf(await launch(picker));
  } finally {
    await forgetDestination();
  }
}

/** The `{ files, destination }` of a picker that outlived the app, or null. It is given once. */
export async function takeInterruptedPick() {
  const stored = await AsyncStorage.getItem(DESTINATION);
  if (!stored) return null;
  await forgetDestination();
  const files = filesOf(await ImagePicker.getPendingResultAsync());
  return files.length > 0 ? { files, destination: JSON.parse(stored) } : null;
}
