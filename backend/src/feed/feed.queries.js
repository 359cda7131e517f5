/*
 * The two statements behind the feed. Both give cards in (grade, distance, id) order,
 * where distance is the straight line in metres to an item's public point.
 *
 * Values are read through `(SELECT $n)`. That hides them from the planner, so
 * that it keeps one plan for each statement.
 */
import { Category } from '@nearlend/rules/vocabulary';
import mapValues from 'lodash/mapValues.js';
import {
  handsOverSql,
  isAwaySql,
  isNotBackSql,
  isTakenSql,
} from '../availability/availability.queries.js';
import { isSavedSql } from '../items/items.queries.js';
import { GRADES } from '../search/ranking.js';

const NIL_ID = '00000000-0000-0000-0000-000000000000';
const START = { distance: 0, id: NIL_ID };

export function statement(write) {
  const values = [];
  const value = (given, type) => `(SELECT $${values.push(given)}::${type})`;
  return { text: write(value), values };
}

export const all = (conditions) =>
  conditions.filter(Boolean).join(' AND ') || 'true';

export const kindFilters = ({ category, maxPrice, priceUnit }, value) => [
  category && `category = ${value(category, 'text')}`,
  maxPrice && `price <= ${value(maxPrice, 'int')}`,
  priceUnit && `price_unit = ${value(priceUnit, 'text')}`,
];

function isFree({ start, end, now, weekdaysByZone }, value) {
  const asked = {
    item: 'entry.item_id',
    ...mapValues({ start, end, now }, (at) => value(at, 'timestamptz')),
  };
  return `NOT ${isTakenSql(asked)} AND NOT ${isNotBackSql(asked)} AND EXISTS (
    SELECT FROM items WHERE id = entry.item_id AND ${handsOverSql('items', value(weekdaysByZone, 'jsonb'))}
      AND NOT ${isAwaySql({ ...asked, owner: 'items.owner_id' })} OFFSET 0)`;
}

const notOwnedByAny = (ownerIds, item, value) =>
  ownerIds?.length > 0 &&
  `NOT EXISTS (SELECT FROM items WHERE id = ${item} AND owner_id = ANY (${value(ownerIds, 'uuid[]')}::uuid[]) OFFSET 0)`;

