import { Prisma } from '#prisma';
import {
  BookingStatus,
  ItemStatus,
  ShelfFilter,
} from '@nearlend/rules/vocabulary';
import memoize from 'lodash/memoize.js';
import {
  calendarSql,
  holdsDatesSql,
} from '../availability/availability.queries.js';
import { pageSql, pageValues } from '../database/paging.js';
import { columns, literals, nestedRows } from '../database/sql.js';
import { isSuspendedSql, userSql } from '../users/users.queries.js';

export const ITEM_COLUMNS = columns('items', Prisma.ItemScalarFieldEnum);

const PHOTOS = `
  SELECT id, placeholder, width, height FROM item_photos, LATERAL (SELECT * FROM photos WHERE id = photo_id OFFSET 0) photo
  WHERE item_id = items.id ORDER BY position`;

export const isSavedSql = (item, member) =>
  `EXISTS (SELECT FROM saved_items WHERE user_id = ${member} AND item_id = ${item} OFFSET 0)`;

const withParts = (now, viewer) => `
  SELECT ${ITEM_COLUMNS}, ${isSavedSql('items.id', viewer)} AS saved, ${userSql('items.owner_id')} AS owner, ${nestedRows(PHOTOS)} AS photos,
    ${isSuspendedSql('items.owner_id')} AS "ownerSuspended",
    (SELECT away_periods FROM users WHERE id = items.owner_id) AS "awayPeriods",
    ${calendarSql({ item: 'items.id', now })}
  FROM items`;

const NEWEST = pageSql('created_at', 'id');
const ONE = `${withParts('$2', '$3')} WHERE id = $1`;
const ACTIVE = `SELECT ${ITEM_COLUMNS}, ${isSavedSql('items.id', '(SELECT $5::uuid)')} AS saved FROM items WHERE owner_id = (SELECT $4::uuid) AND status = '${ItemStatus.ACTIVE}' AND ${NEWEST}`;

const withBookingThatIs = (...statuses) => `id = ANY (ARRAY(
  SELECT item_id FROM bookings WHERE lender_id = (SELECT $4::uuid) AND status IN (${literals(statuses)})
    AND ${holdsDatesSql('bookings', '$5')}))`;

const SHELVES = {
  [ShelfFilter.ACTIVE]: `status = '${ItemStatus.ACTIVE}'`,
  [ShelfFilter.PAUSED]: `status = '${ItemStatus.PAUSED}'`,
  [ShelfFilter.REQUESTED]: withBookingThatIs(BookingStatus.REQUESTED),
  [ShelfFilter.OUT]: withBookingThatIs(
    BookingStatus.ACTIVE,
    BookingStatus.RETURN_PENDING,
  ),
};

// Without case, accents, or the curly apostrophe that phones type.
const folded = (text) =>
  `lower(regexp_replace(normalize(${text}, NFKD), '[\\u0300-\\u036f\\u2019'']', '', 'g'))`;
const HAS_EACH_WORD = `${folded('title')} LIKE ALL (ARRAY(
  SELECT '%' || regexp_replace(${folded('word')}, '[%_\\\\]', '\\\\\\&', 'g') || '%' FROM unnest($6::text[]) word))`;

const ownSql = memoize(
  (shelf, hasWords) => `${withParts('$5', '(SELECT $4::uuid)')}
    WHERE owner_id = (SELECT $4::uuid) AND status <> '${ItemStatus.DELETED}'
      AND ${SHELVES[shelf] ?? true} AND ${hasWords ? HAS_EACH_WORD : true} AND ${NEWEST}`,
  (...key) => String(key),
);

export const findItem = (database, id, now, viewerId = null) =>
  database.first(ONE, [id, now, viewerId]);

export const findItemRow = (database, id) =>
  database.first(`SELECT ${ITEM_COLUMNS} FROM items WHERE id = $1`, [id]);

export const findOwnItems = (database, ownerId, { status, q, ...page }, now) =>
  database.all(ownSql(status, Boolean(q)), [
    ...pageValues(page),
    ownerId,
    now,
    ...(q ? [q.split(/\s+/)] : []),
  ]);

export const findActiveItems = (database, ownerId, query, viewerId) =>
  database.all(ACTIVE, [...pageValues(query), ownerId, viewerId]);
