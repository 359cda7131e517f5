import { HOUR, MINUTE } from '@nearlend/rules/time';
import { OneTimeCodes } from '../accounts/one-time-codes.service.js';
import { Sessions } from '../accounts/sessions.service.js';
import { DeadlinesService } from '../bookings/deadlines.service.js';
import { Settlement } from '../bookings/settlement.service.js';
import { EscalationsService } from '../claims/escalations.service.js';
import { IdempotencyInterceptor } from '../common/idempotency.interceptor.js';
import { RateLimits } from '../common/rate-limits.js';
import { Database } from '../database/database.js';
import { IncomingFiles } from '../media/incoming-files.js';
import { PhotoSweep } from '../media/photo-sweep.service.js';
import { PayoutSetup } from '../payments/payout-setup.service.js';

const WITH_EXPIRING_ROWS = [
  IdempotencyInterceptor,
  Sessions,
  OneTimeCodes,
  PayoutSetup,
  RateLimits,
];

/**
 * Every job reads what is due from the database, so a restart or a second
 * server changes nothing. `get` gives a service, and `signal` aborts at shutdown.
 *
 * - `every` is the time between runs. Without it, a job runs at each tick.
 * - `firstAfter` puts off the first run.
 * - `wakes` names a job that this one leaves work for, when its run gives true.
 */
export const jobsOf = (get, signal) => [
  {
    name: 'deadlines',
    run: () => get(DeadlinesService).catchUpAll(signal),
    wakes: 'payments',
  },
  {
    name: 'payments',
    run: () => get(Settlement).retryDue(signal),
    wakes: 'deadlines',
  },
  { name: 'escalation', run: () => get(EscalationsService).escalateDue() },
  {
    name: 'unused photos',
    every: HOUR,
    run: () => get(PhotoSweep).run(signal),
  },
  {
    name: 'abandoned uploads',
    every: HOUR,
    run: () => get(IncomingFiles).clearAbandoned(),
  },
  {
    name: 'expired rows',
    every: HOUR,
    run: () =>
      Promise.all(
        WITH_EXPIRING_ROWS.map((owner) => get(owner).forgetExpired()),
      ),
  },
  // Not at the start, where it would hold up the first requests.
  {
    name: 'upkeep',
    every: MINUTE,
    firstAfter: MINUTE,
    run: () => get(Database).tidy(signal),
  },
];
