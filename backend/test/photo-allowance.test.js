import { randomUUID } from 'node:crypto';
import { readdirSync, rmSync } from 'node:fs';
import { basename, join } from 'node:path';
import { LIMITS } from '@nearlend/rules/limits';
import { DAY } from '@nearlend/rules/time';
import {
  newLender,
  photoForm,
  publish,
  upload,
} from '../../testing/factories.js';
import {
  refused,
  startServer,
  statusesOf,
  times,
} from './support/test-server.js';

const GB = 2 ** 30;

let server, lender, onePhoto;
beforeAll(async () => {
  server = await startServer();
  const { url, cardUrl } = await upload(await newLender(server));
  onePhoto =
    (await server.visitor.get(url)).length +
    (await server.visitor.get(cardUrl)).length;
});
beforeEach(async () => (lender = await newLender(server)));

const folder = () => join(server.settings.dataDir, 'photos');
const tryUpload = (member = lender) =>
  member.send('POST', '/api/media', photoForm());

/** Records earlier uploads of `total` bytes without writing them, and gives their URLs. */
async function alreadyStored(total, each = GB) {
  const data = Array.from({ length: Math.ceil(total / each) }, (_, index) => ({
    id: randomUUID(),
    ownerId: lender.id,
    restricted: false,
    width: 1,
    height: 1,
    placeholder: '',
    bytes: Math.min(each, total - index * each),
    createdAt: server.clock.now(),
  }));
  await server.db.photo.createMany({ data });
  return data.map(({ id }) => `/media/${id}.jpg`);
}

const list = (url) => publish(Object.assign(lender, { photo: { url } }));

async function alreadyListed(total) {
  for (const url of await alreadyStored(total)) await list(url);
}

describe.each([
  ['unused', LIMITS.unusedPhotoBytes, alreadyStored, 'unused_photos_full'],
  ['all', LIMITS.memberPhotoBytes, alreadyListed, 'photos_full'],
])('the limit on %s photos', (_, limit, fill, code) => {
  test('can be reached to the byte, and racing uploads do not pass it', async () => {
    await fill(limit - 2 * onePhoto);
    expect(statusesOf(await times(5, () => tryUpload()))).toEqual([
      201, 201, 409, 409, 409,
    ]);
  });

  test('refuses one byte more, keeps no file of it, and spares other members', async () => {
    await fill(limit - onePhoto + 1);
    const files = readdirSync(folder());
    expect(await tryUpload()).toMatchObject(refused(409, code));
    expect(readdirSync(folder())).toEqual(files);
    expect((await tryUpload(await newLender(server))).status).toBe(201);
  });
});

test('using a photo makes room for unused ones', async () => {
  const [url] = await alreadyStored(LIMITS.unusedPhotoBytes);
  expect((await tryUpload()).status).toBe(409);
  await list(url);
  expect((await tryUpload()).status).toBe(201);
});

describe('photos stored before sizes were recorded', () => {
  let early;
  beforeEach(async () => {
    early = await times(2, () => upload(lender));
    await server.db.photo.updateMany({
      where: { ownerId: lender.id },
      data: { bytes: null },
    });
  });

  test('count at their real size', async () => {
    await alreadyStored(LIMITS.unusedPhotoBytes - 3 * onePhoto);
    expect(statusesOf(await times(2, () => tryUpload()))).toEqual([201, 409]);
  });

  test('count for nothing if the store has lost them', async () => {
    for (const path of [early[0].url, early[0].cardUrl])
      rmSync(join(folder(), basename(path)));
    await alreadyStored(LIMITS.unusedPhotoBytes - 2 * onePhoto);
    expect(statusesOf(await times(2, () => tryUpload()))).toEqual([201, 409]);
  });
});

test('the sweep of unused photos makes room, however many there are', async () => {
  await alreadyStored(LIMITS.unusedPhotoBytes, GB / 1024);
  server.clock.advance(29 * DAY);
  await server.runTimers();
  expect((await tryUpload()).status).toBe(409);
  server.clock.advance(2 * DAY);
  await server.runTimers();
  expect((await tryUpload()).status).toBe(201);
  expect(await server.db.photo.count({ where: { ownerId: lender.id } })).toBe(
    1,
  );
});
