import { ItemStatus } from '@nearlend/rules/vocabulary';
import { deleteLater, insertLater, updateLater } from '../database/sql.js';
import { ITEM_COLUMNS } from '../items/items.queries.js';

/** Requests take the same lock, so none can slip in between the checks of a change and its write. */
export const lockItem = (tx, id) =>
  tx.first(
    `SELECT ${ITEM_COLUMNS} FROM items WHERE id = $1 FOR NO KEY UPDATE`,
    [id],
  );

export const lockItems = (tx, ids) =>
  tx.all(
    `SELECT ${ITEM_COLUMNS} FROM items WHERE id = ANY ($1) ORDER BY id FOR NO KEY UPDATE`,
    [ids],
  );

export const lockItemsOf = (tx, ownerId) =>
  tx.all(
    `SELECT ${ITEM_COLUMNS} FROM items WHERE owner_id = $1 AND status <> '${ItemStatus.DELETED}' ORDER BY id FOR NO KEY UPDATE`,
    [ownerId],
  );

export const markHeldBack = (tx, ids, heldBack) =>
  tx.later({
    table: 'items',
    text: 'UPDATE items SET held_back = $2 WHERE id = ANY ($1)',
    values: [ids, heldBack],
  });

/** How many items a member has `listed`, and whether the one with this id `isMade`. */
export const findShelf = (tx, ownerId, id) =>
  tx.first(
    `SELECT count(*)::int AS listed, EXISTS (SELECT FROM items WHERE id = $2) AS "isMade"
     FROM items WHERE owner_id = (SELECT $1::uuid) AND status <> '${ItemStatus.DELETED}'`,
    [ownerId, id],
  );

export const insertItem = (tx, item) => insertLater(tx, 'items', [item]);

/** Leaves it for the alerts, which a publish does not wait for. */
export const markFresh = (tx, { id, createdAt }) =>
  insertLater(tx, 'fresh_items', [{ itemId: id, createdAt }]);

export const updateItem = (tx, { id, ...fields }) =>
  updateLater(tx, 'items', id, fields);

export const updateStatuses = (tx, ids, status) =>
  tx.later({
    table: 'items',
    text: 'UPDATE items SET status = $2 WHERE id = ANY ($1)',
    values: [ids, status],
  });

const LIST_TABLES = {
  photos: 'item_photos',
  blockedPeriods: 'blocked_periods',
};

/** `lists` has the rows of an item's `photos`, its `blockedPeriods`, or both. */
export function insertLists(tx, itemId, lists) {
  for (const [name, rows] of Object.entries(lists))
    insertLater(
      tx,
      LIST_TABLES[name],
      rows.map((row) => ({ ...row, itemId })),
    );
}

export function replaceLists(tx, itemId, lists) {
  for (const name of Object.keys(lists))
    deleteLater(tx, LIST_TABLES[name], 'itemId', itemId);
  insertLists(tx, itemId, lists);
}
