import { chordToKm } from '@nearlend/rules/geography';
import { LIMITS } from '@nearlend/rules/limits';
import { END_BEFORE_START } from '@nearlend/rules/periods';
import { Match, SearchOrder } from '@nearlend/rules/search';
import { Dependencies, Injectable } from '@nestjs/common';
import { findWeekdaysByZone } from '../availability/availability.queries.js';
import { Clock } from '../common/clock.js';
import { invalidFields } from '../common/refusal.js';
import { Database } from '../database/database.js';
import { pageOf } from '../database/paging.js';
import { requireTogether } from '../http/field-pairs.js';
import { presentCard } from '../items/item.presenter.js';
import { GRADES } from '../search/ranking.js';
import { Vocabulary } from '../search/vocabulary.js';
import { areaOf, findMatches, findNearest } from './find-nearest.js';

function checkQuery(query) {
  requireTogether(query, 'lat', 'lng');
  requireTogether(query, 'start', 'end');
  if (query.lat === undefined && !query.cursor)
    throw invalidFields({ lat: 'Give lat and lng: where to look.' });
  if (query.end <= query.start) throw invalidFields({ end: END_BEFORE_START });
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

    const { origin, reach } = areaOf({ lat, lng, radius });
    const search = {
      origin,
      reach,
      after: cursor && { grade, distance, id },
      count: limit + 1,
      now: this.clock.now(),
      text,
      graded: query.sort === SearchOrder.BEST,
      category: query.category,
      maxPrice: query.maxPrice,
      priceUnit: query.priceUnit,
      start: query.start,
      end: query.end,
      weekdaysByZone:
        query.start && (await findWeekdaysByZone(this.database, query)),
    };
    const { rows, reading = null } = text
      ? await findMatches(
          this.database,
          this.vocabulary,
          search,
          earlierReading,
        )
      : { rows: await findNearest(this.database, search) };

    const present = (row) => {
      const card = presentCard(row, member.id);
      card.distanceKm = Math.round(chordToKm(row.distance) * 1000) / 1000;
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
}
