import { REFUSALS } from '@nearlend/rules/refusals';
import { Dependencies, Injectable } from '@nestjs/common';
import { Clock } from '../common/clock.js';
import { RateLimits } from '../common/rate-limits.js';
import { Refusal } from '../common/refusal.js';
import { Database } from '../database/database.js';
import { createUser, createUserWithPassword } from './create-user.js';
import { OneTimeCodes } from './one-time-codes.service.js';
import { hashPassword, passwordMatches } from './passwords.js';
import { Sessions } from './sessions.service.js';

@Injectable()
@Dependencies(Database, Clock, RateLimits, Sessions, OneTimeCodes)
export class Accounts {
  constructor(database, clock, rateLimits, sessions, codes) {
    this.database = database;
    this.clock = clock;
    this.rateLimits = rateLimits;
    this.sessions = sessions;
    this.codes = codes;
  }

  find(where) {
    return this.database.client.account.findUnique({
      where,
      include: { user: true },
    });
  }

  async signUp(credentials, ip) {
    await this.rateLimits.spend('signUpsByAddress', ip);
    return this.sessions.start(
      await createUserWithPassword(
        this.database,
        credentials,
        this.clock.now(),
      ),
    );
  }

  async signIn({ email, password }, ip) {
    const limits = [
      ['wrongPasswordsByAccountAndAddress', `${email} ${ip}`],
      ['wrongPasswordsByAccount', email],
      ['wrongPasswordsByAddress', ip],
    ];
    const account = await this.find({ email });
    const matches = await this.rateLimits.countFailure(limits, () =>
      passwordMatches(password, account?.passwordHash),
    );
    if (!matches) throw new Refusal(REFUSALS.WRONG_PASSWORD);
    return this.sessions.start(account.user);
  }

  sendPhoneCode({ phone }, ip) {
    return this.codes.issue({ channel: 'phone', to: phone, ip });
  }

  async signInByPhone({ phone, code }) {
    await this.codes.redeem(phone, code);
    const account = await this.find({ phone });
    return this.sessions.start(
      account?.user ??
        (await createUser(this.database.client, { phone }, this.clock.now())),
    );
  }

  async sendResetCode({ email }, ip) {
    await this.codes.issue({
      channel: 'email',
      to: email,
      ip,
      deliver: Boolean(await this.find({ email })),
    });
  }

  async resetPassword({ email, code, password }) {
    await this.codes.redeem(email, code);
    const account = await this.find({ email });
    if (!account) throw new Refusal(REFUSALS.WRONG_CODE);
    const passwordHash = await hashPassword(password);
    await this.database.transaction(async (tx) => {
      await tx.account.update({ where: { email }, data: { passwordHash } });
      await this.sessions.end(tx, { userId: account.user.id });
    });
    return this.sessions.start(account.user);
  }
}
