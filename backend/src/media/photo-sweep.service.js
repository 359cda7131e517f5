import { LIMITS } from '@nearlend/rules/limits';
import { Dependencies, Injectable } from '@nestjs/common';
import { NIL as BEFORE_ANY_ID } from 'uuid';
import { Clock } from '../common/clock.js';
import { Database } from '../database/database.js';
import {
  deleteDoomed,
  deleteUnusedAmong,
  findDoomed,
  photoIdsAfter,
} from './media.queries.js';
import { namesOf } from './photo-paths.js';
import { PHOTO_STORE } from './photo-store.js';

const BATCH = 500;
const REMOVED_AT_ONCE = 16;

@Injectable()
@Dependencies(Database, PHOTO_STORE, Clock)
export class PhotoSweepService {
  constructor(database, store, clock) {
    this.database = database;
    this.store = store;
    this.clock = clock;
  }

  /** The files of deleted accounts, which open for as long as they are in the store. */
  async removeDoomed(signal) {
    while (!signal?.aborted) {
      const photos = await findDoomed(this.database, REMOVED_AT_ONCE);
      if (photos.length === 0) return;
      await Promise.all(
        photos.flatMap(namesOf).map((name) => this.store.remove(name)),
      );
      await deleteDoomed(
        this.database,
        photos.map(({ id }) => id),
      );
    }
  }

  /** Walks the table in small steps, since the embedded database answers nobody during one. */
  async run(signal) {
    const { database, clock } = this;
    let ids = await photoIdsAfter(database, BEFORE_ANY_ID, BATCH);
    while (ids.length > 0 && !signal?.aborted) {
      const swept = await deleteUnusedAmong(database, ids, {
        madeBefore: clock.after(-LIMITS.unusedPhotoLifetime),
        now: clock.now(),
      });
      for (const name of swept.flatMap(namesOf)) await this.store.remove(name);
      ids = await photoIdsAfter(database, ids.at(-1), BATCH);
    }
  }
}
