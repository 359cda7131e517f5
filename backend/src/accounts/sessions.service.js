import { uuid } from '@nearlend/rules/checks';
import { LIMITS } from '@nearlend/rules/limits';
import { REFUSALS } from '@nearlend/rules/refusals';
import { DAY, MINUTE } from '@nearlend/rules/time';
import { Dependencies, Injectable } from '@nestjs/common';
import { JwtService } from '@nestjs/jwt';
import attempt from 'lodash/attempt.js';
import { LRUCache } from 'lru-cache';
import { Clock } from '../common/clock.js';
import { Refusal } from '../common/refusal.js';
import { digest, randomToken, Signer } from '../common/secrets.js';
import { Database, lockRow } from '../database/database.js';
import { RealtimeGateway } from '../realtime/realtime.gateway.js';
import { presentOwnUser } from '../users/user.presenter.js';

const TOKEN_LIFETIME = 15 * MINUTE;
const SESSION_LIFETIME = 180 * DAY;
// Bounds how long a server that missed the news of a sign-out still honours the token.
const TRUST_CHECK_FOR_MS = 5000;

const seconds = (date) => Math.floor(date.getTime() / 1000);
const idsOf = (sessions) => sessions.map(({ id }) => id);

export const bearerToken = (header) =>
  /^Bearer (\S+)$/i.exec(header ?? '')?.[1];

@Injectable()
@Dependencies(Database, Clock, Signer, JwtService, RealtimeGateway)
export class SessionsService {
  checked = new LRUCache({ max: 20_000, ttl: TRUST_CHECK_FOR_MS });

  constructor(database, clock, signer, jwt, realtime) {
    this.database = database;
    this.sessions = database.client.session;
    this.clock = clock;
    this.signer = signer;
    this.jwt = jwt;
    this.realtime = realtime;
    realtime.onSessionsEnded(() => this.checked.clear());
  }

  /** At the limit, the session that has gone longest without a refresh makes room. */
  async start(user) {
    const refreshToken = randomToken();
    const session = await this.database.transaction(async (tx) => {
      await lockRow(tx, 'users', user.id);
      const surplus = await tx.session.findMany({
        where: { userId: user.id },
        orderBy: { expiresAt: 'desc' },
        skip: LIMITS.sessions - 1,
      });
      if (surplus.length > 0)
        await this.end(tx, { id: { in: idsOf(surplus) } });
      return tx.session.create({
        data: {
          userId: user.id,
          refreshHash: digest(refreshToken),
          expiresAt: this.clock.after(SESSION_LIFETIME),
        },
      });
    });
    return this.answer(session, user, refreshToken);
  }

  /**
   * Each token's successor is derived from it, and a token works until that
   * successor is used. So a refresh whose answer was lost gets the same one again.
   */
  async refresh(token) {
    const successor = this.signer.sign('refresh token', token);
    const [session] = await this.sessions.updateManyAndReturn({
      where: {
        OR: [{ refreshHash: digest(token) }, { previousHash: digest(token) }],
        expiresAt: { gt: this.clock.now() },
      },
      data: {
        refreshHash: digest(successor),
        previousHash: digest(token),
        expiresAt: this.clock.after(SESSION_LIFETIME),
      },
      include: { user: true },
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
    const {
      rows: [user],
    } = await this.database.prepared(
      'SELECT users.id, role FROM sessions JOIN users ON users.id = user_id WHERE sessions.id = $1',
      [claims.sid],
    );
    if (!user) return null;
    const member = {
      ...user,
      sessionId: claims.sid,
      expiresAt: new Date(claims.exp * 1000),
    };
    this.checked.set(token, member);
    return member;
  }

  /** Ends the matching sessions, and closes their sockets on every server. */
  async end(tx, where) {
    const ended = await tx.session.findMany({ where, select: { id: true } });
    if (ended.length === 0) return;
    await tx.session.deleteMany({ where });
    this.database.afterCommit(tx, () =>
      this.realtime.endSessions(idsOf(ended)),
    );
  }

  signOut(member) {
    return this.database.transaction((tx) =>
      this.end(tx, { id: member.sessionId }),
    );
  }

  /** Only its holder knows a session's id. So a device that signs out offline need keep nothing that could sign in. */
  async signOutWith(unsignedToken) {
    const claims = attempt(() => this.jwt.decode(unsignedToken));
    const sessionId = uuid(claims?.sid).value;
    if (sessionId) await this.signOut({ sessionId });
  }

  async forgetExpired() {
    await this.sessions.deleteMany({
      where: { expiresAt: { lt: this.clock.now() } },
    });
  }
}
