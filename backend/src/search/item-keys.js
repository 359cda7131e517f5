import { GLUE } from './common-words.js';
import {
  BRIEF_TITLES,
  briefWord,
  categoryVote,
  keyAt,
  MENTION,
  pairWord,
  SUBJECT,
  thingWord,
  TITLE,
  unqualifiedWord,
} from './keys.js';
import { isNumber } from './measures.js';
import { areRelated, meaningIn, readTitle } from './read-title.js';
import { plainForm } from './word-forms.js';
import { clip, wordsOf } from './words.js';

const isHyphenated = ({ gap }) => /^[\p{Pd}'.]$/u.test(gap);

/** Each two neighbours, both with and without any glue between them. */
export function neighboursIn(words) {
  const spaced = words.filter(({ character }) => !character);
  return spaced.flatMap((second, index) => {
    const [beforeGlue, first] = [spaced[index - 2], spaced[index - 1]];
    return [first, GLUE.has(first?.word) && beforeGlue]
      .filter(Boolean)
      .map((each) => [each, second]);
  });
}

function addWords(add, words, placeOf, vocabulary) {
  let run = '';
  for (const each of words) {
    const { typed, word, meant } = each;
    // "e-bike" and "r.c." are also one word each.
    run = isHyphenated(each) && !isNumber(run) ? clip(run + typed) : typed;
    for (const form of [typed, word, meant, run])
      if (form) add(form, placeOf(each));
    const tail = vocabulary.tailOf(word);
    if (tail) add(tail, Math.min(placeOf(each), TITLE));
    for (const part of meant ? [] : vocabulary.spelling.splitOf(word))
      add(part, MENTION);
  }
  for (const [first, second] of neighboursIn(words)) {
    // A description's pairs would double its keys, so only its measures and models have them.
    if (
      placeOf(second) > MENTION ||
      isNumber(first.word) ||
      isNumber(second.word)
    )
      add(pairWord(first.word, second.word), placeOf(second));
  }
}

function addThings(add, { names, offered, main }, category) {
  const own = main ? meaningIn(main, category) : [];
  // As "Mavic" is to "drone" in "Mavic drone".
  const isRelated = (thing) => own.some((other) => areRelated(thing, other));
  for (const thing of own)
    if (thing.isShortName && names.length === 1)
      add(unqualifiedWord(thing), TITLE);
  for (const name of names) {
    for (const thing of meaningIn(name, category)) {
      const place = isRelated(thing) ? SUBJECT : TITLE;
      add(thingWord(thing), place);
      const isLent = place === SUBJECT || offered.includes(name);
      if (!isLent && !name.isModel) continue;
      for (const kind of thing.lineage)
        add(thingWord(kind), isLent ? place : MENTION);
      if (own.some((other) => thing.lineage.includes(other)))
        add(name.words.at(-1).word, SUBJECT);
    }
  }
}

/** The words under which lenders' choices of category are counted: the thing, or failing that the title's words. */
export const votingWords = ({ words, main }) =>
  main
    ? main.things.map(thingWord)
    : words.filter(({ telling }) => telling).map(({ word }) => plainForm(word));

/** The keys of an item. Each word has one, at its best place, so repeating it gains nothing. */
export function keysOf({ title, description, category }, vocabulary) {
  const places = new Map();
  const add = (word, place) =>
    places.set(word, Math.max(place, places.get(word) ?? MENTION));

  const read = readTitle(title, vocabulary);
  const placeOf = (each) => (each === read.lastWord ? SUBJECT : TITLE);
  addWords(add, read.words, placeOf, vocabulary);
  addThings(add, read, category);
  const { size } = new Set(
    read.words.filter(({ telling }) => telling).map(({ word }) => word),
  );
  for (const most of BRIEF_TITLES)
    if (size <= most) add(briefWord(most), MENTION);

  const mentioned = wordsOf(description);
  addWords(add, mentioned, () => MENTION, vocabulary);
  for (const name of vocabulary.index.namesIn(mentioned))
    for (const thing of meaningIn(name, category))
      add(thingWord(thing), MENTION);

  for (const word of votingWords(read))
    add(categoryVote(word, category), MENTION);
  // The category's key is always the bare word, since searches narrow by it.
  return [
    ...new Set([
      category,
      ...[...places].map(([word, place]) => keyAt(place, word)),
    ]),
  ];
}
