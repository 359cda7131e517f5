import {
  allOptional,
  instant,
  nullable,
  number,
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
import { queryDtoOf } from '../../common/dto.js';
import { pageFields } from '../../common/paging.js';

const BAD_RADIUS = `Give a radius above 0 and at most ${LIMITS.radiusMaxKm} km.`;
const radius = refine(number(0, LIMITS.radiusMaxKm, BAD_RADIUS), (value) =>
  value > 0 ? { value } : { error: BAD_RADIUS },
);

const lastDistance = number(0, LIMITS.radiusMaxKm * 1000, 'Out of range.');
const correctedSearch = nullable(
  text('a search', { max: 20 * LIMITS.searchText }),
);

export class FeedQuery extends queryDtoOf({
  ...allOptional({
    lat: latitude,
    lng: longitude,
    radius,
    category,
    q: searchText,
    maxPrice: price,
    priceUnit,
    start: instant,
    end: instant,
  }),
  ...pageFields(latitude, longitude, lastDistance, uuid, correctedSearch),
}) {}

export class PriceGuideQuery extends queryDtoOf({
  lat: latitude,
  lng: longitude,
  category,
  priceUnit,
}) {}
