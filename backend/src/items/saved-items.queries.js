import { pageSql, pageValues } from '../database/paging.js';
import { insertLater } from '../database/sql.js';
import { isSuspendedSql } from '../users/users.queries.js';
import { ITEM_COLUMNS } from './items.queries.js';

const LATEST = `
  SELECT item.*, true AS saved, saved_at AS "savedAt"
  FROM (SELECT * FROM saved_items WHERE user_id = (SELECT $4::uuid)
      AND NOT EXISTS (SELECT FROM items WHERE id = item_id AND (${isSuspendedSql('items.owner_id')} OR owner_id = ANY ((SELECT $5::uuid[])::uuid[])) OFFSET 0)
      AND ${pageSql('saved_at', 'item_id')}) page,
    LATERAL (SELECT ${ITEM_COLUMNS} FROM items WHERE id = item_id OFFSET 0) item
  ORDER BY saved_at DESC, item_id DESC`;

export const findSavedItems = (database, { id, hiddenIds }, query) =>
  database.all(LATEST, [...pageValues(query), id, hiddenIds]);

/** How many the member has saved, and whether this item `isAmong` them. */
export const countSaved = (tx, userId, itemId) =>
  tx.first(
    'SELECT count(*)::int AS count, bool_or(item_id = $2) AS "isAmong" FROM saved_items WHERE user_id = $1',
    [userId, itemId],
  );

export const insertSaved = (tx, row) => insertLater(tx, 'saved_items', [row]);

export const deleteSaved = (database, userId, itemId) =>
  database.prepared(
    'DELETE FROM saved_items WHERE user_id = $1 AND item_id = $2',
    [userId, itemId],
  );
