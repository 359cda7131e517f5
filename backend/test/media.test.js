import { readdirSync } from 'node:fs';
import { join } from 'node:path';
import { LIMITS } from '@nearlend/rules/limits';
import { DAY, HOUR } from '@nearlend/rules/time';
import sharp from 'sharp';
import {
  idempotencyKey,
  itemFields,
  newLender,
  newMember,
  photoBytes,
  photoForm,
  publish,
  rental,
  request,
  upload,
} from '../../testing/factories.js';
import {
  describePhoto,
  plainPhoto,
  UPRIGHT,
} from '../../testing/photo-checks.js';
import { waitFor } from '../../testing/wait-for.js';
import { refused, startServer } from './support/test-server.js';

let server, lender;
beforeAll(async () => {
  server = await startServer();
  lender = await newLender(server);
});

const tryUpload = (bytes, headers) =>
  lender.send('POST', '/api/media', photoForm(bytes), headers);
const statusOf = async (url) => (await server.visitor.send('GET', url)).status;

async function storedSizes(bytes) {
  const { url, cardUrl } = await upload(lender, bytes);
  return Promise.all([url, cardUrl].map((path) => server.visitor.get(path)));
}

test.each([
  'mirrored.jpg',
  'tall.jpg',
  'geotagged.jpg',
  'cmyk.jpg',
  'clear.png',
])('%s is stored upright, in sRGB, with no metadata', async (name) => {
  for (const bytes of await storedSizes(photoBytes(name))) {
    expect(await describePhoto(bytes)).toMatchObject(UPRIGHT);
    const { space, exif, xmp, iptc, icc } = await sharp(bytes).metadata();
    expect({ space, exif, xmp, iptc, icc }).toEqual({ space: 'srgb' });
  }
});

test('a large photo shrinks to 1600 px, and a small one is not enlarged', async () => {
  expect(await upload(lender, photoBytes('tall.jpg'))).toMatchObject({
    width: 1200,
    height: 1600,
    placeholder: expect.stringMatching(/^[\w+/=]{20,40}$/),
  });
  expect(
    await upload(lender, await plainPhoto(30, 20).jpeg().toBuffer()),
  ).toMatchObject({ width: 30, height: 20 });
});

test('transparency turns white', async () => {
  const [full] = await storedSizes(photoBytes('clear.png'));
  expect((await describePhoto(full)).topRight).toBe('white');
});

test.each([
  ['WebP', (photo) => photo.webp()],
  ['AVIF', (photo) => photo.avif({ effort: 0 })],
  ['16-bit PNG', (photo) => photo.toColourspace('rgb16').png()],
  [
    'Display P3 JPEG',
    (photo) => photo.withIccProfile('p3').jpeg({ progressive: true }),
  ],
])('%s is read by its bytes, whatever its name', async (_, encode) => {
  const [full] = await storedSizes(
    await encode(sharp(photoBytes('geotagged.jpg'))).toBuffer(),
  );
  expect(await describePhoto(full)).toMatchObject(UPRIGHT);
});

test('a greyscale photo and a one-pixel strip are accepted', async () => {
  expect(
    (
      await tryUpload(
        await plainPhoto(40, 40).toColourspace('b-w').jpeg().toBuffer(),
      )
    ).status,
  ).toBe(201);
  expect(
    (await tryUpload(await plainPhoto(4000, 1).png().toBuffer())).status,
  ).toBe(201);
});

const paddedTo = (size) => Buffer.concat([photoBytes('geotagged.jpg')], size);

test.each([
  ['HEIC', () => photoBytes('heic-named.jpg'), 415, /HEIC/],
  ['a cut-short file', () => photoBytes('cut-short.jpg'), 415, /damaged/],
  [
    'SVG',
    () => '<svg xmlns="http://www.w3.org/2000/svg" width="9" height="9"/>',
    415,
    /JPEG/,
  ],
  ['GIF', () => plainPhoto(9, 9).gif().toBuffer(), 415, /JPEG/],
  ['an empty file', () => '', 415, /JPEG/],
  ['one byte past 20 MB', () => paddedTo(LIMITS.photoBytes + 1), 413, /20 MB/],
])(
  '%s is refused and leaves nothing behind',
  async (_, make, status, message) => {
    const before = await server.db.photo.count();
    expect(await tryUpload(await make())).toMatchObject({
      status,
      body: { message: expect.stringMatching(message) },
    });
    expect(await server.db.photo.count()).toBe(before);
    await waitFor(
      () => readdirSync(join(server.settings.dataDir, 'incoming')).length === 0,
    );
  },
);

