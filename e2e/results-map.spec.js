import { publicPoint, travel } from '@nearlend/rules/geography';
import { publish } from '../testing/factories.js';
import { expect, test } from './support/fixtures.js';
import { north } from './support/helpers.js';

const pinsOf = (app) => app.page.locator('.leaflet-marker-icon[role=button]');

test('the map keeps the search, and leads from a cluster to a price to a row of cards', async ({
  open,
  place,
  lender,
  borrower,
}) => {
  const spot = north(place, 6);
  for (const [title, price, at] of [
    ['Hammer drill', 900, spot],
    ['Cordless drill', 1200, spot],
    ['Pillar drill', 1500, travel(spot, 0.6, Math.PI / 2)],
    ['Dear drill', 9000, spot],
    ['Small drill', 400, north(place, -5)],
    ['Kayak', 500, spot],
  ])
    await publish(lender, { title, price, ...at });
  const app = await open(borrower, '/search?q=drill&maxPrice=2000');
  await app.sees('4 matches');
  await app.tap('Map');
  await app.sees('4 items here · Up to $20');
  await expect(pinsOf(app)).toHaveCount(2);

  await app.button('$4 per day').press('Enter');
  await app.seesCards(['Small drill']);
  await expect(app.cards).toContainText(/[45]\.\d km/);
  await app.tap('3 items. Zoom in');
  await app.sees('3 items here');
  await app.tap('3 items. Zoom in');
  await app.tap('2 items, from $9 per day');
  await expect
    .poll(async () => (await app.cardTitles()).sort())
    .toEqual(['Cordless drill', 'Hammer drill']);
  await app.follow('Hammer drill');
  await expect(app.button('Request')).toBeVisible();
  await app.tap('Back');
  await expect(app.button('$15 per day')).toBeVisible();
});

test('moved by hand it waits to be asked, says when it is too wide, and recovers from a bad line', async ({
  open,
  place,
  lender,
  borrower,
}) => {
  await publish(lender, place);
  await publish(lender, {
    title: 'Kayak',
    category: 'water',
    price: 700,
    ...north(place, 2.2),
  });
  const app = await open(borrower);
  await app.choose('Tools');
  await app.tap('Map');
  await app.sees('1 item here');
  await app.choose('Water');
  await app.sees('Nothing here.');

  const asked = app.line.delivered('GET /api/map').length;
  await app.tap('Zoom out');
  await expect(app.button('Search this area')).toBeVisible();
  expect(app.line.delivered('GET /api/map')).toHaveLength(asked);
  app.line.drop('GET /api/map', { times: Infinity });
  await app.tap('Search this area');
  await expect(app.button('Try again')).toBeVisible();
  app.line.restore();
  await app.tap('Try again');
  await expect(app.button('$7 per day')).toBeVisible();

  for (let step = 0; step < 6; step += 1) await app.tap('Zoom out');
  await app.sees('Zoom in to search here.');
});

for (const appearance of ['dark', 'light'])
  test(`without tiles there is land and a grid, and no label touches another or a pin, in the ${appearance} theme`, async ({
    open,
    lender,
    borrower,
  }) => {
    const coast = publicPoint({
      lat: 50.83,
      lng: appearance === 'dark' ? -0.14 : -1.1,
    });
    await borrower.patch('/api/me', { homeLat: coast.lat, homeLng: coast.lng });
    Object.assign(borrower.session.user, {
      homeLat: coast.lat,
      homeLng: coast.lng,
    });
    for (const km of [0, -15, 20])
      await publish(lender, travel(coast, km, -1.6));
    const app = await open(borrower, '/map', { appearance, position: coast });
    await expect(pinsOf(app)).toHaveCount(3);
    const texts = app.page.locator('.leaflet-marker-icon > span');
    await expect.poll(() => texts.count()).toBeGreaterThan(6);

    const boxes = await texts.evaluateAll((all) =>
      all.map((text) => text.getBoundingClientRect().toJSON()),
    );
    const touch = (a, b) =>
      a.left < b.right &&
      b.left < a.right &&
      a.top < b.bottom &&
      b.top < a.bottom;
    expect(
      boxes.filter((a) => boxes.some((b) => a !== b && touch(a, b))),
    ).toEqual([]);
    const [land, water] = await app.page.evaluate(() => [
      getComputedStyle(document.querySelector('.leaflet-tile-pane path')).fill,
      getComputedStyle(document.querySelector('.leaflet-container'))
        .backgroundColor,
    ]);
    expect(land).not.toBe(water);
    await expect(app.page.locator('div.leaflet-tile').first()).toHaveCSS(
      'border-top-width',
      '1px',
    );
  });
