import countBy from 'lodash/countBy.js';
import uniqBy from 'lodash/uniqBy.js';
import { readTitle } from './read-title.js';
import { termsOf } from './search-terms.js';
import { plainForm } from './word-forms.js';
import { wordsOf } from './words.js';

const MOST_SUGGESTIONS = 6;
const MOST_WORDS = 5;
const EDGE_MARKS = /^[^\p{L}\p{N}]+|[^\p{L}\p{M}\p{N}"']+$/gu;

const sameFor = (text) =>
  wordsOf(text)
    .map(({ word }) => plainForm(word))
    .join('');

const begunIn = (words, typed) =>
  words.filter((each) => typed.some((start) => each.typed.startsWith(start)));

/** The stretch of a title that has both the typed words and the thing, in the lender's spelling. */
function phrasesIn(title, typed, vocabulary) {
  const chunks = title.split(/\s+/);
  const chunkAt = chunks.flatMap((chunk, index) =>
    wordsOf(chunk).map(() => index),
  );
  const { words, main, lastWord } = readTitle(title, vocabulary);
  const thing = [...(main?.words ?? []), lastWord ?? words.at(-1)];
  const begun = begunIn(words, typed);
  const stretchOver = (some) => {
    const places = some.map((each) => chunkAt[words.indexOf(each)]);
    return chunks.slice(Math.min(...places), Math.max(...places) + 1);
  };
  const fitting = [
    [...begun, ...thing],
    [words[0], ...begun, ...thing],
  ]
    .map(stretchOver)
    .filter(({ length }) => length <= MOST_WORDS);
  const shortest = stretchOver(begun.length > 0 ? begun : thing).slice(
    0,
    MOST_WORDS,
  );
  return (fitting.length > 0 ? fitting : [shortest]).map((stretch) =>
    stretch
      .map((chunk) => chunk.replace(EDGE_MARKS, '') || chunk)
      .join(' ')
      .toLowerCase(),
  );
}

/** What a member who has typed `text` may be after, given the `titles` that it finds. The commonest come first. */
export function completionsOf({ text, corrected }, titles, vocabulary) {
  const asTyped = sameFor(text);
  const typed = termsOf(corrected ?? text, vocabulary, []).terms.map(
    ({ source }) => source.typed,
  );
  const beginning = titles.filter(
    (title) => begunIn(wordsOf(title), typed).length > 0,
  );
  const phrases = (beginning.length > 0 ? beginning : titles)
    .flatMap((title) => [...new Set(phrasesIn(title, typed, vocabulary))])
    .map((phrase) => ({ phrase, same: sameFor(phrase) }))
    .filter(({ same }) => same && same !== asTyped);
  const counts = countBy(phrases, 'same');
  return uniqBy(phrases, 'same')
    .sort((a, b) => counts[b.same] - counts[a.same])
    .slice(0, MOST_SUGGESTIONS)
    .map(({ phrase }) => phrase);
}
