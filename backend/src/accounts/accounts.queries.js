import { insertLater, updateLater } from '../database/sql.js';

export const findAccount = (database, where) =>
  database.client.account.findUnique({ where, include: { user: true } });

export const insertUser = (database, user, account) =>
  database.client.user.create({
    data: { ...user, account: { create: account } },
  });

export const storePassword = (tx, accountId, passwordHash) =>
  updateLater(tx, 'accounts', accountId, { passwordHash });

export const insertSession = (tx, session) =>
  insertLater(tx, 'sessions', [session]);

export const findSessionUser = (database, sessionId) =>
  database.first(
    'SELECT users.id, role FROM sessions JOIN users ON users.id = user_id WHERE sessions.id = $1',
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

export const replaceCode = (database, address, code) =>
  database.client.oneTimeCode.upsert({
    where: { address },
    create: { address, ...code },
    update: code,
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
