import pLimit from 'p-limit';
import { compressPhoto } from './compress-photo';
import { keepFile, openFile, removeFile } from './photo-files';

const compressInTurn = pLimit(2);

const originalOf = (key) => `${key}-original`;

// If the device's storage is full, the upload can still go ahead from memory.
const attempt = (promise) =>
  promise.then(
    () => true,
    () => false,
  );

export const openKept = (name) => openFile(name).catch(() => null);

export const removeKept = (key) =>
  Promise.all([key, originalOf(key)].map((name) => attempt(removeFile(name))));

/**
 * Gives the compressed `file`, or a `failure`. The upload need not wait for `keeping`,
 * the copy onto the device. `beforeReading` is awaited before the original is decoded.
 */
export async function preparePhoto(key, picked, { signal, beforeReading }) {
  const done = !picked && (await openKept(key));
  if (done) return { file: done };

  const originalKept = picked && attempt(keepFile(originalOf(key), picked));
  const original = picked ?? (await openKept(originalOf(key)));
  const { file, failure } = await compressInTurn(async () => {
    await beforeReading();
    return !signal.aborted && compressPhoto(original);
  }).then(
    (file) => ({ file }),
    (failure) => ({ failure }),
  );
  async function keepInPlaceOfOriginal() {
    await originalKept;
    if (file && (await attempt(keepFile(key, file))))
      await attempt(removeFile(originalOf(key)));
  }
  return { file, failure, keeping: keepInPlaceOfOriginal() };
}
