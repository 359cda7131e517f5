import { spanInWords } from '@nearlend/rules/counting';
import { LIMITS } from '@nearlend/rules/limits';
import { REFUSALS } from '@nearlend/rules/refusals';
import { Channel, Destination } from '@nearlend/rules/vocabulary';
import { Dependencies, Injectable } from '@nestjs/common';
import { Clock } from '../common/clock.js';
import { LOG } from '../common/log.js';
import { Refusal } from '../common/refusal.js';
import { Signer } from '../common/secrets.js';
import { Settings } from '../common/settings.js';
import { Database } from '../database/database.js';
import { RateLimitsService } from '../http/rate-limits.service.js';
import { OutboxService } from '../sending/outbox.service.js';
import {
  countCodeAttempt,
  deleteExpiredCodes,
  markCodeUsed,
} from './accounts.queries.js';
import { hashCode, storeNewCode } from './code-store.js';

const SPENT = {
  message:
    'Too many wrong tries. That code no longer works, so get another code.',
};

const WAYS = { [Channel.EMAIL]: 'email', [Channel.PHONE]: 'text messages' };

@Injectable()
@Dependencies(
  Database,
  Clock,
  Signer,
  RateLimitsService,
  OutboxService,
  Settings,
  LOG,
)
export class OneTimeCodesService {
  constructor(database, clock, signer, rateLimits, outbox, settings, log) {
    this.database = database;
    this.clock = clock;
    this.signer = signer;
    this.rateLimits = rateLimits;
    this.outbox = outbox;
    this.settings = settings;
    // Whatever the log level, a logged code has no other way to reach anyone.
    this.log = log.child({}, { level: 'info' });
  }

  /** With `deliver` false the work, the limits and the answer are the same, but nobody is told the code. */
  async issue({ channel, to, origin, deliver = true }) {
    const { database, signer, clock, outbox } = this;
    const destination = this.#destinationOf(channel, origin);
    const isLogged = destination === Destination.LOG;
    await this.rateLimits.spend('codesByAddress', origin.ip);
    await this.rateLimits.spend('codesByRecipient', to);
    await database.transaction(async (tx) => {
      const code = storeNewCode(tx, signer, clock, to);
      const message = {
        topic: `code ${to}`,
        channel,
        recipient: to,
        subject: 'Your Nearlend code',
        body: `${code} is your Nearlend code. It works for ${spanInWords(LIMITS.codeLifetime)}. Never tell it to anyone.`,
        expiresAt: clock.after(LIMITS.codeLifetime),
      };
      outbox.queue(tx, deliver && !isLogged ? [message] : []);
      if (deliver && isLogged)
        tx.afterCommit(() =>
          this.log.info({ channel, to }, `One-time code for ${to}: ${code}`),
        );
    });
    return { destination };
  }

  /** Whoever reads a logged code can sign in with it, so only the operator gets one. */
  #destinationOf(channel, { isLocal }) {
    const { logsCodes, contactEmail } = this.settings;
    if (this.outbox.canSend(channel)) return channel;
    if (isLocal || logsCodes) return Destination.LOG;
    throw new Refusal(REFUSALS.NOT_SET_UP, {
      message: `This server is not set up to send ${WAYS[channel]}. Ask ${contactEmail ?? 'whoever runs it'} for a code.`,
    });
  }

  /** A used code stays good for the call that used it, which `repeatKey` names, in case its answer was lost. */
  async redeem(address, code, repeatKey) {
    const { database, clock } = this;
    // Counting the attempt first keeps simultaneous guesses within the limit.
    const attempts = await countCodeAttempt(database, address, clock.now());
    const [fresh, used] = [code, `${code} ${repeatKey}`].map((text) =>
      hashCode(this.signer, address, text),
    );
    const isRight =
      attempts <= LIMITS.codeGuesses &&
      (await markCodeUsed(database, address, fresh, used));
    if (isRight) return;
    throw new Refusal(
      REFUSALS.WRONG_CODE,
      attempts >= LIMITS.codeGuesses ? SPENT : {},
    );
  }

  forgetExpired() {
    return deleteExpiredCodes(this.database, this.clock.now());
  }
}
