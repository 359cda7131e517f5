import { LIGHT } from '../../theme/palettes';
import { fittedSize, JPEG_QUALITY } from './fit-photo';

// expo-image-manipulator resizes on the page's own thread here, which freezes typing.
// The browser's decoder and encoder work off it.

async function decode(blob) {
  try {
    return await createImageBitmap(blob);
  } catch (error) {
    if (!/ftyp(hei|hev|mif1|msf1)/.test(await blob.slice(4, 12).text()))
      throw error;
    // Only Safari reads HEIC itself. The decoder is 3 MB, so it loads when it is needed.
    const { heicTo } = await import('heic-to/csp');
    return heicTo({ blob, type: 'bitmap' });
  }
}

export async function compressPhoto({ blob }) {
  const bitmap = await decode(blob);
  const { width, height } = fittedSize(bitmap);
  const fitted = await createImageBitmap(bitmap, {
    resizeWidth: width,
    resizeHeight: height,
    resizeQuality: 'medium',
  });
  bitmap.close();

  const canvas = new OffscreenCanvas(width, height);
  const pen = canvas.getContext('2d');
  pen.fillStyle = LIGHT.paper;
  pen.fillRect(0, 0, width, height);
  pen.drawImage(fitted, 0, 0);
  fitted.close();
  const jpeg = await canvas.convertToBlob({
    type: 'image/jpeg',
    quality: JPEG_QUALITY,
  });
  return { blob: jpeg, uri: URL.createObjectURL(jpeg) };
}
