import { wordsLike } from './common-words.js';
import { neighboursIn } from './item-keys.js';
import { filingOf, pairWord, thingWord, unqualifiedWord } from './keys.js';
import { isNumber } from './measures.js';
import { depthOf, readTitle } from './read-title.js';
import { rolesIn } from './search-roles.js';
import { doersOf, doingOf, stemOf } from './word-forms.js';

// How much each kind of term counts, beside a word that is as rare.
const WORTH = { name: 1.2, word: 1, number: 0.6, measure: 0.5, aside: 0.3 };

/*
 * A term is a word to find. These list what `known_words` files its matches under, surest first:
 *
 * - `stems` count as the word, and `subjects` make an item the thing asked for.
 * - `perhaps`, and any word that begins with `start`, still make a full match.
 * - `guesses` make a partial match, and `hints` only improve one.
 *
 * A full match has every term that is `needed`. A partial one shares one that is `telling`.
 */

const thingsOf = (runs) => runs.flatMap(({ things }) => things);
// A model is not its whole kind: "mavic" asks for no other drone.
const namesAround = (each, names) =>
  names.filter((name) => name.words.includes(each) && !name.isModel);
const isWithin = (names, words) =>
  names.some((name) => words.every((each) => name.words.includes(each)));

/** "chain saw" as "chainsaw", and "tile cutting" as "tile cutter" too. */
const joinedForms = ([first, { word }]) =>
  [word, doingOf(word), ...doersOf(word)].map((form) =>
    filingOf(pairWord(first.word, form)),
  );

function wordTerm(each, search, vocabulary, lookalikes) {
  const { words, names, main, asides, neighbours } = search;
  const { spelling } = vocabulary;
  const named = namesAround(each, names);
  const jobs = search.jobs.filter((job) => job.words.includes(each));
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
  // A word that is not English is most often a brand or a model.
  const isName = isMain || !spelling.isEnglish(word);
  const isWhole =
    spelling.isRight(typed) || vocabulary.thingsNamed(word).length > 0;
  const [before, after] = [-1, 1].map(
    (step) => words[words.indexOf(each) + step],
  );
  const isPurpose = ['for', 'to'].includes(before?.word);
  const isAside = asides.includes(each);
  const mayBeSubject = isMain
    ? each === main.words.at(-1)
    : !main || (named.length === 0 && !isAside);
  return {
    source: each,
    stems: [...forms, ...leading, ...ending, ...things],
    spellings: [
      stemOf(word),
      ...leading,
      ...ending,
      ...(isWhole ? things : []),
    ],
    subjects: [
      ...(mayBeSubject ? [...forms, ...ending] : []),
      ...thingsOf(isMain ? [main, ...jobs] : jobs).map(thingWord),
    ],
    // The "e" of "e-bike" is finished.
    start: after?.gap !== '-' && typed,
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
    telling: each.telling && !isAside,
    isWord: word.length > 1,
    isWhole,
    isUnfinished: !isWhole && (!after || typed.length > 3),
    isMain,
    isBroad: isMain && depthOf(main) === 1,
    worth: isAside ? WORTH.aside : isName ? WORTH.name : WORTH.word,
  };
}

function figureTerm(each, { words, names, main, measures, asides }) {
  const isAside = asides.includes(each);
  const measure = measures.get(each);
  const things = thingsOf(namesAround(each, names)).map(thingWord);
  return {
    source: each,
    stems: [filingOf(measure ?? each.word), ...things],
    subjects: main?.words.includes(each) ? main.things.map(thingWord) : [],
    // Only the last word may be unfinished: a "6 ft" ladder is not 60 ft long.
    start: each === words.at(-1) && (measure ?? each.typed),
    perhaps: [],
    guesses: [],
    hints: [],
    needed: !isAside,
    isWord: Boolean(measure),
    worth: measure ? WORTH.measure : isAside ? WORTH.aside : WORTH.number,
  };
}

/** Reads a search as its `words`, the `terms` to find, and the `pairs` of terms that stand side by side. */
export function termsOf(text, vocabulary, lookalikes) {
  const read = readTitle(text, vocabulary);
  const { words, names, main } = read;
  const { kept, measures, asides } = rolesIn(read, vocabulary.spelling);
  const neighbours = neighboursIn(words).filter((pair) =>
    pair.every((each) => kept.includes(each)),
  );
  const jobs = vocabulary.index
    .jobsIn(words)
    .filter((job) => !isWithin(names, job.words));

  const search = {
    words,
    names,
    main,
    jobs,
    measures,
    asides,
    neighbours,
  };
  const terms = kept.map((each) =>
    isNumber(each.word) || measures.get(each)
      ? figureTerm(each, search)
      : wordTerm(each, search, vocabulary, lookalikes),
  );
  const pairs = neighbours.map((pair) => ({
    // Another name for the same thing is as good as the two words.
    stems: [
      joinedForms(pair)[0],
      ...thingsOf(namesAround(pair[0], namesAround(pair[1], names))).map(
        thingWord,
      ),
    ],
    of: pair.map((each) => kept.indexOf(each)),
  }));
  return { words, terms, pairs };
}
