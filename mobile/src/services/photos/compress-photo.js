import { LIMITS } from '@nearlend/rules/limits';
import { Image } from 'expo-image';
import { ImageManipulator, SaveFormat } from 'expo-image-manipulator';
import { fittedSize, JPEG_QUALITY } from './fit-photo';
import { withBitmaps } from './with-bitmaps';

const MAY_BE_CLEAR = /\.(png|webp|gif)$/i;

// Decoded whole, a 50-megapixel photo takes 200 MB.
const DOWNSAMPLED = { maxWidth: LIMITS.photoEdge, maxHeight: LIMITS.photoEdge };

/** Always re-encodes, since an iPhone's photos are HEIC. */
export const compressPhoto = ({ uri }) =>
  withBitmaps(async (hold) => {
    const loaded = hold(await Image.loadAsync(uri, DOWNSAMPLED));
    // On Android the manipulator takes an animation only from its file.
    const context = hold(
      ImageManipulator.manipulate(loaded.isAnimated ? uri : loaded),
    );
    // Only a rendered image gives its size in pixels, and upright.
    const upright = hold(await context.renderAsync());
    const fitted = hold(
      await context.resize(fittedSize(upright)).renderAsync(),
    );
    // JPEG would turn transparency black. As PNG it reaches the server, which makes it white.
    const saved = await fitted.saveAsync({
      format: MAY_BE_CLEAR.test(uri) ? SaveFormat.PNG : SaveFormat.JPEG,
      compress: JPEG_QUALITY,
    });
    return { uri: saved.uri };
  });
