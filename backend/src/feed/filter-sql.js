/* The parts of the feed's statements that test an entry. `value(given, type)` binds a parameter. */
import { NOT_BACK_AFTER } from '@nearlend/rules/booking-flow';
import { BookingStatus } from '@nearlend/rules/vocabulary';
import { GRADES } from '../search/ranking.js';

export const kindFilters = ({ category, maxPrice, priceUnit }, value) => [
  category && `category = ${value(category, 'text')}`,
  maxPrice && `price <= ${value(maxPrice, 'int')}`,
  priceUnit && `price_unit = ${value(priceUnit, 'text')}`,
];

function isFree({ start, end, now }, value) {
  const moment = (instant) => value(new Date(instant), 'timestamptz');
  const during = `start_at < ${moment(end)} AND end_at > ${moment(start)}`;
  const lapsed = `status = '${BookingStatus.REQUESTED}' AND deadline_at <= ${moment(now)}`;
  const notBack = `(status IN ('${BookingStatus.ACTIVE}', '${BookingStatus.RETURN_PENDING}') OR borrower_handover_at IS NOT NULL)
    AND end_at <= ${moment(now - NOT_BACK_AFTER)}`;
  return `NOT EXISTS (SELECT FROM blocked_periods WHERE item_id = entry.item_id AND ${during} OFFSET 0)
    AND NOT EXISTS (
      SELECT FROM bookings WHERE item_id = entry.item_id AND holding
        AND (${during} AND (${lapsed}) IS NOT TRUE OR ${notBack}) OFFSET 0)`;
}

// OFFSET 0 keeps each of these a lookup for one item, made only until the page is full.
export const itemFilters = (search, value) => [
  search.start && isFree(search, value),
  search.notOwnedBy &&
    `NOT EXISTS (SELECT FROM items WHERE id = entry.item_id AND owner_id = ${value(search.notOwnedBy, 'uuid')} OFFSET 0)`,
];

/** An entry's grade, or null if it is no match. Unless `graded`, every full match has the same. */
export function gradeOf({ ranking, graded, floor }, value) {
  const meets = (text) => `words @@ ${value(text, 'tsquery')}`;
  const pointsFor = (tests) =>
    tests
      .map(
        (test) => `(${meets(test.text)})::int * ${value(test.points, 'int')}`,
      )
      .join(' + ');
  const stepIn = ({ tests, top, steps }) =>
    `least(${steps}, (${pointsFor(tests)}) * ${steps} / ${value(Math.max(1, top), 'int')})`;
  const bands = [ranking.full, floor < GRADES.lowestFull && ranking.partial]
    .filter((band) => band && band.condition)
    .map(
      (band) =>
        `WHEN ${meets(band.condition.write(''))} THEN ${band.lowest} + ${graded && band.tests.length > 0 ? stepIn(band) : 0}`,
    );
  return `CASE ${bands.join(' ')} END`;
}
