import { createHash } from 'node:crypto';
import { OperatorError } from '../common/operator-error.js';
import { FILLER } from './common-words.js';
import { isNumber, isUnitAfter } from './measures.js';
import { isCorrectable, WordList } from './slips.js';
import { cutsOf, Spelling } from './spelling.js';
import { readVocabularyFiles } from './vocabulary-files.js';
import { doingOf, plainForm, remembering, stemOf } from './word-forms.js';
import { wordsOf } from './words.js';

// Raise this with any change to how an item's keys are made, so that stored ones are rebuilt.
const KEYS_VERSION = 1;

const ANY_NUMBER = '#';
// Stands for `#` while a model is split into words.
const SOME_NUMBER = '987654321';

const formOf = ({ character, meant, word }) =>
  character ?? plainForm(meant ?? word);
const namingWords = (words) =>
  words.filter(({ word }) => !['and', 'n', 'the'].includes(word));
const jobWords = (words) => words.filter(({ word }) => !FILLER.has(word));
const jobForm = (each) => stemOf(doingOf(formOf(each)));

/** "150 amp" names no amplifier, and "AX1" no axe. */
const isFigureAt = (words, at) =>
  isUnitAfter(words[at - 1]?.word, words[at].word) ||
  (words[at].word.length <= 2 &&
    [words[at], words[at + 1]].some(
      (each) => each?.gap === '' && !each.character,
    ));

function addTo(index, key, thing) {
  if (!index.has(key)) index.set(key, []);
  if (!index.get(key).includes(thing)) index.get(key).push(thing);
}

/**
 * What people lend, and what they call it. A thing is `{ name, key, category, lineage }`,
 * where `lineage` is the thing and every broader kind. Spaces in a name do not count.
 */
export class Vocabulary {
  things = new Map();
  #names = new Map();
  #models = new Map();
  #jobs = new Map();
  #longest = 0;
  #naming;
  #joinedNames;

  /** `entries` come from `readVocabularyFiles`. A second entry for a thing adds to the first. */
  constructor(entries) {
    const spelt = [];
    const split = (phrase) => {
      const words = wordsOf(phrase.replaceAll(ANY_NUMBER, SOME_NUMBER));
      spelt.push(...words.flatMap(({ typed }) => [typed, plainForm(typed)]));
      this.#longest = Math.max(this.#longest, words.length);
      return words;
    };
    const keyOf = (phrase) =>
      namingWords(split(phrase))
        .map(formOf)
        .map((form) =>
          phrase.includes(ANY_NUMBER) && isNumber(form) ? ANY_NUMBER : form,
        )
        .join('');

    for (const { name, category, names, models, jobs } of entries) {
      if (!this.things.has(name))
        this.things.set(name, { name, key: keyOf(name), category, kinds: [] });
      const thing = this.things.get(name);
      for (const phrase of [name, ...(names ?? [])])
        addTo(this.#names, keyOf(phrase), thing);
      for (const phrase of models ?? [])
        addTo(this.#models, keyOf(phrase), thing);
      for (const phrase of jobs ?? [])
        addTo(this.#jobs, jobWords(split(phrase)).map(jobForm).join(), thing);
    }
    const naming = entries.flatMap(({ name, names = [] }) =>
      wordsOf([name, ...names].join()).map(({ typed }) => typed),
    );
    this.#naming = new WordList(naming);
    this.#joinedNames = new WordList(this.#names.keys());
    // One short brand is often a letter away from another.
    this.spelling = new Spelling(spelt, [
      ...naming,
      ...spelt.filter(({ length }) => length > 5),
    ]);
    this.#linkKinds(entries);
    this.edition = createHash('sha256')
      .update(
        JSON.stringify([
          KEYS_VERSION,
          entries.map(({ file, ...rest }) => rest),
        ]),
      )
      .digest()
      .readInt32BE();
  }

  #linkKinds(entries) {
    for (const { file, name, kind } of entries) {
      for (const broader of kind ?? []) {
        if (!this.things.has(broader))
          throw new OperatorError(
            `In the vocabulary ${file}, the kind of "${name}" is "${broader}", which is not a thing in any file.`,
          );
        this.things.get(name).kinds.push(this.things.get(broader));
      }
    }
    for (const thing of this.things.values()) {
      const lineage = new Set([thing]);
      for (const { kinds } of lineage)
        for (const kind of kinds) lineage.add(kind);
      thing.lineage = [...lineage];
      // A lender's "ladder" may well be a stepladder. An "extension ladder" is not.
      thing.shortFor = thing.kinds.filter(
        ({ key }) =>
          thing.key.endsWith(key) && this.spelling.isEnglish(thing.key),
      );
      for (const kind of thing.shortFor) kind.isShortName = true;
    }
  }

  /** The names and models among `words`, longest first: `{ words, things, isModel }`. */
  namesIn(words) {
    const naming = namingWords(words);
    const forms = naming.map(formOf);
    const found = [];
    for (let from = 0; from < naming.length; from += 1) {
      let [key, anyNumbers, longest] = ['', '', null];
      const end = Math.min(naming.length, from + this.#longest);
      for (let to = from; to < end; to += 1) {
        if (to > from && /[,;(+]/.test(naming[to].gap)) break;
        key += forms[to];
        anyNumbers += isNumber(forms[to]) ? ANY_NUMBER : forms[to];
        const named =
          (to > from || !isFigureAt(naming, to)) && this.#names.get(key);
        const things =
          named || (this.#models.get(key) ?? this.#models.get(anyNumbers));
        if (things) longest = { to, things, isModel: !named };
      }
      // Names may overlap, as in "mountain bike rack", but one inside another does not count.
      if (!longest || longest.to <= found.at(-1)?.to) continue;
      found.push({ ...longest, words: naming.slice(from, longest.to + 1) });
    }
    return found;
  }

  /** The jobs among `words`, as "cut tiles" or "tile cutting": `{ words, things }`. */
  jobsIn(words) {
    const doing = jobWords(words);
    return doing
      .flatMap((word, from) => [
        doing.slice(from, from + 2),
        doing.slice(from, from + 3),
        from > 0 && word.word.endsWith('ing') ? [word, doing[from - 1]] : [],
      ])
      .map((run) => ({
        words: run,
        things: run.length > 0 && this.#jobs.get(run.map(jobForm).join()),
      }))
      .filter(({ things }) => things);
  }

  thingsNamed(word) {
    return this.#names.get(plainForm(word)) ?? [];
  }

  /** The name that a longer word ends in, such as "bench" for "workbench", or null. */
  tailOf = remembering(
    (word) =>
      cutsOf(plainForm(word), 3, 4).find(
        ([start, tail]) => this.#names.has(tail) && this.#naming.has(start),
      )?.[1] ?? null,
  );

  /** The things whose name is a slip or two from some words run together, as "lawn mover" is. */
  thingsNear = remembering((typed) =>
    typed.length < 8 || !isCorrectable(typed)
      ? []
      : this.#joinedNames
          .nearest(plainForm(typed), typed.length < 11 ? 1 : 2)
          .flatMap((name) => this.#names.get(name)),
  );

  /** The words of names that `typed` could be a slip of. An item may have the thing by another name. */
  namingWordsNear(typed) {
    return this.#naming.nearest(typed, typed.length < 8 ? 1 : 2);
  }
}

export const loadVocabulary = ({ vocabularyFile } = {}) =>
  new Vocabulary(readVocabularyFiles(vocabularyFile));
