import { randomInt } from 'node:crypto';
import { LIMITS } from '@nearlend/rules/limits';
import { REFUSALS } from '@nearlend/rules/refusals';
import { Dependencies, Injectable } from '@nestjs/common';
import { Clock } from '../common/clock.js';
import { Refusal } from '../common/refusal.js';
import { Signer } from '../common/secrets.js';
import { Database } from '../database/database.js';
import { RateLimitsService } from '../http/rate-limits.service.js';
import { CODE_SENDER } from './code-sender.js';

const SPENT = {
  message:
    'Too many wrong tries. That code no longer works, so get another code.',
};

@Injectable()
@Dependencies(Database, Clock, Signer, RateLimitsService, CODE_SENDER)
export class OneTimeCodesService {
  constructor(database, clock, signer, rateLimits, sender) {
    this.codes = database.client.oneTimeCode;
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
    const fresh = {
      codeHash: this.hash(to, code),
      attempts: 0,
      expiresAt: this.clock.after(LIMITS.codeLifetime),
    };
    await this.codes.upsert({
      where: { address: to },
      create: { address: to, ...fresh },
      update: fresh,
    });
    if (deliver) await this.sender.send({ channel, to, code });
  }

  /** A used code stays good for the call that used it, which `repeatKey` names, in case its answer was lost. */
  async redeem(address, code, repeatKey) {
    // Counting the attempt first keeps simultaneous guesses within the limit.
    const [live] = await this.codes.updateManyAndReturn({
      where: { address, expiresAt: { gt: this.clock.now() } },
      data: { attempts: { increment: 1 } },
    });
    const usedHash = this.hash(address, `${code} ${repeatKey}`);
    const used =
      live?.attempts <= LIMITS.codeGuesses &&
      (await this.codes.updateMany({
        where: {
          address,
          codeHash: { in: [this.hash(address, code), usedHash] },
        },
        data: { codeHash: usedHash, attempts: 0 },
      }));
    if (used?.count) return;
    throw new Refusal(
      REFUSALS.WRONG_CODE,
      live?.attempts >= LIMITS.codeGuesses ? SPENT : {},
    );
  }

  hash(address, code) {
    return this.signer.sign('one-time code', `${address} ${code}`);
  }

  async forgetExpired() {
    await this.codes.deleteMany({
      where: { expiresAt: { lt: this.clock.now() } },
    });
  }
}
