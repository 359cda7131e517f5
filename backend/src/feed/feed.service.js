import { chordToKm, kmToChord, toSpace } from '@nearlend/rules/geography';
import { LIMITS } from '@nearlend/rules/limits';
import { END_BEFORE_START } from '@nearlend/rules/periods';
import { Dependencies, Injectable } from '@nestjs/common';
import { Clock } from '../common/clock.js';
import { requireTogether } from '../common/field-pairs.js';
import { pageOf } from '../common/paging.js';
import { invalidFields } from '../common/refusal.js';
import { Database } from '../database/database.js';
import { presentCard } from '../items/item.presenter.js';
import { correctSpelling, findNearest } from './find-nearest.js';
import { termsOf } from './words.js';

const GUIDE_SAMPLE = 100;
const GUIDE_MIN_ITEMS = 5;

function checkQuery(query) {
  requireTogether(query, 'lat', 'lng');
  requireTogether(query, 'start', 'end');
  if (query.lat === undefined && !query.cursor)
    throw invalidFields({ lat: 'Give lat and lng: where to look.' });
  if (query.end <= query.start) throw invalidFields({ end: END_BEFORE_START });
}

@Injectable()
@Dependencies(Database, Clock)
export class Feed {
  /** The demo sets this, to put its sample items wherever somebody first looks. */
  beforeLooking = null;

  constructor(database, clock) {
    this.run = (text, values) => database.prepared(text, values);
    this.clock = clock;
  }

  async page(member, query) {
    checkQuery(query);
    const {
      cursor,
      limit = LIMITS.pageSize,
      radius = LIMITS.radiusKm,
      category,
      maxPrice,
      priceUnit,
      start,
      end,
    } = query;
    // A cursor carries its origin and any corrected spelling, so that later pages continue the same list.
    const [lat, lng, distance, id, correctedBefore] = cursor ?? [
      query.lat,
      query.lng,
    ];
    await this.beforeLooking?.({ lat, lng });

    const search = {
      origin: toSpace({ lat, lng }),
      reach: kmToChord(radius),
      after: cursor && { distance, id },
      count: limit + 1,
      now: this.clock.now(),
      category,
      maxPrice,
      priceUnit,
      start,
      end,
    };
    const { rows, correctedQuery = correctedBefore ?? null } = await this.find(
      search,
      correctedBefore ?? query.q,
    );
    const present = (row) => {
      const card = presentCard(row, member.id);
      card.distanceKm = Math.round(chordToKm(row.distance) * 1000) / 1000;
      return card;
    };
    return {
      ...pageOf(
        rows,
        limit,
        (row) => [lat, lng, row.distance, row.id, correctedQuery],
        present,
      ),
      correctedQuery,
    };
  }

  async find(search, text) {
    if (!text) return { rows: await findNearest(this.run, search) };
    const terms = termsOf(text);
    if (terms.length === 0) return { rows: [] };

    const rows = await findNearest(this.run, { ...search, terms });
    const correctedQuery =
      rows.length === 0 &&
      !search.after &&
      (await correctSpelling(this.run, terms));
    if (!correctedQuery) return { rows };
    const corrected = await findNearest(this.run, {
      ...search,
      terms: termsOf(correctedQuery),
    });
    return corrected.length > 0
      ? { rows: corrected, correctedQuery }
      : { rows };
  }

  /** The middle half of the prices of the nearest items of a kind. */
  async priceGuide({ lat, lng, category, priceUnit }) {
    const search = {
      origin: toSpace({ lat, lng }),
      reach: kmToChord(LIMITS.radiusKm),
      count: GUIDE_SAMPLE,
      category,
      priceUnit,
    };
    const prices = (await findNearest(this.run, search))
      .map(({ price }) => price)
      .sort((a, b) => a - b);
    if (prices.length < GUIDE_MIN_ITEMS) return { low: null, high: null };
    const quarter = Math.floor(prices.length / 4);
    return { low: prices[quarter], high: prices.at(-1 - quarter) };
  }
}
