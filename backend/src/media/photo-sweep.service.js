import { LIMITS } from '@nearlend/rules/limits';
import { Dependencies, Injectable } from '@nestjs/common';
import { NIL as BEFORE_ANY_ID } from 'uuid';
import { Clock } from '../common/clock.js';
import { Database } from '../database/database.js';
import { namesOf } from './photo-paths.js';
import { PHOTO_STORE } from './photo-store.js';
import { IS_UNUSED } from './photo-uses.js';

const BATCH = 500;

/** The `installation` row in which a backup says until when it needs every photo. */
export const SWEEP_PAUSE = 'sweep_paused_until';

@Injectable()
@Dependencies(Database, PHOTO_STORE, Clock)
export class PhotoSweepService {
  constructor(database, store, clock) {
    this.database = database;
    this.store = store;
    this.clock = clock;
  }

  /** Walks the table in small steps, since the embedded database answers nobody during one. */
  async run(signal) {
    let ids = await this.idsAfter(BEFORE_ANY_ID);
    while (ids.length > 0 && !signal?.aborted) {
      const swept = await this.deleteUnusedAmong(ids);
      for (const name of swept.flatMap(namesOf)) await this.store.remove(name);
      ids = await this.idsAfter(ids.at(-1));
    }
  }

  async idsAfter(id) {
    const { rows } = await this.database.prepared(
      `SELECT id FROM photos WHERE id > $1 ORDER BY id LIMIT ${BATCH}`,
      [id],
    );
    return rows.map((row) => row.id);
  }

  // Every use of a photo is a foreign key, so a use that IS_UNUSED misses fails the delete.
  async deleteUnusedAmong(ids) {
    const { rows } = await this.database.prepared(
      `DELETE FROM photos WHERE id IN (
         SELECT id FROM photos photo
         WHERE id = ANY ($4) AND created_at < $1
           AND NOT EXISTS (SELECT FROM installation WHERE name = $2 AND value > $3)
           AND ${IS_UNUSED}
         FOR UPDATE SKIP LOCKED)
       RETURNING id, restricted`,
      [
        this.clock.after(-LIMITS.unusedPhotoLifetime),
        SWEEP_PAUSE,
        this.clock.now().toISOString(),
        ids,
      ],
    );
    return rows;
  }
}
