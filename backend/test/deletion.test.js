import { readdirSync } from 'node:fs';
import { join } from 'node:path';
import { DAY } from '@nearlend/rules/time';
import {
  act,
  idempotencyKey,
  itemFields,
  newLender,
  newMember,
  PASSWORD,
  photoForm,
  publish,
  rental,
  signIn,
  upload,
} from '../../testing/factories.js';
import { dataTables, entriesOf } from '../src/backup/archive.js';
import { writeBackup } from '../src/backup/write-backup.js';
import { PHOTO_STORE } from '../src/media/photo-store.js';
import { startWithCast } from './support/cast.js';
import { expectBooksToBalance } from './support/expect-books.js';
import { temporaryFolder } from './support/installation.js';
import { refused } from './support/test-server.js';

let server, agent, lender, borrower;
beforeAll(async () => {
  ({ server, agent, lender, borrower } = await startWithCast());
});

const leave = (member, proof = { password: PASSWORD }) =>
  member.sendOnce('DELETE', '/api/me', proof, idempotencyKey());
async function pass(time, ...members) {
  server.clock.advance(time);
  for (const member of members) await member.get('/api/me');
}

test('deletion is refused, with the reason, until nothing is left open', async () => {
  const member = await newMember(server);
  const { booking } = await rental(
    { lender, borrower: member },
    'return_pending',
  );
  const refusal = async () =>
    (await member.send('DELETE', '/api/me', { password: PASSWORD })).body.code;
  expect(await refusal()).toBe('still_booked');
  server.provider.failure = () => 'before';
  await act(lender, booking, 'return');
  expect(await refusal()).toBe('still_claimable');
  const claim = await lender.post(`/api/bookings/${booking.id}/claims`, {
    type: 'damaged',
    description: 'Bent',
  });
  await pass(8 * DAY);
  expect(await refusal()).toBe('still_claimed');
  await agent.post(`/api/agent/claims/${claim.id}/outcome`, {
    status: 'rejected',
    resolution: 'Worn',
  });
  expect(await refusal()).toBe('still_owed');
  server.provider.recover();
  await server.runTimers();
  expect(await leave(member, { password: 'wrong' })).toMatchObject(
    refused(401, 'wrong_password'),
  );
  expect(await leave(member, {})).toMatchObject(refused(400));
  expect((await leave(member)).status).toBe(204);
});

async function allThatIsStored() {
  const { database, settings, clock, app } = server;
  const texts = [
    readdirSync(join(settings.dataDir, 'photos'), { recursive: true }).join(),
  ];
  for (const table of [
    ...(await database.withConnection(dataTables)),
    'attempts',
  ])
    texts.push(
      `${table} ${JSON.stringify(await database.all(`SELECT t::text FROM ${table} t`))}`,
    );
  const file = join(temporaryFolder(), 'after.backup');
  const { missing } = await writeBackup(database, app.get(PHOTO_STORE), {
    file,
    dataDir: settings.dataDir,
    now: clock.now(),
  });
  expect(missing).toEqual([]);
  for await (const { name, bytes } of entriesOf(file))
    texts.push(`${name} ${bytes}`);
  return texts;
}

