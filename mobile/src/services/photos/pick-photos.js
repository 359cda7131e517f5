import * as ImagePicker from 'expo-image-picker';

export const PhotoSource = Object.freeze({
  GALLERY: 'gallery',
  CAMERA: 'camera',
});

const REFUSED = {
  [PhotoSource.CAMERA]:
    'Nearlend may not use the camera. Allow it in Settings, or choose from your gallery.',
  [PhotoSource.GALLERY]:
    'Nearlend may not open your photos. Allow it in Settings, or use the camera.',
};
const FAILED = 'That could not be opened as a photo. Try another.';

const OPTIONS = { mediaTypes: ['images'], quality: 1 };

// A browser's file has no `uri` to preview: drawing it at full size takes as long as compressing it, and stalls typing.
const filesOf = (result) =>
  (result?.assets ?? []).map(({ uri, file }) =>
    file ? { blob: file } : { uri },
  );

async function launch(source, room) {
  // The system's gallery picker needs no permission up front. Old systems refuse at launch.
  if (source === PhotoSource.GALLERY) {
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

/** Gives `{ files }`, which is empty if the member backed out, or `{ problem }`. */
export async function pickPhotos(source, room) {
  try {
    return { files: filesOf(await launch(source, room)) };
  } catch (error) {
    return {
      problem: /permission/i.test(`${error.code} ${error.message}`)
        ? REFUSED[source]
        : FAILED,
    };
  }
}

/** Android may end the app while the camera is open. The photo then waits here. */
export const photosLeftWaiting = async () =>
  filesOf(await ImagePicker.getPendingResultAsync());
