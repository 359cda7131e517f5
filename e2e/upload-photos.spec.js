import { DAY } from '@nearlend/rules/time';
import { photoBytes } from '../testing/factories.js';
import { describePhoto, plainPhoto, UPRIGHT } from '../testing/photo-checks.js';
import { expect, test } from './support/fixtures.js';
import { holdCalls, ownItems } from './support/helpers.js';

const MEDIA = '**/api/media';

/** Photos that can be told apart by their width. */
const photosOfWidths = (widths) =>
  Promise.all(
    widths.map(async (width) => ({
      name: `${width}.jpg`,
      mimeType: 'image/jpeg',
      buffer: await plainPhoto(width, 50).jpeg().toBuffer(),
    })),
  );

async function publishedPhotos(app, lender) {
  await app.fill({ Title: 'Cordless drill', Price: '5' });
  await app.tap('Publish');
  await app.sees('Published');
  return (await ownItems(lender))[0].photos;
}

const widthsOf = (photos) => photos.map(({ width }) => width);

test('awkward photos come out upright, in the right colours, and at most 1600 px', async ({
  open,
  lender,
}) => {
  const app = await open(lender, '/upload');
  const scripts = [];
  app.page.on('request', (request) => scripts.push(request.url()));
  await app.addPhotos([
    'tall.jpg',
    'mirrored.jpg',
    'geotagged.jpg',
    'cmyk.jpg',
    'clear.png',
  ]);
  await app.uploaded(5);
  expect(scripts.join()).not.toContain('heic');
  await app.addPhotos(['heic-named.jpg']);

  const photos = await Promise.all(
    (await publishedPhotos(app, lender)).map(async ({ url }) =>
      describePhoto(await lender.get(url)),
    ),
  );
  expect(photos).toMatchObject([
    { ...UPRIGHT, width: 1200, height: 1600 },
    UPRIGHT,
    UPRIGHT,
    UPRIGHT,
    { ...UPRIGHT, topRight: 'white' },
    UPRIGHT,
  ]);
});

test('a photo is compressed on the device, shows at once, and Publish waits for it', async ({
  open,
  lender,
}) => {
  const app = await open(lender, '/upload');
  const release = await holdCalls(app.page, MEDIA);
  await app.addPhotos(['tall.jpg']);
  const tile = app.button('Photo 1, cover, uploading');
  await expect
    .poll(() =>
      tile
        .locator('img')
        .last()
        .evaluate((image) => image.naturalHeight),
    )
    .toBe(1600);
  await expect(app.role('progressbar', 'Upload of photo 1')).toBeVisible();

  await app.fill({ Title: 'Cordless drill', Price: '5' });
  await app.tap('Publish');
  await expect(app.button('Publish')).toHaveAttribute('aria-busy', 'true');
  expect(await ownItems(lender)).toEqual([]);
  release();
  await expect.poll(() => ownItems(lender)).toHaveLength(1);
});

test('photos keep the order picked, three upload at a time, and ten become eight', async ({
  open,
  lender,
}) => {
  const app = await open(lender, '/upload');
  const waiting = [];
  await app.page.route(MEDIA, (route) => waiting.push(route));
  const widths = [101, 102, 103, 104, 105, 106, 107, 108, 109, 110];
  await app.addPhotos(await photosOfWidths(widths));
  await app.sees('You can have 8 photos, so 2 were left out.');

  for (let done = 0; done < 8; done += 1) {
    await expect.poll(() => waiting.length).toBe(Math.min(3, 8 - done));
    await waiting.pop().continue();
    await app.uploaded(done + 1);
  }
  expect(widthsOf(await publishedPhotos(app, lender))).toEqual(
    widths.slice(0, 8),
  );
});

test('a failed upload has its own retry, and a damaged photo spoils only itself', async ({
  open,
  lender,
}) => {
  const app = await open(lender, '/upload');
  await app.page.route(MEDIA, (route) => route.abort(), { times: 1 });
  await app.addPhotos(['clear.png', 'cut-short.jpg', 'cmyk.jpg']);
  await app.sees('Photo 2: This photo is damaged');
  await app.uploaded(1);
  await app.fill({ Title: 'Cordless drill', Price: '5' });
  await app.tap('Publish');
  await app.sees('A photo did not upload. Retry it or remove it.');

  await app.tap(/^Retry photo/);
  await app.tap('Remove photo 2');
  await app.uploaded(2);
  expect(await publishedPhotos(app, lender)).toHaveLength(2);
});

test('photos can be reordered, made the cover and removed without dragging', async ({
  open,
  lender,
}) => {
  const app = await open(lender, '/upload');
  await app.addPhotos(await photosOfWidths([101, 102, 103, 104]));
  await app.uploaded(4);
  for (const [photo, action] of [
    [3, 'Make cover'],
    [2, 'Move later'],
    [4, 'Move earlier'],
    [2, 'Remove'],
  ]) {
    await app.tap(new RegExp(`^Photo ${photo}`));
    await app.tap(action);
  }
  expect(widthsOf(await publishedPhotos(app, lender))).toEqual([103, 104, 101]);
});

test('photos also come from the camera, a drop and a paste', async ({
  open,
  lender,
}) => {
  const app = await open(lender, '/upload');
  const camera = await app.addPhotos(['cmyk.jpg'], /with the camera/);
  expect(await camera.element().getAttribute('capture')).not.toBeNull();
  await app.page.evaluate(
    (bytes) => {
      const carried = new DataTransfer();
      carried.items.add(
        new File([Uint8Array.from(bytes)], 'photo.png', { type: 'image/png' }),
      );
      document.body.dispatchEvent(
        new DragEvent('drop', { dataTransfer: carried, bubbles: true }),
      );
      document.body.dispatchEvent(
        new ClipboardEvent('paste', { clipboardData: carried, bubbles: true }),
      );
    },
    [...photoBytes('clear.png')],
  );
  await app.uploaded(3);
});

test('a draft whose upload was swept sends it again', async ({
  open,
  server,
  lender,
}) => {
  const app = await open(lender, '/upload');
  const [response] = await Promise.all([
    app.page.waitForResponse(MEDIA),
    app.addPhotos(['tall.jpg']),
  ]);
  const { url } = await response.json();
  await app.stored(url);
  await server.clock.moveTo(Date.now() + 31 * DAY);
  await expect
    .poll(async () => (await lender.send('GET', url)).status, {
      timeout: 40_000,
    })
    .toBe(404);

  await app.page.reload();
  const [photo] = await publishedPhotos(app, lender);
  expect(await describePhoto(await lender.get(photo.url))).toMatchObject(
    UPRIGHT,
  );
});

test('code that failed to load spoils nothing, and loads on a second try', async ({
  open,
  lender,
}) => {
  const app = await open(lender, '/upload');
  const lazyCode = /heic-to|MonthGrid/;
  await app.page.route(lazyCode, (route) => route.abort());
  await app.addPhotos(['heic-named.jpg']);
  await app.sees('A HEIC photo needs a connection');
  await app.tap(/^Blocked days/);
  await app.sees('This part could not be loaded');

  await app.page.unroute(lazyCode);
  await app.tap('Try again');
  await app.tap('Next month');
  await app.tap('Done');
  await app.tap('Retry photo 1');
  await app.uploaded(1);
});
