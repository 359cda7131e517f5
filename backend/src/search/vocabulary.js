import { createHash } from 'node:crypto';
import { OperatorError } from '../common/operator-error.js';
import { NameIndex } from './name-index.js';
import { isCorrectable, WordList } from './slips.js';
import { cutsOf, Spelling } from './spelling.js';
import { readVocabularyFiles } from './vocabulary-files.js';
import { plainForm, remembering } from './word-forms.js';

// Raise this with any change to how an item's keys are made, so that stored ones are rebuilt.
const KEYS_VERSION = 1;

const editionOf = (entries) =>
  createHash('sha256')
    .update(
      JSON.stringify([KEYS_VERSION, entries.map(({ file, ...rest }) => rest)]),
    )
    .digest()
    .readInt32BE();

/**
 * What people lend, and what they call it. A thing is `{ name, key, category, kinds, lineage }`,
 * where `lineage` is the thing and every broader kind.
 */
export class Vocabulary {
  index = new NameIndex();
  #things = new Map();
  #naming;
  #joinedNames;

  /** `entries` come from `readVocabularyFiles`. A second entry for a thing adds to the first. */
  constructor(entries) {
    for (const entry of entries) this.#add(entry);
    const { naming, other } = this.index.words;
    this.#naming = new WordList(naming);
    this.#joinedNames = new WordList(this.index.names.keys());
    // One short brand is often a letter away from another, so no slip is mended to one.
    const longer = [...other].filter(({ length }) => length > 5);
    this.spelling = new Spelling([...naming, ...other], [...naming, ...longer]);
    this.#linkKinds(entries);
    this.edition = editionOf(entries);
  }

  #add({ name, category, names = [], models = [], jobs = [] }) {
    if (!this.#things.has(name))
      this.#things.set(name, { name, category, kinds: [] });
    const thing = this.#things.get(name);
    thing.key = this.index.addName(name, thing);
    for (const other of names) this.index.addName(other, thing);
    for (const model of models) this.index.addModel(model, thing);
    for (const job of jobs) this.index.addJob(job, thing);
  }

  #linkKinds(entries) {
    for (const { file, name, kind = [] } of entries) {
      for (const broader of kind) {
        if (!this.#things.has(broader))
          throw new OperatorError(
            `In the vocabulary ${file}, the kind of "${name}" is "${broader}", which is not a thing in any file.`,
          );
        this.#things.get(name).kinds.push(this.#things.get(broader));
      }
    }
    for (const thing of this.#things.values()) {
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

  thingsNamed(word) {
    return this.index.names.get(plainForm(word)) ?? [];
  }

  /** The name that a longer word ends in, such as "bench" for "workbench", or null. */
  tailOf = remembering(
    (word) =>
      cutsOf(plainForm(word), 3, 4).find(
        ([start, tail]) =>
          this.index.names.has(tail) && this.#naming.has(start),
      )?.[1] ?? null,
  );

  /** The things whose name is a slip or two from some words run together, as "lawn mover" is. */
  thingsNear = remembering((typed) =>
    typed.length < 8 || !isCorrectable(typed)
      ? []
      : this.#joinedNames
          .nearest(plainForm(typed), typed.length < 11 ? 1 : 2)
          .flatMap((name) => this.index.names.get(name)),
  );

  /** The words of names that `typed` could be a slip of. An item may have the thing by another name. */
  namingWordsNear(typed) {
    return this.#naming.nearest(typed, typed.length < 8 ? 1 : 2);
  }
}

export const loadVocabulary = ({ vocabularyFile } = {}) =>
  new Vocabulary(readVocabularyFiles(vocabularyFile));
