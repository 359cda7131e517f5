import { pageSql, pageValues } from '../database/paging.js';
import { columns, insertLater, updateLater } from '../database/sql.js';
import { keptApartSql } from '../users/blocks.queries.js';

export const ALERT_FIELDS = [
  'id',
  'q',
  'lat',
  'lng',
  'radius',
  'category',
  'maxPrice',
  'priceUnit',
  'createdAt',
];
const ALERTS = `SELECT ${columns('alerts', ALERT_FIELDS)} FROM alerts`;

export const findAlerts = (database, userId, query = {}) =>
  database.all(
    `${ALERTS} WHERE user_id = (SELECT $4::uuid) AND ${pageSql('created_at', 'id')}`,
    [...pageValues(query), userId],
  );

export const insertAlert = (tx, alert) => insertLater(tx, 'alerts', [alert]);

export const updateAlert = (tx, id, changes) =>
  updateLater(tx, 'alerts', id, changes);

export const deleteAlert = (database, userId, id) =>
  database.first(
    `DELETE FROM alerts WHERE id = $2 AND user_id = $1 RETURNING ${columns('alerts', ALERT_FIELDS)}`,
    [userId, id],
  );

export const findOutdatedAlerts = (database, edition) =>
  database.all(
    `(${ALERTS} WHERE edition < $1 ORDER BY edition LIMIT 100) UNION ALL (${ALERTS} WHERE edition > $1 ORDER BY edition LIMIT 100)`,
    [edition],
  );

/** The things that most other members would be told of, were one listed at `origin`. */
export const findWanted = (database, { origin, regions, memberId, count }) =>
  database.all(
    `SELECT thing, count(*)::int AS people FROM (
       SELECT DISTINCT thing, user_id FROM alerts
       WHERE thing IS NOT NULL AND region = ANY ($1) AND user_id <> $2 AND rough_origin <-> $3::cube <= reach
     ) wishes GROUP BY thing ORDER BY people DESC, thing LIMIT $4`,
    [regions, memberId, `(${origin})`, count],
  );

/** In the order of publishing. One that has left the feed meanwhile has no `keys`. */
export const findFreshItems = (database) =>
  database.all(`
    SELECT id, title, owner_id AS "ownerId", fresh.created_at AS "createdAt",
      (SELECT tsvector_to_array(words) FROM feed_entries WHERE item_id = id) AS keys
    FROM (SELECT * FROM fresh_items ORDER BY created_at, item_id LIMIT 50) fresh,
      LATERAL (SELECT id, title, owner_id FROM items WHERE id = fresh.item_id OFFSET 0) item
    ORDER BY fresh.created_at, id`);

/** The alerts that the item meets in all but their words, as the `userIds` for each `q`. */
export const findCandidates = (database, { id, ownerId, createdAt }, probes) =>
  database.all(
    `SELECT q, array_agg(user_id) AS "userIds"
     FROM feed_entries entry, (SELECT * FROM alerts WHERE probes && $2::text[] OFFSET 0) alert
     WHERE item_id = $1 AND user_id <> $3 AND user_id NOT IN (${keptApartSql('$3')}) AND created_at <= $4 AND cube(ARRAY[x, y, z]) <-> origin <= reach
       AND (alert.category <> entry.category OR max_price < price OR alert.price_unit <> entry.price_unit) IS NOT TRUE
     GROUP BY q`,
    [id, probes, ownerId, createdAt],
  );

/** For each of `conditions`, whether the item meets it. */
export async function testConditions(database, itemId, conditions) {
  const row = await database.first(
    `SELECT ARRAY(SELECT words @@ query FROM unnest($2::tsquery[]) WITH ORDINALITY AS tests(query, place) ORDER BY place) AS met
     FROM feed_entries WHERE item_id = $1`,
    [itemId, conditions.map((condition) => condition?.write('') ?? null)],
  );
  return row?.met ?? [];
}

/** Gives nothing if another server has taken it. */
export const takeFreshItem = (tx, id) =>
  tx.first('DELETE FROM fresh_items WHERE item_id = $1 RETURNING item_id', [
    id,
  ]);

/** Counts one more item in the notice that each of these members has had about this lender `since` then. Gives those members. */
export async function foldIntoNotices(tx, { ownerId, userIds, since }) {
  const rows = await tx.all(
    `UPDATE notices SET seen = false, details = details || jsonb_build_object('more', (details ->> 'more')::int + 1)
     WHERE item_id IS NOT NULL AND actor_id = $1 AND user_id = ANY ($2) AND created_at > $3 RETURNING user_id AS "userId"`,
    [ownerId, userIds, since],
  );
  return rows.map(({ userId }) => userId);
}
