import { REFUSALS } from '@nearlend/rules/refusals';
import { Channel } from '@nearlend/rules/vocabulary';
import { Dependencies, Injectable } from '@nestjs/common';
import { v5 as derivedId } from 'uuid';
import { Clock } from '../common/clock.js';
import { Refusal } from '../common/refusal.js';
import { Database } from '../database/database.js';
import { RateLimitsService } from '../http/rate-limits.service.js';
import { findAccount, updateAccount } from './accounts.queries.js';
import { createUser, createUserWithPassword } from './create-user.js';
import { OneTimeCodesService } from './one-time-codes.service.js';
import { hashPassword, passwordMatches } from './passwords.js';
import { SessionsService } from './sessions.service.js';

@Injectable()
@Dependencies(
  Database,
  Clock,
  RateLimitsService,
  SessionsService,
  OneTimeCodesService,
)
export class AccountsService {
  constructor(database, clock, rateLimits, sessions, codes) {
    this.database = database;
    this.clock = clock;
    this.rateLimits = rateLimits;
    this.sessions = sessions;
    this.codes = codes;
  }

  async signUp({ email, password }, ip, repeatKey) {
    await this.rateLimits.spend('signUpsByAddress', ip);
    // By this id, a repeat after a lost answer knows the account as its own work.
    const id = derivedId(`${email} ${repeatKey}`, derivedId.URL);
    const user = await createUserWithPassword(
      this.database,
      { id, email, password },
      this.clock.now(),
    ).catch(async (refusal) => {
      const made = await findAccount(this.database, { id });
      if (made && (await passwordMatches(password, made.passwordHash)))
        return made.user;
      throw refusal;
    });
    return this.sessions.start(user);
  }

  async signIn({ email, password }, ip) {
    const account = await findAccount(this.database, { email });
    if (!(await this.isPassword({ ...account, email }, password, ip)))
      throw new Refusal(REFUSALS.WRONG_PASSWORD);
    return this.sessions.start(account.user);
  }

  isPassword({ email, passwordHash }, password, ip) {
    // Guesses count against one password, so a new one starts with none.
    const guessed = `${email} ${passwordHash}`;
    const limits = [
      ['wrongPasswordsByAccountAndAddress', `${guessed} ${ip}`],
      ['wrongPasswordsByAccount', guessed],
      ['wrongPasswordsByAddress', ip],
    ];
    return this.rateLimits.countFailure(limits, () =>
      passwordMatches(password, passwordHash),
    );
  }

  sendPhoneCode({ phone }, origin) {
    return this.codes.issue({ channel: Channel.PHONE, to: phone, origin });
  }

  async signInByPhone({ phone, code }, repeatKey) {
    await this.codes.redeem(phone, code, repeatKey);
    const account = await findAccount(this.database, { phone });
    return this.sessions.start(
      account?.user ??
        (await createUser(this.database, { phone }, this.clock.now())),
    );
  }

  async sendResetCode({ email }, origin) {
    return this.codes.issue({
      channel: Channel.EMAIL,
      to: email,
      origin,
      deliver: Boolean(await findAccount(this.database, { email })),
    });
  }

  async resetPassword({ email, code, password }, repeatKey) {
    await this.codes.redeem(email, code, repeatKey);
    const account = await findAccount(this.database, { email });
    if (!account) throw new Refusal(REFUSALS.WRONG_CODE);
    const passwordHash = await hashPassword(password);
    await this.database.transaction(async (tx) => {
      updateAccount(tx, account.id, { passwordHash });
      await this.sessions.endAllOf(tx, account.user.id);
    });
    return this.sessions.start(account.user);
  }
}
