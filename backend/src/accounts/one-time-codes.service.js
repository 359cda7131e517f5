import { randomInt } from 'node:crypto';
import { LIMITS } from '@nearlend/rules/limits';
import { REFUSALS } from '@nearlend/rules/refusals';
import { Dependencies, Injectable } from '@nestjs/common';
import { Clock } from '../common/clock.js';
import { Refusal } from '../common/refusal.js';
import { Signer } from '../common/secrets.js';
import { Database } from '../database/database.js';
import { RateLimitsService } from '../http/rate-limits.service.js';
import {
  countCodeAttempt,
  deleteExpiredCodes,
  markCodeUsed,
  replaceCode,
} from './accounts.queries.js';
import { CODE_SENDER } from './code-sender.js';

const SPENT = {
  message:
    'Too many wrong tries. That code no longer works, so get another code.',
};

@Injectable()
@Dependencies(Database, Clock, Signer, RateLimitsService, CODE_SENDER)
export class OneTimeCodesService {
  constructor(database, clock, signer, rateLimits, sender) {
    this.database = database;
    this.clock = clock;
    this.signer = signer;
    this.rateLimits = rateLimits;
    this.sender = sender;
  }

  /** With `deliver` false the work and the limits are the same, but nobody is told the code. */
  async issue({ channel, to, ip, deliver = true }) {
    await this.rateLimits.spend('codesByAddress', ip);
    await this.rateLimits.spend('codesByRecipient', to);
    const code = String(randomInt(10 ** LIMITS.codeDigits)).padStart(
      LIMITS.codeDigits,
      '0',
    );
    await replaceCode(this.database, to, {
      codeHash: this.hash(to, code),
      attempts: 0,
      expiresAt: this.clock.after(LIMITS.codeLifetime),
    });
    if (deliver) await this.sender.send({ channel, to, code });
  }

  /** A used code stays good for the call that used it, which `repeatKey` names, in case its answer was lost. */
  async redeem(address, code, repeatKey) {
    const { database, clock } = this;
    // Counting the attempt first keeps simultaneous guesses within the limit.
    const attempts = await countCodeAttempt(database, address, clock.now());
    const [fresh, used] = [code, `${code} ${repeatKey}`].map((text) =>
      this.hash(address, text),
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

  hash(address, code) {
    return this.signer.sign('one-time code', `${address} ${code}`);
  }

  forgetExpired() {
    return deleteExpiredCodes(this.database, this.clock.now());
  }
}