// OFFSET 0 keeps each of these a lookup for one item, made only until the page is full.
export const itemFilters = (search, value) => [
  search.start && isFree(search, value),
  notOwnedByAny(
    [search.notOwnedBy ?? [], search.hiddenIds ?? []].flat(),
    'entry.item_id',
    value,
  ),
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

const withCards = ({ viewerId }, value, page) => `
  SELECT grade, distance, card.* FROM (${page}) page, LATERAL (
    SELECT id, owner_id AS "ownerId", title, category, price, price_unit AS "priceUnit",
           cover_photo_id AS "coverPhotoId", cover_placeholder AS "coverPlaceholder",
           rating_sum AS "ratingSum", rating_count AS "ratingCount",
           ${viewerId ? isSavedSql('items.id', value(viewerId, 'uuid')) : false} AS saved
    FROM items WHERE id = page.item_id OFFSET 0) card
  ORDER BY grade DESC, distance, id`;

export const cubeAround = ({ origin, reach }) =>
  `(${origin.map((at) => at - reach)}),(${origin.map((at) => at + reach)})`;

/**
 * Walks outward over occupied grid squares. Given `entriesToTest`, it filters and stops after
 * that many, so a page that comes back short is not the last word. With words, it keeps their `top` grade.
 */
export const walkOutward = (search, entriesToTest) =>
  statement((value) => {
    const { origin, reach, after = START, count, words } = search;
    const centre = value(`(${origin})`, 'cube');
    const bounds = value(cubeAround(search), 'cube');
    const from = value(after.distance, 'float8');
    const wanted = value(count, 'int');
    const grade = words ? value(words.top, 'int') : 0;
    const filters = [
      ...kindFilters(search, value),
      words && `${gradeOf(words, value)} = ${grade}`,
      ...itemFilters({ ...search, hiddenIds: null }, value),
    ];
    // Inside the walk's own limits, so that blocked members' items cannot leave a page short.
    const isShown = all([
      notOwnedByAny(search.hiddenIds, 'feed_entries.item_id', value),
    ]);

    // Ordering by distance alone needs no sort, so the walk stops as soon as it has enough.
    // The ties that come with it are then put in order of id. The innermost LIMIT is never
    // reached: it makes the planner favour the index, which starts at once, over a sort.
    return withCards(
      search,
      value,
      `
      SELECT ${grade} AS grade, * FROM (
        SELECT distance, item_id FROM (
          SELECT distance, inside.* FROM (
            SELECT id, point <-> ${centre} AS distance FROM feed_spots WHERE point <@ ${bounds}
            ORDER BY 2 LIMIT (SELECT 1000000)
          ) spot, LATERAL (
            SELECT item_id, category, price, price_unit ${words ? ', words' : ''} FROM feed_entries
            WHERE spot_id = spot.id AND ${isShown}
              AND item_id > CASE distance WHEN ${from} THEN ${value(after.id, 'uuid')} ELSE '${NIL_ID}' END
            ${entriesToTest ? 'OFFSET 0' : `ORDER BY item_id LIMIT ${wanted}`}
          ) inside
          WHERE distance BETWEEN ${from} AND ${value(reach, 'float8')}
          ORDER BY distance FETCH FIRST ${entriesToTest ? value(entriesToTest, 'int') : wanted} ROWS WITH TIES
        ) entry
        WHERE ${all(filters)}
        ORDER BY distance FETCH FIRST ${wanted} ROWS WITH TIES
      ) nearest
      ORDER BY distance, item_id LIMIT ${wanted}`,
    );
  });

export function matchingWords(search, value) {
  const { words, category, regions } = search;
  // An item's category is among its keys, so the word index can narrow by it too.
  const queries = regions.map(
    (region) =>
      words.candidates.write(`${region}_`) +
      (category ? `&'${region}_${category}'` : ''),
  );
  // The other filters stay outside, or the planner might use their index and not the words'.
  return `
    SELECT item_id, x, y, z, price, price_unit, ${gradeOf(words, value)} AS grade
    FROM unnest(${value(queries, 'tsquery[]')}) AS probe(query), LATERAL (
      SELECT item_id, x, y, z, category, price, price_unit, words FROM feed_entries
      WHERE regional_words(region, words) @@ query OFFSET 0
    ) found WHERE ${all(kindFilters(search, value))}`;
}

export function matchingKind(search, value) {
  const { category, regions, words } = search;
  const categories = category ? [category] : Object.values(Category);
  return `
    SELECT item_id, x, y, z, price, price_unit, ${words ? gradeOf(words, value) : 0} AS grade
    FROM unnest(${value(regions, 'int[]')}) AS area(id), unnest(${value(categories, 'text[]')}) AS kind(name), LATERAL (
      SELECT item_id, x, y, z, price, price_unit ${words ? ', words' : ''} FROM feed_entries
      WHERE region = area.id AND category = kind.name
        AND ${all(kindFilters({ ...search, category: null }, value))}
      ORDER BY price LIMIT (SELECT 100000000)
    ) found`;
}

function gathered(matching, search, value) {
  const { origin, reach, after = START, count, words } = search;
  const top = value(words?.top ?? 0, 'int');
  const late = itemFilters(search, value).filter(Boolean);
  const wanted = `LIMIT ${value(count, 'int')}`;
  return withCards(
    search,
    value,
    `
    SELECT * FROM (
      SELECT * FROM (
        SELECT grade, cube(ARRAY[x, y, z]) <-> ${value(`(${origin})`, 'cube')} AS distance, item_id
        FROM (${matching(search, value)}) matches OFFSET 0
      ) measured
      WHERE distance <= ${value(reach, 'float8')}
        AND grade BETWEEN ${value(words?.floor ?? 0, 'int')} AND ${top}
        AND (grade < ${top} OR (distance, item_id) > (${value(after.distance, 'float8')}, ${value(after.id, 'uuid')}))
      ORDER BY grade DESC, distance, item_id ${late.length > 0 ? 'OFFSET 0' : wanted}
    ) entry
    WHERE ${all(late)}
    ORDER BY grade DESC, distance, item_id ${wanted}`,
  );
}

/** Gathers every match in the regions around and sorts them. With words, it keeps the grades from `floor` to `top`. */
export const gatherMatches = (search) =>
  statement((value) =>
    gathered(search.words ? matchingWords : matchingKind, search, value),
  );

/** The same by way of category, price and unit, unless over `most` entries have those: then it gives one row with no id. */
export const gatherIfFew = (search, most) =>
  statement(
    (value) => `
      SELECT page.* FROM (
        SELECT EXISTS (${matchingKind({ ...search, words: null }, value)} OFFSET ${most}) AS are_many OFFSET 0
      ) probe LEFT JOIN LATERAL (
        SELECT * FROM (${gathered(matchingKind, search, value)}) cards WHERE NOT are_many OFFSET 0
      ) page ON true
      WHERE are_many OR id IS NOT NULL
      ORDER BY grade DESC, distance, id`,
  );
