import uniqBy from 'lodash/uniqBy.js';
import { PACKAGING, wordsLike } from './common-words.js';
import { neighboursIn } from './item-keys.js';
import { filingOf, pairWord, thingWord, unqualifiedWord } from './keys.js';
import { isNumber } from './measures.js';
import { readTitle } from './read-title.js';
import { rolesIn } from './search-roles.js';
import { doersOf, doingOf, stemOf } from './word-forms.js';

// How much each kind of term counts, beside a word that is as rare.
const WORTH = { thing: 1.2, word: 1, number: 0.6, measure: 0.5, aside: 0.3 };

/**
 * A term is a word to find. These list what `known_words` files its matches under, surest first:
 *
 * - `stems` count as the word, and `subjects` make an item the thing asked for.
 * - `perhaps`, and any word that begins with `start`, still make a full match.
 * - `guesses` make a partial match, and `hints` only improve one.
 *
 * A full match has every term that is `needed`. A partial one shares one that is `telling`.
 */
const PLAIN_TERM = {
  subjects: [],
  perhaps: [],
  guesses: [],
  hints: [],
  needed: true,
};

const thingsOf = (runs) => runs.flatMap(({ things }) => things);
const isWithin = (names, words) =>
  names.some((name) => words.every((each) => name.words.includes(each)));

/** "chain saw" as "chainsaw", and "tile cutting" as "tile cutter" too. */
const joinedForms = ([first, { word }]) =>
  [word, doingOf(word), ...doersOf(word)].map((form) =>
    filingOf(pairWord(first.word, form)),
  );

function wordTerm(each, search, { spelling, vocabulary, lookalikes }) {
  const { words, names, main, kept, named, jobs, neighbours } = search;
  const { typed, word, meant } = each;
  const forms = [word, meant ?? word, ...wordsLike(word)].map(stemOf);
  const [leading, ending] = [0, 1].map((side) =>
    neighbours.filter((pair) => pair[side] === each).flatMap(joinedForms),
  );
  const things = thingsOf([...named, ...jobs]).map(thingWord);
  const alike = (isSlip) =>
    lookalikes
      .filter((pair) => pair.word === word && pair.isSlip === isSlip)
      .map(({ other }) => stemOf(other));
  const misheard = neighbours
    .filter((pair) => pair.includes(each) && !isWithin(names, pair))
    .flatMap(([first, second]) =>
      vocabulary.thingsNear(first.word + second.word),
    );

  const isMain = main?.words.includes(each);
  const isWhole =
    spelling.isRight(typed) || vocabulary.thingsNamed(word).length > 0;
  const isPurpose = ['for', 'to'].includes(
    words[words.indexOf(each) - 1]?.word,
  );
  const isAside = PACKAGING.has(word) && named.length === 0 && each !== kept[0];
  const mayBeSubject = isMain
    ? each === main.words.at(-1)
    : !main || named.length === 0;
  return {
    stems: [...forms, ...leading, ...ending, ...things],
    spellings: [
      stemOf(word),
      ...leading,
      ...ending,
      ...(isWhole ? things : []),
    ],
    subjects: [
      ...(mayBeSubject ? [...forms, ...ending] : []),
      ...thingsOf([...(isMain ? named : []), ...jobs]).map(thingWord),
    ],
    start: typed,
    perhaps: [
      ...vocabulary.thingsNamed(word).map(thingWord),
      ...(isPurpose ? doersOf(word).map(stemOf) : []),
      ...thingsOf(named)
        .flatMap(({ shortFor }) => shortFor)
        .map(unqualifiedWord),
    ],
    guesses: [...alike(true), ...misheard.map(thingWord)],
    hints: [...alike(false), ...spelling.partsOf(word).map(stemOf)],
    needed: !isAside,
    telling: each.telling,
    isWord: word.length > 1,
    isWhole,
    worth: isAside ? WORTH.aside : isMain ? WORTH.thing : WORTH.word,
  };
}

function figureTerm(each, { words, measures, count, named }) {
  const { typed, word } = each;
  const things = thingsOf(named).map(thingWord);
  // Only the last word may be unfinished: a "6 ft" ladder is not 60 ft long.
  const isLast = each === words.at(-1);
  const measure = measures.get(each);
  if (measure) {
    const stems = [filingOf(measure), ...things];
    return {
      stems,
      start: isLast && measure,
      isWord: true,
      worth: WORTH.measure,
    };
  }
  return {
    stems: [stemOf(word), ...things],
    start: isLast && typed,
    needed: each !== count,
    worth: each === count ? WORTH.aside : WORTH.number,
  };
}

/** Reads a search as its `words`, the `terms` to find, and the `pairs` of terms that stand side by side. */
export function termsOf(text, vocabulary, lookalikes) {
  const read = readTitle(text, vocabulary);
  const roles = rolesIn(read);
  const { words, names } = read;
  const kept = uniqBy(
    roles.kept,
    (each) => roles.measures.get(each) ?? each.word,
  );
  const neighbours = neighboursIn(words).filter((pair) =>
    pair.every((each) => kept.includes(each)),
  );
  const allJobs = vocabulary
    .jobsIn(words)
    .filter((job) => !isWithin(names, job.words));

  const terms = kept.map((each) => {
    const holds = (run) => run.words.includes(each);
    const search = {
      ...read,
      ...roles,
      neighbours,
      named: names.filter((name) => holds(name) && !name.isModel),
      jobs: allJobs.filter(holds),
    };
    const termOf =
      isNumber(each.word) || roles.measures.get(each) ? figureTerm : wordTerm;
    const { spelling } = vocabulary;
    return {
      ...PLAIN_TERM,
      source: each,
      ...termOf(each, search, { spelling, vocabulary, lookalikes }),
    };
  });
  const pairs = neighbours.map((pair) => ({
    stem: joinedForms(pair)[0],
    of: pair.map((each) => kept.indexOf(each)),
  }));
  return { words, terms, pairs };
}
