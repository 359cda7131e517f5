import { travel } from '@nearlend/rules/geography';
import { LIMITS } from '@nearlend/rules/limits';
import { DAY } from '@nearlend/rules/time';
import {
  LONDON,
  newLender,
  newMember,
  period,
  publish,
  rental,
} from '../../testing/factories.js';
import { startWithCast } from './support/cast.js';
import { refused } from './support/test-server.js';

let server, pair, lender, borrower, neighbour;
beforeAll(async () => {
  ({ server, pair, lender, borrower, neighbour } = await startWithCast());
});

const savedPath = ({ id }) => `/api/me/saved-items/${id}`;

test('a heart is the member’s own, shows wherever the item does, and outlasts it', async () => {
  const items = [];
  for (const title of ['Harp', 'Oboe', 'Tuba']) {
    items.push(await publish(lender, { title }));
    for (const repeat of [1, 2]) {
      server.clock.advance(repeat);
      await borrower.call('PUT', savedPath(items.at(-1)));
    }
  }
  const heartsOf = async (member) => [
    (await member.get(`/api/items/${items[0].id}`)).saved,
    (await member.get('/api/items', { ...LONDON, q: 'harp' })).items[0].saved,
    (await member.get(`/api/users/${lender.id}/items`)).items.at(-1).saved,
  ];
  expect(await heartsOf(borrower)).toEqual([true, true, true]);
  expect(await heartsOf(neighbour)).toEqual([false, false, false]);

  await lender.patch(`/api/items/${items[1].id}`, { status: 'paused' });
  await lender.call('DELETE', `/api/items/${items[2].id}`);
  expect(
    await borrower.getAll('/api/me/saved-items', { limit: 2 }),
  ).toMatchObject([
    { title: 'Tuba', status: 'deleted' },
    { title: 'Oboe', status: 'paused' },
    { title: 'Harp', status: 'active' },
  ]);
  expect(await neighbour.send('PUT', savedPath(items[2]))).toMatchObject(
    refused(404, 'item_deleted'),
  );
  for (const item of [...items, items[0]])
    await borrower.call('DELETE', savedPath(item));
  expect(await borrower.getAll('/api/me/saved-items')).toEqual([]);
  expect(await heartsOf(borrower)).toEqual([false, false, false]);
});

test('a member can save as many as the limit', async () => {
  const [owner, member] = [await newLender(server), await newMember(server)];
  const [last, extra] = [await publish(owner), await publish(owner)];
  await server.database.pool.query(
    `WITH copies AS (
       INSERT INTO items SELECT copy.* FROM items, generate_series(2, $3),
         jsonb_populate_record(items, jsonb_build_object('id', md5(generate_series::text)::uuid)) copy
       WHERE items.id = $1 RETURNING id)
     INSERT INTO saved_items SELECT $2, id, now() FROM copies`,
    [last.id, member.id, LIMITS.savedItems],
  );
  for (const item of [last, last]) await member.call('PUT', savedPath(item));
  expect(await member.send('PUT', savedPath(extra))).toMatchObject(
    refused(409, 'too_many_saved'),
  );
});

test('similar items are others’ of the same kind, nearest and free, even once the item is gone', async () => {
  const place = { lat: 40, lng: 40 };
  const dates = period(server, 5 * DAY, DAY);
  const list = (title, km, fields, owner = lender) =>
    publish(owner, { title, ...travel(place, km, 0), ...fields });
  const viewer = await newLender(server);
  const item = await list('Bosch hammer drill', 0);
  await list('Cordless drill', 3);
  await list('SDS hammer drill', 1, { blockedPeriods: [dates] });
  await list('Drill bit set', 0.5);
  await list('Far drill', 30);
  await list('My drill', 2, {}, viewer);
  const alone = await list('Wallpaper stripper', 0);
  const similar = async ({ id }, query) =>
    (await viewer.get(`/api/items/${id}/similar`, query)).items.map(
      ({ title }) => title,
    );

  expect(await similar(item)).toEqual(['SDS hammer drill', 'Cordless drill']);
  await lender.call('DELETE', `/api/items/${item.id}`);
  expect(await similar(item, dates)).toEqual(['Cordless drill']);
  expect(await similar(item, travel(place, 40, 0))).toEqual(['Far drill']);
  expect(await similar(alone)).toEqual([
    'Drill bit set',
    'SDS hammer drill',
    'Cordless drill',
  ]);
});

test('a member’s page has the reviews that they got on either side, and nothing private', async () => {
  const { booking } = await rental(pair, 'completed');
  const path = `/api/bookings/${booking.id}/reviews`;
  await lender.post(path, { stars: 4, comment: 'On time.' });
  await borrower.post(path, { stars: 5, comment: 'Kind.' });
  expect(
    await neighbour.getAll(`/api/users/${borrower.id}/reviews`),
  ).toMatchObject([
    { comment: 'On time.', itemId: null, author: { id: lender.id } },
  ]);
  expect(await neighbour.get(`/api/users/${borrower.id}`)).toEqual({
    id: borrower.id,
    displayName: '',
    photoUrl: null,
    ratingAvg: 4,
    ratingCount: 1,
    createdAt: borrower.session.user.createdAt,
  });
});
