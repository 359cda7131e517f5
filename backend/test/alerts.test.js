import { travel } from '@nearlend/rules/geography';
import { LIMITS } from '@nearlend/rules/limits';
import { HOUR } from '@nearlend/rules/time';
import fc from 'fast-check';
import { newLender, newMember, publish } from '../../testing/factories.js';
import { AlertsService } from '../src/alerts/alerts.service.js';
import {
  refused,
  startServer,
  statusesOf,
  times,
} from './support/test-server.js';

let server, lender, member, place;
let places = 0;
beforeAll(async () => {
  server = await startServer();
});
beforeEach(async () => {
  places += 1;
  place = { lat: 2 * places, lng: 10 };
  [lender, member] = [await newLender(server), await newMember(server)];
});

const keep = (who, search) =>
  who.post('/api/me/alerts', { ...place, ...search });
const list = (title, fields) => publish(lender, { ...place, title, ...fields });
async function newsOf(who) {
  await server.runTimers();
  return (await who.getAll('/api/notices')).filter(({ itemId }) => itemId);
}

test('a member is told of just the new items that their search then finds as full matches', async () => {
  const texts = [
    ...[
      undefined,
      'drill',
      'dri',
      'hammer drill',
      'jet wash',
      'presure washer',
      'chain saw',
      'ladder',
    ],
    ...[
      '6 foot ladder',
      'need a tent for 2 days',
      'tool for sanding',
      'zorblatt',
      'zorblat',
      'échelle',
      '电钻',
      'bench',
      '!!',
      'outdoor',
    ],
  ];
  const titles = [
    'Cordless hammer drill',
    'Pressure washer',
    'Chainsaw',
    '6ft stepladder',
    'Family tent',
    'Orbital sander',
    'Zorblatt workbench',
    'Echelle',
    '充电电钻',
  ];
  const maybe = (...values) =>
    fc.constantFrom(undefined, undefined, undefined, ...values);
  const filters = fc.sample(
    fc.record({
      radius: maybe(3),
      category: maybe('tools'),
      maxPrice: maybe(1000),
      priceUnit: maybe('day'),
    }),
    { seed: 15, numRuns: texts.length },
  );
  const watchers = [];
  for (const [at, q] of texts.entries()) {
    const watcher = {
      who: await newMember(server),
      search: { q, ...filters[at] },
      expected: [],
    };
    await keep(watcher.who, watcher.search);
    watchers.push(watcher);
  }

  const facts = fc.sample(
    fc.record({
      km: fc.constantFrom(0, 1, 2.9, 24, 27),
      price: fc.constantFrom(500, 1000, 1001),
      category: fc.constantFrom('tools', 'tools', 'outdoor'),
      priceUnit: fc.constantFrom('day', 'day', 'hour'),
    }),
    { seed: 15, numRuns: 4 * titles.length },
  );
  for (const [at, { km, ...fields }] of facts.entries()) {
    const { id } = await list(titles[at % titles.length], {
      ...travel(place, km, at),
      ...fields,
    });
    await server.runTimers();
    for (const { search, expected } of watchers) {
      const cards = await member.getAll('/api/items', {
        ...place,
        ...search,
        limit: 50,
      });
      if (cards.some((card) => card.id === id)) expected.unshift(id);
    }
    server.clock.advance(LIMITS.alertsFoldWithin);
  }
  for (const { who, search, expected } of watchers)
    expect([search, (await newsOf(who)).map(({ itemId }) => itemId)]).toEqual([
      search,
      expected,
    ]);
  expect(
    watchers.filter(({ expected }) => expected.length > 0).length,
  ).toBeGreaterThan(12);
});

test('never for their own item, an earlier one, or twice for one', async () => {
  await list('Old drill');
  server.clock.advance(1);
  for (const who of [lender, member])
    for (const q of ['drill', 'cordless']) await keep(who, { q });
  const socket = await member.connect();
  const { id } = await list('Cordless drill');
  await server.runTimers();
  server.clock.advance(HOUR);
  for (const changes of [
    { status: 'paused' },
    { status: 'active' },
    { price: 5 },
  ])
    await lender.patch(`/api/items/${id}`, changes);
  const notice = {
    itemId: id,
    body: 'New nearby for your alert: “Cordless drill”.',
  };
  expect(await newsOf(member)).toMatchObject([notice]);
  expect(socket.heard).toMatchObject([['notice', notice]]);
  expect(await newsOf(lender)).toEqual([]);
  socket.close();
});

