import { DAY } from '@nearlend/rules/time';
import fc from 'fast-check';
import { withQuery } from '../../testing/api-client.js';
import {
  LONDON,
  newLender,
  newMember,
  period,
  publish,
  request,
} from '../../testing/factories.js';
import { refused, startServer, times } from './support/test-server.js';

const TITLES = [
  'Échelle télescopique',
  'Cordless drill',
  'HD projector',
  'Kid’s bike',
  'Acme ZQ-771',
  '博世电钻套装',
  'Pressure washer',
  'Chef knife',
  'Spare batteries',
  'Große Leiter',
  'E-scooter',
  'Zoom lens',
  'Дрель ударная',
  'เครื่องซักผ้า',
  '전기드릴',
  'キャンプテント',
  'Canoe 🛶',
  'Garden hose',
];

let server, lender, viewer;
beforeAll(async () => {
  server = await startServer();
  [lender, viewer] = await Promise.all([newLender(server), newMember(server)]);
  for (const title of TITLES)
    await publish(lender, { title, category: 'other' });
  await publish(lender, {
    title: 'Gazebo',
    description: 'Keeps the rain off',
    category: 'party',
  });
});

const search = (query) => viewer.get('/api/items', { ...LONDON, ...query });
const titles = async (query) =>
  (await search(query)).items.map(({ title }) => title);

test.each([
  ['echelle', 'Échelle télescopique'],
  ['DRILLS', 'Cordless drill'],
  ['dril', 'Cordless drill'],
  ["kid's bike", 'Kid’s bike'],
  ['kids bike', 'Kid’s bike'],
  ['ZQ-771', 'Acme ZQ-771'],
  ['zq771', 'Acme ZQ-771'],
  ['zq 771', 'Acme ZQ-771'],
  ['电钻', '博世电钻套装'],
  ['装', '博世电钻套装'],
  ['washer pressure', 'Pressure washer'],
  ['knives', 'Chef knife'],
  ['battery', 'Spare batteries'],
  ['grosse', 'Große Leiter'],
  ['escooter', 'E-scooter'],
  ['scooter', 'E-scooter'],
  ['lenses', 'Zoom lens'],
  ['ДРЕЛЬ', 'Дрель ударная'],
  ['ซักผ้า', 'เครื่องซักผ้า'],
  ['드릴', '전기드릴'],
  ['ﾃﾝﾄ', 'キャンプテント'],
  ['🛶', 'Canoe 🛶'],
  ['hoses', 'Garden hose'],
  ['rain', 'Gazebo'],
  ['party gazebo', 'Gazebo'],
  ['(drill!)', 'Cordless drill'],
])('%s finds %s', async (q, title) => {
  expect(await search({ q })).toMatchObject({
    items: [{ title }],
    correctedQuery: null,
  });
});

test.each([
  ['projecter', 'projector', 'HD projector'],
  ['cordless dirll', 'cordless drill', 'Cordless drill'],
  ['presure', 'pressure', 'Pressure washer'],
])('%s is corrected to %s, and says so', async (q, correctedQuery, title) => {
  expect(await search({ q })).toMatchObject({
    items: [{ title }],
    correctedQuery,
  });
});

test.each([
  '%',
  '_',
  'q & (j',
  '\\',
  '"',
  "'",
  ':*',
  "x' OR 1=1 --",
  'drill gazebo',
])('%s is no error and no wildcard', async (q) => {
  expect(await titles({ q })).toEqual([]);
});

test('a real word with no match nearby is not corrected into another', async () => {
  await publish(lender, { title: 'Grill', lat: 10, lng: 10 });
  expect(await titles({ q: 'grill' })).toEqual([]);
});

test('a corrected search keeps its correction on later pages', async () => {
  const place = { lat: 20, lng: 20 };
  await times(5, () => publish(lender, { title: 'Trombone', ...place }));
  expect(
    await viewer.getAll('/api/items', { ...place, q: 'trombome', limit: 2 }),
  ).toHaveLength(5);
});

test('an edited title is found by its new words only', async () => {
  const item = await publish(lender, { title: 'Accordion' });
  await lender.patch(`/api/items/${item.id}`, { title: 'Bassoon' });
  expect([
    await titles({ q: 'accordion' }),
    await titles({ q: 'bassoon' }),
  ]).toEqual([[], ['Bassoon']]);
});

