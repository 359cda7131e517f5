import {
  allOptional,
  instant,
  integer,
  listOf,
  nullable,
  number,
  oneOf,
  optional,
  record,
  refine,
  text,
  uuid,
} from '@nearlend/rules/checks';
import {
  category,
  latitude,
  longitude,
  price,
  priceUnit,
  searchText,
} from '@nearlend/rules/fields';
import { LIMITS } from '@nearlend/rules/limits';
import { searchOrder } from '@nearlend/rules/search';
import { queryDtoOf } from '../../http/dto.js';
import { pageFields } from '../../http/page.dto.js';
import { MOST_DOUBTFUL, MOST_GUESSES } from '../../search/corrections.js';
import { titleSoFar } from '../../search/dto/search.dto.js';
import { GRADES, MAX_WEIGHT, MOST_DECIDING } from '../../search/ranking.js';

const BAD_RADIUS = `Give a radius above 0 and at most ${LIMITS.radiusMaxKm} km.`;
const radius = refine(number(0, LIMITS.radiusMaxKm, BAD_RADIUS), (value) =>
  value > 0 ? { value } : { error: BAD_RADIUS },
);

const OUT_OF_RANGE = 'Out of range.';
const lastDistance = number(0, LIMITS.radiusMaxKm * 1000, OUT_OF_RANGE);
const grade = integer(GRADES.lowest, GRADES.top, OUT_OF_RANGE);
// Folding can make several words of one character.
const LONGEST_READING = 20 * LIMITS.searchText;
const reading = nullable(
  record({
    corrected: nullable(text('a search', { max: LONGEST_READING })),
    lookalikes: listOf(
      record({
        word: searchText,
        other: searchText,
        isSlip: oneOf('a kind', [true, false]),
      }),
      { max: MOST_DOUBTFUL * MOST_GUESSES, error: OUT_OF_RANGE },
    ),
    deciding: listOf(integer(0, LONGEST_READING, OUT_OF_RANGE), {
      max: MOST_DECIDING,
      error: OUT_OF_RANGE,
    }),
    weights: listOf(integer(0, MAX_WEIGHT, OUT_OF_RANGE), {
      max: LONGEST_READING,
      error: OUT_OF_RANGE,
    }),
  }),
);

const DATES = { start: instant, end: instant };

/** Those that an alert can have too. */
export const LASTING_FILTERS = {
  category,
  q: searchText,
  maxPrice: price,
  priceUnit,
};
const FILTERS = { ...LASTING_FILTERS, ...DATES };

export const AREA = { lat: latitude, lng: longitude, radius: optional(radius) };
export const BOX = {
  south: latitude,
  west: longitude,
  north: latitude,
  east: longitude,
};

export class FeedQuery extends queryDtoOf({
  ...allOptional({ ...AREA, ...FILTERS, sort: searchOrder }),
  ...pageFields(latitude, longitude, lastDistance, uuid, grade, reading),
}) {}

export class MatchCountQuery extends queryDtoOf({
  ...AREA,
  ...allOptional(FILTERS),
}) {}

export class MapQuery extends queryDtoOf({ ...BOX, ...allOptional(FILTERS) }) {}

export class SimilarQuery extends queryDtoOf(
  allOptional({ ...AREA, ...DATES }),
) {}

export class SuggestionsQuery extends queryDtoOf({
  lat: latitude,
  lng: longitude,
  q: searchText,
  ...allOptional({ radius, category }),
}) {}

export class PriceGuideQuery extends queryDtoOf({
  lat: latitude,
  lng: longitude,
  category,
  priceUnit,
  title: optional(titleSoFar),
}) {}
