/* `known_words` counts the active items that have each word, at each place. */
import sumBy from 'lodash/sumBy.js';
import { EVERY_ITEM, filingOf, PLACES, readKey, regionWord } from './keys.js';
import { isCorrectable, nearSpellings } from './slips.js';

/** Past this many words with one start, a search matches the start and not each word. */
export const MOST_COMPLETIONS = 12;

export const usesOf = (row) => sumBy(PLACES, ({ column }) => row[column]);

/** Changes to the counts, gathered so that each row is written once. */
export class WordCounts {
  #changes = new Map();

  add(entries, by) {
    for (const { keys, region } of entries)
      for (const key of [...keys, regionWord(region), EVERY_ITEM])
        this.#changes.set(key, (this.#changes.get(key) ?? 0) + by);
  }

  #rows() {
    const rows = new Map();
    for (const [key, by] of this.#changes) {
      if (by === 0) continue;
      const { word, place } = readKey(key);
      if (!rows.has(word)) {
        const near = isCorrectable(word) ? nearSpellings(word) : null;
        rows.set(word, { word, stem: filingOf(word), near, by: [0, 0, 0] });
      }
      rows.get(word).by[place] = by;
    }
    return [...rows.values()];
  }

  async save(tx) {
    const rows = this.#rows();
    if (rows.length === 0) return;
    // In one order, so that two lenders who publish together cannot deadlock.
    const unused = await tx.$queryRaw`
      WITH counted AS (
        INSERT INTO known_words AS known (word, stem, near, mentions, titles, subjects)
        SELECT word, stem, near, by[1], by[2], by[3]
        FROM json_to_recordset(${JSON.stringify(rows)}::json) AS change(word text, stem text, near text[], by int[])
        ORDER BY word
        ON CONFLICT (word) DO UPDATE SET stem = excluded.stem, near = excluded.near,
          mentions = known.mentions + excluded.mentions,
          titles = known.titles + excluded.titles,
          subjects = known.subjects + excluded.subjects
        RETURNING *
      )
      SELECT word FROM counted WHERE mentions + titles + subjects = 0`;
    if (unused.length > 0)
      await tx.$executeRaw`DELETE FROM known_words WHERE word = ANY(${unused.map(({ word }) => word)})`;
  }
}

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
export async function lookUpWords(run, { stems, starts = [], slips = [] }) {
  const { rows } = await run(LOOK_UP, [
    [...new Set(stems)],
    [...new Set(starts)],
    slips,
    slips.map((typed) => nearSpellings(typed).join(' ')),
  ]);
  return [...new Map(rows.map((row) => [row.word, row])).values()];
}
