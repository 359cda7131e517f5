import { randomUUID } from 'node:crypto';
import { distanceKm, publicPoint, travel } from '@nearlend/rules/geography';
import { DAY, MINUTE } from '@nearlend/rules/time';
import fc from 'fast-check';
import { LONDON, newLender, period, publish } from '../../testing/factories.js';
import { insertItems } from '../src/sample/sample-items.js';
import { WordCounts } from '../src/search/known-words.js';
import { Vocabulary } from '../src/search/vocabulary.js';
import { startServer, times } from './support/test-server.js';

const SEED = 20270106;
const CENTRES = [
  LONDON,
  { lat: 90, lng: 0 },
  { lat: -89.95, lng: 40 },
  { lat: -16.8, lng: 180 },
  { lat: 0, lng: 0 },
];
const CROWD = 3500;
const CATEGORIES = ['tools', 'water', 'home'];

const fraction = fc
  .noBias(fc.integer({ min: 0, max: 1_000_000 }))
  .map((value) => value / 1_000_000);
const near = (centre, maxKm) =>
  fc
    .tuple(fraction, fraction)
    .map(([out, around]) =>
      travel(centre, out ** 3 * maxKm, around * 2 * Math.PI),
    );
const maybe = (arbitrary) => fc.option(arbitrary, { nil: undefined, freq: 2 });
const skewed = (weights) =>
  fc.oneof(
    ...Object.entries(weights).map(([value, weight]) => ({
      arbitrary: fc.constant(value),
      weight,
    })),
  );

let server, lender, items, blockedDates;

const insert = (some) =>
  server.database.transaction(
    async (tx) => {
      const counts = new WordCounts();
      const rows = some.map(({ blocked, ...row }) => row);
      await insertItems(tx, rows, server.app.get(Vocabulary), counts);
      await counts.save(tx);
    },
    { timeout: MINUTE },
  );

beforeAll(async () => {
  server = await startServer();
  lender = await newLender(server);
  const owner = await newLender(server);
  const { coverPhotoId } = await server.db.item.findUnique({
    where: { id: (await publish(lender, { lat: 33, lng: 33 })).id },
  });
  const item = (centre) =>
    fc.record({
      point: fc.oneof(
        { arbitrary: near(centre, 60), weight: 5 },
        { arbitrary: fc.constant(centre), weight: 1 },
      ),
      title: skewed({
        'red drill': 40,
        'blue drill': 20,
        'drill bit set': 10,
        'bosch drill': 4,
        'bosch jigsaw': 8,
        'red kayak': 3,
        'blue banjo': 1,
      }),
      description: skewed({
        '': 4,
        'Comes with a kayak': 1,
        'Barely used': 20,
      }),
      category: skewed({ tools: 60, water: 10, home: 1 }),
      priceUnit: skewed({ day: 9, hour: 1 }),
      price: fraction.map((share) => 1 + Math.floor(share * 1000)),
      blocked: fc.boolean(),
    });
  // The first centre has more items than a filtered walk will test, so both statements are used.
  items = CENTRES.flatMap((centre, index) =>
    fc.sample(item(centre), {
      seed: SEED + index,
      numRuns: index === 0 ? CROWD : 600,
    }),
  ).map(({ point, ...fields }, index) => ({
    ...fields,
    ...point,
    id: randomUUID(),
    ownerId: index < CROWD ? owner.id : lender.id,
    meetupPref: '',
    coverPhotoId,
    coverPlaceholder: '',
    status: 'active',
    createdAt: new Date(),
  }));
  blockedDates = period(server, DAY, DAY);
  await insert(items);
  await server.db.blockedPeriod.createMany({
    data: items
      .filter(({ blocked }) => blocked)
      .map(({ id }) => ({ itemId: id, ...blockedDates })),
  });
  await server.database.pool.query('ANALYZE');
});

const kmFrom = (origin, item) => distanceKm(origin, publicPoint(item));

const hasWord =
  ({ title, description }) =>
  (word) =>
    ` ${title} ${description}`.toLowerCase().includes(` ${word}`);

function matchOf(item, { q = '', sort }) {
  const words = q.split(' ');
  if (words.every(hasWord(item))) return 'full';
  // Nearly every item is "barely used", so sharing that says nothing.
  const telling = words.filter(
    (word) => !['blue', 'barely', 'used'].includes(word),
  );
  return sort === 'best' && telling.some(hasWord(item)) ? 'partial' : null;
}

const bruteForce = ({
  radius,
  category,
  q,
  sort,
  maxPrice,
  priceUnit,
  start,
  ...origin
}) =>
  items.filter(
    (item) =>
      item.status === 'active' &&
      (!category || item.category === category) &&
      (!priceUnit || item.priceUnit === priceUnit) &&
      (!maxPrice || item.price <= maxPrice) &&
      (!start || !item.blocked) &&
      matchOf(item, { q, sort }) &&
      kmFrom(origin, item) <= radius,
  );

const searchWords = fc.constantFrom(
  ...['drill', 'kayak', 'banj', 'barely', 'blue drill', 'kayak blue'],
  ...['bosch drill', 'bosch kayak banjo', 'barely used jigsaw', 'drill harp'],
);

const searches = fc.constantFrom(...CENTRES).chain((centre) =>
  fc.record({
    origin: fc.oneof(near(centre, 40), fc.constant(publicPoint(centre))),
    radius: fc.constantFrom(0.7, 5, 25, 50),
    limit: fc.constantFrom(7, 50, 50),
    category: maybe(fc.constantFrom(...CATEGORIES)),
    q: maybe(searchWords),
    maxPrice: maybe(fc.constantFrom(8, 500)),
    priceUnit: maybe(fc.constant('hour')),
    free: fc.boolean(),
  }),
);

