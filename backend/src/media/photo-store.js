import { join } from 'node:path';
import { REFUSALS } from '@nearlend/rules/refusals';
import { Refusal } from '../common/refusal.js';
import { DiskStore } from './disk-store.js';
import { cardName, fullName, namesOf } from './photo-paths.js';

export const PHOTO_STORE = Symbol('photo store');

/** A store has `put(name, bytes)`, `get(name)` (null if absent), `sizeOf(name)` (0 if absent) and `remove(name)`. */
export async function openPhotoStore(settings) {
  if (!settings.s3) return DiskStore.open(join(settings.dataDir, 'photos'));
  // The SDK is large, and most installations never need it.
  const { S3Store } = await import('./s3-store.js');
  return new S3Store(settings.s3);
}

export function storeFailed(error) {
  throw new Refusal(REFUSALS.PHOTOS_UNAVAILABLE, {}, error);
}

export const discardPhoto = (store, photo) =>
  Promise.allSettled(namesOf(photo).map((name) => store.remove(name)));

/** Stores both sizes, or leaves neither. */
export async function putPhoto(store, photo, { full, card }) {
  const files = [
    [fullName(photo), full],
    [cardName(photo), card],
  ];
  const results = await Promise.allSettled(
    files.map(([name, bytes]) => store.put(name, bytes)),
  );
  const failure = results.find(({ status }) => status === 'rejected');
  if (!failure) return;
  // Not awaited: a store that is down would only make the caller wait again.
  void discardPhoto(store, photo);
  throw failure.reason;
}
