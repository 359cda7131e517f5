import { PLACES } from './keys.js';
import { nearSpellings } from './slips.js';

/** Past this many words with one start, a search matches the start and not each word. */
export const MOST_COMPLETIONS = 12;

export function insertEntries(tx, entries) {
  if (entries.length === 0) return;
  const spots = entries.map(({ spot, curve, x, y, z }) => ({
    spot,
    curve,
    x,
    y,
    z,
  }));
  tx.later({
    table: 'feed_spots',
    text: `INSERT INTO feed_spots SELECT spot, curve, cube(ARRAY[x, y, z])
           FROM json_to_recordset($1) AS entry(spot bigint, curve bigint, x float8, y float8, z float8)
           ON CONFLICT DO NOTHING`,
    values: [JSON.stringify(spots)],
  });
  tx.later({
    table: 'feed_entries',
    text: `INSERT INTO feed_entries (item_id, spot_id, x, y, z, region, price, category, price_unit, words, edition)
           SELECT id, spot, x, y, z, region, price, category, unit, array_to_tsvector(keys), edition
           FROM json_to_recordset($1) AS entry(
             id uuid, spot bigint, x float8, y float8, z float8,
             region int, price int, category text, unit text, keys text[], edition int)`,
    values: [JSON.stringify(entries)],
  });
}

export const deleteEntries = (tx, itemIds) =>
  tx.all(
    'DELETE FROM feed_entries WHERE item_id = ANY ($1) RETURNING x, y, z, category, price, price_unit AS unit, region, tsvector_to_array(words) AS keys',
    [itemIds],
  );

/** Locks and gives some items whose entries another edition of the vocabulary made. */
export const lockOutdatedItems = (tx, edition, count) =>
  tx.all(
    `SELECT id, title, description, category, price, price_unit AS "priceUnit", lat, lng, status
     FROM items WHERE id = ANY (ARRAY(
       (SELECT item_id FROM feed_entries WHERE edition < $1 ORDER BY edition LIMIT $2)
       UNION ALL
       (SELECT item_id FROM feed_entries WHERE edition > $1 ORDER BY edition LIMIT $2)))
     ORDER BY id FOR NO KEY UPDATE`,
    [edition, count],
  );

// In one order, so that two lenders who publish together cannot deadlock.
const COUNT_WORDS = `
  INSERT INTO known_words AS known (word, stem, near, mentions, titles, subjects)
  SELECT word, stem, near, by[1], by[2], by[3]
  FROM json_to_recordset($1) AS change(word text, stem text, near text[], by int[])
  ORDER BY word
  ON CONFLICT (word) DO UPDATE SET stem = excluded.stem, near = excluded.near,
    mentions = known.mentions + excluded.mentions,
    titles = known.titles + excluded.titles,
    subjects = known.subjects + excluded.subjects`;

export function changeWordCounts(tx, changes) {
  const table = 'known_words';
  if (changes.length === 0) return;
  tx.later({ table, text: COUNT_WORDS, values: [JSON.stringify(changes)] });

  const fallen = changes.filter(({ by }) => Math.min(...by) < 0);
  if (fallen.length === 0) return;
  tx.later({
    table,
    text: 'DELETE FROM known_words WHERE word = ANY ($1) AND mentions + titles + subjects = 0',
    values: [fallen.map(({ word }) => word)],
  });
}

const COUNT_CELLS = `
  INSERT INTO map_cells AS known
  SELECT size, kind, cell[1], cell[2], by[1], by[2], by[3], by[4], by[5]
  FROM json_to_recordset($1) AS change(size int, kind text, cell int[], by bigint[])
  ORDER BY 1, 2, 3, 4
  ON CONFLICT (size, category, cell_row, cell_column) DO UPDATE SET ${['count', 'north_sum', 'east_sum', 'price_sum', 'unit_sum'].map((sum) => `${sum} = known.${sum} + excluded.${sum}`)}`;

export const changeCellCounts = (tx, changes) =>
  changes.length > 0 &&
  tx.later({
    table: 'map_cells',
    text: COUNT_CELLS,
    values: [JSON.stringify(changes)],
  });

const COLUMNS = `word, stem, ${PLACES.map(({ column }) => column)}`;
const LOOK_UP = `
  SELECT ${COLUMNS} FROM known_words WHERE stem = ANY((SELECT $1::text[])::text[])
  UNION ALL
  SELECT found.* FROM unnest((SELECT $2::text[])) AS start, LATERAL (
    SELECT ${COLUMNS} FROM known_words WHERE word >= start AND word < start || chr(1114111)
    ORDER BY word LIMIT ${MOST_COMPLETIONS + 1}) found
  UNION ALL
  SELECT found.* FROM unnest((SELECT $3::text[]), (SELECT $4::text[])) AS slip(typed, spellings), LATERAL (
    SELECT ${COLUMNS} FROM known_words WHERE near && string_to_array(spellings, ' ')
      AND NOT EXISTS (SELECT FROM known_words WHERE word = typed) OFFSET 0) found`;

/** The rows that are filed under one of `stems`, begin with one of `starts`, or may be what an unlisted word in `slips` meant. */
export async function lookUpWords(
  database,
  { stems, starts = [], slips = [] },
) {
  const rows = await database.all(LOOK_UP, [
    [...new Set(stems)],
    [...new Set(starts)],
    slips,
    slips.map((typed) => nearSpellings(typed).join(' ')),
  ]);
  return [...new Map(rows.map((row) => [row.word, row])).values()];
}
