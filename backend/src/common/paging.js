import { defineCheck, integer, optional } from '@nearlend/rules/checks';
import { LIMITS } from '@nearlend/rules/limits';
import { queryDtoOf } from './dto.js';

const BAD_CURSOR = { error: 'This cursor is not one that the list gave out.' };

const encodeCursor = (values) =>
  Buffer.from(JSON.stringify(values)).toString('base64url');

function decodeCursor(text) {
  try {
    return JSON.parse(Buffer.from(text, 'base64url').toString());
  } catch {
    return null;
  }
}

/** The `cursor` and `limit` fields of a list whose cursor holds one value for each check. */
export const pageFields = (...parts) => ({
  cursor: optional(
    defineCheck({ type: 'string' }, (text) => {
      const values = typeof text === 'string' && decodeCursor(text);
      if (!Array.isArray(values) || values.length !== parts.length)
        return BAD_CURSOR;
      const results = parts.map((check, index) => check(values[index]));
      return results.some(({ error }) => error)
        ? BAD_CURSOR
        : { value: results.map(({ value }) => value) };
    }),
  ),
  limit: optional(
    integer(
      1,
      LIMITS.pageSizeMax,
      `Give a limit from 1 to ${LIMITS.pageSizeMax}.`,
    ),
  ),
});

export const pageDtoOf = (...parts) => queryDtoOf(pageFields(...parts));

/** `rows` holds one more than the page if a next page exists. */
export const pageOf = (rows, limit, cursorOf, present) => ({
  items: rows.slice(0, limit).map(present),
  nextCursor:
    rows.length > limit ? encodeCursor(cursorOf(rows[limit - 1])) : null,
});

/** Prisma arguments for the rows after a cursor, in the order of two columns. */
export function keyset([first, second], direction, cursor) {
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
  return pageOf(rows, limit, (row) => by.map((column) => row[column]), present);
}
