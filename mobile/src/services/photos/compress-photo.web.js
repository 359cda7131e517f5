import { NO_ANSWER } from '../../api/http';
import { fittedSize, JPEG_QUALITY } from './fit-photo';

// expo-image-manipulator resizes on the page's own thread here, which freezes typing.
// The browser's own decoder and a worker do the same job off it.

async function decode(blob) {
  try {
    return await createImageBitmap(blob);
  } catch (error) {
    if (!/ftyp(hei|hev|mif1|msf1)/.test(await blob.slice(4, 12).text()))
      throw error;
    // Only Safari reads HEIC itself. The decoder is 3 MB, so it loads when it is needed.
    const { heicTo } = await import('heic-to/csp').catch(() => {
      throw {
        code: NO_ANSWER,
        message: 'A HEIC photo needs a connection to be read.',
      };
    });
    return heicTo({ blob, type: 'bitmap' });
  }
}

// A worker takes a while to start, so each is kept for the next photo.
const idleWorkers = [];

async function encode(blob) {
  const worker = idleWorkers.pop() ?? new Worker('/photo-worker.js');
  const failed = new Promise(
    (resolve) => (worker.onerror = () => resolve(null)),
  );
  try {
    const bitmap = await decode(blob);
    const encoded = new Promise(
      (resolve) => (worker.onmessage = ({ data }) => resolve(data)),
    );
    worker.postMessage(
      { bitmap, ...fittedSize(bitmap), quality: JPEG_QUALITY },
      [bitmap],
    );
    const jpeg = await Promise.race([encoded, failed]);
    if (!jpeg) throw new Error('The photo could not be encoded.');
    idleWorkers.push(worker);
    return jpeg;
  } catch (error) {
    worker.terminate();
    throw error;
  }
}

export async function compressPhoto({ blob }) {
  const jpeg = await encode(blob);
  return { blob: jpeg, uri: URL.createObjectURL(jpeg) };
}
