import sum from 'lodash/sum.js';
import sumBy from 'lodash/sumBy.js';
import { allOf, anyOf, narrowestOf } from './conditions.js';

// Points for each unit of a term's weight.
const FOR_TERM = { hinted: 14, whole: 4, inTitle: 2 };
const FOR_PAIR = 1;
const FOR_SUBJECT = 4;
const FOR_BREVITY = 1;

const STEPS = { partial: 16, full: 6 };
// These bound the items that a long search has to grade, and the work for each.
const RAREST_DECIDING = 4;
export const MOST_DECIDING = 8;
const SHARERS = { always: 2000, share: 0.1 };
const MOST_TESTS = 24;
// As if each word had been seen this often more, so that the rarest do not outweigh all others.
const UNSEEN = { items: 100, uses: 20 };

/** Partial matches have the grades below `lowestFull`. */
export const GRADES = {
  lowest: 0,
  lowestFull: STEPS.partial + 1,
  top: STEPS.partial + 1 + STEPS.full,
};
export const MAX_WEIGHT = 1000;

function weightOf({ whole, hinted, worth }, itemCount) {
  if (!hinted) return 0;
  const uses = Math.min((whole ?? hinted).count, itemCount);
  const rarity = Math.log((itemCount + UNSEEN.items) / (uses + UNSEEN.uses));
  return Math.ceil(10 * worth * rarity);
}

/** One test for each distinct condition, commonest first. */
function testsOf(scored) {
  const byText = new Map();
  const counted = scored
    .toSorted((a, b) => b.points - a.points)
    .slice(0, MOST_TESTS);
  for (const { condition, points } of counted) {
    if (!condition || points === 0) continue;
    const text = condition.write('');
    if (!byText.has(text)) byText.set(text, { condition, text, points: 0 });
    byText.get(text).points += points;
  }
  return [...byText.values()].sort(
    (a, b) => b.condition.count - a.condition.count,
  );
}

const scoring = (terms, ways) =>
  terms.flatMap((term) =>
    Object.entries(ways).map(([way, points]) => ({
      condition: term[way],
      points: points * term.weight,
    })),
  );

/** Every needed term is there. What counts is how, and whether the item is the thing itself. */
function fullBand(terms, forPairs) {
  const { hinted, ...beyondHaving } = FOR_TERM;
  const parts = terms
    .filter(({ needed }) => needed)
    .map(({ anywhere }) => anywhere);
  const scored = [
    ...scoring(terms, beyondHaving),
    ...scoring(
      terms.filter(({ needed }) => !needed),
      { hinted },
    ),
    ...forPairs,
    {
      condition: anyOf(terms.map(({ asSubject }) => asSubject)),
      points: FOR_SUBJECT * sumBy(terms, 'weight'),
    },
  ];
  return {
    condition: allOf(parts),
    parts,
    tests: testsOf(scored),
    lowest: GRADES.lowestFull,
    steps: STEPS.full,
    top: sumBy(scored, 'points'),
  };
}

/** One of the `deciding` terms is shared. What counts is how much more. */
function partialBand(terms, deciding, forPairs, brief) {
  const condition = anyOf(deciding.map(({ shared }) => shared));
  const forTerms = scoring(terms, { ...FOR_TERM, asSubject: FOR_SUBJECT });
  // One shared word says more about a title of three words than about one of ten.
  const forBrevity = brief.map((isBrief) => ({
    condition: isBrief,
    points: FOR_BREVITY * sumBy(terms, 'weight'),
  }));
  return {
    condition,
    parts: [condition],
    tests: testsOf([...forTerms, ...forPairs, ...forBrevity]),
    lowest: GRADES.lowest,
    steps: STEPS.partial,
    top: sumBy(forTerms, 'points'),
  };
}

/** A condition that each item of a band meets from `grade` up, as narrow as is cheap. */
function candidatesIn({ condition, parts, tests, lowest, steps, top }, grade) {
  if (!condition) return null;
  if (grade <= lowest) return narrowestOf(parts);
  const least = ((grade - lowest) * top) / steps;
  const spare = sumBy(tests, 'points') - least;
  if (spare < 0) return null;
  const vital = tests.filter(({ points }) => points > spare);
  // The commonest tests cannot make the points alone, so one of the rest is met.
  let common = 0;
  const rest = tests.filter(({ points }) => (common += points) >= least);
  return narrowestOf([
    ...parts,
    ...vital.map((test) => test.condition),
    anyOf(rest.map((test) => test.condition)),
  ]);
}

/** The terms that could make a partial match, rarest first: the telling ones, or any words if there are none. */
function sharableIn(terms) {
  const telling = terms.filter((term) => term.telling);
  return (
    telling.length > 0 ? telling : terms.filter((term) => term.isWord)
  ).sort((a, b) => b.weight - a.weight);
}

/**
 * The places of those that do: the rarest, and the thing asked for. Other words that a
 * large part of all items have tell nothing, and nor does a kind as broad as "tools".
 */
function decidingIn(terms, itemCount) {
  const most = Math.max(SHARERS.always, SHARERS.share * itemCount);
  let sharers = 0;
  const decides = ({ shared, isMain, isBroad }, rank) => {
    const count = shared?.count ?? 0;
    sharers += count;
    if (rank === 0 || (isMain && !(isBroad && count > most))) return true;
    return rank < RAREST_DECIDING && sharers <= most;
  };
  return sharableIn(terms)
    .filter(decides)
    .slice(0, MOST_DECIDING)
    .map((term) => terms.indexOf(term));
}

/** A ranking with one grade, for the items that meet all of `parts`. */
export function fullMatchesOnly(parts) {
  const condition = allOf(parts);
  const candidates = condition && narrowestOf(parts);
  return {
    full: { condition, lowest: GRADES.lowestFull },
    candidatesFrom: () => candidates,
  };
}

/**
 * How well an item fits a search. It is in the first band, `full` or `partial`, whose `condition` it meets.
 * There it gets the `points` of the `tests` that it meets, and climbs the band's `steps` by its share of `top`.
 */
export function rankingOf({ terms: matches, pairs, brief }, itemCount, given) {
  const weights = matches.map(
    (term, at) => given?.weights?.[at] ?? weightOf(term, itemCount),
  );
  const terms = matches.map((term, at) => ({ weight: weights[at], ...term }));
  const forPairs = pairs.map(({ condition, of }) => ({
    condition,
    points: FOR_PAIR * sum(of.map((at) => weights[at])),
  }));
  const full = fullBand(terms, forPairs);
  const deciding = given?.deciding ?? decidingIn(terms, itemCount);
  const partial = partialBand(
    terms,
    terms.filter((term, at) => deciding.includes(at)),
    forPairs,
    brief,
  );
  return {
    weights,
    deciding,
    full,
    partial,
    candidatesFrom: (grade) =>
      anyOf([
        candidatesIn(full, grade),
        grade < GRADES.lowestFull && candidatesIn(partial, grade),
      ]),
  };
}
