import { setTimeout as sleep } from 'node:timers/promises';
import { Dependencies, Injectable } from '@nestjs/common';
import { Clock } from '../common/clock.js';
import { Database } from '../database/database.js';
import { MoveRetriesService } from '../payments/move-retries.service.js';
import {
  findBehind,
  findBooking,
  lockBooking,
  lockUnlessBusy,
} from './bookings.queries.js';
import { SettlementService } from './settlement.service.js';
import { TransitionsService } from './transitions.service.js';

const BATCH = 200;
const READER_WAITS_MS = 2000;

/** Brings bookings up to date with the clock. A deadline holds from its instant, whether or not the timer has run. */
@Injectable()
@Dependencies(
  Database,
  Clock,
  TransitionsService,
  SettlementService,
  MoveRetriesService,
)
export class DeadlinesService {
  constructor(database, clock, transitions, settlement, retries) {
    this.database = database;
    this.clock = clock;
    this.transitions = transitions;
    this.settlement = settlement;
    this.retries = retries;
  }

  /** The rows that `load(now)` gives, once none is behind. A slow provider holds their reader up only briefly. */
  async upToDate(load) {
    const now = this.clock.now();
    const rows = await load(now);
    const behind = rows.filter(
      ({ deadlineAt }) => deadlineAt && deadlineAt <= now,
    );
    if (behind.length === 0) return rows;
    for (const { id } of behind) await this.#advance(id);
    await Promise.race([
      Promise.all(behind.map(({ id }) => this.settlement.startPaying(id))),
      sleep(READER_WAITS_MS, null, { ref: false }),
    ]);
    return this.upToDate(load);
  }

  /** The same for one booking, if it exists and `isVisible`. */
  async oneUpToDate(id, isVisible) {
    const [current] = await this.upToDate(async (now) => {
      const booking = await findBooking(this.database, id, now);
      return booking && isVisible(booking) ? [booking] : [];
    });
    return current;
  }

  /** For somebody who is no party to these bookings, and so does not wait for their money. */
  async catchUp(where) {
    for (const id of await this.#idsBehind(where)) {
      await this.#advance(id);
      void this.settlement.startPaying(id);
    }
  }

  /**
   * The timer. Servers that run it together skip each other's rows. It never
   * calls the provider: the money that follows is due to the payments timer at once.
   */
  async catchUpAll(signal) {
    const behind = await this.#idsBehind({});
    if (behind.length === 0) return false;
    for (const id of behind) await this.#advance(id, lockUnlessBusy);
    await this.retries.makeDue(behind);
    if (behind.length === BATCH && !signal.aborted)
      await this.catchUpAll(signal);
    return true;
  }

  #idsBehind(where) {
    return findBehind(this.database, where, this.clock.now(), BATCH);
  }

  #advance(id, lock = lockBooking) {
    return this.database.transaction(async (tx) => {
      const booking = await lock(tx, id);
      if (booking)
        await this.transitions.takeDue(tx, booking, this.clock.now());
    });
  }
}
