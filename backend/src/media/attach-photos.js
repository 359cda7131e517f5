import { REFUSALS } from '@nearlend/rules/refusals';
import { Refusal } from '../common/refusal.js';
import { holdPhotos } from './media.queries.js';
import { photoOfUrl } from './photo-paths.js';

/** The caller's own uploads behind `urls`, in order. */
export async function attachPhotos(
  tx,
  { ownerId, field, urls, restricted = false },
) {
  if (urls.length === 0) return [];
  const ids = urls.map((url) => photoOfUrl(url)?.id);
  const own = (await holdPhotos(tx, ids.filter(Boolean))).filter(
    (photo) => photo.ownerId === ownerId && photo.restricted === restricted,
  );
  const photos = ids.map((id) => own.find((photo) => photo.id === id));
  const unknownUrls = urls.filter((url, index) => !photos[index]);
  if (unknownUrls.length > 0) {
    throw new Refusal(REFUSALS.UNKNOWN_PHOTO, {
      fields: { [field]: REFUSALS.UNKNOWN_PHOTO.message },
      unknownUrls,
    });
  }
  return photos;
}
