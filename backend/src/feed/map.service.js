import { publicPoint, sidesOf, toSpace } from '@nearlend/rules/geography';
import { LIMITS } from '@nearlend/rules/limits';
import { Dependencies, Injectable } from '@nestjs/common';
import sumBy from 'lodash/sumBy.js';
import { Clock } from '../common/clock.js';
import { invalidFields } from '../common/refusal.js';
import { Database } from '../database/database.js';
import { GRADES } from '../search/ranking.js';
import { readSearch } from '../search/read-search.js';
import { regionsWithin } from '../search/regions.js';
import { Vocabulary } from '../search/vocabulary.js';
import { rowsOf, WALKING_COST } from './find-nearest.js';
import { pinsOf, viewOf } from './map-view.js';
import {
  countCells,
  countEntries,
  countSuspects,
  sampleListedPins,
} from './map.queries.js';
import { filtersOf } from './search-filters.js';

// Up to this many are read one by one, which tells the items that share a point from those that are only close.
const FEW_ENTRIES = 400;
const MOST_BY_SPOT = 8000;
// Taking a suspect out of the cells costs about as much as reading this many entries.
const SUBTRACTING_COST = 4;
const NEIGHBOURHOOD_M = LIMITS.radiusMaxKm * 1000;

/** The point with the most others close by. An average could fall between two towns. */
function busiestOf(points) {
  const places = points.map(toSpace);
  const company = places.map(([x, y, z]) =>
    places.reduce(
      (sum, other) =>
        sum +
        Math.max(
          0,
          NEIGHBOURHOOD_M -
            Math.hypot(x - other[0], y - other[1], z - other[2]),
        ),
      0,
    ),
  );
  return points[company.indexOf(Math.max(...company))];
}

function checkBox(box) {
  if (box.north < box.south)
    throw invalidFields({ north: 'Give a north that is not below the south.' });
  if (Math.max(...Object.values(sidesOf(box))) > LIMITS.mapSideKm)
    throw invalidFields({
      north: `A map can be at most ${LIMITS.mapSideKm} km on each side.`,
    });
}

@Injectable()
@Dependencies(Database, Clock, Vocabulary)
export class MapService {
  constructor(database, clock, vocabulary) {
    this.database = database;
    this.clock = clock;
    this.vocabulary = vocabulary;
  }

  async pins(member, query) {
    checkBox(query);
    const view = viewOf(query);
    const filters = await filtersOf(
      this.database,
      member,
      query,
      this.clock.now(),
    );
    const bins = await this.#binsOf(view, filters);
    return {
      bounds: view.bounds,
      count: sumBy(bins, 'count'),
      pins: pinsOf(view, bins),
    };
  }

  async #hasFewSuspects(filters, inView) {
    const most = Math.ceil(inView / SUBTRACTING_COST);
    const [{ count }] = await rowsOf(
      this.database,
      countSuspects(filters, most),
    );
    return count < most;
  }

  async #binsOf(view, filters) {
    const { database } = this;
    const { text, category, maxPrice, priceUnit, start, hiddenIds } = filters;
    const cells = await rowsOf(database, countCells(view, { category }));
    const inView = sumBy(cells, 'count');
    if (inView === 0) return [];
    const cellsWillDo =
      !(text || maxPrice || priceUnit) &&
      view.hasFineCells &&
      inView > FEW_ENTRIES;
    if (cellsWillDo && !start && hiddenIds.length === 0) return cells;
    if (cellsWillDo && (await this.#hasFewSuspects(filters, inView)))
      return rowsOf(database, countCells(view, filters));

    const { origin, reach } = view;
    const search = {
      ...filters,
      origin,
      reach,
      regions: regionsWithin(origin, reach),
    };
    const count = (how, bySpot) =>
      rowsOf(database, countEntries(view, how, bySpot));
    if (!text) return count(search, inView < MOST_BY_SPOT);

    const { ranking, crowding } = await readSearch(
      database,
      this.vocabulary,
      search,
    );
    const floor = GRADES.lowestFull;
    const candidates = ranking.candidatesFrom(floor);
    if (!candidates) return [];
    return count(
      {
        ...search,
        regions: crowding.regions,
        words: { ranking, candidates, floor },
      },
      WALKING_COST * inView <
        crowding.shareOf(candidates) * crowding.itemsAround,
    );
  }

  async start() {
    const pins = await sampleListedPins(this.database);
    return busiestOf(pins.map(publicPoint)) ?? { lat: null, lng: null };
  }
}
