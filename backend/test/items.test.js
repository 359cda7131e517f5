import { publicPoint } from '@nearlend/rules/geography';
import { DAY } from '@nearlend/rules/time';
import {
  act,
  idempotencyKey,
  itemFields,
  LONDON,
  newLender,
  newMember,
  period,
  publish,
  request,
  requestFields,
  upload,
} from '../../testing/factories.js';
import { refused, startServer, times } from './support/test-server.js';

let server, lender, neighbour;
beforeAll(async () => {
  server = await startServer();
  [lender, neighbour] = await Promise.all([
    newLender(server, {
      displayName: 'Sample lender',
      homeLat: 12.3456,
      homeLng: 65.4321,
    }),
    newMember(server),
  ]);
});

const inFeed = async (item) =>
  (await neighbour.getAll('/api/items', LONDON)).find(
    ({ id }) => id === item.id,
  );
const tryPublish = async (fields, headers) =>
  lender.send('POST', '/api/items', await itemFields(lender, fields), headers);

test('a published item keeps every field, and its photos in order', async () => {
  const photos = await times(3, () => upload(lender));
  const fields = {
    title: '<b>50%</b> "off"',
    description: 'Two\nlines',
    meetupPref: 'Weekends',
    photoUrls: photos.map(({ url }) => url).reverse(),
  };
  const item = await publish(lender, fields);
  expect(await neighbour.get(`/api/items/${item.id}`)).toMatchObject({
    ...fields,
    status: 'active',
    mine: false,
    ratingAvg: null,
  });
  expect(await inFeed(item)).toMatchObject({
    title: fields.title,
    cardUrl: photos[2].cardUrl,
    placeholder: photos[2].placeholder,
  });
});

test('publishing without payouts creates nothing', async () => {
  expect(
    await neighbour.send('POST', '/api/items', await itemFields(neighbour)),
  ).toMatchObject(refused(409, 'payouts_required'));
  expect((await neighbour.get('/api/me/items')).items).toEqual([]);
});

test.each([
  ['title', '🛶'.repeat(80), '🛶'.repeat(81)],
  ['title', 'abc', ' ab '],
  ['title', 'a b', 'a\0b'],
  ['description', '电'.repeat(2000), '电'.repeat(2001)],
  ['meetupPref', 'x'.repeat(200), 'x'.repeat(201)],
  ['price', 1, 0],
  ['price', 1_000_000, 1_000_001],
  ['price', 12, 12.5],
  ['price', 12, '12'],
  ['lat', -90, -90.01],
  ['lng', 0, null],
])(
  '%s is checked from both sides of its limit (%#)',
  async (field, good, bad) => {
    expect(await tryPublish({ [field]: good })).toMatchObject({
      status: 201,
      body: { [field]: good },
    });
    expect(await tryPublish({ [field]: bad })).toMatchObject({
      status: 400,
      body: { fields: { [field]: expect.any(String) } },
    });
  },
);

test('eight photos and 400 blocked periods are accepted, and one more of either is not', async () => {
  const photos = (count) => ({
    photoUrls: Array(count).fill(lender.photo.url),
  });
  const blocks = (count) => ({
    blockedPeriods: Array.from({ length: count }, (_, index) =>
      period(server, index * 0.9 * DAY, 1000),
    ),
  });
  const statuses = [];
  for (const fields of [
    photos(8),
    photos(9),
    photos(0),
    blocks(400),
    blocks(401),
  ])
    statuses.push((await tryPublish(fields)).status);
  expect(statuses).toEqual([201, 400, 400, 201, 400]);
});

describe('Idempotency-Key', () => {
  const countTitled = (title) => server.db.item.count({ where: { title } });

  test('simultaneous repeats make one item and get one answer', async () => {
    const key = idempotencyKey();
    const responses = await times(8, () =>
      tryPublish({ title: 'Only once' }, key),
    );
    for (const response of responses)
      expect(response).toMatchObject({ status: 201, body: responses[0].body });
    expect(await countTitled('Only once')).toBe(1);
  });

  test('the same key with another body is refused, and names the first item', async () => {
    const key = idempotencyKey();
    const { body } = await tryPublish({}, key);
    expect(await tryPublish({ price: 1 }, key)).toMatchObject({
      status: 409,
      body: { code: 'key_reused', firstId: body.id },
    });
  });

  test('a failure is not remembered, and a key belongs to one user', async () => {
    const key = idempotencyKey();
    expect((await tryPublish({ price: 0 }, key)).status).toBe(400);
    const mine = await tryPublish({}, key);
    const other = await newLender(server);
    const theirs = await other.post('/api/items', await itemFields(other), key);
    expect([mine.status, theirs.ownerId]).toEqual([201, other.id]);
  });

  test('a crash before the answer was stored still leaves one item', async () => {
    const key = idempotencyKey();
    const first = await tryPublish({ title: 'Crashed' }, key);
    await server.db.rememberedWrite.updateMany({
      data: { answer: null, heldUntil: new Date(0) },
    });
    expect((await tryPublish({ title: 'Crashed' }, key)).body.id).toBe(
      first.body.id,
    );
    expect(await countTitled('Crashed')).toBe(1);
  });
});