test('zero is a coordinate, and the antimeridian is no edge', async () => {
  await publish(lender, { title: 'Meridian', lat: 51.48, lng: 0 });
  await publish(lender, { title: 'Taveuni', lat: -16.8, lng: -179.99 });
  expect(await titles({ lat: 51.48, lng: 0, radius: 1 })).toEqual(['Meridian']);
  const { items } = await search({ lat: -16.8, lng: 179.99 });
  expect(items).toMatchObject([
    { title: 'Taveuni', distanceKm: expect.closeTo(2.1, 0) },
  ]);
});

test('a cursor keeps its origin when the device moves', async () => {
  const { nextCursor: cursor } = await search({ limit: 2 });
  expect(await search({ cursor, lat: 0, lng: 0 })).toEqual(
    await search({ cursor }),
  );
});

test('a member’s own items are marked', async () => {
  expect((await lender.get('/api/items', LONDON)).items[0].mine).toBe(true);
  expect((await search()).items[0].mine).toBe(false);
});

test('"free on" honours blocked days and bookings, until a request lapses', async () => {
  const place = { lat: 30, lng: 30 };
  const taken = period(server, 2 * DAY, 3 * DAY);
  await publish(lender, {
    title: 'Blocked',
    blockedPeriods: [taken],
    ...place,
  });
  await request(
    viewer,
    await publish(lender, { title: 'Requested', ...place }),
  );
  const freeOn = async (dates) => (await titles({ ...place, ...dates })).sort();

  expect(await freeOn(period(server, 4 * DAY, 3 * DAY))).toEqual([]);
  expect(await freeOn(period(server, 5 * DAY, DAY))).toEqual([
    'Blocked',
    'Requested',
  ]);
  server.clock.advance(DAY);
  expect(await freeOn(taken)).toEqual(['Requested']);
});

test.each([
  { cursor: 'nonsense' },
  { cursor: Buffer.from('[1,2,3,"x",null]').toString('base64url') },
  { lat: 90.1 },
  { lng: 'east' },
  { lat: '' },
  { lat: null },
  { lat: null, lng: null },
  { radius: 0 },
  { radius: 50.1 },
  { limit: 0 },
  { limit: 51 },
  { category: 'pets' },
  { maxPrice: -1 },
  { sort: 'cheapest' },
  { q: 'x'.repeat(101) },
  { q: 'a\0' },
  { start: '2030-01-01T00:00:00Z' },
  { start: '2030-01-02T00:00:00Z', end: '2030-01-01T00:00:00Z' },
  { start: '2030-02-30T00:00:00Z', end: '2030-04-01T00:00:00Z' },
])('%j is a 400', async (query) => {
  expect(
    await viewer.send('GET', withQuery('/api/items', { ...LONDON, ...query })),
  ).toMatchObject(refused(400));
});

test('the widest radius, page and search are accepted', async () => {
  expect(
    (await search({ radius: 50, limit: 50, q: 'c '.repeat(50) })).items.length,
  ).toBeGreaterThan(0);
});

test('any text can be listed, and is then found by its title', async () => {
  const pieces = [
    ...['drill', 'a', 'for', 'mk', 'iv', '6', 'ft', '½', 'x', 'constructor'],
    ...['ﷺ', '电钻', 'ก', '𐐷𐐷𐐷', '🛶', 'İ', 'ß', 'trampolene', 'set'],
    ...[...' ,-./\'"&+\\:*!^#=~()'],
  ];
  const texts = fc.array(fc.constantFrom(...pieces), { maxLength: 7 });
  let lng = 0;
  await fc.assert(
    fc.asyncProperty(texts, fc.constantFrom('', ' '), async (parts, gap) => {
      const title = `Oboe ${parts.join(gap)}`;
      const query = { lat: -30, lng: (lng += 1), q: title };
      const description = [...`${parts.join('-')}-ᚠ-`.repeat(700)]
        .slice(0, 2000)
        .join('');
      const { id } = await publish(lender, {
        title,
        description,
        lat: -30,
        lng,
      });
      for (const sort of ['best', 'nearest'])
        expect(await search({ ...query, sort })).toMatchObject({
          items: [{ id, match: 'full' }],
        });
      const suggested = async (q) =>
        (await viewer.get('/api/search-suggestions', { ...query, q }))
          .suggestions;
      expect(await suggested(title)).not.toContain(title.trim().toLowerCase());
      expect(await suggested('obo')).not.toEqual([]);
    }),
    { seed: 20270107, numRuns: 40 },
  );
});