test('a broken form is a 400', async () => {
  const cutOff =
    '--x\r\nContent-Disposition: form-data; name="file"; filename="a"\r\n\r\nabc';
  for (const [body, type] of [
    [cutOff, 'multipart/form-data; boundary=x'],
    ['abc', 'multipart/form-data'],
    ['{}', 'application/json'],
  ]) {
    expect(
      await lender.send('POST', '/api/media', body, { 'Content-Type': type }),
    ).toMatchObject(refused(400));
  }
  expect(
    await lender.send('POST', '/api/media', photoForm(undefined, 'poster')),
  ).toMatchObject(refused(400));
});

test('a repeated upload with one key stores one photo', async () => {
  const key = idempotencyKey();
  const first = await tryUpload(photoBytes('cmyk.jpg'), key);
  expect((await tryUpload(photoBytes('cmyk.jpg'), key)).body).toEqual(
    first.body,
  );
  expect(await tryUpload(photoBytes('clear.png'), key)).toMatchObject(
    refused(409, 'key_reused'),
  );
});

test('item photos are cached for good', async () => {
  const { headers } = await server.visitor.send(
    'GET',
    (await upload(lender)).cardUrl,
  );
  expect([headers.get('content-type'), headers.get('cache-control')]).toEqual([
    'image/webp',
    expect.stringContaining('immutable'),
  ]);
});

test('a chat photo opens only by its signed URL, and only for a while', async () => {
  const [{ url }, other] = [
    await upload(lender, undefined, 'chat'),
    await upload(lender, undefined, 'claim'),
  ];
  const [path, signature] = url.split('?');
  expect(await statusOf(url)).toBe(200);
  expect(await statusOf(path)).toBe(403);
  expect(await statusOf(path.replace('private-', ''))).toBe(404);
  expect(await statusOf(`${other.url.split('?')[0]}?${signature}`)).toBe(403);
  expect(
    await statusOf(
      url.replace(/(?<=expires=)\d/, (first) => Number(first) + 1),
    ),
  ).toBe(403);
  server.clock.advance(2 * HOUR);
  expect(await statusOf(url)).toBe(403);
});

test('an item takes only its owner’s own public uploads', async () => {
  for (const { url } of [
    await upload(await newMember(server)),
    await upload(lender, undefined, 'chat'),
  ]) {
    const response = await lender.send(
      'POST',
      '/api/items',
      await itemFields(lender, { photoUrls: [url] }),
    );
    expect(response).toMatchObject({
      status: 400,
      body: { code: 'unknown_photo', unknownUrls: [url] },
    });
  }
});

test('after 30 days unused uploads are swept, and photos in use are kept', async () => {
  const borrower = await newMember(server);
  const [unused, booked, replacement, profile] = await Promise.all(
    [1, 2, 3, 4].map(() => upload(lender)),
  );
  await lender.patch('/api/me', { photoUrl: profile.url });
  const item = await publish(lender, { photoUrls: [booked.url] });
  await request(borrower, item);
  await lender.patch(`/api/items/${item.id}`, { photoUrls: [replacement.url] });
  const { booking } = await rental({ lender, borrower }, 'active');
  const evidence = await upload(lender, undefined, 'claim');
  const claim = await lender.post(`/api/bookings/${booking.id}/claims`, {
    type: 'damaged',
    description: 'Bent',
    photoUrls: [evidence.url],
  });

  server.clock.advance(29 * DAY);
  await server.runTimers();
  expect(await statusOf(unused.url)).toBe(200);
  server.clock.advance(2 * DAY);
  await server.runTimers();

  const { photoUrls } = await lender.get(`/api/claims/${claim.id}`);
  const urls = [
    unused.url,
    unused.cardUrl,
    booked.cardUrl,
    replacement.url,
    profile.url,
    photoUrls[0],
  ];
  expect(await Promise.all(urls.map(statusOf))).toEqual([
    404, 404, 200, 200, 200, 200,
  ]);
});
