import { FILLER } from './common-words.js';
import { isNumber, isUnitAfter } from './measures.js';
import { doingOf, plainForm, stemOf } from './word-forms.js';
import { wordsOf } from './words.js';

const ANY_NUMBER = '#';
// Stands for `#` while a model is split into words.
const SOME_NUMBER = '987654321';
// A run of words is given up once this many of its letters begin no name.
const START_LENGTH = 6;
const LONGEST_KEY = 40;

const formOf = ({ character, meant, word }) =>
  character ?? plainForm(meant ?? word);
const namingWords = (words) =>
  words.filter(({ word }) => !['and', 'n', 'the'].includes(word));
const jobWords = (words) => words.filter(({ word }) => !FILLER.has(word));
const jobKey = (words) =>
  words.map((each) => stemOf(doingOf(formOf(each)))).join();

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

/** Finds things by their names, models and jobs. A name's key is its words run together, so spaces do not count. */
export class NameIndex {
  names = new Map();
  #models = new Map();
  #jobs = new Map();
  #starts = new Set();
  /** The words of names, and those of models and jobs. */
  words = { naming: new Set(), other: new Set() };

  #split(phrase, seen) {
    const words = wordsOf(phrase.replaceAll(ANY_NUMBER, SOME_NUMBER));
    for (const { typed } of words) seen.add(typed).add(plainForm(typed));
    return words;
  }

  #add(index, forms, thing) {
    const key = forms.join('');
    for (let length = 1; length <= START_LENGTH; length += 1)
      this.#starts.add(key.slice(0, length));
    addTo(index, key, thing);
    return key;
  }

  /** Gives the name's key. */
  addName(name, thing) {
    const words = namingWords(this.#split(name, this.words.naming));
    return this.#add(this.names, words.map(formOf), thing);
  }

  addModel(model, thing) {
    const forms = namingWords(this.#split(model, this.words.other))
      .map(formOf)
      .map((form) =>
        model.includes(ANY_NUMBER) && isNumber(form) ? ANY_NUMBER : form,
      );
    this.#add(this.#models, forms, thing);
  }

  addJob(job, thing) {
    addTo(
      this.#jobs,
      jobKey(jobWords(this.#split(job, this.words.other))),
      thing,
    );
  }

  #longestFrom(from, words, forms) {
    const begins = (key) => this.#starts.has(key.slice(0, START_LENGTH));
    let [key, anyNumbers, longest] = ['', '', null];
    for (let to = from; to < words.length; to += 1) {
      key += forms[to];
      anyNumbers += isNumber(forms[to]) ? ANY_NUMBER : forms[to];
      if (key.length > LONGEST_KEY || !(begins(key) || begins(anyNumbers)))
        break;
      if (to > from && /[,;(+]/.test(words[to].gap)) break;
      const named =
        (to > from || !isFigureAt(words, to)) && this.names.get(key);
      const things =
        named || (this.#models.get(key) ?? this.#models.get(anyNumbers));
      if (things)
        longest = { words: words.slice(from, to + 1), things, isModel: !named };
    }
    return longest;
  }

  /** The names and models among `words`: `{ words, things, isModel }`. */
  namesIn(words) {
    const naming = namingWords(words);
    const forms = naming.map(formOf);
    const found = [];
    let end = 0;
    for (const from of naming.keys()) {
      const name = this.#longestFrom(from, naming, forms);
      // Names may overlap, as in "mountain bike rack", but one inside another does not count.
      if (!name || from + name.words.length <= end) continue;
      end = from + name.words.length;
      found.push(name);
    }
    return found;
  }

  /** The jobs among `words`, as "cut tiles" or "tile cutting": `{ words, things }`. */
  jobsIn(words) {
    const doing = jobWords(words);
    return doing
      .flatMap((each, from) => [
        doing.slice(from, from + 2),
        doing.slice(from, from + 3),
        ...(from > 0 && each.word.endsWith('ing')
          ? [[each, doing[from - 1]]]
          : []),
      ])
      .map((run) => ({ words: run, things: this.#jobs.get(jobKey(run)) }))
      .filter(({ things }) => things);
  }
}
