/* Picks the cheaper statement for a search. */
import { kmToChord, toSpace } from '@nearlend/rules/geography';
import { LIMITS } from '@nearlend/rules/limits';
import { GRADES } from '../search/ranking.js';
import { readSearch } from '../search/read-search.js';
import { regionsWithin } from '../search/regions.js';
import { gatherIfFew, gatherMatches, walkOutward } from './feed.queries.js';

const FEW_OF_A_KIND = 600;
const FIRST_LOOK = 1000;
// An entry costs about this much more to reach by walking than by gathering.
export const WALKING_COST = 4;
// Gathering this many more entries costs less than a second statement would.
const STATEMENT_COST = 100;

export const rowsOf = (database, { text, values }) =>
  database.all(text, values);

const isPriced = ({ maxPrice, priceUnit }) => maxPrice || priceUnit;
const wereFew = (rows) => rows[0]?.id !== null;

export const areaOf = ({ lat, lng, radius = LIMITS.radiusKm }) => ({
  origin: toSpace({ lat, lng }),
  reach: kmToChord(radius),
});

/** Up to `search.count` rows for a search with no words, nearest first. */
export async function findNearest(database, search) {
  const { category, start, origin, reach } = search;
  if (!category && !start && !isPriced(search))
    return rowsOf(database, walkOutward(search));

  const around = { ...search, regions: regionsWithin(origin, reach) };
  if (isPriced(search)) {
    const few = await rowsOf(database, gatherIfFew(around, FEW_OF_A_KIND));
    if (wereFew(few)) return few;
  }
  const rows = await rowsOf(database, walkOutward(search, FIRST_LOOK));
  return rows.length === search.count
    ? rows
    : rowsOf(database, gatherMatches(around));
}

/** Goes down the grades until it has a page. The word counts say which are worth a walk. */
async function findByGrade(database, search, ranking, crowding) {
  const { regions, itemsAround, shareOf } = crowding;
  const { graded, count } = search;
  const lowest = graded ? GRADES.lowest : GRADES.lowestFull;
  const matchesFrom = (grade) => {
    const candidates = ranking.candidatesFrom(grade);
    return candidates ? shareOf(candidates) * itemsAround : 0;
  };
  const walkFor = (matches) => (count * itemsAround) / matches;
  const areMany = (matches) =>
    matches > STATEMENT_COST + WALKING_COST * walkFor(matches);

  const rows = [];
  let { after } = search;
  let top = graded ? (after?.grade ?? GRADES.top) : lowest;
  const take = (write, floor, ...rest) => {
    const candidates = ranking.candidatesFrom(floor);
    const words = { ranking, graded, candidates, floor, top };
    const part = {
      ...search,
      regions,
      words,
      after,
      count: count - rows.length,
    };
    return candidates ? rowsOf(database, write(part, ...rest)) : [];
  };

  // The counts know nothing of prices or dates, which may rule out nearly every match.
  if (isPriced(search) && matchesFrom(lowest) > FEW_OF_A_KIND) {
    const few = await take(gatherIfFew, lowest, FEW_OF_A_KIND);
    if (wereFew(few)) return few;
  }
  const leastWalk = isPriced(search) || search.start ? FIRST_LOOK : 0;

  while (top >= lowest && rows.length < count) {
    let [floor, matches] = [top, matchesFrom(top)];
    if (areMany(matches)) {
      const walked = await take(
        walkOutward,
        top,
        Math.max(leastWalk, Math.ceil(3 * walkFor(matches))),
      );
      if (rows.length + walked.length === count) return [...rows, ...walked];
      floor = top >= GRADES.lowestFull ? GRADES.lowestFull : lowest;
    } else {
      for (; floor > lowest; floor -= 1) {
        const more = matchesFrom(floor - 1);
        const isWanted = matches < 2 * count && !areMany(more);
        if (more > matches + STATEMENT_COST && !isWanted) break;
        matches = more;
      }
    }
    rows.push(...(await take(gatherMatches, floor)));
    [top, after] = [floor - 1, undefined];
  }
  return rows;
}

/** `read(where)` gives the ranking and the counts, as `readSearch` does. */
export async function findByWords(database, search, read) {
  const { origin, reach, category, text, graded } = search;
  const regions = regionsWithin(origin, reach);
  const { ranking, crowding, reading } = await read({
    regions,
    category,
    text,
    graded,
  });
  const rows =
    crowding.itemsAround > 0
      ? await findByGrade(database, search, ranking, crowding)
      : [];
  return { rows, reading };
}

/**
 * Up to `search.count` rows that match `search.text`, and the `reading` of it for later pages.
 * If `search.graded` they come best first, and otherwise they are the full matches.
 */
export const findMatches = (database, vocabulary, search, earlierReading) =>
  findByWords(database, search, (where) =>
    readSearch(database, vocabulary, where, earlierReading),
  );