const idsOf = (list) => list.map(({ id }) => id);

function expectNearestFirst(origin, cards) {
  const byId = new Map(items.map((item) => [item.id, item]));
  const distances = cards.map(({ id }) => kmFrom(origin, byId.get(id)));
  expect(
    distances.filter((km, index) => km < distances[index - 1] - 1e-9),
  ).toEqual([]);
  expect(
    cards.filter(
      (card, index) => Math.abs(card.distanceKm - distances[index]) > 0.001,
    ),
  ).toEqual([]);
}

test('a whole cursor walk equals brute force', async () => {
  let compared = 0;
  await fc.assert(
    fc.asyncProperty(searches, async ({ origin, free, ...filters }) => {
      const query = { ...origin, ...filters, ...(free && blockedDates) };
      const cards = await lender.getAll('/api/items', query);
      expect(idsOf(cards).sort()).toEqual(idsOf(bruteForce(query)).sort());
      expectNearestFirst(origin, cards);
      compared += cards.length;
    }),
    { seed: SEED, numRuns: 150, endOnFailure: true },
  );
  expect(compared).toBeGreaterThan(3000);
});

/** Items with the same words have the same grade, so they come in one run that is nearest first. */
function expectInGrades(query, cards) {
  const byId = new Map(items.map((item) => [item.id, item]));
  const matches = cards.map(({ id }) => matchOf(byId.get(id), query));
  expect(cards.map(({ match }) => match)).toEqual(matches.toSorted());
  expect(matches).toEqual(matches.toSorted());

  let run = 0;
  const runs = new Map();
  for (const [index, { id, distanceKm: km }] of cards.entries()) {
    if (km < cards[index - 1]?.distanceKm) run += 1;
    const words = `${byId.get(id).title}: ${byId.get(id).description}`;
    runs.set(words, (runs.get(words) ?? new Set()).add(run));
  }
  expect([...runs].filter(([, { size }]) => size > 1)).toEqual([]);
}

test('a whole walk of the best matches equals brute force, whatever the page size', async () => {
  let partials = 0;
  await fc.assert(
    fc.asyncProperty(
      searches,
      searchWords,
      async ({ origin, free, ...filters }, q) => {
        const query = {
          ...origin,
          ...filters,
          ...(free && blockedDates),
          q,
          sort: 'best',
        };
        const cards = await lender.getAll('/api/items', {
          ...query,
          limit: 50,
        });
        expect(idsOf(cards).sort()).toEqual(idsOf(bruteForce(query)).sort());
        expectInGrades(query, cards);

        const first = await lender.get('/api/items', { ...query, limit: 2 });
        const cursor = first.nextCursor;
        const second =
          cursor &&
          (await lender.get('/api/items', { ...query, limit: 5, cursor }));
        expect([...first.items, ...(second?.items ?? [])]).toEqual(
          cards.slice(0, 7),
        );
        partials += cards.filter(({ match }) => match === 'partial').length;
      },
    ),
    { seed: SEED, numRuns: 100, endOnFailure: true },
  );
  expect(partials).toBeGreaterThan(1000);
});

test('with writes between pages, every untouched item comes exactly once', async () => {
  await fc.assert(
    fc.asyncProperty(
      fc.constantFrom(...CENTRES.slice(1)),
      fc.constantFrom(
        {},
        { q: 'drill' },
        { q: 'bosch kayak drill', sort: 'best' },
      ),
      fc.infiniteStream(fc.nat()),
      async (centre, words, picks) => {
        const query = { ...centre, ...words, radius: 25, limit: 50 };
        const before = bruteForce(query);
        const cards = await lender.getAll('/api/items', query, async () => {
          const paused = before[picks.next().value % before.length];
          paused.status = (
            await lender.patch(`/api/items/${paused.id}`, { status: 'paused' })
          ).status;
          items.push(
            await publish(lender, {
              title: 'bosch drill',
              lat: paused.lat,
              lng: paused.lng,
            }),
          );
        });
        expect(new Set(idsOf(cards)).size).toBe(cards.length);
        expect(idsOf(cards)).toEqual(
          expect.arrayContaining(
            idsOf(before.filter(({ status }) => status === 'active')),
          ),
        );
        (words.sort ? expectInGrades : expectNearestFirst)(query, cards);
      },
    ),
    { seed: SEED, numRuns: 9, endOnFailure: true },
  );
});

test('45 items on one pin each come once while others come and go', async () => {
  const pin = { lat: -33.86, lng: 151.2 };
  const originals = idsOf(await times(45, () => publish(lender, pin)));
  let extra = await publish(lender, pin);
  const cards = await lender.getAll(
    '/api/items',
    { ...pin, limit: 10 },
    async () => {
      await lender.patch(`/api/items/${extra.id}`, { status: 'paused' });
      extra = await publish(lender, pin);
    },
  );
  expect(idsOf(cards).filter((id) => originals.includes(id))).toEqual(
    originals.sort(),
  );
});

test('later pages keep the first one’s grades, though a rare word has become common', async () => {
  const pin = { lat: 35.68, lng: 139.69 };
  const query = { ...pin, q: 'oboe drill', sort: 'best', limit: 1 };
  const wanted = [
    await publish(lender, { ...pin, title: 'Oboe' }),
    await publish(lender, { ...pin, title: 'Drill' }),
  ];
  const oboes = items.slice(0, 3000).map((item) => ({
    ...item,
    id: randomUUID(),
    title: 'Oboe',
    lat: -40,
    lng: -120,
  }));
  const cards = await lender.getAll('/api/items', query, () => insert(oboes));
  expect(idsOf(cards)).toEqual(idsOf(wanted));
});
