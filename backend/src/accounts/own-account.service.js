import { randomUUID } from 'node:crypto';
import { REFUSALS } from '@nearlend/rules/refusals';
import { DAY } from '@nearlend/rules/time';
import { Channel } from '@nearlend/rules/vocabulary';
import { Dependencies, Injectable } from '@nestjs/common';
import { Clock } from '../common/clock.js';
import { invalidFields, Refusal, refuseIf } from '../common/refusal.js';
import { Database } from '../database/database.js';
import { OutboxService } from '../sending/outbox.service.js';
import {
  findAccountOf,
  markVerified,
  updateAccount,
} from './accounts.queries.js';
import { AccountsService } from './accounts.service.js';
import { refuseTakenEmail } from './create-user.js';
import { OneTimeCodesService } from './one-time-codes.service.js';
import { hashPassword } from './passwords.js';
import { SessionsService } from './sessions.service.js';

const WRONG_PASSWORD = 'That is not your password.';

const emailCodeRoute = ({ email }) => ({ channel: Channel.EMAIL, to: email });

/** A phone's owner has proved it by signing in, which an email address's has not. */
const proofRoute = (account) =>
  account.phone
    ? { channel: Channel.PHONE, to: account.phone }
    : emailCodeRoute(account);

export function requireProof({ password, code }) {
  if (!password === !code)
    throw invalidFields({ password: 'Give either your password or a code.' });
}

/** What a signed-in member does to their own account. */
@Injectable()
@Dependencies(
  Database,
  Clock,
  AccountsService,
  SessionsService,
  OneTimeCodesService,
  OutboxService,
)
export class OwnAccountService {
  constructor(database, clock, accounts, sessions, codes, outbox) {
    this.database = database;
    this.clock = clock;
    this.accounts = accounts;
    this.sessions = sessions;
    this.codes = codes;
    this.outbox = outbox;
  }

  async read(member) {
    const { email, phone, passwordHash, emailVerified, mailsNotices } =
      await findAccountOf(this.database, member.id);
    return {
      email,
      phone,
      hasPassword: Boolean(passwordHash),
      emailVerified,
      mailsNotices,
    };
  }

  async chooseMail(member, changes) {
    const { id } = await findAccountOf(this.database, member.id);
    await this.database.transaction(async (tx) =>
      updateAccount(tx, id, changes),
    );
    return this.read(member);
  }

  async sendProofCode(member, origin) {
    const account = await findAccountOf(this.database, member.id);
    return this.codes.issue({ ...proofRoute(account), origin });
  }

  async sendEmailCode(member, origin) {
    return this.codes.issue({
      ...emailCodeRoute(await this.#withEmail(member)),
      origin,
    });
  }

  async verifyEmail(member, { code }) {
    const account = await this.#withEmail(member);
    await this.codes.redeem(account.email, code, randomUUID());
    await markVerified(this.database, account);
    return this.read(member);
  }

  /** Gives the member's account, if `password` or `code` shows that it is theirs. */
  async prove(member, { password, code }, ip) {
    requireProof({ password, code });
    const account = await findAccountOf(this.database, member.id);
    if (code)
      await this.codes.redeem(proofRoute(account).to, code, randomUUID());
    else if (
      !(await this.accounts.isPassword(
        { ...account, email: account.email ?? account.phone },
        password,
        ip,
      ))
    )
      throw new Refusal(REFUSALS.WRONG_PASSWORD, {
        message: WRONG_PASSWORD,
        fields: { password: WRONG_PASSWORD },
      });
    return account;
  }

  async changePassword(member, { newPassword, ...proof }, ip) {
    const account = await this.prove(member, proof, ip);
    const passwordHash = await hashPassword(newPassword);
    await this.database.transaction(async (tx) => {
      updateAccount(tx, account.id, { passwordHash });
      this.#warn(tx, account, 'password');
      await this.sessions.endOthers(tx, member);
    });
    return this.read(member);
  }

  async changeEmail(member, { email, ...proof }, ip) {
    const account = await this.prove(member, proof, ip);
    if (email !== account.email)
      await this.database
        .transaction(async (tx) => {
          updateAccount(tx, account.id, { email, emailVerified: false });
          this.#warn(tx, account, 'email address');
        })
        .catch(refuseTakenEmail);
    return this.read(member);
  }

  signOutOthers(member) {
    return this.database.transaction((tx) =>
      this.sessions.endOthers(tx, member),
    );
  }

  async #withEmail(member) {
    const account = await findAccountOf(this.database, member.id);
    refuseIf(!account.email && REFUSALS.NO_EMAIL);
    return account;
  }

  #warn(tx, { id, email, emailVerified }, changed) {
    if (!emailVerified || !this.outbox.canSend(Channel.EMAIL)) return;
    this.outbox.queue(tx, [
      {
        topic: `${changed} ${email} ${id}`,
        channel: Channel.EMAIL,
        recipient: email,
        subject: `Your Nearlend ${changed} was changed`,
        body: `The ${changed} of your Nearlend account has been changed. If that was not you, tell whoever runs Nearlend in your town at once.`,
        expiresAt: this.clock.after(DAY),
      },
    ]);
  }
}
