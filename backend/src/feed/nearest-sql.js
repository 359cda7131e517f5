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
    const {
      origin,
      reach,
      after = { distance: 0, id: NIL_ID },
      count,
      terms,
    } = search;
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
    // The ties that come with it are then put in order of id.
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

/** Gathers every match in the regions around, by word or by kind, and sorts them. */
export const gatherMatches = (search) =>
  statement((value) => {
    const {
      origin,
      reach,
      after = { distance: 0, id: NIL_ID },
      count,
      terms,
      category,
    } = search;
    const regions = regionsWithin(origin, reach);
    // With words, these are tested afterwards, or the planner might use their index and not the words'.
    const ofKind = all(kindFilters(search, value));
    // An item's category is among its words, so the word index can narrow by it too.
    const inRegion = (region) =>
      textQuery(terms, `${region}_`) +
      (category ? `&'${region}_${category}'` : '');
    const [probes, match] = terms
      ? [
          `unnest(${value(
            regions.map(inRegion),
            'tsquery[]',
          )}) AS probe(query)`,
          'regional_words(region, words) @@ query',
        ]
      : [
          `unnest(${value(regions, 'int[]')}) AS area(id), unnest(${value(category ? [category] : Object.values(Category), 'text[]')}) AS kind(name)`,
          'region = area.id AND category = kind.name',
        ];
    return withCards(`
      SELECT distance, item_id FROM (
        SELECT distance, item_id
        FROM ${probes}, LATERAL (
          SELECT item_id, category, price, price_unit,
                 cube(ARRAY[x, y, z]) <-> ${value(`(${origin})`, 'cube')} AS distance
          FROM feed_entries WHERE ${match} AND ${terms ? 'true' : ofKind} OFFSET 0
        ) matching
        WHERE ${terms ? ofKind : 'true'} AND distance <= ${value(reach, 'float8')}
          AND (distance, item_id) > (${value(after.distance, 'float8')}, ${value(after.id, 'uuid')})
        ORDER BY distance, item_id
      ) entry
      WHERE ${all([freeFilter(search, value)])}
      ORDER BY distance, item_id LIMIT ${value(count, 'int')}`);
  });
