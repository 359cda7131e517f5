import { Image } from 'expo-image';
import { ImageManipulator, SaveFormat } from 'expo-image-manipulator';
import { pixelsToKeep } from './framing';
import { withBitmaps } from './with-bitmaps';

/** The photo at `uri`, on the device or the server, turned and cropped. It is compressed afterwards, like any picked file. */
export const reframePhoto = (uri, framing) =>
  withBitmaps(async (hold) => {
    const context = hold(
      ImageManipulator.manipulate(hold(await Image.loadAsync(uri))),
    );
    const turned = hold(await context.rotate(90 * framing.turns).renderAsync());
    const cropped = hold(
      await context.crop(pixelsToKeep(turned, framing)).renderAsync(),
    );
    const saved = await cropped.saveAsync({
      format: uri.endsWith('.png') ? SaveFormat.PNG : SaveFormat.JPEG,
      compress: 1,
    });
    return { uri: saved.uri };
  });
