/* Turns a search's terms into conditions, given the `rows` of `known_words` that they led to. */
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
import { usesOf } from './known-words.js';
import { MOST_COMPLETIONS } from './search.queries.js';

const filedUnder = (rows, ...lists) =>
  rows.filter(({ stem }) => lists.some((stems) => stems.includes(stem)));

/** Having the word of one of `rows`, at the place `weakest` or a better one. */
export function hasWordFrom(weakest, rows) {
  const keys = [];
  for (const row of rows) {
    for (let place = weakest; place <= SUBJECT; place += 1) {
      const count = row[PLACES[place].column];
      if (count > 0) keys.push(hasKey(keyAt(place, row.word), count));
    }
  }
  return anyOf(keys);
}

/** Having a term in any way that makes a full match. */
export function hasTermFrom(
  weakest,
  { stems, perhaps, start },
  rows,
  itemCount,
) {
  const filed = filedUnder(rows, stems, perhaps);
  const longer = rows.filter(({ word }) => start && word.startsWith(start));
  if (longer.length <= MOST_COMPLETIONS)
    return hasWordFrom(weakest, new Set([...filed, ...longer]));

  // Only the first few were counted. Each letter leaves about a third of the items.
  const guess = sumBy(longer, usesOf) + itemCount / 3 ** start.length;
  return anyOf([
    hasWordFrom(weakest, filed),
    ...[MENTION, TITLE, SUBJECT]
      .slice(weakest)
      .map((place) =>
        hasKeyStarting(keyAt(place, start), guess / PLACES.length),
      ),
  ]);
}

/** The ways in which an item may have a term. `shared` is what a partial match needs. */
function matchOf(term, rows, itemCount) {
  const { stems, subjects, perhaps, guesses, hints, isUnfinished } = term;
  const from = (weakest) => hasTermFrom(weakest, term, rows, itemCount);
  const having = (weakest, ...lists) =>
    hasWordFrom(weakest, filedUnder(rows, ...lists));
  const anywhere = from(MENTION);
  const surely = having(MENTION, stems, perhaps);
  // The start of a word says little, unless it is long or is still being typed.
  const begins = isUnfinished || term.start.length > 3;
  return {
    needed: term.needed,
    telling: term.telling,
    isMain: term.isMain,
    isBroad: term.isBroad,
    isWord: term.isWord,
    worth: term.worth,
    anywhere,
    hinted: anyOf([
      begins ? anywhere : surely,
      having(MENTION, guesses, hints),
    ]),
    shared: anyOf([isUnfinished ? anywhere : surely, having(MENTION, guesses)]),
    whole: having(MENTION, stems),
    inTitle: begins ? from(TITLE) : having(TITLE, stems),
    asSubject:
      isUnfinished && subjects.length > 0
        ? from(SUBJECT)
        : having(SUBJECT, subjects),
  };
}

export function matchesOf({ terms, pairs }, rows, itemCount) {
  const having = (stems) => hasWordFrom(MENTION, filedUnder(rows, stems));
  return {
    terms: terms.map((term) => matchOf(term, rows, itemCount)),
    pairs: pairs.map(({ stems, of }) => ({ of, condition: having(stems) })),
    brief: BRIEF_TITLES.map((most) => having([briefWord(most)])),
  };
}
