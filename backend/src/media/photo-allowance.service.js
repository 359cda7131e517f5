import { LIMITS } from '@nearlend/rules/limits';
import { REFUSALS } from '@nearlend/rules/refusals';
import { Dependencies, Injectable } from '@nestjs/common';
import sum from 'lodash/sum.js';
import { Refusal } from '../common/refusal.js';
import { Database, lockRow } from '../database/database.js';
import { namesOf } from './photo-paths.js';
import { PHOTO_STORE, storeFailed } from './photo-store.js';
import { IS_UNUSED } from './photo-uses.js';

const MEASURED_AT_ONCE = 10;
// Below this, uploads that race cannot reach a limit between them.
const FAR_FROM_LIMITS = LIMITS.unusedPhotoBytes / 2;

// `condition` is never user input.
async function bytesOwned(tx, ownerId, condition = 'true') {
  const [{ total }] = await tx.$queryRawUnsafe(
    `SELECT coalesce(sum(bytes), 0)::float8 AS total FROM photos photo WHERE owner_id = $1::uuid AND ${condition}`,
    ownerId,
  );
  return total;
}

/** Keeps each member's photos within their limits. */
@Injectable()
@Dependencies(Database, PHOTO_STORE)
export class PhotoAllowanceService {
  constructor(database, store) {
    this.database = database;
    this.store = store;
  }

  /** Records a stored photo, or refuses if its owner has no room for it. */
  async record(photo) {
    if (!(await this.#insertIfFarFromLimits(photo)))
      await this.#insertIfRoom(photo);
  }

  // One statement and no lock, for nearly every upload.
  async #insertIfFarFromLimits(photo) {
    const { rowCount } = await this.database.prepared(
      `INSERT INTO photos (id, owner_id, restricted, width, height, placeholder, bytes, created_at)
       SELECT $1, $2, $3, $4, $5, $6, $7, $8 FROM photos WHERE owner_id = $2
       HAVING count(bytes) = count(*) AND coalesce(sum(bytes), 0) < ${FAR_FROM_LIMITS}`,
      [
        photo.id,
        photo.ownerId,
        photo.restricted,
        photo.width,
        photo.height,
        photo.placeholder,
        photo.bytes,
        photo.createdAt,
      ],
    );
    return rowCount === 1;
  }

  async #insertIfRoom(photo) {
    const { ownerId, bytes } = photo;
    await this.#measureEarlier(ownerId);
    await this.database.transaction(async (tx) => {
      await lockRow(tx, 'users', ownerId);
      const total = bytes + (await bytesOwned(tx, ownerId));
      if (total > LIMITS.memberPhotoBytes)
        throw new Refusal(REFUSALS.PHOTOS_FULL);
      // Few members have enough photos for the costlier count to matter.
      if (
        total > LIMITS.unusedPhotoBytes &&
        bytes + (await bytesOwned(tx, ownerId, IS_UNUSED)) >
          LIMITS.unusedPhotoBytes
      )
        throw new Refusal(REFUSALS.UNUSED_PHOTOS_FULL);
      await tx.photo.createMany({ data: photo });
    });
  }

  // Only the store knows the size of a photo from before sizes were recorded.
  async #measureEarlier(ownerId) {
    const { rows } = await this.database.prepared(
      `SELECT id, restricted FROM photos WHERE owner_id = $1 AND bytes IS NULL LIMIT ${MEASURED_AT_ONCE}`,
      [ownerId],
    );
    if (rows.length === 0) return;
    const measure = (photo) =>
      Promise.all(namesOf(photo).map((name) => this.store.sizeOf(name)));
    const sizes = await Promise.all(rows.map(measure)).catch(storeFailed);
    await this.database.prepared(
      'UPDATE photos SET bytes = measured.bytes FROM unnest($1::uuid[], $2::int[]) AS measured (id, bytes) WHERE photos.id = measured.id',
      [rows.map(({ id }) => id), sizes.map(sum)],
    );
    await this.#measureEarlier(ownerId);
  }
}
