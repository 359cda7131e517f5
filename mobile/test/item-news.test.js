import { publicPoint, travel } from '@nearlend/rules/geography';
import fc from 'fast-check';
import { itemCalls } from '../src/api/items';
import { listingCalls } from '../src/api/listings';
import { createStore } from '../src/store';
import { serve } from './support/fake-server';

jest.useFakeTimers();

const { feed, item, lenderItems } = itemCalls.endpoints;
const { ownItems, changeItem } = listingCalls.endpoints;

const HERE = { lat: 51.5, lng: -0.1 };
const page = (entry, nextCursor = null) => ({ items: [entry], nextCursor });
const whole = (fields) => ({
  id: 'tent',
  status: 'active',
  ...HERE,
  ...fields,
});

const READS = [
  {
    endpoint: feed,
    arg: HERE,
    route: 'GET /items',
    answer: (price) => page({ id: 'tent', price, distanceKm: 0 }, 'more'),
  },
  {
    endpoint: lenderItems,
    arg: 'owner',
    route: 'GET /users/owner/items',
    answer: (price) => page({ id: 'tent', price, ...publicPoint(HERE) }),
  },
  {
    endpoint: ownItems,
    route: 'GET /me/items',
    answer: (price) => page(whole({ price })),
  },
  {
    endpoint: item,
    arg: 'tent',
    route: 'GET /items/tent',
    answer: (price) => whole({ price }),
  },
];

const flush = () => jest.advanceTimersByTimeAsync(0);

/** Starts a call, and gives the function that lets its answer arrive. */
async function ask(store, call, route, data) {
  let arrive;
  serve({ [route]: () => new Promise((resolve) => (arrive = resolve)) });
  store.dispatch(call);
  await flush();
  return () => (arrive(data), flush());
}

const read = (store, { endpoint, arg, route, answer }, price) =>
  ask(
    store,
    endpoint.initiate(arg, { forceRefetch: true }),
    route,
    answer(price),
  );

async function storeWithCopies() {
  const store = createStore();
  for (const each of READS) await (await read(store, each, 100))();
  const copies = () =>
    READS.map(({ endpoint, arg }) => {
      const { data } = endpoint.select(arg)(store.getState());
      return (data.pages?.[0] ?? data).items?.[0] ?? data;
    });
  return { store, copies, prices: () => copies().map(({ price }) => price) };
}

test('in whatever order answers arrive, every copy ends as the call asked last had it', () => {
  const order = fc.shuffledSubarray([0, 1, 2, 3], { minLength: 4 });
  return fc.assert(
    fc.asyncProperty(order, order, async (asked, answered) => {
      const { store, prices } = await storeWithCopies();
      const arrivals = [];
      for (const [turn, which] of asked.entries())
        arrivals.push(await read(store, READS[which], 200 + turn));
      for (const which of answered) await arrivals[which]();
      expect(prices()).toEqual([203, 203, 203, 203]);
    }),
    { seed: 11, numRuns: 40 },
  );
});

test('a call about other items does not revive a slow answer that it saw arrive', async () => {
  const { store, prices } = await storeWithCopies();
  const slow = await read(store, READS[0], 100);
  await (
    await read(store, READS[3], 900)
  )();
  const other = await ask(
    store,
    item.initiate('stove'),
    'GET /items/stove',
    whole({ id: 'stove' }),
  );
  await slow();
  await other();
  expect(prices()).toEqual([900, 900, 900, 900]);
});

test('a card’s distance and match stay in its own list', async () => {
  const store = createStore();
  const lists = [
    [HERE, { id: 'tent', distanceKm: 0, match: 'partial' }],
    [travel(HERE, 5, 0), { id: 'tent', distanceKm: 5, match: 'best' }],
  ];
  for (const [origin, card] of lists)
    await (
      await ask(store, feed.initiate(origin), 'GET /items', page(card))
    )();
  for (const [origin, card] of lists)
    expect(feed.select(origin)(store.getState()).data.pages).toEqual([
      page(card),
    ]);
});

test('a next page does not bring back the earlier pages as they were', async () => {
  const { store, prices } = await storeWithCopies();
  const detail = await read(store, READS[3], 900);
  const nextPage = await ask(
    store,
    feed.initiate(HERE, { direction: 'forward' }),
    'GET /items',
    page({ id: 'stove' }),
  );
  await detail();
  await nextPage();
  expect(prices()).toEqual([900, 900, 900, 900]);
});

test('a lender’s change shows before any list has reloaded, and no card gets the exact pin', async () => {
  const { store, copies } = await storeWithCopies();
  const pin = travel(HERE, 5, 1);
  const changed = whole({ price: 900, description: 'Dearer', ...pin });
  serve({
    ...Object.fromEntries(
      READS.map(({ route }) => [route, () => new Promise(() => {})]),
    ),
    'PATCH /items/tent': changed,
  });
  await store.dispatch(changeItem.initiate({ id: 'tent' }));
  expect(copies()).toEqual([
    { id: 'tent', price: 900, distanceKm: expect.closeTo(5, 0) },
    { id: 'tent', price: 900, ...publicPoint(pin) },
    changed,
    changed,
  ]);
});
