import { Prisma } from '#prisma';
import { ItemStatus } from '@nearlend/rules/vocabulary';
import { calendarSql } from '../availability/availability.queries.js';
import { pageSql, pageValues } from '../database/paging.js';
import { columns, nestedRows } from '../database/sql.js';
import { userSql } from '../users/users.queries.js';

export const ITEM_COLUMNS = columns('items', Prisma.ItemScalarFieldEnum);

const PHOTOS = `
  SELECT id, placeholder, width, height FROM item_photos, LATERAL (SELECT * FROM photos WHERE id = photo_id OFFSET 0) photo
  WHERE item_id = items.id ORDER BY position`;

const withParts = (now) => `
  SELECT ${ITEM_COLUMNS}, ${userSql('items.owner_id')} AS owner, ${nestedRows(PHOTOS)} AS photos,
    ${calendarSql({ item: 'items.id', now })}
  FROM items`;

const NEWEST = pageSql('created_at', 'id');
const ONE = `${withParts('$2')} WHERE id = $1`;
const OWN = `${withParts('$5')} WHERE owner_id = (SELECT $4::uuid) AND status <> '${ItemStatus.DELETED}' AND ${NEWEST}`;
const ACTIVE = `SELECT ${ITEM_COLUMNS} FROM items WHERE owner_id = (SELECT $4::uuid) AND status = '${ItemStatus.ACTIVE}' AND ${NEWEST}`;

export const findItem = (database, id, now) => database.first(ONE, [id, now]);

export const findItemStatus = (database, id) =>
  database.first('SELECT status FROM items WHERE id = $1', [id]);

export const findOwnItems = (database, ownerId, query, now) =>
  database.all(OWN, [...pageValues(query), ownerId, now]);

export const findActiveItems = (database, ownerId, query) =>
  database.all(ACTIVE, [...pageValues(query), ownerId]);
