import { WordCounts } from './known-words.js';
import { CellCounts } from './map-cells.js';

/** All that is counted of the index's entries. Every writer saves it in the same order, so that none can deadlock. */
export class IndexCounts {
  #parts = [new CellCounts(), new WordCounts()];

  add(entries, by) {
    for (const part of this.#parts) part.add(entries, by);
  }

  save(tx) {
    for (const part of this.#parts) part.save(tx);
  }
}
