import { gatherMatches, isFiltered, walkOutward } from './nearest-sql.js';
import { isCorrectable } from './words.js';

const FIRST_LOOK = 400;
// A first look that fills this much of a page says that walking on is cheaper than gathering.
const PROMISING = 0.2;

/** `run(text, values)` is a prepared query. Gives up to `search.count` rows, nearest first. */
export async function findNearest(run, search) {
  const rowsOf = async ({ text, values }) => (await run(text, values)).rows;
  let rows = await rowsOf(walkOutward(search, FIRST_LOOK));
  if (!isFiltered(search)) return rows;

  const filled = rows.length / search.count;
  if (filled >= PROMISING && filled < 1)
    rows = await rowsOf(
      walkOutward(search, Math.ceil((2 * FIRST_LOOK) / filled)),
    );
  return rows.length === search.count ? rows : rowsOf(gatherMatches(search));
}

// A word that somebody listed is taken for a slip only if its neighbour is this much more common.
const MORE_COMMON = 20;

/** The search with its misspelt words replaced by known ones, or null if none looks misspelt. */
export async function correctSpelling(run, terms) {
  const typed = terms.map(({ text }) => text);
  const { rows } = await run(
    `SELECT typed, meant FROM unnest((SELECT $1::text[])) AS typed, LATERAL (
       SELECT word AS meant FROM known_words
       WHERE near_spellings(word) && near_spellings(typed) AND word NOT LIKE typed || '%'
         AND uses > ${MORE_COMMON} * (
           SELECT coalesce(sum(uses), 0) FROM known_words
           WHERE near_spellings(word) @> ARRAY[typed] AND word LIKE typed || '%')
       ORDER BY left(word, 1) = left(typed, 1) DESC, uses DESC, word LIMIT 1) best`,
    [typed.filter(isCorrectable)],
  );
  if (rows.length === 0) return null;
  return typed
    .map((word) => rows.find((row) => row.typed === word)?.meant ?? word)
    .join(' ');
}
