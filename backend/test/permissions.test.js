import { ModulesContainer } from '@nestjs/core';
import { MESSAGE_METADATA } from '@nestjs/websockets/constants.js';
import { ApiClient } from '../../testing/api-client.js';
import { newLender } from '../../testing/factories.js';
import { makeRightCall } from './support/right-calls.js';
import { booking, claim, ROUTES, startCast } from './support/role-table.js';
import { documentedRoutes } from './support/routes.js';

let server, callers;
beforeAll(async () => {
  ({ server, callers } = await startCast());
});

const EVENTS = { 'message:send': { clientId: 'one', body: 'Hello' }, read: {} };

test('every route and socket event has a row', async () => {
  expect(
    (await documentedRoutes(server)).map(({ name }) => name).sort(),
  ).toEqual(Object.keys(ROUTES).sort());
  const events = [...server.app.get(ModulesContainer).values()]
    .flatMap(({ providers }) => [...providers.values()])
    .flatMap(({ metatype }) =>
      Object.values(
        Object.getOwnPropertyDescriptors(metatype?.prototype ?? {}),
      ),
    )
    .flatMap(
      ({ value }) =>
        (typeof value === 'function' &&
          Reflect.getMetadata(MESSAGE_METADATA, value)) ||
        [],
    );
  expect(events).toEqual(Object.keys(EVENTS));
});

test.each(Object.entries(EVENTS))(
  'the socket event %s is for the two parties only',
  async (event, fields) => {
    const chatId = await booking('approved');
    await expect(new ApiClient(server).connect()).rejects.toMatchObject({
      data: { code: 'not_signed_in' },
    });
    const codes = [];
    for (const caller of Object.values(callers).slice(1)) {
      await caller.get('/api/me');
      const socket = await caller.connect();
      codes.push((await socket.emitWithAck(event, { chatId, ...fields })).code);
    }
    expect(codes).toEqual(['not_found', undefined, undefined, 'not_found']);
  },
);

test('a stranger’s lists hold nobody else’s bookings, chats or notices', async () => {
  await claim();
  const fresh = await newLender(server);
  expect([
    await fresh.getAll('/api/bookings'),
    await fresh.getAll('/api/chats'),
  ]).toEqual([[], []]);
  expect(await fresh.getAll('/api/notices')).toMatchObject([
    { bookingId: null },
  ]);
});

// With the other rows, this holds a real success of every route against the reference.
test.each(
  Object.keys(ROUTES).filter((name) => Math.min(...ROUTES[name].expect) >= 300),
)('%s succeeds with what it asks for', async (name) => {
  expect((await makeRightCall(server, name)).status).toBeLessThan(300);
});

test.each(Object.entries(ROUTES))(
  '%s',
  async (name, { id, body, query = '', expect: expected }) => {
    const [method, pattern] = name.split(' ');
    const statuses = [];
    let subject = await id?.();
    for (const caller of Object.values(callers)) {
      // A write that succeeded has used its subject up.
      if (method !== 'GET' && statuses.at(-1) < 300) subject = await id?.();
      const path = pattern.replace(/{\w+}/, subject) + query;
      statuses.push((await caller.send(method, path, await body?.())).status);
    }
    expect(statuses).toEqual(expected);
  },
);
