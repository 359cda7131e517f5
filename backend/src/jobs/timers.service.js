import { HOUR } from '@nearlend/rules/time';
import { Dependencies, Injectable } from '@nestjs/common';
import { Interval } from '@nestjs/schedule';
import { OneTimeCodes } from '../accounts/one-time-codes.service.js';
import { Sessions } from '../accounts/sessions.service.js';
import { Settlement } from '../bookings/settlement.service.js';
import { ClaimDesk } from '../claims/claim-desk.service.js';
import { Clock } from '../common/clock.js';
import { IdempotencyInterceptor } from '../common/idempotency.interceptor.js';
import { LOG } from '../common/log.js';
import { RateLimits } from '../common/rate-limits.js';
import { Database } from '../database/database.js';
import { IncomingFiles } from '../media/incoming-files.js';
import { PhotoSweep } from '../media/photo-sweep.service.js';
import { PayoutSetup } from '../payments/payout-setup.service.js';

const TICK_MS = 15_000;

/** Every job reads what is due from the database, so a restart or a second server changes nothing. */
@Injectable()
@Dependencies(
  Clock,
  LOG,
  Database,
  Settlement,
  ClaimDesk,
  PhotoSweep,
  IncomingFiles,
  IdempotencyInterceptor,
  Sessions,
  OneTimeCodes,
  PayoutSetup,
  RateLimits,
)
export class Timers {
  #stopping = new AbortController();
  #running = Promise.resolve();
  #waiting = 0;

  constructor(
    clock,
    log,
    database,
    settlement,
    desk,
    sweep,
    incoming,
    ...expiring
  ) {
    this.clock = clock;
    this.log = log;
    this.jobs = [
      {
        name: 'bookings',
        run: () => settlement.catchUpAll(this.#stopping.signal),
      },
      { name: 'escalation', run: () => desk.escalateDue() },
      { name: 'unused photos', every: HOUR, run: () => sweep.run() },
      {
        name: 'abandoned uploads',
        every: HOUR,
        run: () => incoming.clearAbandoned(),
      },
      {
        name: 'expired rows',
        every: HOUR,
        run: () => Promise.all(expiring.map((owner) => owner.forgetExpired())),
      },
      // Not at the start, where it would hold up the first requests.
      {
        name: 'vacuum',
        every: HOUR,
        dueAt: clock.after(HOUR / 12),
        run: () => database.tidy(),
      },
    ];
  }

  onApplicationBootstrap() {
    this.tick();
  }

  @Interval(TICK_MS)
  tick() {
    if (this.#waiting === 0) void this.runDue();
  }

  /** Resolves once a full round, started after this call, has finished. */
  runDue() {
    this.#waiting += 1;
    this.#running = this.#running.then(async () => {
      for (const job of this.jobs) await this.#run(job);
      this.#waiting -= 1;
    });
    return this.#running;
  }

  async #run(job) {
    if (this.#stopping.signal.aborted || job.dueAt > this.clock.now()) return;
    try {
      await job.run();
      if (job.every) job.dueAt = this.clock.after(job.every);
    } catch (err) {
      this.log.error(
        { err, job: job.name },
        'a timer failed and will run again',
      );
    }
  }

  async beforeApplicationShutdown() {
    this.#stopping.abort();
    await this.#running;
  }
}
