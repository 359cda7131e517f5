/* `map_cells` counts the entries in each cell of three grids, so that a map of a whole city reads no entry. */
import { fromSpace } from '@nearlend/rules/geography';
import { PriceUnit } from '@nearlend/rules/vocabulary';
import { changeCellCounts } from './search.queries.js';

// These are stored, so changing any of them needs a migration.
export const MICRODEGREES = 1e6;
export const CELL_SIZES = [4000, 16_000, 64_000];
export const ANY_CATEGORY = '';
/** A unit is stored as its place here, from 1. */
export const UNITS = [PriceUnit.HOUR, PriceUnit.DAY, PriceUnit.MONTH];

/** Changes to the counts, gathered so that each row is written once. */
export class CellCounts {
  #changes = new Map();

  add(entries, by) {
    for (const { x, y, z, category, price, unit } of entries) {
      const { lat, lng } = fromSpace([x, y, z]);
      const north = Math.round((lat + 90) * MICRODEGREES);
      const east = Math.round((lng + 180) * MICRODEGREES);
      const facts = [1, north, east, price, UNITS.indexOf(unit) + 1];
      for (const size of CELL_SIZES) {
        const cell = [north, east].map((at) => Math.floor(at / size));
        for (const kind of [ANY_CATEGORY, category]) {
          const key = `${size} ${kind} ${cell}`;
          if (!this.#changes.has(key))
            this.#changes.set(key, {
              size,
              kind,
              cell,
              by: facts.map(() => 0),
            });
          const sums = this.#changes.get(key).by;
          facts.forEach((fact, at) => (sums[at] += by * fact));
        }
      }
    }
  }

  save(tx) {
    changeCellCounts(
      tx,
      [...this.#changes.values()].filter(({ by }) => by.some(Boolean)),
    );
  }
}
