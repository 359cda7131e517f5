import { LIMITS } from '@nearlend/rules/limits';
import { QueueState } from '@nearlend/rules/vocabulary';
import { NIL } from 'uuid';

const encodeCursor = (values) =>
  Buffer.from(JSON.stringify(values)).toString('base64url');

export function decodeCursor(text) {
  try {
    return JSON.parse(Buffer.from(text, 'base64url').toString());
  } catch {
    return null;
  }
}

/** `rows` holds one more than the page if a next page exists. */
export const pageOf = (
  rows,
  { limit = LIMITS.pageSize },
  cursorOf,
  present,
) => ({
  items: rows.slice(0, limit).map(present),
  nextCursor:
    rows.length > limit ? encodeCursor(cursorOf(rows[limit - 1])) : null,
});

export const byCreation = ({ createdAt, id }) => [createdAt, id];

/**
 * The end of a prepared list that is ordered by a time and an id. Its first three values are
 * `pageValues`. The planner does not see them, so that it keeps one plan.
 */
export const pageSql = (time, id, direction = 'DESC') => `
  (${time}, ${id}) ${direction === 'DESC' ? '<' : '>'} ((SELECT coalesce($1::timestamptz, '${direction === 'DESC' ? '' : '-'}infinity')), (SELECT $2::uuid))
  ORDER BY ${time} ${direction}, ${id} ${direction} LIMIT (SELECT $3::int)`;

/** `pageSql` for an agents' queue, by two time columns: open entries oldest first, or closed ones latest first. */
export const queuePageSql = (state, opened, closed) =>
  state === QueueState.CLOSED
    ? `${closed} IS NOT NULL AND ${pageSql(closed, 'id')}`
    : `${opened} IS NOT NULL AND ${closed} IS NULL AND ${pageSql(opened, 'id', 'ASC')}`;

export const pageValues = ({
  cursor = [null, NIL],
  limit = LIMITS.pageSize,
}) => [...cursor.slice(-2), limit + 1];

/** Prisma arguments for the rows after a cursor, in the order of two columns. */
function keyset([first, second], direction, cursor) {
  const [past, from] = direction === 'asc' ? ['gt', 'gte'] : ['lt', 'lte'];
  return {
    orderBy: [{ [first]: direction }, { [second]: direction }],
    // The plain bound is what lets the index walk start at the cursor.
    after: cursor
      ? {
          [first]: { [from]: cursor[0] },
          OR: [
            { [first]: { [past]: cursor[0] } },
            { [second]: { [past]: cursor[1] } },
          ],
        }
      : {},
  };
}

/** One page of a Prisma model, ordered by two columns. */
export async function findPage(
  model,
  { where, include, by = ['createdAt', 'id'], direction = 'desc' },
  query,
  present,
) {
  const { cursor, limit = LIMITS.pageSize } = query;
  const { orderBy, after } = keyset(by, direction, cursor);
  const rows = await model.findMany({
    where: { AND: [where, after] },
    include,
    orderBy,
    take: limit + 1,
  });
  return pageOf(rows, query, (row) => by.map((column) => row[column]), present);
}
