import { travel } from '@nearlend/rules/geography';
import { DAY, HOUR } from '@nearlend/rules/time';
import {
  act,
  LONDON,
  newLender,
  publish,
  rental,
  request,
  requestFields,
} from '../../testing/factories.js';
import { startWithCast } from './support/cast.js';
import { CENTRES, CROWD } from './support/feed-generators.js';
import { stockFeed } from './support/stock-feed.js';
import { refused } from './support/test-server.js';

let server, lender, borrower, neighbour, pair;
beforeAll(async () => {
  ({ server, lender, borrower, neighbour, pair } = await startWithCast());
});

const block = (member, other, method = 'PUT') =>
  member.call(method, `/api/me/blocks/${other.id}`);
const ask = (member, item, options) =>
  member.send('POST', '/api/bookings', requestFields(server, item, options));

test.each(['the viewer', 'the owner'])(
  'blocked by %s, items show nowhere and take no request, until it is lifted',
  async (by) => {
    const place = { lat: by.length + by.charCodeAt(4) / 4, lng: 20 };
    const [viewer, owner] = [await newLender(server), await newLender(server)];
    const other = await publish(lender, {
      ...place,
      title: 'Folding kayak',
      category: 'water',
    });
    const item = await publish(owner, {
      ...place,
      title: 'Theremin kayak',
      category: 'water',
    });
    await viewer.call('PUT', `/api/me/saved-items/${item.id}`);
    await viewer.post('/api/me/alerts', { ...place, q: 'harp' });
    async function sightings() {
      const has = async (path, query) =>
        JSON.stringify(await viewer.get(path, query)).includes('heremin');
      const box = {
        south: place.lat - 0.1,
        north: place.lat + 0.1,
        west: 19.9,
        east: 20.1,
      };
      return [
        await has('/api/items', place),
        await has('/api/items', { ...place, q: 'kayak', sort: 'best' }),
        await has('/api/items', { ...place, maxPrice: 5000 }),
        await has('/api/search-suggestions', { ...place, q: 'ther' }),
        await has(`/api/items/${other.id}/similar`),
        await has(`/api/users/${owner.id}/items`),
        await has('/api/me/saved-items'),
        (await viewer.get('/api/map', box)).count > 1,
        (await viewer.get('/api/match-count', place)).count > 1,
        (await viewer.send('GET', `/api/items/${item.id}`)).status === 200,
      ];
    }
    const parties = by === 'the viewer' ? [viewer, owner] : [owner, viewer];

    await block(...parties);
    expect(await sightings()).toEqual(Array(10).fill(false));
    expect(await ask(viewer, item)).toMatchObject(
      refused(404, 'item_unlisted'),
    );
    await publish(owner, { ...place, title: 'Harp' });
    await server.runTimers();
    expect(
      (await viewer.getAll('/api/notices')).filter(({ itemId }) => itemId),
    ).toEqual([]);
    expect(await parties[0].getAll('/api/me/blocks')).toMatchObject([
      { id: parties[1].id },
    ]);
    expect(
      await parties[1].get(`/api/me/blocks/${parties[0].id}`),
    ).toMatchObject({ blocked: false });

    await block(parties[1], parties[0], 'DELETE');
    expect(await sightings()).not.toContain(true);
    await block(...parties, 'DELETE');
    expect(await sightings()).toEqual(Array(10).fill(true));
  },
);

test('among thousands of a blocked lender’s items, pages stay full and the map’s count stays true', async () => {
  const stock = await stockFeed();
  const [{ ownerId }] = stock.items;
  for (const item of stock.items.slice(0, 900).filter((_, at) => at % 3 === 1))
    item.ownerId = stock.lender.id;
  await stock.server.db.item.updateMany({
    where: {
      id: {
        in: stock.items
          .filter((item) => item.ownerId !== ownerId)
          .map(({ id }) => id),
      },
    },
    data: { ownerId: stock.lender.id },
  });
  const owners = new Map(stock.items.map((item) => [item.id, item.ownerId]));
  const around = { ...CENTRES[0], radius: 50, limit: 50 };
  const [low, high] = [5, 1].map((eighth) =>
    travel(CENTRES[0], 100, (eighth * Math.PI) / 4),
  );
  const box = {
    south: low.lat,
    west: low.lng,
    north: high.lat,
    east: high.lng,
  };
  const look = async () => [
    await stock.lender.getAll('/api/items', around),
    (await stock.lender.get('/api/map', box)).count,
  ];
  const [cards, count] = await look();
  await block(stock.lender, { id: ownerId });
  const left = cards.filter(({ id }) => owners.get(id) !== ownerId);
  expect(count).toBe(CROWD);
  expect(Math.min(left.length, cards.length - left.length)).toBeGreaterThan(50);
  expect(await look()).toEqual([left, 300]);
});

test('a booking under way goes on through a block, with its item and chat', async () => {
  const { item, booking } = await rental(pair, 'active');
  await block(lender, borrower);
  expect(await borrower.get(`/api/items/${item.id}`)).toMatchObject({
    exactPin: true,
  });
  const socket = await borrower.connect();
  expect(
    await socket.emitWithAck('message:send', {
      chatId: booking.id,
      clientId: 'a',
      body: 'On my way',
    }),
  ).toMatchObject({ position: 1 });
  socket.close();
  server.clock.moveTo(booking.end);
  expect(await act(lender, booking, 'return')).toMatchObject({
    status: 'completed',
  });
  expect(await lender.send('PUT', `/api/me/blocks/${lender.id}`)).toMatchObject(
    refused(409, 'oneself'),
  );
  await block(lender, borrower, 'DELETE');
});

test('a denial carries its note, and that borrower waits 24 hours for overlapping dates', async () => {
  const item = await publish(lender, LONDON);
  const dates = { startsIn: 5 * DAY, length: 2 * DAY };
  const { id } = await request(borrower, item, dates);
  server.clock.advance(5 * HOUR);
  await lender.post(`/api/bookings/${id}/deny`, {
    note: 'I need it that week.',
  });
  expect((await borrower.get(`/api/bookings/${id}`)).timeline.at(-1).note).toBe(
    'I need it that week.',
  );

  server.clock.advance(DAY - 1);
  const overlapping = { startsIn: 4 * DAY, length: 30 * DAY };
  expect(await ask(borrower, item, overlapping)).toMatchObject(
    refused(409, 'denied_recently'),
  );
  await act(
    borrower,
    await request(borrower, item, { startsIn: 9 * DAY }),
    'cancel',
  );
  await act(neighbour, await request(neighbour, item, overlapping), 'cancel');
  server.clock.advance(1);
  expect((await ask(borrower, item, overlapping)).status).toBe(201);
});
