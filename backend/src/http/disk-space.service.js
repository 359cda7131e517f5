import { REFUSALS } from '@nearlend/rules/refusals';
import { Dependencies, Injectable } from '@nestjs/common';
import { Interval } from '@nestjs/schedule';
import {
  describeDisk,
  FREE_FOR_UPLOADS,
  FREE_FOR_WRITES,
  freeBytes,
  MB,
} from '../common/free-space.js';
import { LOG } from '../common/log.js';
import { refuseIf } from '../common/refusal.js';
import { Settings } from '../common/settings.js';
import { Database } from '../database/database.js';

const LOOK_EVERY_MS = 1000;

const ROOMY = { level: 'warn', news: 'Uploads and writes are taken again.' };
const LOW = {
  level: 'error',
  news: `Uploads are refused until it has ${FREE_FOR_UPLOADS / MB} MB.`,
};
const FULL = {
  level: 'error',
  news: `Writes are refused until it has ${FREE_FOR_WRITES / MB} MB, and uploads until it has ${FREE_FOR_UPLOADS / MB} MB.`,
};

/** Refuses uploads, and then writes, before the data folder's disk is so full that the database would stop. */
@Injectable()
@Dependencies(Settings, Database, LOG)
export class DiskSpaceService {
  #state = ROOMY;
  #arrivingBytes = 0;

  constructor(settings, database, log) {
    this.folder = settings.dataDir;
    this.database = database;
    this.log = log;
  }

  onModuleInit() {
    this.look();
  }

  measure() {
    return freeBytes(this.folder);
  }

  /** Gives the free bytes, and logs any change in what they allow. */
  @Interval(LOOK_EVERY_MS)
  look() {
    const free = this.measure();
    const state = this.#stateWith(free);
    if (state !== this.#state)
      this.log[state.level](`${describeDisk(this.folder, free)} ${state.news}`);
    this.#state = state;
    this.database.pauseWrites(state === FULL);
    return free;
  }

  #stateWith(free) {
    if (free >= FREE_FOR_UPLOADS) return ROOMY;
    return this.database.embedded && free < FREE_FOR_WRITES ? FULL : LOW;
  }

  checkHealth() {
    refuseIf(this.look() < FREE_FOR_WRITES && REFUSALS.DISK_FULL);
  }

  admitWrite() {
    if (this.database.embedded) this.look();
    refuseIf(this.#state === FULL && REFUSALS.DISK_FULL);
  }

  /** Counts `bytes` as taken until the response closes, so that many uploads at once cannot overrun the disk. */
  makeRoomForUpload(bytes, response) {
    const free = this.look() - this.#arrivingBytes;
    refuseIf(free < FREE_FOR_UPLOADS && REFUSALS.DISK_FULL);
    if (response.closed) return;
    this.#arrivingBytes += bytes;
    response.once('close', () => (this.#arrivingBytes -= bytes));
  }
}
