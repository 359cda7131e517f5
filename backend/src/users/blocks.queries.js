import { pageSql, pageValues } from '../database/paging.js';
import { insertLater } from '../database/sql.js';
import { userSql } from './users.queries.js';

/** SQL for the members whom this one has blocked, or is blocked by. */
export const keptApartSql = (member) => `
  SELECT blocked_id FROM blocks WHERE blocker_id = ${member} UNION ALL SELECT blocker_id FROM blocks WHERE blocked_id = ${member}`;

export const findBlocks = (database, blockerId, query) =>
  database.all(
    `SELECT blocked_id AS id, created_at AS "createdAt", ${userSql('blocked_id')} AS member FROM blocks
     WHERE blocker_id = (SELECT $4::uuid) AND ${pageSql('created_at', 'blocked_id')}`,
    [...pageValues(query), blockerId],
  );

/** How many the member has blocked, and whether this one `isAmong` them. */
export const countBlocks = (database, blockerId, blockedId) =>
  database.first(
    'SELECT count(*)::int AS count, bool_or(blocked_id = $2) IS TRUE AS "isAmong" FROM blocks WHERE blocker_id = $1',
    [blockerId, blockedId],
  );

export const insertBlock = (tx, block) => insertLater(tx, 'blocks', [block]);

export const deleteBlock = (database, blockerId, blockedId) =>
  database.prepared(
    'DELETE FROM blocks WHERE blocker_id = $1 AND blocked_id = $2',
    [blockerId, blockedId],
  );
