import { randomUUID } from 'node:crypto';
import { DAY } from '@nearlend/rules/time';
import {
  LONDON,
  newLender,
  publish,
  rental,
  request,
} from '../../testing/factories.js';
import { later } from './support/booking-steps.js';
import { startWithCast } from './support/cast.js';
import { refused } from './support/test-server.js';

let server, borrower, lender;
beforeAll(async () => {
  ({ server, borrower } = await startWithCast());
});
beforeEach(async () => {
  lender = await newLender(server);
});

const titlesOf = async (query) =>
  (await lender.getAll('/api/me/items', { limit: 1, ...query }))
    .map(({ title }) => title)
    .sort();
const setStatuses = (items, status) =>
  lender.send('PATCH', '/api/me/items', {
    ids: items.map(({ id }) => id),
    status,
  });

test('a search finds each word in the title, however it is typed, and takes signs as text', async () => {
  const titles = ['Café table', 'Kid’s bike', '100% wool rug', 'Дрель A_1'];
  for (const title of titles) await publish(lender, { title });
  await publish(await newLender(server), { title: 'Café chair' });
  for (const [q, at] of [
    ['TAB  cafe', 0],
    ['cafe\u0301', 0],
    ["kid's", 1],
    ['kids', 1],
    ['%', 2],
    ['дрель', 3],
    ['_', 3],
  ])
    expect([q, await titlesOf({ q })]).toEqual([q, [titles[at]]]);
  for (const q of ['table bike', '\\', '.*'])
    expect(await titlesOf({ q })).toEqual([]);
  expect(await titlesOf({ q: ' ' })).toHaveLength(4);
});

test('each item lists its bookings for its owner alone, and the filters follow them', async () => {
  const pair = { lender, borrower };
  const out = await rental(pair, 'active', { item: { title: 'Out' } });
  const next = await request(borrower, out.item, { startsIn: 20 * DAY });
  await rental(pair, 'approved', { item: { title: 'Booked' } });
  await setStatuses([await publish(lender, { title: 'Paused' })], 'paused');

  const path = `/api/items/${out.item.id}`;
  expect((await lender.get(path)).bookings).toEqual(
    [out.booking, next].map(({ id, status, start, end }) => ({
      id,
      status,
      start,
      end,
      notBackYet: false,
    })),
  );
  expect(await borrower.get(path)).not.toHaveProperty('bookings');
  expect(await titlesOf({ status: 'active' })).toEqual(['Booked', 'Out']);
  expect(await titlesOf({ status: 'paused' })).toEqual(['Paused']);
  expect(await titlesOf({ status: 'requested' })).toEqual(['Out']);
  expect(await titlesOf({ status: 'out' })).toEqual(['Out']);
  expect(await titlesOf({ status: 'out', q: 'booked' })).toEqual([]);

  server.clock.moveTo(later(out.booking.end, DAY));
  expect(await titlesOf({ status: 'requested' })).toEqual([]);
  expect((await lender.get(path)).bookings).toMatchObject([
    { id: out.booking.id, notBackYet: true },
  ]);
});

test('several items pause and resume together, all or none, and a deleted one stays so', async () => {
  const items = [];
  for (const title of ['Gazebo one', 'Gazebo two', 'Gazebo gone'])
    items.push(await publish(lender, { title }));
  await lender.call('DELETE', `/api/items/${items[2].id}`);
  const inFeed = async () =>
    (await borrower.getAll('/api/items', { ...LONDON, q: 'gazebo' })).length;

  const others = await publish(await newLender(server));
  expect(await setStatuses([...items, others], 'paused')).toMatchObject(
    refused(403, 'not_yours'),
  );
  expect(
    await setStatuses([...items, { id: randomUUID() }], 'paused'),
  ).toMatchObject(refused(404, 'not_found'));
  expect(await inFeed()).toBe(2);

  await setStatuses([...items, items[0]], 'paused');
  expect(await inFeed()).toBe(0);
  const { body } = await setStatuses(items, 'active');
  expect(body.items.map(({ status }) => status).sort()).toEqual([
    'active',
    'active',
    'deleted',
  ]);
  expect(await inFeed()).toBe(2);
});
