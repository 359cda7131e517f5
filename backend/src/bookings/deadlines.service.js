import { setTimeout as sleep } from 'node:timers/promises';
import { Dependencies, Injectable } from '@nestjs/common';
import { Clock } from '../common/clock.js';
import { Database, lockRow } from '../database/database.js';
import { MoveRetriesService } from '../payments/move-retries.service.js';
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

  /** The rows that `load` gives, once none is behind. A slow provider holds their reader up only briefly. */
  async upToDate(load) {
    const rows = await load();
    const behind = rows.filter(
      ({ deadlineAt }) => deadlineAt && deadlineAt <= this.clock.now(),
    );
    if (behind.length === 0) return rows;
    for (const { id } of behind) await this.advance(id);
    await Promise.race([
      Promise.all(behind.map(({ id }) => this.settlement.startPaying(id))),
      sleep(READER_WAITS_MS, null, { ref: false }),
    ]);
    return this.upToDate(load);
  }

  /** For somebody who is no party to these bookings, and so does not wait for their money. */
  async catchUp(where) {
    for (const { id } of await this.findBehind(where)) {
      await this.advance(id);
      void this.settlement.startPaying(id);
    }
  }

  /**
   * The timer. Servers that run it together skip each other's rows. It never
   * calls the provider: the money that follows is due to the payments timer at once.
   */
  async catchUpAll(signal) {
    const behind = await this.findBehind({});
    if (behind.length === 0) return false;
    for (const { id } of behind) await this.advance(id, { skipLocked: true });
    await this.retries.makeDue(behind);
    if (behind.length === BATCH && !signal.aborted)
      await this.catchUpAll(signal);
    return true;
  }

  findBehind(where) {
    return this.database.client.booking.findMany({
      where: { ...where, deadlineAt: { lte: this.clock.now() } },
      select: { id: true },
      orderBy: { deadlineAt: 'asc' },
      take: BATCH,
    });
  }

  advance(id, lockOptions) {
    return this.database.transaction(async (tx) => {
      if (!(await lockRow(tx, 'bookings', id, lockOptions))) return;
      const booking = await tx.booking.findUnique({ where: { id } });
      await this.transitions.takeDue(tx, booking, this.clock.now());
    });
  }
}