test('an edit, a pause, a resume and a delete each show in the feed at once', async () => {
  const item = await publish(lender, { description: 'Kept' });
  const path = `/api/items/${item.id}`;
  expect(await lender.patch(path, { price: 5 })).toEqual({ ...item, price: 5 });
  expect(await inFeed(item)).toMatchObject({ price: 5 });
  await lender.patch(path, { status: 'paused' });
  expect([await inFeed(item), (await neighbour.get(path)).status]).toEqual([
    undefined,
    'paused',
  ]);
  await lender.patch(path, { status: 'active' });
  expect(await inFeed(item)).toBeDefined();
  await lender.call('DELETE', path);
  expect(await inFeed(item)).toBeUndefined();
  expect(await neighbour.send('GET', path)).toMatchObject(
    refused(404, 'item_deleted'),
  );
  expect(await lender.send('PATCH', path, { status: 'active' })).toMatchObject(
    refused(404),
  );
  expect(
    (await lender.getAll('/api/me/items', { limit: 3 })).map(({ id }) => id),
  ).not.toContain(item.id);
});

test('another member cannot edit, pause or delete', async () => {
  const item = await publish(lender);
  for (const [method, body] of [
    ['PATCH', { title: 'Mine now' }],
    ['PATCH', { status: 'paused' }],
    ['DELETE'],
  ]) {
    expect(
      await neighbour.send(method, `/api/items/${item.id}`, body),
    ).toMatchObject(refused(403));
  }
  expect(await lender.get(`/api/items/${item.id}`)).toEqual(item);
});

describe('the exact pin', () => {
  const pin = { lat: 48.858213, lng: 2.294517 };

  test('is in no answer to a stranger, and two pins in one square look the same from anywhere', async () => {
    const [item, twin] = [
      await publish(lender, pin),
      await publish(lender, publicPoint(pin)),
    ];
    const detail = await neighbour.get(`/api/items/${item.id}`);
    const answers = [
      detail,
      await neighbour.get(`/api/users/${lender.id}/items`),
      await request(neighbour, item),
    ];
    expect(JSON.stringify(answers)).not.toMatch(
      /48\.858213|2\.294517|12\.3456|example\.com/,
    );
    expect(Object.keys(detail.owner).sort()).toEqual([
      'createdAt',
      'displayName',
      'id',
      'photoUrl',
      'ratingAvg',
      'ratingCount',
    ]);

    for (const origin of [
      pin,
      { lat: 48.86, lng: 2.3 },
      { lat: 48.8, lng: 2.2 },
    ]) {
      const { items } = await neighbour.get('/api/items', origin);
      expect(items.map(({ id }) => id)).toEqual([item.id, twin.id].sort());
      expect(items[0].distanceKm).toBe(items[1].distanceKm);
    }
  });

  test('is shared with the borrower from approval until the booking ends', async () => {
    const item = await publish(lender, pin);
    const seen = () => neighbour.get(`/api/items/${item.id}`);
    const booking = await request(neighbour, item);
    expect(await seen()).toMatchObject(publicPoint(pin));
    await act(lender, booking, 'approve');
    expect(await seen()).toMatchObject(pin);
    server.clock.moveTo(booking.end);
    expect(await seen()).toMatchObject(publicPoint(pin));
  });
});

describe('with bookings', () => {
  test('a block cannot cover held dates, or lie more than a year ahead', async () => {
    const item = await publish(lender);
    const booking = await request(neighbour, item);
    const block = (blocked) =>
      lender.send('PATCH', `/api/items/${item.id}`, {
        blockedPeriods: [blocked],
      });
    expect(await block(period(server, 3 * DAY, DAY))).toMatchObject(
      refused(409, 'block_over_booking'),
    );
    expect(await block(period(server, 400 * DAY, DAY))).toMatchObject(
      refused(400),
    );
    const after = period(server, 5 * DAY, DAY);
    expect((await block(after)).body.unavailablePeriods).toEqual([
      { start: booking.start, end: after.end },
    ]);
  });

  test('deleting waits until no booking holds dates', async () => {
    const item = await publish(lender);
    await request(neighbour, item);
    expect(await lender.send('DELETE', `/api/items/${item.id}`)).toMatchObject(
      refused(409, 'item_has_bookings'),
    );
    server.clock.advance(DAY);
    expect((await lender.send('DELETE', `/api/items/${item.id}`)).status).toBe(
      200,
    );
  });

  test('of a delete and a simultaneous request, exactly one succeeds', async () => {
    for (let round = 0; round < 8; round += 1) {
      const [item, borrower] = await Promise.all([
        publish(lender),
        newMember(server),
      ]);
      const requested = borrower.send(
        'POST',
        '/api/bookings',
        requestFields(server, item),
      );
      await new Promise((resolve) => setTimeout(resolve, round * 3));
      const responses = await Promise.all([
        requested,
        lender.send('DELETE', `/api/items/${item.id}`),
      ]);
      expect([
        [201, 409],
        [404, 200],
      ]).toContainEqual(responses.map(({ status }) => status));
    }
  });
});
