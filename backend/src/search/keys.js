/*
 * An item is found by its keys. A key is a word behind the mark of its place.
 * Besides plain words, there are words for two neighbours joined, for a thing
 * in the vocabulary, and for what is only counted.
 */
import { isNumber } from './measures.js';
import { stemOf } from './word-forms.js';

/** Where a word stands, weakest first. `column` counts it in `known_words`. */
export const PLACES = [
  { mark: '', column: 'mentions' },
  { mark: '^', column: 'titles' },
  { mark: '!', column: 'subjects' },
];
export const [MENTION, TITLE, SUBJECT] = PLACES.keys();

export const keyAt = (place, word) => PLACES[place].mark + word;

export function readKey(key) {
  const place = PLACES.findLastIndex(({ mark }) => key.startsWith(mark));
  return { place, word: key.slice(PLACES[place].mark.length) };
}

export const joined = (first, second) =>
  first + (isNumber(first) && isNumber(second) ? 'x' : '') + second;

// The mark keeps "cart" from matching the start of "car trailer".
const PAIR = '+';
export const pairWord = (first, second) => PAIR + joined(first, second);
export const thingWord = ({ key }) => `=${key}`;
/** For an item that is this thing, and does not say which kind. */
export const unqualifiedWord = ({ key }) => `==${key}`;
export const categoryVote = (word, category) => `~${word}~${category}`;
/** For a title of at most this many telling words. */
export const briefWord = (most) => `=<${most}`;
export const BRIEF_TITLES = [3, 5, 7];
export const EVERY_ITEM = '#';
export const regionWord = (region) => `#${region}`;

/** What `known_words` files a word under. "Chain saw" and "chainsaws" meet here. */
export function filingOf(word) {
  if (word.startsWith(PAIR)) return stemOf(word.slice(1));
  return /^[=~#]/.test(word) ? word : stemOf(word);
}