test('a lender’s batch is one notice, and another lender’s item is another', async () => {
  await keep(member, { q: 'chair' });
  const first = await list('Chair one');
  await server.runTimers();
  await times(7, () => list('Chair'));
  const paused = await list('Chair');
  await lender.patch(`/api/items/${paused.id}`, { status: 'paused' });
  server.clock.advance(1000);
  const other = await publish(await newLender(server), {
    ...place,
    title: 'Chair',
  });
  expect(await newsOf(member)).toMatchObject([
    { itemId: other.id },
    {
      itemId: first.id,
      body: expect.stringContaining('“Chair one”, and 7 more'),
    },
  ]);
});

test('alerts are kept once each, up to the limit even at once, and a deleted one is silent', async () => {
  const alert = await keep(member, { q: 'kayak', maxPrice: 3000 });
  expect(await keep(member, { q: ' kayak ', maxPrice: 3000 })).toEqual(alert);
  const tries = await times(LIMITS.alerts + 1, (at) =>
    member.send('POST', '/api/me/alerts', { ...place, q: `harp ${at}` }),
  );
  expect(statusesOf(tries).slice(-3)).toEqual([201, 409, 409]);
  expect(tries.find(({ status }) => status === 409)).toMatchObject(
    refused(409, 'too_many_alerts'),
  );
  await member.call('DELETE', `/api/me/alerts/${alert.id}`);
  expect(await member.getAll('/api/me/alerts', { limit: 7 })).toHaveLength(
    LIMITS.alerts - 1,
  );
  await list('Kayak');
  expect(await newsOf(member)).toEqual([]);
});

test('an alert is read again after a change of vocabulary', async () => {
  await keep(member, { q: 'jet wash' });
  await server.database.pool.query(
    "UPDATE alerts SET edition = 0, probes = '{}'",
  );
  await server.app.get(AlertsService).catchUp(new AbortController().signal);
  await list('Pressure washer');
  expect(await newsOf(member)).toHaveLength(1);
});

describe('wanted nearby', () => {
  const wanted = async (at = place) =>
    (await lender.get('/api/wanted', at)).items;

  test('counts people and not alerts, in the vocabulary’s words alone', async () => {
    for (const q of [
      'tile cutter',
      'Tile cuter for 12 Elm Road',
      'call 07911 123456',
      'tools',
      'skis',
      'axe',
    ])
      await keep(member, { q });
    await keep(await newMember(server), { q: 'tile cutters' });
    await keep(await newMember(server), {
      q: 'tile cutter',
      radius: 2,
      ...travel(place, 9, 0),
    });
    await keep(lender, { q: 'kayak' });
    expect(
      (await wanted()).map(({ people, inWords }) => [people, inWords]),
    ).toEqual([
      [2, 'a tile cutter'],
      [1, 'an axe'],
      [1, expect.stringMatching(/^(skis|a ski)$/)],
    ]);
  });

  test('is the same from every side for two places of one neighbourhood', async () => {
    const sides = [0, 1, 2, 3, 4, 5].flatMap((bearing) =>
      [1, 2, 2.9, 3, 3.1, 4, 5].map((km) => travel(place, km, bearing)),
    );
    const answers = [];
    for (const at of [place, travel(place, 0.15, 1)]) {
      const { id } = await keep(member, { q: 'kayak', radius: 3, ...at });
      answers.push(
        await Promise.all(
          sides.map(async (side) => (await wanted(side)).length),
        ),
      );
      await member.call('DELETE', `/api/me/alerts/${id}`);
    }
    expect(answers[0]).toEqual(answers[1]);
    expect(new Set(answers[0])).toEqual(new Set([0, 1]));
  });
});
