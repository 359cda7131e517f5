import {
  BEFORE_EXTRAS,
  BEFORE_PURPOSE,
  DESCRIBING,
  FILLER,
} from './common-words.js';
import { isUnitAfter } from './measures.js';
import { wordsOf } from './words.js';

// More than fit in a title or a search, unless folding has made several of one character.
const MOST_WORDS = 100;
const BREAK = /[,;:()[\]+|/!]|\s\p{Pd}|\p{Pd}\s/u;
const ADJECTIVE = /(ing|ed|able|ible|less|proof|ful|ous|ive|ly|al|ic)$/;

/** Whether a word can tell one kind of thing from another. */
const isTelling = ({ word, character }, before) =>
  character
    ? word !== character
    : /^\P{N}{2}/u.test(word) &&
      !FILLER.has(word) &&
      !DESCRIBING.has(word) &&
      !isUnitAfter(before?.word, word);

export const areRelated = (a, b) =>
  a.lineage.includes(b) || b.lineage.includes(a);

/** Splits at commas, "with" and "for", though never inside a name. */
function phrasesOf(words, names) {
  const phrases = [];
  for (const [index, each] of words.entries()) {
    const isInName = names.some(
      (name) =>
        words.indexOf(name.words[0]) < index &&
        index <= words.indexOf(name.words.at(-1)),
    );
    const isPurpose = index > 0 && BEFORE_PURPOSE.has(each.word);
    const breaks =
      isPurpose || BEFORE_EXTRAS.has(each.word) || BREAK.test(each.gap);
    if (index === 0 || (breaks && !isInName))
      phrases.push({ isPurpose, telling: [], names: [] });
    const phrase = phrases.at(-1);
    if (each.telling) phrase.telling.push(each);
    phrase.names.push(...names.filter((name) => name.words[0] === each));
  }
  return phrases;
}

/** A "mixer" beside a DJ mixer's model is that kind of mixer. */
function inContext(name, _, names) {
  const others = names
    .filter((other) => other !== name)
    .flatMap(({ things }) => things);
  const fitting = name.things.filter((thing) =>
    others.some((other) => areRelated(thing, other)),
  );
  return fitting.length > 0 ? { ...name, things: fitting } : name;
}

export const depthOf = ({ things }) => things[0].lineage.length;

// "Car roof box" is a roof box. A name says more than a model, and a model more than its maker.
const mainNameOf = ({ names }) =>
  names.findLast((name) => !name.isModel && depthOf(name) > 1) ??
  names.toSorted((a, b) => depthOf(b) - depthOf(a))[0];

/**
 * Finds what some words are about.
 *
 * - `names` are all the names among them, and `main` is that of the thing itself, if it is known.
 * - `offered` are the names of all that is lent: the thing, and what comes with it.
 * - `lastWord` is the word that says what it is, as "box" does in "Car roof box".
 */
function subjectOf(words, vocabulary) {
  const names = vocabulary.index.namesIn(words).map(inContext);
  const phrases = phrasesOf(words, names);
  const lent = phrases.filter(({ isPurpose }) => !isPurpose);
  const offered = lent.map(mainNameOf).filter(Boolean);
  const first = offered.find((name) => depthOf(name) > 1) ?? offered[0];
  const phrase =
    lent.find((each) => each.names.includes(first)) ??
    phrases.find(({ telling }) => telling.length > 0);

  // "Ladder stabiliser" is no ladder, even if the vocabulary has never heard of one.
  const next = words[words.indexOf(first?.words.at(-1)) + 1];
  const isPartOfLonger =
    first &&
    !first.isModel &&
    next?.word.length > 3 &&
    phrase.telling.at(-1) === next &&
    !names.some((name) => name.words.includes(next)) &&
    vocabulary.spelling.isEnglish(next.word) &&
    !ADJECTIVE.test(next.word);
  const main = isPartOfLonger ? undefined : first;
  const isOnlyMaker = main?.isModel && depthOf(main) === 1;
  return {
    names,
    offered,
    main,
    lastWord: (main && !isOnlyMaker ? main.words : phrase?.telling)?.at(-1),
  };
}

/** A lender's title: its `words`, with `meant` on any that looks like a slip, and its subject. */
export function readTitle(title, vocabulary) {
  const words = wordsOf(title).slice(0, MOST_WORDS);
  for (const [at, each] of words.entries()) {
    each.telling = isTelling(each, words[at - 1]);
    each.meant = vocabulary.spelling.meaningOf(each.word);
  }
  return { words, ...subjectOf(words, vocabulary) };
}

/** Of a name's meanings, the one that fits the category or stands alone. */
export function meaningIn({ things }, category) {
  const fitting = things.filter((thing) => thing.category === category);
  if (fitting.length > 0) return fitting;
  return things.length === 1 ? things : [];
}
