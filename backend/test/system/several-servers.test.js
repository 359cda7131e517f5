import { randomUUID } from 'node:crypto';
import { readdirSync } from 'node:fs';
import { DAY } from '@nearlend/rules/time';
import pg from 'pg';
import { ApiClient } from '../../../testing/api-client.js';
import {
  idempotencyKey,
  itemFields,
  newLender,
  newMember,
  publish,
  rental,
  requestFields,
  upload,
} from '../../../testing/factories.js';
import { createDatabase, runSql } from '../../../testing/postgres.js';
import { s3Settings } from '../../../testing/s3.js';
import { waitFor } from '../../../testing/wait-for.js';
import { Settings } from '../../src/common/settings.js';
import { connectDatabase } from '../../src/database/open-database.js';
import {
  afterFile,
  runServer,
  temporaryFolder,
} from '../support/installation.js';
import { heardBy } from '../support/open-chat.js';
import { statusesOf, times } from '../support/test-server.js';

let one, two, lender, borrower, database;
const either = (index) => (index % 2 ? one : two);

beforeAll(async () => {
  database = await createDatabase(process.env.TEST_DATABASE_URL);
  afterFile(database.drop);
  const shared = {
    DATABASE_URL: database.url,
    ...s3Settings(process.env.TEST_S3_ENDPOINT),
  };
  // Both start at once on an empty database, so they also race to migrate it.
  [one, two] = await times(2, () =>
    runServer({ ...shared, DATA_DIR: temporaryFolder() }),
  );
  [lender, borrower] = [await newLender(one), await newMember(two)];
});

test('a photo uploaded on one server opens on the other, and is on neither’s disk', async () => {
  const [open, signed] = await Promise.all([
    upload(lender),
    upload(lender, undefined, 'chat'),
  ]);
  for (const { url } of [open, signed])
    expect(await borrower.get(url)).toEqual(await lender.get(url));
  for (const { env } of [one, two])
    expect(readdirSync(env.DATA_DIR, { recursive: true })).toEqual([
      'incoming',
      'made-private',
    ]);
});

test('a photo from before sizes were recorded is measured in the store', async () => {
  const member = await newMember(one);
  const onOwnPhotos = (sql) =>
    runSql(database.url, `${sql} WHERE owner_id = $1`, [member.id]);
  await upload(member);
  const [recorded] = await onOwnPhotos('SELECT bytes FROM photos');
  await onOwnPhotos('UPDATE photos SET bytes = NULL');
  await upload(member.at(two));
  expect(await onOwnPhotos('SELECT bytes FROM photos')).toEqual([
    recorded,
    recorded,
  ]);
});

test('chat and notices cross between servers', async () => {
  const listening = await borrower.connect();
  const { chatId } = (await rental({ lender, borrower }, 'approved')).booking;
  const body = '电'.repeat(4000);
  await (
    await lender.connect()
  ).emitWithAck('message:send', { chatId, clientId: randomUUID(), body });
  const bodiesOf = (event) =>
    heardBy(listening, event).map((each) => each.body);
  await waitFor(() => bodiesOf('notice').some((each) => /approved/.test(each)));
  expect(await waitFor(() => bodiesOf('message:new')[0])).toBe(body);
});

test('an event crosses whatever its size around PostgreSQL’s 8,000 bytes', async () => {
  const { chatId } = (await rental({ lender, borrower }, 'approved')).booking;
  const [sending, listening] = [
    await lender.connect(),
    await borrower.connect(),
  ];
  const send = (extraBytes) =>
    sending.emitWithAck('message:send', {
      chatId,
      clientId: randomUUID(),
      body: '电'.repeat(2000) + 'x'.repeat(extraBytes),
    });

  const observer = new pg.Client(database.url);
  await observer.connect();
  await observer.query('LISTEN "socket.io#/"');
  const relayed = [];
  observer.on('notification', ({ payload }) => relayed.push(payload));
  const sent = [await send(0)];
  const baseSize = Buffer.byteLength(
    await waitFor(() => relayed.find((event) => event.includes(sent[0].id))),
  );
  await observer.end();

  for (const size of [7999, 8000, 8001]) sent.push(await send(size - baseSize));
  const isHeard = ({ id }) =>
    listening.heard.some(([, each]) => each.id === id);
  await waitFor(() => [sent[1], sent[3]].every(isHeard));
  await waitFor(() => isHeard(sent[2]));
});

test('requests that race across servers give one booking', async () => {
  const item = await publish(lender);
  const responses = await times(50, (index) =>
    borrower
      .at(either(index))
      .send('POST', '/api/bookings', requestFields(one, item)),
  );
  expect(statusesOf(responses)).toEqual([201, ...Array(49).fill(409)]);
});

test('an idempotency key, a sign-in limit and a sign-out hold across servers', async () => {
  const [key, fields] = [idempotencyKey(), await itemFields(lender)];
  const items = await times(6, (index) =>
    lender.at(either(index)).post('/api/items', fields, key),
  );
  expect(new Set(items.map(({ id }) => id)).size).toBe(1);

  const member = await newMember(one);
  const guesses = await times(11, (index) =>
    new ApiClient(either(index)).send('POST', '/api/sessions', {
      email: member.email,
      password: 'wrong',
    }),
  );
  expect(statusesOf(guesses)).toEqual([...Array(10).fill(401), 429]);

  const socket = await member.at(two).connect();
  await member.call('DELETE', '/api/sessions/current');
  await waitFor(() => socket.disconnected);
  expect((await member.at(two).send('GET', '/api/me')).status).toBe(401);
});

test('with timers on both servers, each request expires once', async () => {
  const bookings = await times(
    6,
    async () => (await rental({ lender, borrower }, 'requested')).booking.id,
  );
  await Promise.all(
    [one, two].map(({ clock }) => clock.moveTo(Date.now() + DAY)),
  );
  const count = async (sql) =>
    (
      await runSql(
        database.url,
        `SELECT count(*)::int FROM ${sql} AND booking_id = ANY($1)`,
        [bookings],
      )
    )[0].count;
  await waitFor(
    async () => (await count("ledger_entries WHERE kind = 'release'")) === 6,
  );
  expect(await count("notices WHERE event = 'expired'")).toBe(12);
});

test('connections that die inside transactions do not use up the pool', async () => {
  const pooled = await connectDatabase(new Settings(one.env));
  afterFile(() => pooled.close());
  const dropOwnConnection = (tx) =>
    tx.prepared('SELECT pg_terminate_backend(pg_backend_pid())');
  for (let drop = 0; drop < 15; drop += 1)
    await expect(pooled.transaction(dropOwnConnection)).rejects.toThrow();
  expect(await pooled.client.user.count()).toBeGreaterThan(0);
});

test('when one server is killed, the other serves all that it stored', async () => {
  const item = await publish(lender, {
    photoUrls: [(await upload(lender)).url],
  });
  await one.stop('SIGKILL');
  expect(await lender.at(two).get(`/api/items/${item.id}`)).toEqual(item);
  expect((await borrower.send('GET', item.cardUrl)).status).toBe(200);
  expect(
    (await borrower.send('POST', '/api/bookings', requestFields(two, item)))
      .status,
  ).toBe(201);
});
