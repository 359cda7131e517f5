import { randomUUID } from 'node:crypto';
import { readdirSync, readFileSync, writeFileSync } from 'node:fs';
import { join } from 'node:path';
import { fileURLToPath } from 'node:url';
import {
  LONDON,
  newLender,
  newMember,
  publish,
  rental,
  signIn,
  upload,
} from '../../../testing/factories.js';
import { mustRun, runCommand } from '../../../testing/server-process.js';
import {
  newInstallation,
  runServer,
  temporaryFolder,
} from '../support/installation.js';

const backupOf = (release) =>
  fileURLToPath(new URL(`fixtures/${release}.backup`, import.meta.url));
const postgres = Boolean(process.env.TEST_DATABASE_URL);

/** All that a member can see, with each photo as its bytes in place of its URL. */
async function everythingSeenBy(member) {
  const bookings = await member.getAll('/api/bookings');
  const seen = {
    me: await member.get('/api/me'),
    items: await member.getAll('/api/me/items'),
    found: await member.getAll('/api/items', { ...LONDON, q: 'cordles drils' }),
    foundByKind: await member.getAll('/api/items', {
      ...LONDON,
      q: 'a power tool',
    }),
    bookings,
    notices: await member.getAll('/api/notices'),
    messages: await member.getAll(`/api/chats/${bookings[0].chatId}/messages`),
    claim: await member.get(`/api/claims/${bookings[0].claims[0].id}`),
  };
  const text = JSON.stringify(seen);
  const urls = text.match(/\/media\/[^"]+/g);
  return {
    seen: JSON.parse(text.replace(/\?expires[^"]+/g, '')),
    photos: await Promise.all(urls.map((url) => member.get(url))),
  };
}

let source, lender, file;
beforeAll(async () => {
  // The slower a backup is, the more is written beside it.
  source = await runServer({
    ...(await newInstallation()),
    RATE_LIMIT_SCALE: '1000',
  });
  lender = await newLender(source, { displayName: 'Sample “lender” 🛶' });
  const { booking } = await rental(
    { lender, borrower: await newMember(source) },
    'active',
  );
  const privatePhoto = async (purpose) =>
    (await upload(lender, undefined, purpose)).url;
  await lender.post(`/api/bookings/${booking.id}/claims`, {
    type: 'damaged',
    description: 'Back\\slash\nand "quotes"',
    photoUrls: [await privatePhoto('claim')],
  });
  await (
    await lender.connect()
  ).emitWithAck('message:send', {
    chatId: booking.id,
    clientId: randomUUID(),
    mediaUrl: await privatePhoto('chat'),
  });
  file = join(temporaryFolder(), 'nearlend.backup');
  await mustRun(['backup', file], source.env);
});

test(`a backup of a running embedded server restores whole into ${postgres ? 'PostgreSQL' : 'another folder'}`, async () => {
  const env = await newInstallation({ postgres });
  await mustRun(['restore', file], env);
  const restored = await runServer(env);
  expect(await everythingSeenBy(lender.at(restored))).toEqual(
    await everythingSeenBy(lender),
  );
  expect((await signIn(restored, lender.email)).id).toBe(lender.id);
});

test('a backup made under writes is one instant, with every photo that it needs', async () => {
  const writer = await newLender(source);
  const busy = join(temporaryFolder(), 'busy.backup');
  const write = async () =>
    publish(writer, {
      photoUrls: [(await upload(writer)).url],
      lat: 0,
      lng: 0,
    });
  await write();
  let writing = true;
  const writes = (async () => {
    while (writing) await write();
  })();
  await mustRun(['backup', busy], source.env).finally(() => (writing = false));
  await writes;

  const env = await newInstallation();
  await mustRun(['restore', busy], env);
  const copy = writer.at(await runServer(env));
  const items = await copy.getAll('/api/me/items');
  expect(items.length).toBeGreaterThan(0);
  expect(await copy.getAll('/api/items', { lat: 0, lng: 0 })).toHaveLength(
    items.length,
  );
  for (const { cardUrl } of items)
    expect((await copy.send('GET', cardUrl)).status).toBe(200);
});

test('restore refuses a database that holds data, and backup refuses to overwrite', async () => {
  expect(await runCommand(['restore', file], source.env)).toEqual({
    code: 1,
    output: expect.stringMatching(/already holds data/),
  });
  expect(await runCommand(['backup', file], source.env)).toEqual({
    code: 1,
    output: expect.stringMatching(/already exists/),
  });
});

test.each([
  ['cut short', (bytes) => bytes.subarray(0, -5)],
  [
    'changed in the middle',
    (bytes) =>
      bytes.map((byte, index) =>
        index === bytes.length >> 1 ? byte ^ 1 : byte,
      ),
  ],
  [
    'changed in its checksum',
    (bytes) =>
      bytes.map((byte, index) =>
        index === bytes.length - 6 ? byte ^ 1 : byte,
      ),
  ],
  ['empty', () => ''],
  ['something else', () => 'hello'],
])('a file that is %s changes nothing', async (_, damage) => {
  const [damaged, DATA_DIR] = [
    join(temporaryFolder(), 'damaged'),
    temporaryFolder(),
  ];
  writeFileSync(damaged, damage(readFileSync(file)));
  expect(await runCommand(['restore', damaged], { DATA_DIR })).toEqual({
    code: 1,
    output: expect.stringMatching(/not a .*backup/),
  });
  expect(readdirSync(DATA_DIR)).toEqual([]);
});

test.each(['0.1.0', '0.2.0'])(
  'the backup of %s still opens',
  async (release) => {
    const env = { DATA_DIR: temporaryFolder() };
    await mustRun(['restore', backupOf(release)], env);
    const { seen, photos } = await everythingSeenBy(
      await signIn(await runServer(env), 'lender@example.com'),
    );
    expect(seen).toMatchObject({
      me: { displayName: 'Sample lender', ratingAvg: 4, payoutsEnabled: true },
      found: [{ title: 'Cordless drill', ratingCount: 1 }],
      foundByKind: [{ title: 'Cordless drill' }],
      items: [{ ...LONDON, price: 2000 }],
      bookings: [
        { status: 'completed', payment: { captured: 6900, paidOut: 5700 } },
      ],
      messages: [{ body: 'Sample message' }],
      claim: { type: 'damaged', photoUrls: [expect.any(String)] },
    });
    expect(seen.notices.map(({ body }) => body)).toContainEqual(
      expect.stringMatching(/^Sample borrower requested “Cordless drill”/),
    );
    expect(photos.every((bytes) => bytes.length > 100)).toBe(true);
  },
);

test('what only 0.2.0 stores is whole in its backup', async () => {
  const env = { DATA_DIR: temporaryFolder() };
  await mustRun(['restore', backupOf('0.2.0')], env);
  const lender = await signIn(await runServer(env), 'lender@example.com');
  expect(await lender.get('/api/me/export')).toMatchObject({
    profile: { awayPeriods: [{ start: expect.any(String) }] },
    account: { mailsNotices: false },
    items: [
      {
        handoverDays: [6, 7],
        condition: 'good',
        worth: 9000,
        pickupNote: 'Sample gate',
      },
    ],
    savedItems: [{ itemId: expect.any(String) }],
    alerts: [{ q: 'kayak' }],
    blocks: [{ blockedId: expect.any(String) }],
    reports: [{ reason: 'Sample report' }],
  });
});
