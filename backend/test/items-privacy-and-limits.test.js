import { LIMITS } from '@nearlend/rules/limits';
import { DAY } from '@nearlend/rules/time';
import { writeIdOf } from '@nearlend/rules/write-ids';
import {
  act,
  idempotencyKey,
  itemFields,
  newLender,
  newMember,
  period,
  publish,
  request,
} from '../../testing/factories.js';
import {
  refused,
  startServer,
  statusesOf,
  times,
} from './support/test-server.js';

let server, lender, neighbour;
beforeAll(async () => {
  server = await startServer();
  [lender, neighbour] = await Promise.all([
    newLender(server),
    newMember(server),
  ]);
});

const pathOf = (item) => `/api/items/${item.id}`;
const tryPublish = async (member, fields, headers) =>
  member.send('POST', '/api/items', await itemFields(member, fields), headers);

test('only the owner learns which unavailable periods are blocked', async () => {
  const blocked = period(server, 10 * DAY, DAY);
  const item = await publish(lender, { blockedPeriods: [blocked] });
  const { start, end } = await act(
    lender,
    await request(neighbour, item),
    'approve',
  );
  expect((await lender.get(pathOf(item))).blockedPeriods).toEqual([blocked]);
  for (const other of [
    neighbour,
    await newMember(server),
    await server.newAgent(),
  ]) {
    const seen = await other.get(pathOf(item));
    expect(seen).not.toHaveProperty('blockedPeriods');
    expect(seen.unavailablePeriods).toEqual([{ start, end }, blocked]);
  }
});

test('a block over a booking is refused with the dates that it holds', async () => {
  const item = await publish(lender);
  const { start, end } = await request(neighbour, item);
  await request(neighbour, item, { startsIn: 20 * DAY });
  expect(
    await lender.send('PATCH', pathOf(item), {
      blockedPeriods: [period(server, 3 * DAY, DAY)],
    }),
  ).toMatchObject({ status: 409, body: { heldPeriods: [{ start, end }] } });
});

describe('an item’s time zone', () => {
  test('is optional, seen by all, and moves no blocked period when it changes', async () => {
    const blockedPeriods = [period(server, 10 * DAY, DAY)];
    const item = await publish(lender, { blockedPeriods });
    expect(item.timeZone).toBeNull();
    for (const timeZone of ['Asia/Kolkata', null]) {
      expect(await lender.patch(pathOf(item), { timeZone })).toMatchObject({
        timeZone,
        blockedPeriods,
      });
      expect((await neighbour.get(pathOf(item))).timeZone).toBe(timeZone);
    }
  });

  test.each(['Sample/Unknown', '+01:00', '', 5])(
    'cannot be %j',
    async (timeZone) => {
      expect(await tryPublish(lender, { timeZone })).toMatchObject({
        status: 400,
        body: { fields: { timeZone: expect.stringContaining('time zone') } },
      });
    },
  );
});

describe('a key', () => {
  test('gives the item the id that the app works out', async () => {
    const headers = idempotencyKey();
    const { body } = await tryPublish(lender, {}, headers);
    expect(body.id).toBe(
      writeIdOf({
        memberId: lender.id,
        method: 'POST',
        path: '/api/items',
        key: headers['Idempotency-Key'],
      }),
    );
  });

  test('whose answer is no longer remembered never changes or revives its item', async () => {
    const key = idempotencyKey();
    const kayak = {
      title: 'Kayak',
      blockedPeriods: [period(server, DAY, DAY)],
    };
    const { body: item } = await tryPublish(lender, kayak, key);
    const repeat = async (fields) => {
      await server.db.rememberedWrite.deleteMany();
      return tryPublish(lender, fields, key);
    };
    const reused = {
      status: 409,
      body: { code: 'key_reused', firstId: item.id },
    };

    expect(await repeat({ title: 'Projector' })).toMatchObject(reused);
    expect(await repeat(kayak)).toMatchObject({ status: 201, body: item });
    await lender.call('DELETE', pathOf(item));
    expect(await repeat(kayak)).toMatchObject(reused);
  });
});

test('a member can have as many items as the limit, and not one more, even at once', async () => {
  const busy = await newLender(server);
  const first = await publish(busy);
  const { id, ...row } = await server.db.item.findUnique({
    where: { id: first.id },
    // Prisma reads a null list as an empty one.
    omit: { handoverDays: true },
  });
  await server.db.item.createMany({
    data: Array(LIMITS.memberItems - 2).fill({ ...row, status: 'paused' }),
  });

  const responses = await times(4, () => tryPublish(busy));
  expect(statusesOf(responses)).toEqual([201, 409, 409, 409]);
  expect(await tryPublish(busy)).toMatchObject(refused(409, 'too_many_items'));
  expect((await busy.patch(pathOf(first), { price: 5 })).price).toBe(5);
  expect((await tryPublish(lender)).status).toBe(201);
  await busy.call('DELETE', pathOf(first));
  expect((await tryPublish(busy)).status).toBe(201);
});
