import { LIMITS } from '@nearlend/rules/limits';
import { Match, SearchOrder } from '@nearlend/rules/search';
import { Dependencies, Injectable } from '@nestjs/common';
import { Clock } from '../common/clock.js';
import { invalidFields } from '../common/refusal.js';
import { Database } from '../database/database.js';
import { pageOf } from '../database/paging.js';
import { requireTogether } from '../http/field-pairs.js';
import { GRADES } from '../search/ranking.js';
import { Vocabulary } from '../search/vocabulary.js';
import { presentNearby } from './card.presenter.js';
import { areaOf, findMatches, findNearest } from './find-nearest.js';
import { filtersOf } from './search-filters.js';

function checkQuery(query) {
  requireTogether(query, 'lat', 'lng');
  if (query.lat === undefined && !query.cursor)
    throw invalidFields({ lat: 'Give lat and lng: where to look.' });
}

@Injectable()
@Dependencies(Database, Clock, Vocabulary)
export class FeedService {
  /** The demo sets this, to put its sample items wherever somebody first looks. */
  beforeLooking = null;

  constructor(database, clock, vocabulary) {
    this.database = database;
    this.clock = clock;
    this.vocabulary = vocabulary;
  }

  async page(member, query) {
    checkQuery(query);
    const { cursor, limit = LIMITS.pageSize, q: text, radius } = query;
    // A cursor carries its origin and how the words were read, so that later pages continue the same list.
    const [lat, lng, distance, id, grade, earlierReading] = cursor ?? [
      query.lat,
      query.lng,
    ];
    await this.beforeLooking?.({ lat, lng });

    const search = {
      ...(await filtersOf(this.database, member, query, this.clock.now())),
      ...areaOf({ lat, lng, radius }),
      after: cursor && { grade, distance, id },
      count: limit + 1,
      graded: query.sort === SearchOrder.BEST,
      viewerId: member.id,
    };
    const { rows, reading = null } = await this.#find(search, earlierReading);

    const present = (row) => {
      const card = presentNearby(row, member.id);
      card.match =
        text && row.grade < GRADES.lowestFull ? Match.PARTIAL : Match.FULL;
      return card;
    };
    const cursorOf = (row) => [
      lat,
      lng,
      row.distance,
      row.id,
      row.grade,
      reading,
    ];
    const page = pageOf(rows, query, cursorOf, present);
    page.correctedQuery = (rows.length > 0 && reading?.corrected) || null;
    return page;
  }

  async countMatches(member, query) {
    const most = LIMITS.matchesCounted;
    const { rows } = await this.#find({
      ...(await filtersOf(this.database, member, query, this.clock.now())),
      ...areaOf(query),
      count: most + 1,
    });
    return { count: Math.min(rows.length, most), hasMore: rows.length > most };
  }

  async #find(search, earlierReading) {
    return search.text
      ? findMatches(this.database, this.vocabulary, search, earlierReading)
      : { rows: await findNearest(this.database, search) };
  }
}
