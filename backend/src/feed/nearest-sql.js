/*
 * The two statements behind the feed. Both give cards in (distance, id) order,
 * where distance is the straight line in metres to an item's public point.
 *
 * Values are read through `(SELECT $n)`. That hides them from the planner, so
 * that it keeps one plan for each statement.
 */
import { BookingStatus, Category } from '@nearlend/rules/vocabulary';
import { regionsWithin } from './regions.js';
import { textQuery } from './words.js';

const NIL_ID = '00000000-0000-0000-0000-000000000000';

const START = { distance: 0, id: NIL_ID };

function statement(write) {
  const values = [];
  const value = (given, type) => `(SELECT $${values.push(given)}::${type})`;
  return { text: write(value), values };
}

function kindFilters({ category, maxPrice, priceUnit }, value) {
  return [
    category && `category = ${value(category, 'text')}`,
    maxPrice && `price <= ${value(maxPrice, 'int')}`,
    priceUnit && `price_unit = ${value(priceUnit, 'text')}`,
  ];
}

function freeFilter({ start, end, now }, value) {
  if (!start) return null;
  const during = `item_id = entry.item_id AND start_at < ${value(end, 'timestamptz')} AND end_at > ${value(start, 'timestamptz')}`;
  const lapsed = `status = '${BookingStatus.REQUESTED}' AND deadline_at <= ${value(now, 'timestamptz')}`;
  // OFFSET 0 keeps each test a lookup for one item, made only until the page is full.
  return `NOT EXISTS (SELECT FROM blocked_periods WHERE ${during} OFFSET 0)
      AND NOT EXISTS (SELECT FROM bookings WHERE ${during} AND holding AND (${lapsed}) IS NOT TRUE OFFSET 0)`;
}

const all = (conditions) => conditions.filter(Boolean).join(' AND ') || 'true';

const withCards = (page) => `
  SELECT distance, card.* FROM (${page}) page, LATERAL (
    SELECT id, owner_id AS "ownerId", title, category, price, price_unit AS "priceUnit",
           cover_photo_id AS "coverPhotoId", cover_placeholder AS "coverPlaceholder",
           rating_sum AS "ratingSum", rating_count AS "ratingCount"
    FROM items WHERE id = page.item_id OFFSET 0) card
  ORDER BY distance, id`;

export const isFiltered = ({ category, maxPrice, priceUnit, terms, start }) =>
  Boolean(category || maxPrice || priceUnit || terms || start);

/**
 * Walks outward over occupied grid squares. With filters it stops after `entriesToTest`,
 * so a page that comes back short is not the last word.
 */
export const walkOutward = (search, entriesToTest) =>
  statement((value) => {
    const { origin, reach, after = START, count, terms } = search;
    const centre = value(`(${origin})`, 'cube');
    const bounds = value(
      `(${origin.map((at) => at - reach)}),(${origin.map((at) => at + reach)})`,
      'cube',
    );
    const from = value(after.distance, 'float8');
    const wanted = value(count, 'int');
    const filtered = isFiltered(search);
    const budget = filtered ? value(entriesToTest, 'int') : wanted;
    const filters = [
      ...kindFilters(search, value),
      terms && `words @@ ${value(textQuery(terms), 'tsquery')}`,
      freeFilter(search, value),
    ];
    // Ordering by distance alone needs no sort, so the walk stops as soon as it has enough.
    // The ties that come with it are then put in order of id. The innermost LIMIT is never
    // reached: it makes the planner favour the index, which starts at once, over a sort.
    return withCards(`
      SELECT * FROM (
       SELECT distance, item_id FROM (
        SELECT distance, inside.*
        FROM (
          SELECT id, point <-> ${centre} AS distance FROM feed_spots
          WHERE point <@ ${bounds} ORDER BY 2 LIMIT (SELECT 1000000)
        ) spot, LATERAL (
          SELECT item_id, category, price, price_unit ${terms ? ', words' : ''} FROM feed_entries
          WHERE spot_id = spot.id
            AND item_id > CASE distance WHEN ${from} THEN ${value(after.id, 'uuid')} ELSE '${NIL_ID}' END
          ${filtered ? 'OFFSET 0' : `ORDER BY item_id LIMIT ${wanted}`}
        ) inside
        WHERE distance BETWEEN ${from} AND ${value(reach, 'float8')}
        ORDER BY distance FETCH FIRST ${budget} ROWS WITH TIES
       ) entry
       WHERE ${all(filters)}
       ORDER BY distance FETCH FIRST ${wanted} ROWS WITH TIES
      ) nearest
      ORDER BY distance, item_id LIMIT ${wanted}`);
  });

const CANDIDATE = 'item_id, x, y, z, category, price, price_unit';

function matchingWords(search, regions, value) {
  const { terms, category } = search;
  // An item's category is among its words, so the word index can narrow by it too.
  const queries = regions.map(
    (region) =>
      textQuery(terms, `${region}_`) +
      (category ? `&'${region}_${category}'` : ''),
  );
  // The other filters stay outside, or the planner might use their index and not the words'.
  return `
    SELECT found.* FROM unnest(${value(queries, 'tsquery[]')}) AS probe(query), LATERAL (
      SELECT ${CANDIDATE} FROM feed_entries WHERE regional_words(region, words) @@ query OFFSET 0
    ) found
    WHERE ${all(kindFilters(search, value))}`;
}

function matchingKind(search, regions, value) {
  const categories = search.category
    ? [search.category]
    : Object.values(Category);
  return `
    SELECT found.* FROM unnest(${value(regions, 'int[]')}) AS area(id),
      unnest(${value(categories, 'text[]')}) AS kind(name), LATERAL (
      SELECT ${CANDIDATE} FROM feed_entries
      WHERE region = area.id AND category = kind.name AND ${all(kindFilters(search, value))} OFFSET 0
    ) found`;
}

/** Gathers every match in the regions around, by word or by kind, and sorts them. */
export const gatherMatches = (search) =>
  statement((value) => {
    const { origin, reach, after = START, count, terms } = search;
    const matching = terms ? matchingWords : matchingKind;
    return withCards(`
      SELECT distance, item_id FROM (
        SELECT * FROM (
          SELECT cube(ARRAY[x, y, z]) <-> ${value(`(${origin})`, 'cube')} AS distance, item_id
          FROM (${matching(search, regionsWithin(origin, reach), value)}) matches OFFSET 0
        ) measured
        WHERE distance <= ${value(reach, 'float8')}
          AND (distance, item_id) > (${value(after.distance, 'float8')}, ${value(after.id, 'uuid')})
        ORDER BY distance, item_id
      ) entry
      WHERE ${all([freeFilter(search, value)])}
      ORDER BY distance, item_id LIMIT ${value(count, 'int')}`);
  });
