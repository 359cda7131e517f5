import { ImageManipulator, SaveFormat } from 'expo-image-manipulator';
import { fittedSize, JPEG_QUALITY } from './fit-photo';

const MAY_BE_CLEAR = /\.(png|webp|gif)$/i;

/** Always re-encodes, since an iPhone's photos are HEIC. */
export async function compressPhoto({ uri }) {
  const context = ImageManipulator.manipulate(uri);
  // The picker's own width and height can ignore the photo's rotation.
  const upright = await context.renderAsync();
  const fitted = await context.resize(fittedSize(upright)).renderAsync();
  try {
    // JPEG would turn transparency black. As PNG it reaches the server, which makes it white.
    const saved = await fitted.saveAsync({
      format: MAY_BE_CLEAR.test(uri) ? SaveFormat.PNG : SaveFormat.JPEG,
      compress: JPEG_QUALITY,
    });
    return { uri: saved.uri };
  } finally {
    for (const held of [fitted, upright, context]) held.release();
  }
}
