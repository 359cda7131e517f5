import { randomUUID } from 'node:crypto';
import { uuid } from '@nearlend/rules/checks';
import { LIMITS } from '@nearlend/rules/limits';
import { REFUSALS } from '@nearlend/rules/refusals';
import { DAY, MINUTE } from '@nearlend/rules/time';
import { Dependencies, Injectable } from '@nestjs/common';
import { JwtService } from '@nestjs/jwt';
import attempt from 'lodash/attempt.js';
import { LRUCache } from 'lru-cache';
import { Clock } from '../common/clock.js';
import { Refusal, refuseIf } from '../common/refusal.js';
import { digest, randomToken, Signer } from '../common/secrets.js';
import { Database } from '../database/database.js';
import { RealtimeGateway } from '../realtime/realtime.gateway.js';
import { presentOwnUser } from '../users/user.presenter.js';
import { lockUser } from '../users/users.queries.js';
import {
  deleteExpiredSessions,
  deleteOtherSessions,
  deleteSession,
  deleteSessionsOf,
  findSessionUser,
  insertSession,
  rotateSession,
} from './accounts.queries.js';

const TOKEN_LIFETIME = 15 * MINUTE;
const SESSION_LIFETIME = 180 * DAY;
// Bounds how long a server that missed the news of a sign-out still honours the token.
const TRUST_CHECK_FOR_MS = 5000;

const seconds = (date) => Math.floor(date.getTime() / 1000);

export const bearerToken = (header) =>
  /^Bearer (\S+)$/i.exec(header ?? '')?.[1];

@Injectable()
@Dependencies(Database, Clock, Signer, JwtService, RealtimeGateway)
export class SessionsService {
  checked = new LRUCache({ max: 20_000, ttl: TRUST_CHECK_FOR_MS });

  constructor(database, clock, signer, jwt, realtime) {
    this.database = database;
    this.clock = clock;
    this.signer = signer;
    this.jwt = jwt;
    this.realtime = realtime;
    realtime.onSessionsChanged(() => this.checked.clear());
  }

  /** At the limit, the session that has gone longest without a refresh makes room. */
  async start(user) {
    const refreshToken = randomToken();
    const session = {
      id: randomUUID(),
      userId: user.id,
      refreshHash: digest(refreshToken),
      expiresAt: this.clock.after(SESSION_LIFETIME),
    };
    await this.database.transaction(async (tx) => {
      const { suspendedFor, deletedAt } = await lockUser(tx, user.id);
      refuseIf(deletedAt && REFUSALS.NOT_SIGNED_IN);
      if (suspendedFor)
        throw new Refusal(REFUSALS.SUSPENDED, {
          message: `${REFUSALS.SUSPENDED.message} Lender services gave this reason: ${suspendedFor}`,
        });
      await this.endAllOf(tx, user.id, { kept: LIMITS.sessions - 1 });
      insertSession(tx, session);
    });
    return this.answer(session, user, refreshToken);
  }

  /**
   * Each token's successor is derived from it, and a token works until that
   * successor is used. So a refresh whose answer was lost gets the same one again.
   */
  async refresh(token) {
    const successor = this.signer.sign('refresh token', token);
    const { database, clock } = this;
    const session = await rotateSession(database, digest(token), clock.now(), {
      refreshHash: digest(successor),
      expiresAt: clock.after(SESSION_LIFETIME),
    });
    if (!session) throw new Refusal(REFUSALS.NOT_SIGNED_IN);
    return this.answer(session, session.user, successor);
  }

  answer(session, user, refreshToken) {
    const claims = {
      sid: session.id,
      iat: seconds(this.clock.now()),
      exp: seconds(this.clock.after(TOKEN_LIFETIME)),
    };
    return {
      sessionToken: this.jwt.sign(claims, { secret: this.signer.key }),
      refreshToken,
      user: presentOwnUser(user),
    };
  }

  /** The member behind a session token, for HTTP and sockets alike. */
  async authenticate(token) {
    const member =
      typeof token === 'string' &&
      (this.checked.get(token) ?? (await this.check(token)));
    if (!member || member.expiresAt <= this.clock.now())
      throw new Refusal(REFUSALS.NOT_SIGNED_IN);
    return member;
  }

  async check(token) {
    const claims = await this.jwt
      .verifyAsync(token, {
        secret: this.signer.key,
        algorithms: ['HS256'],
        clockTimestamp: seconds(this.clock.now()),
      })
      .catch(() => null);
    if (!claims) return null;
    const user = await findSessionUser(this.database, claims.sid);
    if (!user) return null;
    const member = {
      ...user,
      sessionId: claims.sid,
      expiresAt: new Date(claims.exp * 1000),
    };
    this.checked.set(token, member);
    return member;
  }

  async endAllOf(tx, userId, { kept = 0 } = {}) {
    this.#closeSockets(tx, await deleteSessionsOf(tx, userId, kept));
  }

  async endOthers(tx, member) {
    this.#closeSockets(tx, await deleteOtherSessions(tx, member));
  }

  signOut({ sessionId }) {
    return this.database.transaction(async (tx) =>
      this.#closeSockets(tx, await deleteSession(tx, sessionId)),
    );
  }

  #closeSockets(tx, ended) {
    tx.afterCommit(() => this.realtime.endSessions(ended.map(({ id }) => id)));
  }

  /** Only its holder knows a session's id. So a device that signs out offline need keep nothing that could sign in. */
  async signOutWith(unsignedToken) {
    const claims = attempt(() => this.jwt.decode(unsignedToken));
    const sessionId = uuid(claims?.sid).value;
    if (sessionId) await this.signOut({ sessionId });
  }

  forgetExpired() {
    return deleteExpiredSessions(this.database, this.clock.now());
  }
}
