import sumBy from 'lodash/sumBy.js';
import { anyOf, hasKey, hasKeyStarting } from './conditions.js';
import {
  BRIEF_TITLES,
  briefWord,
  keyAt,
  MENTION,
  PLACES,
  SUBJECT,
  TITLE,
} from './keys.js';
import { MOST_COMPLETIONS, usesOf } from './known-words.js';

const placesFrom = (weakest) => [...PLACES.keys()].slice(weakest);

/** Having the word of one of `rows`, at the place `weakest` or a better one. */
export const hasWordFrom = (weakest, rows) =>
  anyOf(
    rows.flatMap((row) =>
      placesFrom(weakest).map((place) => {
        const count = row[PLACES[place].column];
        return count > 0 ? hasKey(keyAt(place, row.word), count) : null;
      }),
    ),
  );

/**
 * Turns a search's terms into conditions, given the rows of `known_words` that they led to.
 * An item may have a term `anywhere`, as a `whole` word, or `inTitle`. `shared` is what a partial match needs.
 */
export function matchesOf({ terms, pairs }, rows, itemCount) {
  const filedUnder = (stems) => rows.filter(({ stem }) => stems.includes(stem));

  function matchOf(term) {
    const { start } = term;
    const same = filedUnder(term.stems);
    const longer = rows.filter(({ word }) => start && word.startsWith(start));
    const areMany = longer.length > MOST_COMPLETIONS;
    const all = [
      ...new Set([
        ...same,
        ...filedUnder(term.perhaps),
        ...(areMany ? [] : longer),
      ]),
    ];
    // Only the first few were counted. Each letter leaves about a third of the items.
    const guess =
      areMany && sumBy(longer, usesOf) + itemCount / 3 ** start.length;
    const from = (weakest) =>
      anyOf([
        hasWordFrom(weakest, all),
        ...placesFrom(weakest).map(
          (place) =>
            areMany &&
            hasKeyStarting(keyAt(place, start), guess / PLACES.length),
        ),
      ]);
    const having = (...lists) => hasWordFrom(MENTION, filedUnder(lists.flat()));
    const { stems, perhaps, guesses, hints, isUnfinished } = term;
    const anywhere = from(MENTION);
    // The start of a word says little, unless it is long or is still being typed.
    const begins = isUnfinished || start.length > 3;
    return {
      needed: term.needed,
      telling: term.telling,
      isMain: term.isMain,
      isWord: term.isWord,
      worth: term.worth,
      anywhere,
      hinted: begins
        ? anyOf([anywhere, having(guesses, hints)])
        : having(stems, perhaps, guesses, hints),
      whole: having(stems),
      inTitle: begins ? from(TITLE) : hasWordFrom(TITLE, same),
      shared: isUnfinished
        ? anyOf([anywhere, having(guesses)])
        : having(stems, perhaps, guesses),
      asSubject:
        isUnfinished && term.subjects.length > 0
          ? from(SUBJECT)
          : hasWordFrom(SUBJECT, filedUnder(term.subjects)),
    };
  }

  return {
    terms: terms.map(matchOf),
    brief: BRIEF_TITLES.map((most) =>
      hasWordFrom(MENTION, filedUnder([briefWord(most)])),
    ),
    pairs: pairs.map(({ stems, of }) => ({
      of,
      condition: hasWordFrom(MENTION, filedUnder(stems)),
    })),
  };
}
