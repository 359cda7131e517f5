/*
 * Both statements give a view's bins: the `count` of items, the sums of how far `north` and
 * `east` of its corner they are, and the lowest `offer` of price and unit if all share one point.
 */
import { ItemStatus } from '@nearlend/rules/vocabulary';
import mapValues from 'lodash/mapValues.js';
import { mayBeUnavailableSql } from '../availability/availability.queries.js';
import { ANY_CATEGORY, MICRODEGREES, UNITS } from '../search/map-cells.js';
import {
  all,
  cubeAround,
  gradeOf,
  itemFilters,
  kindFilters,
  matchingKind,
  matchingWords,
  statement,
} from './feed.queries.js';
import { AROUND } from './map-view.js';

/** The first and last column of the view on each side of the antimeridian. */
function columnRanges({ west, width, size }) {
  const [first, last, columns] = [
    west / size,
    (west + width) / size - 1,
    AROUND / size,
  ];
  return last < columns
    ? [[first], [last]]
    : [
        [first, 0],
        [columns - 1, last - columns],
      ];
}

const NORTH = `round((degrees(atan2(z, sqrt(x * x + y * y))) + 90) * ${MICRODEGREES})::int`;
const EAST = `round((degrees(atan2(y, x)) + 180) * ${MICRODEGREES})::int`;
const UNIT = `array_position('{${UNITS}}', price_unit)`;

/** Ids that include every item, anywhere, which the search's dates or the member's blocks rule out. Empty if it has neither. */
const suspectsOf = ({ start, end, now, hiddenIds = [] }, value) =>
  [
    start &&
      mayBeUnavailableSql(
        mapValues({ start, end, now }, (at) => value(at, 'timestamptz')),
      ),
    hiddenIds.length > 0 &&
      `SELECT id FROM items WHERE owner_id = ANY (${value(hiddenIds, 'uuid[]')}::uuid[]) AND status <> '${ItemStatus.DELETED}'`,
  ]
    .filter(Boolean)
    .join(' UNION ALL ');

/** Stops counting at `most`. */
export const countSuspects = (search, most) =>
  statement(
    (value) =>
      `SELECT count(*)::int AS count FROM (${suspectsOf(search, value)} LIMIT ${value(most, 'int')}) suspects`,
  );

/** From the counts, which know the category, less the items that dates or blocks rule out. */
export const countCells = (view, search) =>
  statement((value) => {
    const [size, south, west, height, binHeight, binWidth] = [
      'size',
      'south',
      'west',
      'height',
      'binHeight',
      'binWidth',
    ].map((name) => value(view[name], 'int'));
    const [firsts, lasts] = columnRanges(view).map((list) =>
      value(list, 'int[]'),
    );
    const counted = `
      SELECT cell.* FROM generate_series(${south} / ${size}, (${south} + ${height}) / ${size} - 1) wanted_row,
        unnest(${firsts}, ${lasts}) AS wanted(first, last), LATERAL (
          SELECT cell_row, cell_column, count, price_sum, unit_sum, north_sum, east_sum FROM map_cells
          WHERE size = ${size} AND category = ${value(search.category ?? ANY_CATEGORY, 'text')} AND cell_row = wanted_row
            AND cell_column BETWEEN first AND last AND count > 0 OFFSET 0) cell`;
    const suspects = suspectsOf(search, value);
    const lessRuledOut = () => `
      SELECT cell_column, sum(count)::int AS count, sum(price_sum) AS price_sum, sum(unit_sum) AS unit_sum,
        sum(north_sum)::bigint AS north_sum, sum(east_sum)::bigint AS east_sum
      FROM (${counted} UNION ALL
        SELECT north / ${size}, east / ${size}, -1, -price, -unit, -north, -east FROM (
          SELECT found.* FROM (SELECT DISTINCT id FROM (${suspects}) listed(id)) suspect, LATERAL (
            SELECT item_id, price, ${UNIT} AS unit, ${NORTH} AS north, ${EAST} AS east FROM feed_entries
            WHERE item_id = suspect.id AND ${all(kindFilters(search, value))} OFFSET 0) found
          WHERE north - ${south} BETWEEN 0 AND ${height} - 1 AND (east - ${west} + ${AROUND}) % ${AROUND} < ${value(view.width, 'int')} OFFSET 0
        ) entry WHERE NOT (${all(itemFilters(search, value))})
      ) parts GROUP BY cell_row, cell_column HAVING sum(count) > 0`;
    return `
      SELECT sum(count)::int AS count, sum(north)::float8 AS north, sum(east)::float8 AS east,
        CASE sum(count) WHEN 1 THEN ARRAY[sum(price_sum), sum(unit_sum)]::int[] END AS offer
      FROM (
        SELECT count, price_sum, unit_sum, north_sum - count::bigint * ${south} AS north,
          east_sum - count::bigint * (${west} - CASE WHEN cell_column < ${west} / ${size} THEN ${AROUND} ELSE 0 END) AS east
        FROM (${suspects ? lessRuledOut() : counted}) cells) cell
      GROUP BY north / count / ${binHeight}, east / count / ${binWidth}`;
  });

const inSpotsAround = (search, value) => `
  SELECT found.*, ${search.words ? gradeOf(search.words, value) : 0} AS grade
  FROM (SELECT id, point FROM feed_spots WHERE point <@ ${value(cubeAround(search), 'cube')} OFFSET 0) spot, LATERAL (
    SELECT item_id, point -> 1 AS x, point -> 2 AS y, point -> 3 AS z, price, price_unit ${search.words ? ', words' : ''}
    FROM feed_entries WHERE spot_id = spot.id AND ${all(kindFilters(search, value))} OFFSET 0) found`;

const inRegionsAround = (search, value) =>
  (search.words ? matchingWords : matchingKind)(search, value);

/** From the entries that match, which are found `bySpot` or else by region. */
export const countEntries = (view, search, bySpot) =>
  statement((value) => {
    const [south, west, height, width, binHeight, binWidth] = [
      'south',
      'west',
      'height',
      'width',
      'binHeight',
      'binWidth',
    ].map((name) => value(view[name], 'int'));
    // Among many entries, listing the suspects is quicker than testing each. From an array, they are hashed however many they are.
    const suspects = !bySpot && !search.words && suspectsOf(search, value);
    const isShown = `${suspects ? `item_id NOT IN (SELECT unnest(ARRAY(${suspects}))) OR` : ''} ${all(itemFilters(search, value))}`;
    // CASE makes the cheap test come first.
    return `
      SELECT count(*)::int AS count, sum(north)::float8 AS north, sum(east)::float8 AS east,
        CASE WHEN min(north) = max(north) AND min(east) = max(east)
          THEN min(ARRAY[price, ${UNIT}]) END AS offer
      FROM (
        SELECT item_id, price, price_unit,
          ${NORTH} - ${south} AS north,
          (${EAST} - ${west} + ${AROUND}) % ${AROUND} AS east
        FROM (${(bySpot ? inSpotsAround : inRegionsAround)(search, value)}) matches WHERE grade IS NOT NULL OFFSET 0
      ) entry WHERE CASE WHEN north >= 0 AND north < ${height} AND east < ${width} THEN ${isShown} END
      GROUP BY north / ${binHeight}, east / ${binWidth}`;
  });

// Ids are random, so the first of them are a fair sample, and the index has them in order.
export const sampleListedPins = (database) =>
  database.all(`
    SELECT lat, lng FROM items
    WHERE id = ANY (ARRAY(SELECT item_id FROM feed_entries ORDER BY item_id LIMIT 100))
    ORDER BY id`);
