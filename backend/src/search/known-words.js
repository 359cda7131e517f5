/* `known_words` counts the active items that have each word, at each place. */
import sumBy from 'lodash/sumBy.js';
import { EVERY_ITEM, filingOf, PLACES, readKey, regionWord } from './keys.js';
import { changeWordCounts } from './search.queries.js';
import { isCorrectable, nearSpellings } from './slips.js';

export const usesOf = (row) => sumBy(PLACES, ({ column }) => row[column]);

/** Changes to the counts, gathered so that each row is written once. */
export class WordCounts {
  #changes = new Map();

  add(entries, by) {
    for (const { keys, region } of entries)
      for (const key of [...keys, regionWord(region), EVERY_ITEM])
        this.#changes.set(key, (this.#changes.get(key) ?? 0) + by);
  }

  #rows() {
    const rows = new Map();
    for (const [key, by] of this.#changes) {
      if (by === 0) continue;
      const { word, place } = readKey(key);
      if (!rows.has(word)) {
        const near = isCorrectable(word) ? nearSpellings(word) : null;
        rows.set(word, { word, stem: filingOf(word), near, by: [0, 0, 0] });
      }
      rows.get(word).by[place] = by;
    }
    return [...rows.values()];
  }

  save(tx) {
    changeWordCounts(tx, this.#rows());
  }
}
