import { publicPoint, travel } from '@nearlend/rules/geography';
import fc from 'fast-check';
import mapValues from 'lodash/mapValues.js';
import sumBy from 'lodash/sumBy.js';
import { withQuery } from '../../testing/api-client.js';
import { publish } from '../../testing/factories.js';
import { rowsOf } from '../src/feed/find-nearest.js';
import { viewOf } from '../src/feed/map-view.js';
import { countCells, countEntries } from '../src/feed/map.queries.js';
import { filtersOf } from '../src/feed/search-filters.js';
import { regionsWithin } from '../src/search/regions.js';
import { CENTRES, searches, SEED } from './support/feed-generators.js';
import { stockFeed } from './support/stock-feed.js';
import { refused } from './support/test-server.js';

let server, lender, items, blockedDates;
beforeAll(async () => {
  ({ server, lender, items, blockedDates } = await stockFeed());
});

const wrapped = (lng) => ((lng + 540) % 360) - 180;

function boxAround({ lat, lng }, km) {
  const degrees = km / 111.2;
  const [south, north] = [
    Math.max(-90, lat - degrees),
    Math.min(90, lat + degrees),
  ];
  const nearEquator = Math.min(Math.abs(south), Math.abs(north));
  const across = degrees / Math.cos((nearEquator * Math.PI) / 180);
  return across >= 180
    ? { south, north, west: -180, east: 180 }
    : {
        south,
        north,
        west: wrapped(lng - across),
        east: wrapped(lng + across),
      };
}

const isIn = ({ south, west, north, east }, { lat, lng }) =>
  lat >= south &&
  lat < north &&
  (west < east ? lng >= west && lng < east : lng >= west || lng < east);

test('a map counts just the full matches that search finds within its bounds, in under 10 KB', async () => {
  const pointOf = new Map(items.map((item) => [item.id, publicPoint(item)]));
  const seen = { clusters: 0, spots: 0, items: 0 };
  await fc.assert(
    fc.asyncProperty(
      searches,
      fc.constantFrom(0.1, 0.6, 4, 12, 28),
      fc.boolean(),
      async (
        { origin, free, radius, limit, category, ...others },
        km,
        isPlain,
      ) => {
        const filters = {
          category,
          ...(!isPlain && { ...others, ...(free && blockedDates) }),
        };
        const map = await lender.get('/api/map', {
          ...boxAround(origin, km),
          ...filters,
        });
        const cards = await lender.getAll('/api/items', {
          ...origin,
          ...filters,
          radius: 50,
          limit: 50,
        });
        const inside = cards.filter(({ id }) =>
          isIn(map.bounds, pointOf.get(id)),
        );

        expect([map.count, sumBy(map.pins, 'count')]).toEqual([
          inside.length,
          inside.length,
        ]);
        expect(JSON.stringify(map).length).toBeLessThan(10_000);
        for (const { lat, lng, count, price } of map.pins.filter(
          (pin) => pin.price,
        )) {
          const there = inside.filter(
            ({ id }) =>
              pointOf.get(id).lat === lat && pointOf.get(id).lng === lng,
          );
          expect([count, price]).toEqual([
            there.length,
            Math.min(...there.map((card) => card.price)),
          ]);
          seen.spots += 1;
        }
        seen.clusters += map.pins.filter((pin) => !pin.price).length;
        seen.items += map.count;

        const counted = await lender.get('/api/match-count', {
          ...origin,
          ...filters,
          radius: 50,
        });
        expect(counted).toEqual({
          count: Math.min(100, cards.length),
          hasMore: cards.length > 100,
        });
      },
    ),
    { seed: SEED, numRuns: 50 },
  );
  expect(Math.min(...Object.values(seen))).toBeGreaterThan(50);
});

test.each(CENTRES)(
  'each way of counting around %j leaves out what dates or a block rule out',
  async (centre) => {
    const { database, clock } = server;
    const view = viewOf(boxAround(centre, 28));
    const { origin, reach } = view;
    const inside = items.filter((item) => isIn(view.bounds, publicPoint(item)));
    const hiddenId = items[0].ownerId;
    const dates = mapValues(blockedDates, (at) => new Date(at));
    for (const [query, hiddenIds] of [
      [dates, []],
      [{}, [hiddenId]],
      [dates, [hiddenId]],
    ]) {
      const search = {
        ...(await filtersOf(database, { hiddenIds }, query, clock.now())),
        origin,
        reach,
        regions: regionsWithin(origin, reach),
      };
      const counts = [];
      for (const way of [
        countCells(view, search),
        countEntries(view, search, true),
        countEntries(view, search, false),
      ])
        counts.push(sumBy(await rowsOf(database, way), 'count'));
      const shown = inside.filter(
        ({ blocked, ownerId }) =>
          !(query.start && blocked) && !hiddenIds.includes(ownerId),
      );
      expect(counts).toEqual(Array(3).fill(shown.length));
    }
    expect(inside.filter(({ blocked }) => blocked).length).toBeGreaterThan(0);
  },
);

test('no box at any zoom tells two pins of one grid square apart', async () => {
  const centre = publicPoint({ lat: -33, lng: 150 });
  const pins = [0, 2].map((bearing) => travel(centre, 0.1, bearing));
  const { id } = await publish(lender, pins[0]);
  const boxes = fc.sample(
    fc.tuple(
      fc.constantFrom(...pins, centre),
      fc.constantFrom(0, 0.001, 0.02, 0.3, 5, 100),
      fc.constantFrom({}, { q: 'drill' }, { maxPrice: 5000 }),
    ),
    { seed: SEED, numRuns: 40 },
  );
  const answers = [];
  for (const pin of pins) {
    await lender.patch(`/api/items/${id}`, pin);
    const maps = [];
    for (const [at, km, filters] of boxes)
      maps.push(
        await lender.get('/api/map', { ...boxAround(at, km), ...filters }),
      );
    answers.push(maps);
  }
  expect(answers[0]).toEqual(answers[1]);
  const shown = answers[0].flatMap((map) => map.pins);
  expect(new Set(shown.map((pin) => JSON.stringify(pin)))).toEqual(
    new Set([
      JSON.stringify({ ...centre, count: 1, price: 2000, priceUnit: 'day' }),
    ]),
  );
});

test('the counted cells follow each change to an item', async () => {
  const place = travel(CENTRES[0], 70, 1);
  const mapOf = (filters) =>
    lender.get('/api/map', { ...boxAround(CENTRES[0], 110), ...filters });
  const before = (await mapOf()).count;
  const { id } = await publish(lender, place);
  for (const [changes, added, parties] of [
    [{ category: 'party', price: 700, priceUnit: 'month' }, 1, 1],
    [{ status: 'paused' }, 0, 0],
    [{ status: 'active' }, 1, 1],
    [{ lat: 0, lng: 90 }, 0, 0],
  ]) {
    await lender.patch(`/api/items/${id}`, changes);
    expect([
      (await mapOf()).count,
      (await mapOf({ category: 'party' })).count,
    ]).toEqual([before + added, parties]);
  }
});

test.each([
  [{ south: 0, north: 3, west: 0, east: 1 }],
  [{ south: 0, north: 1, west: 1, east: 0 }],
  [{ south: 1, north: 0, west: 0, east: 1 }],
])('the box %j is refused', async (box) => {
  expect(await lender.send('GET', withQuery('/api/map', box))).toMatchObject(
    refused(400, 'invalid_input'),
  );
});
