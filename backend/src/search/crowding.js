/* How many items a search has to deal with, from the counts in `known_words`. */
import sumBy from 'lodash/sumBy.js';
import { EVERY_ITEM, regionWord } from './keys.js';
import { stemOf } from './word-forms.js';

export const crowdingStems = ({ regions, category }) => [
  EVERY_ITEM,
  ...regions.map(regionWord),
  ...(category ? [stemOf(category)] : []),
];

/** `regions` are those that hold any item. `shareOf(condition)` guesses what part of them is a match. */
export function crowdingIn(rows, { regions, category }) {
  const countOf = (word) =>
    rows.find((row) => row.word === word)?.mentions ?? 0;
  const countIn = (region) => countOf(regionWord(region));
  const itemCount = countOf(EVERY_ITEM);
  const ofCategory = category ? countOf(category) / itemCount : 1;
  return {
    itemCount,
    regions: regions.filter(countIn),
    itemsAround: sumBy(regions, countIn),
    shareOf: ({ count }) => Math.min(1, count / itemCount) * ofCategory,
  };
}
