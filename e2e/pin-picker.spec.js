import { distanceKm } from '@nearlend/rules/geography';
import { LONDON, newLender, newMember, publish } from '../testing/factories.js';
import { moveDevice } from './support/feed.js';
import { expect, test } from './support/fixtures.js';
import { doubleTap } from './support/taps.js';

const PROFILE = { displayName: 'Sample member' };

const mapOf = (app) => app.role('application', /^Map/);

async function centreOf(locator) {
  // A trial waits until it has stopped moving.
  await locator.page().getByRole('application').hover({ trial: true });
  const { x, y, width, height } = await locator.boundingBox();
  return [x + width / 2, y + height / 2];
}

async function drag({ page }, from, to) {
  await page.mouse.move(...from);
  await page.mouse.down();
  await page.mouse.move(...to, { steps: 4 });
  // A pause before letting go, or the map would glide on.
  await page.waitForTimeout(150);
  await page.mouse.up();
}

async function homeOf(member) {
  const { homeLat: lat, homeLng: lng } = await member.get('/api/me');
  return { lat, lng };
}

test('the home map opens where the items are, and no zoom counts as a choice', async ({
  open,
  server,
}) => {
  await publish(await newLender(server), LONDON);
  const member = await newMember(server, PROFILE);
  const app = await open(member);
  await app.tap('Set home area');
  await expect(app.text(/^Islington$/)).toBeInViewport();

  await app.tap('Zoom in');
  await mapOf(app).hover({ position: { x: 300, y: 100 } });
  await app.page.mouse.wheel(0, -200);
  await app.page.setViewportSize({ width: 390, height: 701 });
  await app.tap('Confirm');
  await app.sees('Move the map to the place');

  await mapOf(app).press('ArrowUp');
  await app.seesNo('Move the map to the place');
  await app.tap('Confirm');
  await app.sees('Cordless drill');
  expect(distanceKm(await homeOf(member), LONDON)).toBeLessThan(10);
});

test('with no word of where the items are, the world map takes a drag but not a zoom', async ({
  open,
  server,
}) => {
  const app = await open(await newMember(server, PROFILE));
  app.line.hold('GET /api/map-start');
  await app.tap('Set home area');
  await app.tap('Zoom in');
  await app.tap('Confirm');
  await app.sees('Move the map to the place');
  await drag(app, [200, 400], [100, 300]);
  await app.tap('Confirm');
  await app.sees('Home area · 25 km');
});

test('a home area is kept through a dropped save, a double tap and a lost answer', async ({
  open,
  server,
}) => {
  const member = await newMember(server, PROFILE);
  const app = await open(member);
  app.line.hold('GET /api/map-start');
  await app.tap('Set home area');
  await mapOf(app).click({ position: { x: 250, y: 200 } });
  void app.line.drop('PATCH /api/me', { thenCut: true });
  await app.tap('Confirm');
  await app.sees(/^Offline$/);
  app.line.restore();
  await app.sees('did not go through');

  await app.tap('Set home area');
  const lost = app.line.loseAnswer('PATCH /api/me', { thenCut: true });
  await doubleTap(app.button('Confirm'), 200);
  await lost;
  app.line.restore();
  await app.sees('Home area · 25 km');
  expect((await homeOf(member)).lng).toBeGreaterThan(15);
});

test('the point under the pin is saved, after an error has resized the map', async ({
  open,
  place,
  borrower,
}) => {
  const app = await open(borrower);
  await app.tap('Home area · 25 km');
  await app.choose(/^Chosen spot/);
  for (let step = 0; step < 6; step += 1) await app.tap('Zoom out');
  const homeDot = mapOf(app).locator('path[fill="#10b981"]');
  await drag(app, await centreOf(homeDot), [100, 200]);
  await app.tap('Use my position');
  await app.sees('Your position is not available');

  await drag(app, await centreOf(homeDot), await centreOf(mapOf(app)));
  const asked = app.page.waitForRequest(/api\/items\?/);
  await app.tap('Confirm');
  const { lat, lng } = Object.fromEntries(
    new URL((await asked).url()).searchParams,
  );
  // A pixel is 0.6 km here.
  expect(distanceKm({ lat, lng }, place)).toBeLessThan(1.5);
});

test('a position good to 2 km moves the map, and places no pin', async ({
  open,
  server,
  place,
}) => {
  const member = await newMember(server, PROFILE);
  const app = await open(member, '/profile/edit', {
    position: place,
    geolocation: { latitude: place.lat, longitude: place.lng, accuracy: 2000 },
  });
  await app.tap(/^Home area/);
  await app.tap('Use my position');
  await app.sees('Your position is only approximate');
  await app.tap('Confirm');
  await expect(mapOf(app)).toBeVisible();

  await moveDevice(app, place, 20);
  await app.tap('Use my position');
  await app.seesNo('Your position is only approximate');
  await app.tap('Confirm');
  await app.sees('Home area is set');
});
