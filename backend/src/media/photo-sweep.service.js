import { DAY } from '@nearlend/rules/time';
import { Dependencies, Injectable } from '@nestjs/common';
import { Clock } from '../common/clock.js';
import { Database } from '../database/database.js';
import { namesOf } from './photo-paths.js';
import { PHOTO_STORE } from './photo-store.js';
import { IS_UNUSED } from './photo-uses.js';

const KEEP_UNUSED_FOR = 30 * DAY;
const BATCH = 500;

/** The `installation` row in which a backup says until when it needs every photo. */
export const SWEEP_PAUSE = 'sweep_paused_until';

@Injectable()
@Dependencies(Database, PHOTO_STORE, Clock)
export class PhotoSweep {
  constructor(database, store, clock) {
    this.database = database;
    this.store = store;
    this.clock = clock;
  }

  async run() {
    let swept;
    do {
      swept = await this.deleteUnusedRows();
      for (const name of swept.flatMap(namesOf)) await this.store.remove(name);
    } while (swept.length === BATCH);
  }

  // Every use of a photo is a foreign key, so a use that IS_UNUSED misses fails the delete.
  async deleteUnusedRows() {
    const { rows } = await this.database.prepared(
      `DELETE FROM photos WHERE id IN (
         SELECT id FROM photos photo
         WHERE created_at < $1
           AND NOT EXISTS (SELECT FROM installation WHERE name = $2 AND value > $3)
           AND ${IS_UNUSED}
         LIMIT ${BATCH} FOR UPDATE SKIP LOCKED)
       RETURNING id, restricted`,
      [
        this.clock.after(-KEEP_UNUSED_FOR),
        SWEEP_PAUSE,
        this.clock.now().toISOString(),
      ],
    );
    return rows;
  }
}
