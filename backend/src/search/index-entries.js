/* `feed_entries` holds each active item's public point, filters and keys. */
import { gridSquare, toSpace } from '@nearlend/rules/geography';
import { placeOnCurve } from './hilbert-curve.js';
import { keysOf } from './item-keys.js';
import { regionOf } from './regions.js';

export function entryOf(item, vocabulary) {
  const square = gridSquare(item);
  const [x, y, z] = toSpace(square);
  const { id, price, category, priceUnit: unit } = item;
  return {
    id,
    spot: square.id,
    curve: placeOnCurve(square),
    x,
    y,
    z,
    region: regionOf([x, y, z]),
    price,
    category,
    unit,
    keys: keysOf(item, vocabulary),
    edition: vocabulary.edition,
  };
}

export const insertEntries = (tx, entries) => tx.$executeRaw`
  WITH entry AS (
    SELECT * FROM json_to_recordset(${JSON.stringify(entries)}::json) AS entry(
      id uuid, spot bigint, curve bigint, x float8, y float8, z float8,
      region int, price int, category text, unit text, keys text[], edition int)
  ), spots AS (
    INSERT INTO feed_spots SELECT DISTINCT ON (spot) spot, curve, cube(ARRAY[x, y, z]) FROM entry
    ON CONFLICT DO NOTHING
  )
  INSERT INTO feed_entries (item_id, spot_id, x, y, z, region, price, category, price_unit, words, edition)
  SELECT id, spot, x, y, z, region, price, category, unit, array_to_tsvector(keys), edition FROM entry`;

export const deleteEntries = (tx, itemIds) => tx.$queryRaw`
  DELETE FROM feed_entries WHERE item_id = ANY(${itemIds}::uuid[])
  RETURNING region, tsvector_to_array(words) AS keys`;

/** Locks and gives some items whose entries another edition of the vocabulary made. */
export const lockOutdatedItems = (tx, edition, count) => tx.$queryRaw`
  SELECT id::text, title, description, category, price, price_unit AS "priceUnit", lat, lng, status
  FROM items WHERE id = ANY(ARRAY(
    (SELECT item_id FROM feed_entries WHERE edition < ${edition} ORDER BY edition LIMIT ${count})
    UNION ALL
    (SELECT item_id FROM feed_entries WHERE edition > ${edition} ORDER BY edition LIMIT ${count})))
  ORDER BY items.id FOR NO KEY UPDATE`;
