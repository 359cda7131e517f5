import deburr from 'lodash/deburr.js';
import { spellOutMeasures, usualForm } from './measures.js';

const MAX_WORD = 40;

// Scripts that put no spaces between words, or glue endings on, are matched by pairs of characters.
const UNSPACED =
  ['Han', 'Hiragana', 'Katakana', 'Hangul', 'Thai', 'Lao', 'Khmer', 'Myanmar']
    .map((script) => `\\p{sc=${script}}`)
    .join('') + 'ー';
const NUMBER = '\\d+/(?:[2348]|16|32|64)(?![\\d.]\\d|\\d)|\\p{N}+(?:\\.\\d+)?';
const PIECES = new RegExp(
  `([${UNSPACED}]+)|\\p{Extended_Pictographic}|${NUMBER}|[[\\p{L}\\p{M}]--[${UNSPACED}]]+`,
  'gv',
);

// Accents, Hebrew and Arabic vowel marks, and invisible characters.
const IGNORED_MARKS =
  /[\u0300-\u036f]|[\u0591-\u05bd]|[\u064b-\u065f]|\p{Variation_Selector}|\p{Cf}/gu;

const fold = (text) =>
  deburr(
    text
      .replace(/[´ʼ’‘`]/g, "'")
      .replace(/[™®©]|(?=[¼-¾⅐-⅞])/g, ' ')
      .normalize('NFKD')
      .replace(IGNORED_MARKS, ''),
  )
    .toLowerCase()
    .replaceAll('ς', 'σ')
    .replaceAll('&', ' and ')
    .replace(/'(?=s\b)/g, '')
    .normalize('NFC');

export const clip = (word) =>
  word.length > MAX_WORD ? [...word].slice(0, MAX_WORD).join('') : word;

/**
 * The words of a text, in order. They hold no quotes or spaces.
 *
 * - `typed` is the word without case or accents, and `word` its usual form: "feet" is "ft".
 * - `gap` is what stood before it, which is nothing inside "mk4".
 * - `character` is set in unspaced scripts, where `word` is that character and the next.
 */
export function wordsOf(text) {
  const plain = spellOutMeasures(fold(text));
  const words = [];
  let end = 0;
  for (const { 0: piece, 1: unspaced, index } of plain.matchAll(PIECES)) {
    const gap = end === 0 ? ' ' : plain.slice(end, index);
    end = index + piece.length;
    if (unspaced) words.push(...pairsOf([...unspaced], gap));
    else {
      const typed = clip(piece);
      words.push({ typed, word: usualForm(typed, words.at(-1)?.word), gap });
    }
  }
  return words;
}

const pairsOf = (characters, gap) =>
  characters.map((character, index) => {
    const word = character + (characters[index + 1] ?? '');
    return { typed: word, word, character, gap: index === 0 ? gap : '' };
  });
