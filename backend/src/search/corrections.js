import sortBy from 'lodash/sortBy.js';
import { FILLER } from './common-words.js';
import { isCorrectable, nearestOf, slipsAllowedIn } from './slips.js';
import { stemOf } from './word-forms.js';

export const MOST_DOUBTFUL = 5;
export const MOST_GUESSES = 3;

/** The terms that are looked into if no item has them. On its own, a right word never is. */
export const doubtfulIn = (terms, vocabulary) =>
  sortBy(
    terms
      .filter(({ spellings }) => spellings)
      .filter(({ source: { word }, isWhole }) =>
        isWhole
          ? terms.length > 1 && isCorrectable(word)
          : vocabulary.spelling.mayBeSlip(word),
      ),
    'isWhole',
  ).slice(0, MOST_DOUBTFUL);

/** What `typed` may have meant, likeliest first. */
function guessesAt({ source: { word: typed }, isWhole }, rows, vocabulary) {
  const listed = rows.filter(
    ({ word }) => isCorrectable(word) && !FILLER.has(word),
  );
  const known = new Set([
    ...listed.map(({ word }) => word),
    ...(isWhole ? [] : vocabulary.namingWordsNear(typed)),
  ]);
  const likelihood = (word) => {
    const row = listed.find((each) => each.word === word);
    const uses = row ? row.mentions + 3 * (row.titles + row.subjects) : 0.5;
    // People seldom miss a first letter.
    return uses * (word[0] === typed[0] ? 30 : 1);
  };
  return nearestOf([...known], typed, isWhole ? 1 : slipsAllowedIn(typed))
    .sort((a, b) => likelihood(b) - likelihood(a))
    .slice(0, MOST_GUESSES);
}

/**
 * How to read the doubtful terms that no item has, or null if there is nothing to change.
 * `corrected` is the search with its slips mended. Each of `lookalikes` is a word of it, and another that may have been meant.
 */
export function correctionsFor({ words }, doubtful, rows, vocabulary) {
  const replacements = new Map();
  const lookalikes = [];
  for (const term of doubtful) {
    const { source, isWhole, spellings } = term;
    const { word: typed } = source;
    const having = rows.filter(
      ({ word, stem }) => word.startsWith(typed) || spellings.includes(stem),
    );
    const isOnlyPair = (row) =>
      row.stem === stemOf(typed) && !isCorrectable(row.word);
    if (having.length > 0 && (isWhole || !having.every(isOnlyPair))) continue;

    const guesses = having.length > 0 ? [] : guessesAt(term, rows, vocabulary);
    const used = isWhole
      ? typed
      : (guesses.shift() ?? vocabulary.spelling.splitOf(typed).join(' '));
    if (used && used !== typed) replacements.set(source, used);
    lookalikes.push(
      ...guesses.map((other) => ({ word: used, other, isSlip: !isWhole })),
    );
  }
  if (replacements.size + lookalikes.length === 0) return null;

  const textOf = (each) =>
    each.gap + (replacements.get(each) ?? each.character ?? each.typed);
  const corrected =
    replacements.size > 0 ? words.map(textOf).join('').trim() : null;
  return { corrected, lookalikes };
}
