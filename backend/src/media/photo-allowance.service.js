import { LIMITS } from '@nearlend/rules/limits';
import { REFUSALS } from '@nearlend/rules/refusals';
import { Dependencies, Injectable } from '@nestjs/common';
import sum from 'lodash/sum.js';
import { Refusal } from '../common/refusal.js';
import { Database } from '../database/database.js';
import {
  bytesOwned,
  findUnmeasured,
  insertPhotoIfUnder,
  insertPhotos,
  lockOwner,
  storeSizes,
} from './media.queries.js';
import { namesOf } from './photo-paths.js';
import { PHOTO_STORE, storeFailed } from './photo-store.js';

const MEASURED_AT_ONCE = 10;
// Below this, uploads that race cannot reach a limit between them.
const FAR_FROM_LIMITS = LIMITS.unusedPhotoBytes / 2;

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
    // One statement and no lock, for nearly every upload.
    if (!(await insertPhotoIfUnder(this.database, photo, FAR_FROM_LIMITS)))
      await this.#insertIfRoom(photo);
  }

  async #insertIfRoom(photo) {
    const { ownerId, bytes } = photo;
    await this.#measureEarlier(ownerId);
    await this.database.transaction(async (tx) => {
      await lockOwner(tx, ownerId);
      const total = bytes + (await bytesOwned(tx, ownerId));
      if (total > LIMITS.memberPhotoBytes)
        throw new Refusal(REFUSALS.PHOTOS_FULL);
      // Few members have enough photos for the costlier count to matter.
      if (
        total > LIMITS.unusedPhotoBytes &&
        bytes + (await bytesOwned(tx, ownerId, { unusedOnly: true })) >
          LIMITS.unusedPhotoBytes
      )
        throw new Refusal(REFUSALS.UNUSED_PHOTOS_FULL);
      insertPhotos(tx, [photo]);
    });
  }

  // Only the store knows the size of a photo from before sizes were recorded.
  async #measureEarlier(ownerId) {
    const rows = await findUnmeasured(this.database, ownerId, MEASURED_AT_ONCE);
    if (rows.length === 0) return;
    const measure = (photo) =>
      Promise.all(namesOf(photo).map((name) => this.store.sizeOf(name)));
    const sizes = await Promise.all(rows.map(measure)).catch(storeFailed);
    await storeSizes(
      this.database,
      rows.map(({ id }) => id),
      sizes.map(sum),
    );
    await this.#measureEarlier(ownerId);
  }
}
