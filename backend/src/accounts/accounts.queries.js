import { Role } from '@nearlend/rules/vocabulary';
import { insertLater, updateLater } from '../database/sql.js';
import { keptApartSql } from '../users/blocks.queries.js';

export const findAccount = (database, where) =>
  database.client.account.findUnique({ where, include: { user: true } });

export const insertUser = (database, user, account) =>
  database.client.user.create({
    data: { ...user, account: { create: account } },
  });

export const findAccountOf = (database, userId) =>
  database.client.account.findFirst({ where: { user: { id: userId } } });

export const updateAccount = (tx, id, changes) =>
  updateLater(tx, 'accounts', id, changes);

/** Unless the address has changed since its code was checked. */
export const markVerified = (database, { id, email }) =>
  database.client.account.updateMany({
    where: { id, email },
    data: { emailVerified: true },
  });

export const findAgentAccounts = (database) =>
  database.client.account.findMany({
    where: { user: { role: Role.AGENT } },
    include: { user: true },
    orderBy: { email: 'asc' },
  });

export const insertSession = (tx, session) =>
  insertLater(tx, 'sessions', [session]);

export const findSessionUser = (database, sessionId) =>
  database.first(
    `SELECT users.id, role, ARRAY(${keptApartSql('users.id')}) AS "hiddenIds"
     FROM sessions JOIN users ON users.id = user_id WHERE sessions.id = $1`,
    [sessionId],
  );

/** Gives the live session that has `usedHash` as its token or the one before, with its user. */
export async function rotateSession(database, usedHash, now, changes) {
  const [session] = await database.client.session.updateManyAndReturn({
    where: {
      OR: [{ refreshHash: usedHash }, { previousHash: usedHash }],
      expiresAt: { gt: now },
    },
    data: { ...changes, previousHash: usedHash },
    include: { user: true },
  });
  return session;
}

export const deleteSession = (tx, id) =>
  tx.all('DELETE FROM sessions WHERE id = $1 RETURNING id', [id]);

export const deleteOtherSessions = (tx, { id, sessionId }) =>
  tx.all('DELETE FROM sessions WHERE user_id = $1 AND id <> $2 RETURNING id', [
    id,
    sessionId,
  ]);

/** Keeps the `kept` that were refreshed last. */
export const deleteSessionsOf = (tx, userId, kept) =>
  tx.all(
    `DELETE FROM sessions WHERE id IN (
       SELECT id FROM sessions WHERE user_id = $1 ORDER BY expires_at DESC OFFSET $2)
     RETURNING id`,
    [userId, kept],
  );

export const deleteExpiredSessions = (database, now) =>
  database.client.session.deleteMany({ where: { expiresAt: { lt: now } } });

export const replaceCode = (tx, address, codeHash, expiresAt) =>
  tx.later({
    table: 'one_time_codes',
    text: `INSERT INTO one_time_codes (address, code_hash, attempts, expires_at) VALUES ($1, $2, 0, $3)
           ON CONFLICT (address) DO UPDATE SET code_hash = $2, attempts = 0, expires_at = $3`,
    values: [address, codeHash, expiresAt],
  });

/** Gives how many attempts the address's live code has now had, if it has one. */
export async function countCodeAttempt(database, address, now) {
  const [live] = await database.client.oneTimeCode.updateManyAndReturn({
    where: { address, expiresAt: { gt: now } },
    data: { attempts: { increment: 1 } },
  });
  return live?.attempts;
}

/** False unless the address's code has one of the two hashes. */
export async function markCodeUsed(database, address, freshHash, usedHash) {
  const { count } = await database.client.oneTimeCode.updateMany({
    where: { address, codeHash: { in: [freshHash, usedHash] } },
    data: { codeHash: usedHash, attempts: 0 },
  });
  return count > 0;
}

export const deleteExpiredCodes = (database, now) =>
  database.client.oneTimeCode.deleteMany({ where: { expiresAt: { lt: now } } });
