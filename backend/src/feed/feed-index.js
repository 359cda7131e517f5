import { gridSquare, toSpace } from '@nearlend/rules/geography';
import { ItemStatus } from '@nearlend/rules/vocabulary';
import { placeOnCurve } from './hilbert-curve.js';
import { regionOf } from './regions.js';
import { isCorrectable, wordsOf } from './words.js';

function entryOf(item) {
  const square = gridSquare(item);
  const [x, y, z] = toSpace(square);
  const { id, price, category, priceUnit: unit } = item;
  const words = wordsOf(`${item.title} ${item.description} ${category}`);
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
    words,
  };
}

/** Adds active items to the feed's index, and gives their words. */
export async function addEntries(tx, items) {
  const entries = items.map(entryOf);
  await tx.$executeRaw`
    WITH entry AS (
      SELECT * FROM json_to_recordset(${JSON.stringify(entries)}::json) AS entry(
        id uuid, spot bigint, curve bigint, x float8, y float8, z float8, region int, price int, category text, unit text, words text[])
    ), spots AS (
      INSERT INTO feed_spots SELECT DISTINCT ON (spot) spot, curve, cube(ARRAY[x, y, z]) FROM entry
      ON CONFLICT DO NOTHING
    )
    INSERT INTO feed_entries (item_id, spot_id, x, y, z, region, price, category, price_unit, words)
    SELECT id, spot, x, y, z, region, price, category, unit, array_to_tsvector(words) FROM entry`;
  return entries.flatMap(({ words }) => words);
}

/** Teaches the spelling corrector. `uses` counts each word. */
export async function learnWords(tx, uses) {
  const counted = [...uses].filter(([word]) => isCorrectable(word));
  // In one order, so that two lenders who publish together cannot deadlock.
  await tx.$executeRaw`
    INSERT INTO known_words AS known
    SELECT pair->>0, (pair->>1)::int FROM json_array_elements(${JSON.stringify(counted)}::json) AS pair ORDER BY 1
    ON CONFLICT (word) DO UPDATE SET uses = known.uses + excluded.uses`;
}

/** Call in the same transaction as any change to an item. */
export async function reindexItem(tx, item) {
  const [before] = await tx.$queryRaw`
    DELETE FROM feed_entries WHERE item_id = ${item.id}::uuid RETURNING tsvector_to_array(words) AS words`;
  const words =
    item.status === ItemStatus.ACTIVE ? await addEntries(tx, [item]) : [];

  const change = new Map(words.map((word) => [word, 1]));
  for (const word of before?.words ?? [])
    if (!change.delete(word)) change.set(word, -1);
  if (change.size > 0) await learnWords(tx, change);
}
