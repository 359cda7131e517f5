import editDistance from 'damerau-levenshtein';
import groupBy from 'lodash/groupBy.js';
import mapValues from 'lodash/mapValues.js';

const SHORTEST_CORRECTED = 4;
const TWO_SLIPS_FROM = 7;

/** Whether a word is long and plain enough for a slip in it to be corrected. */
export const isCorrectable = (word) =>
  word.length >= SHORTEST_CORRECTED && /^\p{L}+$/u.test(word);

export const slipsAllowedIn = (word) => (word.length < TWO_SLIPS_FROM ? 1 : 2);

const lessOneLetter = (letters) =>
  letters.map((_, index) => letters.toSpliced(index, 1));

/** A word and a slip of it share one of these: their first letters, less any one or two. */
export function nearSpellings(word) {
  const start = [...word].slice(0, TWO_SLIPS_FROM);
  const once = lessOneLetter(start);
  const twice = slipsAllowedIn(word) > 1 ? once.flatMap(lessOneLetter) : [];
  return [
    ...new Set([start, ...once, ...twice].map((letters) => letters.join(''))),
  ];
}

function lettersUsed(word) {
  let bits = 0;
  for (let at = 0; at < word.length; at += 1) bits |= 1 << word.charCodeAt(at);
  return bits;
}

function hasAtMost(count, bits) {
  for (let left = count; left > 0; left -= 1) bits &= bits - 1;
  return bits === 0;
}

/** Those of `words` that are fewest slips from `typed`, if that is at most `allowed`. */
export function nearestOf(
  words,
  typed,
  allowed,
  letters = words.map(lettersUsed),
) {
  const used = lettersUsed(typed);
  // A slip adds or removes at most one letter, which rules out nearly every word at a glance.
  const likely = words.filter(
    (word, index) =>
      hasAtMost(allowed, letters[index] & ~used) &&
      hasAtMost(allowed, used & ~letters[index]) &&
      Math.abs(word.length - typed.length) <= allowed,
  );
  const slips = likely.map((word) => editDistance(typed, word).steps);
  const fewest = Math.min(allowed, ...slips);
  return likely.filter((word, index) => slips[index] === fewest);
}

/** Words that are known to be spelt right. */
export class WordList {
  #known;
  #byFirstLetter;

  constructor(words) {
    this.#known = new Set(words);
    this.#byFirstLetter = mapValues(groupBy([...this.#known], 0), (group) => ({
      group,
      letters: Int32Array.from(group, lettersUsed),
    }));
  }

  has(word) {
    return this.#known.has(word);
  }

  /** As `nearestOf`, among the words with the same first letter. */
  nearest(typed, allowed) {
    const { group = [], letters } = this.#byFirstLetter[typed[0]] ?? {};
    return nearestOf(group, typed, allowed, letters);
  }
}
