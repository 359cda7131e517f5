import { LIMITS } from '@nearlend/rules/limits';
import { Dependencies, Injectable } from '@nestjs/common';
import { Database } from '../database/database.js';
import { kindsOfTitle, readKind } from '../search/read-kind.js';
import { Vocabulary } from '../search/vocabulary.js';
import { areaOf, findByWords, findNearest } from './find-nearest.js';

const SAMPLE = 100;

@Injectable()
@Dependencies(Database, Vocabulary)
export class PriceGuideService {
  constructor(database, vocabulary) {
    this.database = database;
    this.vocabulary = vocabulary;
  }

  /** The middle half of what other lenders nearby ask for the same kind of thing. */
  async range(member, { title, category, priceUnit, ...point }) {
    const rows = await this.#similarTo(title, {
      ...areaOf(point),
      count: SAMPLE,
      notOwnedBy: member.id,
      category,
      priceUnit,
    });
    if (rows.length < LIMITS.priceGuideItemsMin)
      return { low: null, high: null };
    const prices = rows.map(({ price }) => price).sort((a, b) => a - b);
    const quarter = Math.floor(prices.length / 4);
    return { low: prices[quarter], high: prices.at(-1 - quarter) };
  }

  async #similarTo(title, search) {
    if (title === undefined) return findNearest(this.database, search);
    for (const kind of kindsOfTitle(title, search.category, this.vocabulary)) {
      const { rows } = await findByWords(this.database, search, (where) =>
        readKind(this.database, kind, where),
      );
      if (rows.length >= LIMITS.priceGuideItemsMin) return rows;
    }
    return [];
  }
}
