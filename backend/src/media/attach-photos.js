import { REFUSALS } from '@nearlend/rules/refusals';
import { Refusal } from '../common/refusal.js';
import { photoOfUrl } from './photo-paths.js';

/**
 * The caller's own uploads behind `urls`, in order. They are held until the
 * transaction ends, so that the sweep cannot take one before it is in use.
 */
export async function attachPhotos(
  tx,
  { ownerId, field, urls, restricted = false },
) {
  if (urls.length === 0) return [];
  const ids = urls.map((url) => photoOfUrl(url)?.id);
  const rows = await tx.$queryRaw`
    SELECT id::text, placeholder FROM photos
    WHERE id = ANY(${ids.filter(Boolean)}::uuid[]) AND owner_id = ${ownerId}::uuid AND restricted = ${restricted}
    FOR KEY SHARE`;
  const photos = ids.map((id) => rows.find((row) => row.id === id));
  const unknownUrls = urls.filter((url, index) => !photos[index]);
  if (unknownUrls.length > 0) {
    throw new Refusal(REFUSALS.UNKNOWN_PHOTO, {
      fields: { [field]: REFUSALS.UNKNOWN_PHOTO.message },
      unknownUrls,
    });
  }
  return photos;
}
