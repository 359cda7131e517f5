import { pageValues, queuePageSql } from '../database/paging.js';
import { columns, insertLater, nestedRows } from '../database/sql.js';
import { isSuspendedSql, userSql } from '../users/users.queries.js';

const FIELDS = [
  'id',
  'kind',
  'subjectId',
  'memberId',
  'reporterId',
  'title',
  'excerpt',
  'reason',
  'createdAt',
  'closedAt',
];
const MODERATION = columns('moderations', [
  'id',
  'agentId',
  'action',
  'subjectId',
  'memberId',
  'reason',
  'createdAt',
]);
const HISTORY_SHOWN = 20;

const REPORTS = `
  SELECT ${columns('reports', FIELDS)}, ${userSql('reports.reporter_id')} AS reporter, ${userSql('reports.member_id')} AS member,
    ${isSuspendedSql('reports.member_id')} AS "memberSuspended",
    ${nestedRows(`SELECT ${MODERATION} FROM moderations WHERE member_id = reports.member_id ORDER BY created_at DESC LIMIT ${HISTORY_SHOWN}`)} AS history
  FROM reports`;

// An agent never learns who has reported them.
export const findReports = (database, agentId, state, query) =>
  database.all(
    `${REPORTS} WHERE member_id <> $4 AND ${queuePageSql(state, 'created_at', 'closed_at')}`,
    [...pageValues(query), agentId],
  );

export const findReport = (database, agentId, id) =>
  database.first(`${REPORTS} WHERE id = $1 AND member_id <> $2`, [id, agentId]);

export const findOpenReportsBy = (tx, reporterId) =>
  tx.all(
    `SELECT ${columns('reports', ['id', 'kind', 'subjectId'])} FROM reports WHERE reporter_id = $1 AND closed_at IS NULL`,
    [reporterId],
  );

export const insertReport = (tx, report) =>
  insertLater(tx, 'reports', [report]);

/** Closes the open reports with that `id`, about that `subjectId` or about that `memberId`. Gives their reporters. */
export async function closeReports(tx, { id, subjectId, memberId }, now) {
  const rows = await tx.all(
    `UPDATE reports SET closed_at = $4
     WHERE closed_at IS NULL AND (id = $1 OR subject_id = $2 OR member_id = $3) RETURNING reporter_id`,
    [id ?? null, subjectId ?? null, memberId ?? null, now],
  );
  return [...new Set(rows.map((row) => row.reporter_id))];
}

export const findModeration = (tx, id) =>
  tx.first(`SELECT ${MODERATION} FROM moderations WHERE id = $1`, [id]);

export const insertModeration = (tx, moderation) =>
  insertLater(tx, 'moderations', [moderation]);
