import deburr from 'lodash/deburr.js';
import pluralize from 'pluralize';

const MAX_WORD = 40;

// Scripts that put no spaces between words, or glue endings on, are matched by pairs of characters.
const UNSPACED =
  ['Han', 'Hiragana', 'Katakana', 'Hangul', 'Thai', 'Lao', 'Khmer', 'Myanmar']
    .map((script) => `\\p{sc=${script}}`)
    .join('') + 'ー';
const LETTER = `[[\\p{L}\\p{M}]--[${UNSPACED}]]`;
const PART = `${LETTER}+|\\p{N}+`;
const PARTS = new RegExp(PART, 'gv');
// A run of unspaced script, or letters and digits with the marks that join them: "e-bike", "kid’s", "1.5kw".
const CHUNKS = new RegExp(
  `([${UNSPACED}]+)|\\p{Extended_Pictographic}|(?:${PART})(?:[\\p{Pd}'’‘\`.]?(?:${PART}))*`,
  'gv',
);
// Accents, Hebrew and Arabic vowel marks, and invisible characters.
const IGNORED_MARKS =
  /[\u0300-\u036f]|[\u0591-\u05bd]|[\u064b-\u065f]|\p{Variation_Selector}|\p{Cf}/gu;

pluralize.addSingularRule(/^(lens|canvas)(es)?$/, '$1');
pluralize.addSingularRule(/^(ax|hose|vise)e?s$/, (plural) =>
  plural.slice(0, -1),
);

const fold = (text) =>
  deburr(
    text
      .replace(/[´ʼ]/g, "'")
      .replace(/[™®©]/g, ' ')
      .normalize('NFKD')
      .replace(IGNORED_MARKS, ''),
  )
    .toLowerCase()
    .replaceAll('ς', 'σ')
    .normalize('NFC');

const clip = (word) =>
  word.length > MAX_WORD ? [...word].slice(0, MAX_WORD).join('') : word;

function chunksOf(text) {
  return [...fold(text).matchAll(CHUNKS)].map(([chunk, unspaced]) => {
    if (unspaced) {
      const characters = [...unspaced];
      return {
        text: chunk,
        pairs: characters.map(
          (character, index) => character + (characters[index + 1] ?? ''),
        ),
      };
    }
    const parts = chunk.match(PARTS) ?? [chunk];
    return { text: chunk, whole: clip(parts.join('')), parts: parts.map(clip) };
  });
}

/** The distinct words under which a text can be found. They hold no quotes or spaces. */
export const wordsOf = (text) => [
  ...new Set(
    chunksOf(text).flatMap(
      ({ pairs, whole, parts }) => pairs ?? [whole, ...parts],
    ),
  ),
];

/** The terms of a search. An item must match every one. */
export const termsOf = chunksOf;

/** Whether a word is long and plain enough for a slip in it to be corrected. */
export const isCorrectable = (word) => /^\p{L}{4,}$/u.test(word);

/**
 * A PostgreSQL text query for the terms, with `prefix` before each word. A term
 * matches the start of a word, its singular or plural, or all of its parts.
 */
export function textQuery(terms, prefix = '') {
  const exactly = (word) => `'${prefix}${word}'`;
  const starting = (word) => `${exactly(word)}:*`;

  const alternatives = ({ pairs, whole, parts }) => {
    if (pairs)
      return [
        pairs.length === 1
          ? starting(pairs[0])
          : pairs.slice(0, -1).map(exactly).join('&'),
      ];
    const otherForms =
      whole.length > 2
        ? [pluralize.singular(whole), pluralize.plural(whole)]
        : [];
    const byParts =
      parts.length > 1
        ? [
            [...parts.slice(0, -1).map(exactly), starting(parts.at(-1))].join(
              '&',
            ),
          ]
        : [];
    return [
      starting(whole),
      ...otherForms.filter((form) => !form.startsWith(whole)).map(exactly),
      ...byParts,
    ];
  };
  return terms.map((term) => `(${alternatives(term).join('|')})`).join('&');
}
