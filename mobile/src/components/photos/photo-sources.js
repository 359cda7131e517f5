import { PhotoSource } from '../../services/photos/pick-photos';

/* The props of the two controls that add to a `list` from `usePhotoList`. */

export const fromGallery = (list, action) => ({
  label: 'Gallery',
  name: `${action} from the gallery`,
  icon: 'images-outline',
  onPress: () => void list.pick(PhotoSource.GALLERY),
});

export const fromCamera = (list) => ({
  label: 'Camera',
  name: 'Take a photo with the camera',
  icon: 'camera-outline',
  onPress: () => void list.pick(PhotoSource.CAMERA),
});
