import { HOUR, MINUTE } from '@nearlend/rules/time';
import { Channel } from '@nearlend/rules/vocabulary';
import { OneTimeCodesService } from '../accounts/one-time-codes.service.js';
import { SessionsService } from '../accounts/sessions.service.js';
import { AlertsService } from '../alerts/alerts.service.js';
import { MatchingService } from '../alerts/matching.service.js';
import { DeadlinesService } from '../bookings/deadlines.service.js';
import { SettlementService } from '../bookings/settlement.service.js';
import { EscalationsService } from '../claims/escalations.service.js';
import { Database } from '../database/database.js';
import { IdempotencyInterceptor } from '../http/idempotency.interceptor.js';
import { RateLimitsService } from '../http/rate-limits.service.js';
import { IncomingFilesService } from '../media/incoming-files.service.js';
import { PhotoSweepService } from '../media/photo-sweep.service.js';
import { NoticeMailService } from '../notifications/notice-mail.service.js';
import { PayoutSetupService } from '../payments/payout-setup.service.js';
import { OutboxService } from '../sending/outbox.service.js';

const WITH_EXPIRING_ROWS = [
  IdempotencyInterceptor,
  SessionsService,
  OneTimeCodesService,
  PayoutSetupService,
  RateLimitsService,
  OutboxService,
];

/**
 * Every job reads what is due from the database, so a restart or a second
 * server changes nothing. `get` gives a service, and `signal` aborts at shutdown.
 *
 * - `every` is the time between runs. Without it, a job runs at each tick.
 * - `prompt` runs it at each of the shorter ticks too, since somebody may be waiting.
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
    run: () => get(SettlementService).retryDue(signal),
    wakes: 'deadlines',
  },
  { name: 'escalation', run: () => get(EscalationsService).escalateDue() },
  {
    name: 'alerts',
    prompt: true,
    run: () => get(MatchingService).announceFresh(signal),
  },
  {
    name: 'notices to mail',
    run: () => get(NoticeMailService).queueDue(signal),
  },
  ...Object.values(Channel).map((channel) => ({
    name: `outgoing ${channel}`,
    prompt: true,
    run: () => get(OutboxService).sendDue(channel, signal),
  })),
  {
    name: 'deleted photos',
    run: () => get(PhotoSweepService).removeDoomed(signal),
  },
  {
    name: 'outdated alerts',
    every: HOUR,
    run: () => get(AlertsService).catchUp(signal),
  },
  {
    name: 'unused photos',
    every: HOUR,
    run: () => get(PhotoSweepService).run(signal),
  },
  {
    name: 'abandoned uploads',
    every: HOUR,
    run: () => get(IncomingFilesService).clearAbandoned(),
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
