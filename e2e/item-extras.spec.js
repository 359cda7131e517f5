import { HOUR } from '@nearlend/rules/time';
import sharp from 'sharp';
import { act, publish, request, upload } from '../testing/factories.js';
import { expect, test } from './support/fixtures.js';
import { ownItems } from './support/helpers.js';
import { fillBasics, publishForm, saveEdit } from './support/listing.js';

test('details are folded away, and each reaches only those it is for', async ({
  open,
  place,
  lender,
  borrower,
  agent,
}) => {
  const app = await open(lender, '/upload');
  await fillBasics(app);
  await expect(app.field('Pickup note')).toHaveCount(0);
  await app.tap(/^More details/);
  await app.choose('Like new');
  await app.fill({
    'Replacement value': 'a lot',
    'Pickup note': 'Side gate, number 12',
  });
  await app.tap(/^More details/);
  await app.tap('Publish');
  await expect(app.text('Enter a value such as 12.50.')).toBeInViewport();
  await app.fill({ 'Replacement value': '$12,000' });
  const item = await publishForm(app, lender);

  const booking = await request(borrower, item, { startsIn: 2 * HOUR });
  const other = await open(borrower, `/items/${item.id}`, {
    permissions: ['clipboard-read', 'clipboard-write'],
  });
  await other.sees('Like new');
  await other.seesNo(/Side gate|12,000|^Copy/);
  await act(lender, booking, 'approve');
  await other.page.goto(`/bookings/${booking.id}`);
  await other.sees('Side gate, number 12');
  await other.tap('Copy the note and spot');
  await other.sees('Copied');
  expect(await other.page.evaluate(() => navigator.clipboard.readText())).toBe(
    `Side gate, number 12\n${place.lat.toFixed(5)}, ${place.lng.toFixed(5)}`,
  );

  for (const party of [lender, borrower]) await act(party, booking, 'handover');
  await lender.patch(`/api/items/${item.id}`, { worth: 2_000_000 });
  await lender.post(`/api/bookings/${booking.id}/claims`, {
    type: 'damaged',
    description: 'Bent',
  });
  const [claim] = (await lender.get(`/api/bookings/${booking.id}`)).claims;
  const desk = await open(agent, `/admin?claim=${claim.id}`);
  await desk.sees('$12,000.00');
  await desk.sees('The lender has since made it $20,000.00.');
});

/** 1200 by 900, with a red top half and a blue bottom half. */
const redOverBlue = () =>
  sharp({
    create: { width: 1200, height: 450, channels: 3, background: 'red' },
  })
    .extend({ bottom: 450, background: 'blue' })
    .jpeg()
    .toBuffer();

/** The cover's size, and the colours at its top left and bottom right. */
async function coverOf(lender) {
  const [{ photos }] = await ownItems(lender);
  const { data, info } = await sharp(await lender.get(photos[0].url))
    .raw()
    .toBuffer({ resolveWithObject: true });
  const colourAt = (at) => (data[at] > data[at + 2] ? 'red' : 'blue');
  return [info.width, info.height, colourAt(0), colourAt(data.length - 3)];
}

test('a picked photo is rotated, and keeps its place', async ({
  open,
  lender,
}) => {
  const app = await open(lender, '/upload');
  await app.addPhotos([
    { name: 'a.jpg', mimeType: 'image/jpeg', buffer: await redOverBlue() },
  ]);
  await fillBasics(app);
  await app.uploaded(2);
  await app.tap(/^Photo 1/);
  await app.sees('As the card shows it');
  await app.tap('Rotate or crop');
  await app.tap('Rotate');
  await app.tap('Done');
  await expect(app.role('dialog')).toHaveCount(0);
  expect((await publishForm(app, lender)).photos).toHaveLength(2);
  expect(await coverOf(lender)).toEqual([900, 1200, 'blue', 'red']);
  await expect.poll(() => app.keptPhotoCount()).toBe(0);
});

for (const [how, move, colour] of [
  [
    'a drag',
    async ({ page }) => {
      const { x, y, width, height } = await page
        .getByTestId('framing-stage')
        .boundingBox();
      await page.mouse.move(x + width / 2, y + height / 2);
      await page.mouse.down();
      await page.mouse.move(x + width / 2, y + height + 20, { steps: 4 });
      await page.mouse.up();
    },
    'blue',
  ],
  [
    'buttons',
    async (app) => {
      for (let step = 0; step < 7; step += 1)
        await app.tap('Move the frame up');
    },
    'red',
  ],
])
  test(`a published photo is cropped to the card’s shape, with ${how}`, async ({
    open,
    place,
    lender,
  }) => {
    const { url } = await upload(lender, await redOverBlue());
    const item = await publish(lender, { ...place, photoUrls: [url] });
    const app = await open(lender, `/items/${item.id}/edit`);
    await app.tap(/^Photo 1/);
    await app.tap('Rotate or crop');
    for (let step = 0; step < 4; step += 1) await app.tap('Zoom in');
    await move(app);
    await app.tap('Done');
    await expect(app.role('dialog')).toHaveCount(0);
    await saveEdit(app);
    expect(await coverOf(lender)).toEqual([600, 337, colour, colour]);

    await app.page.goto('/');
    const shapeOf = ({ offsetWidth, offsetHeight }) =>
      offsetWidth / offsetHeight;
    await expect
      .poll(() => app.cards.locator('img').last().evaluate(shapeOf))
      .toBeCloseTo(600 / 337, 1);
  });