test('afterwards no table, photo store or backup holds their name, contact, pins or photos', async () => {
  const name = 'Zebedee';
  const member = await newLender(server);
  const withKey = (method, path, body) =>
    member.call(method, path, body, idempotencyKey());
  const photo = async (purpose) =>
    (await withKey('POST', '/api/media', photoForm(undefined, purpose))).url;
  const urls = [
    await photo('profile'),
    await photo('chat'),
    await photo('claim'),
    await photo('item'),
  ];
  await withKey('PATCH', '/api/me', {
    displayName: name,
    photoUrl: urls[0],
    homeLat: 41.234567,
    homeLng: 7.654321,
  });
  member.photo = await upload(member);
  urls.push(member.photo.url, member.photo.cardUrl);
  const pin = {
    lat: 42.345678,
    lng: 8.765432,
    pickupNote: `Ring ${name}`,
    description: `${name} owns it`,
  };
  const unbooked = await withKey(
    'POST',
    '/api/items',
    await itemFields(member, { ...pin, title: `${name}’s harp` }),
  );
  await borrower.call('PUT', `/api/me/saved-items/${unbooked.id}`);
  await withKey('POST', '/api/me/alerts', {
    q: 'kayak',
    lat: 41.234567,
    lng: 7.654321,
  });
  await member.call('PUT', `/api/me/saved-items/${(await publish(lender)).id}`);

  const borrowed = await rental({ lender, borrower: member }, 'completed', {
    request: { message: `Hello, ${name} here` },
  });
  await member.post(`/api/bookings/${borrowed.booking.id}/reviews`, {
    stars: 4,
    comment: `Thanks, ${name}`,
  });
  await lender.post(`/api/bookings/${borrowed.booking.id}/reviews`, {
    stars: 5,
    comment: `${name} was on time`,
  });
  const denied = await rental({ lender: member, borrower }, 'requested', {
    item: pin,
  });
  await member.post(`/api/bookings/${denied.booking.id}/deny`, {
    note: `Sorry. ${name}`,
  });
  const { booking } = await rental({ lender: member, borrower }, 'active', {
    item: pin,
  });
  const socket = await member.connect();
  await socket.emitWithAck('message:send', {
    chatId: booking.id,
    clientId: 'a',
    body: `Mail ${member.email}`,
    mediaUrl: urls[1],
  });
  socket.close();
  await borrower.post(
    `/api/bookings/${booking.id}/return-early`,
    {},
    idempotencyKey(),
  );
  await act(member, booking, 'return');
  const claim = await withKey('POST', `/api/bookings/${booking.id}/claims`, {
    type: 'damaged',
    description: `${name} saw a dent`,
    photoUrls: [urls[2]],
  });
  await agent.post(
    `/api/agent/claims/${claim.id}/outcome`,
    { status: 'rejected', resolution: 'Worn' },
    idempotencyKey(),
  );
  await borrower.post('/api/reports', {
    kind: 'chat',
    subjectId: booking.id,
    reason: `${name} is odd`,
  });
  await server.db.notice.create({
    data: {
      userId: borrower.id,
      bookingId: booking.id,
      body: `${name} approved the request.`,
      createdAt: server.clock.now(),
    },
  });
  await pass(8 * DAY, member);
  await member.post('/api/me/codes');

  const traces = [
    name,
    member.email,
    '41.234567',
    '7.654321',
    '42.345678',
    '8.765432',
    ...urls.map((url) => url.match(/[\da-f-]{36}(?=\.|-card)/)[0].slice(-30)),
  ];
  const found = async () => {
    const texts = await allThatIsStored();
    return traces.flatMap((trace) =>
      texts
        .filter((text) => text.toLowerCase().includes(trace.toLowerCase()))
        .map((text) => [trace, text.slice(0, 24)]),
    );
  };
  expect(new Set((await found()).map(([trace]) => trace))).toEqual(
    new Set(traces),
  );

  expect(
    (await leave(member, { code: server.codeSentTo(member.email) })).status,
  ).toBe(204);
  for (const url of urls)
    expect([403, 404]).toContain(
      (await server.visitor.send('GET', url)).status,
    );
  expect(await found()).toEqual([]);

  expect(await member.send('GET', '/api/me')).toMatchObject(refused(401));
  await expect(signIn(server, member.email)).rejects.toMatchObject(
    refused(401),
  );
  const former = { displayName: 'Former member', photoUrl: null };
  expect(await borrower.get(`/api/bookings/${booking.id}`)).toMatchObject({
    title: 'Cordless drill',
    cardUrl: null,
    lender: former,
    total: booking.total,
  });
  expect(
    await lender.getAll(`/api/items/${borrowed.item.id}/reviews`),
  ).toMatchObject([{ stars: 4, author: former }]);
  expect(await borrower.getAll('/api/chats')).toHaveLength(1);
  expect(JSON.stringify(await borrower.getAll('/api/notices'))).toContain(
    'Former member denied',
  );
  expect(await borrower.getAll('/api/me/saved-items')).toEqual([]);
  await borrower.get(`/api/items/${booking.itemId}/similar`);
  await expectBooksToBalance(server);
  await server.visitor.post('/api/accounts', {
    email: member.email,
    password: PASSWORD,
  });
});

test('photos that the store would not let go are removed by the timer', async () => {
  const member = await newMember(server);
  const { url } = await upload(member);
  const store = server.app.get(PHOTO_STORE);
  store.remove = () => Promise.reject(new Error('Down'));
  expect((await leave(member)).status).toBe(204);
  delete store.remove;
  await server.runTimers();
  expect((await server.visitor.send('GET', url)).status).toBe(404);
});
