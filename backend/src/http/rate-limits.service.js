import { REFUSALS } from '@nearlend/rules/refusals';
import { Dependencies, Injectable } from '@nestjs/common';
import mapValues from 'lodash/mapValues.js';
import flexible from 'rate-limiter-flexible';
import { Refusal } from '../common/refusal.js';
import { digest } from '../common/secrets.js';
import { Settings } from '../common/settings.js';
import { Database } from '../database/database.js';
import { limiterStore } from './http.queries.js';

const { RateLimiterMemory, RateLimiterPostgres, RateLimiterRes } = flexible;

/**
 * `shared` limits guard secrets, so they are counted in the database and hold
 * across servers. Limits by address are wide, since a whole street may share one.
 */
export const RATES = {
  readsByMember: { points: 1200, minutes: 1 },
  writesByMember: { points: 300, minutes: 1 },
  uploadsByMember: { points: 300, minutes: 10 },
  messagesByMember: { points: 120, minutes: 1 },
  exportsByMember: { points: 10, minutes: 60 },
  openCallsByAddress: { points: 30_000, minutes: 1 },
  wrongPasswordsByAccountAndAddress: { points: 10, minutes: 15, shared: true },
  wrongPasswordsByAccount: { points: 50, minutes: 15, shared: true },
  wrongPasswordsByAddress: { points: 500, minutes: 15, shared: true },
  signUpsByAddress: { points: 500, minutes: 60, shared: true },
  codesByRecipient: { points: 5, minutes: 60, shared: true },
  codesByAddress: { points: 500, minutes: 60, shared: true },
};

const MAX_COUNT = 2 ** 30;

@Injectable()
@Dependencies(Settings, Database)
export class RateLimitsService {
  constructor(settings, database) {
    const inDatabase = {
      storeClient: limiterStore(database),
      storeType: 'client',
      tableName: 'attempts',
      tableCreated: true,
      clearExpiredByTimeout: false,
    };
    this.limiters = mapValues(
      RATES,
      ({ points, minutes, shared }, keyPrefix) => {
        const options = {
          keyPrefix,
          points: Math.min(
            MAX_COUNT,
            Math.ceil(points * settings.rateLimitScale),
          ),
          duration: minutes * 60,
        };
        return shared
          ? new RateLimiterPostgres({ ...options, ...inDatabase })
          : new RateLimiterMemory(options);
      },
    );
  }

  async spend(rate, key) {
    try {
      await this.limiters[rate].consume(storedKey(rate, key));
    } catch (outcome) {
      if (!(outcome instanceof RateLimiterRes)) throw outcome;
      throw tooFast(Math.ceil(outcome.msBeforeNext / 1000));
    }
  }

  /** Counts `attempt` against each `[rate, key]` only if it fails. It is counted up front, so that simultaneous guesses cannot slip through. */
  async countFailure(limits, attempt) {
    const counted = [];
    let failed = false;
    try {
      for (const limit of limits) {
        counted.push(limit);
        await this.spend(...limit);
      }
      failed = !(await attempt());
      return !failed;
    } finally {
      for (const [rate, key] of failed ? [] : counted)
        await this.limiters[rate].reward(storedKey(rate, key));
    }
  }

  async forgetExpired() {
    await this.limiters.codesByAddress.clearExpired(Date.now());
  }
}

// Email addresses and phone numbers of people with no account stay out of the database.
const storedKey = (rate, key) => (RATES[rate].shared ? digest(key) : key);

function tooFast(retryAfterSeconds) {
  const wait =
    retryAfterSeconds <= 60
      ? 'a minute'
      : `${Math.ceil(retryAfterSeconds / 60)} minutes`;
  return new Refusal(REFUSALS.TOO_FAST, {
    message: `Too many tries. Try again in ${wait}.`,
    retryAfterSeconds,
  });
}
