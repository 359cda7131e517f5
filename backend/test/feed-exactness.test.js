import { randomUUID } from 'node:crypto';
import fc from 'fast-check';
import { publish } from '../../testing/factories.js';
import {
  CENTRES,
  searches,
  searchWords,
  SEED,
} from './support/feed-generators.js';
import {
  bruteForce,
  expectInGrades,
  expectNearestFirst,
} from './support/feed-oracle.js';
import { insertListings, stockFeed } from './support/stock-feed.js';
import { times } from './support/test-server.js';

let server, lender, items, blockedDates;

beforeAll(async () => {
  ({ server, lender, items, blockedDates } = await stockFeed());
});

const idsOf = (list) => list.map(({ id }) => id);

test('a whole cursor walk equals brute force', async () => {
  let compared = 0;
  await fc.assert(
    fc.asyncProperty(searches, async ({ origin, free, ...filters }) => {
      const query = { ...origin, ...filters, ...(free && blockedDates) };
      const cards = await lender.getAll('/api/items', query);
      expect(idsOf(cards).sort()).toEqual(
        idsOf(bruteForce(items, query)).sort(),
      );
      expectNearestFirst(items, origin, cards);
      compared += cards.length;
    }),
    { seed: SEED, numRuns: 150, endOnFailure: true },
  );
  expect(compared).toBeGreaterThan(3000);
});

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
        expect(idsOf(cards).sort()).toEqual(
          idsOf(bruteForce(items, query)).sort(),
        );
        expectInGrades(items, query, cards);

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
        const before = bruteForce(items, query);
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
        (words.sort ? expectInGrades : expectNearestFirst)(items, query, cards);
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
  const cards = await lender.getAll('/api/items', query, () =>
    insertListings(server, oboes),
  );
  expect(idsOf(cards)).toEqual(idsOf(wanted));
});
