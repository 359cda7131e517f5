import { randomInt } from 'node:crypto';
import { LIMITS } from '@nearlend/rules/limits';
import { REFUSALS } from '@nearlend/rules/refusals';
import { MINUTE } from '@nearlend/rules/time';
import { Dependencies, Injectable } from '@nestjs/common';
import { Clock } from '../common/clock.js';
import { RateLimits } from '../common/rate-limits.js';
import { Refusal } from '../common/refusal.js';
import { Signer } from '../common/secrets.js';
import { Database } from '../database/database.js';
import { CODE_SENDER } from './code-sender.js';

const LIFETIME = 10 * MINUTE;
const MAX_ATTEMPTS = 5;

@Injectable()
@Dependencies(Database, Clock, Signer, RateLimits, CODE_SENDER)
export class OneTimeCodes {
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
      expiresAt: this.clock.after(LIFETIME),
    };
    await this.codes.upsert({
      where: { address: to },
      create: { address: to, ...fresh },
      update: fresh,
    });
    if (deliver) await this.sender.send({ channel, to, code });
  }

  async redeem(address, code) {
    // Counting the attempt first keeps simultaneous guesses within the limit.
    const attempt = await this.codes.updateMany({
      where: {
        address,
        attempts: { lt: MAX_ATTEMPTS },
        expiresAt: { gt: this.clock.now() },
      },
      data: { attempts: { increment: 1 } },
    });
    const used =
      attempt.count === 1 &&
      (await this.codes.deleteMany({
        where: { address, codeHash: this.hash(address, code) },
      }));
    if (!used?.count) throw new Refusal(REFUSALS.WRONG_CODE);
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
