import { Category } from '@nearlend/rules/vocabulary';
import { newMember, publish } from '../testing/factories.js';
import { FEED_CALL, moveDevice, publishRow } from './support/feed.js';
import { expect, test } from './support/fixtures.js';
import { north } from './support/helpers.js';

const API = /^\w+ \/(api|socket\.io)\//;

/** The server is out of reach, and the app's own code still loads, as on a phone. */
const loseServer = (app) => void app.line.drop(API, { times: Infinity });

async function startOffline(app) {
  loseServer(app);
  await app.page.goto('/');
  await app.sees(/^Offline$/);
}

async function reconnect(app) {
  app.line.restore();
  await app.seesNo(/^Offline$/);
}

test.describe('the cached feed', () => {
  test('outlasts every category chip, and a reconnect on one of them', async ({
    open,
    place,
    lender,
    borrower,
  }) => {
    const categories = Object.values(Category);
    for (const [index, category] of categories.entries())
      await publish(lender, {
        title: `For ${category}`,
        category,
        ...north(place, index),
      });
    const app = await open(borrower);
    await app.sees('For tools');
    for (const category of categories) {
      await app.choose(new RegExp(`^${category}$`, 'i'));
      await app.sees('That is everything');
      await app.seesCards([`For ${category}`]);
    }
    loseServer(app);
    await app.tap('Refresh');
    await app.sees(/^Offline$/);
    await publish(lender, {
      title: 'Newer',
      category: 'other',
      ...north(place, 20),
    });
    await reconnect(app);
    await app.stored('Newer');

    await startOffline(app);
    await app.sees('For tools');
    await app.sees('For vehicles');
  });

  test('gives a category that was never opened its cards from "All"', async ({
    open,
    place,
    lender,
    borrower,
  }) => {
    await publish(lender, { title: 'Drill', ...place });
    await publish(lender, {
      title: 'Kayak',
      category: 'water',
      ...north(place, 1),
    });
    const app = await open(borrower);
    await app.stored('Kayak');
    await startOffline(app);
    await app.choose('Water');
    await app.seesCards(['Kayak']);
    await app.sees('Reconnect to see more.');
    await app.choose('Vehicles');
    await app.sees('This category is not cached');
    await app.tap('Show all categories');
    await app.seesCards(['Drill', 'Kayak']);
  });

  for (const [home, profile] of [
    ['no home area', {}],
    ['a home far away', { homeLat: -40, homeLng: -70 }],
  ])
    test(`shows offline with no position and ${home}`, async ({
      open,
      server,
      place,
      lender,
    }) => {
      await publish(lender, { title: 'Seen drill', ...place });
      const member = await newMember(server, {
        displayName: 'Sample member',
        ...profile,
      });
      const app = await open(member, '/', { position: place });
      await app.stored('Seen drill');
      await moveDevice(app, null);
      await startOffline(app);
      await app.sees('Last place · 25 km');
      await app.seesCards(['Seen drill']);
    });

  test('shows at once after a move of 330 m, while calls hang', async ({
    open,
    place,
    lender,
    borrower,
  }) => {
    await publish(lender, { title: 'Seen drill', ...place });
    const app = await open(borrower, '/', { position: place });
    await app.stored('Seen drill');
    await publish(lender, { title: 'Newer drill', ...north(place, 5) });
    await moveDevice(app, north(place, 0.33));
    const release = app.line.hold(API);
    await app.page.goto('/');
    await app.stored(`${place.lat}.00297`);

    await expect(app.cards).toHaveCount(1);
    await app.seesNo(/^Offline$|That is everything/);
    release();
    await app.seesCards(['Seen drill', 'Newer drill']);
  });

  test('drops its distances 3 km away, and gives way to a note 200 km away', async ({
    open,
    place,
    lender,
    borrower,
  }) => {
    const far = north(place, -200);
    await publish(lender, { title: 'Seen drill', ...place });
    const app = await open(borrower, '/', { position: place });
    await app.sees('< 0.2 km');
    await app.stored('Seen drill');
    await moveDevice(app, north(place, 3));
    await startOffline(app);
    await app.sees('Showing items saved 3.0 km from here.');
    await expect(app.cards).not.toContainText('km');

    await moveDevice(app, far);
    await app.tap('My location · 25 km');
    await app.choose(/^Chosen spot/);
    await app.tap('Use my position');
    await app.stored(far.lat.toFixed(3));
    await app.tap('Confirm');
    await app.sees('Chosen spot · 25 km');
    await app.sees('This place is not cached');
    await app.seesCards([]);

    await publish(lender, { title: 'Far drill', ...far });
    await reconnect(app);
    await app.sees('Far drill');
  });
});

for (const [list, path, call, first, twentieth, last] of [
  ['the feed', '/', FEED_CALL, 1, 20, 25],
  ['Search', '/search?q=thing', FEED_CALL, 1, 20, 25],
  ['My items', '/my-items', 'GET /api/me/items', 25, 6, 1],
])
  test.describe(`the next page of ${list}`, () => {
    const thing = (app, number) =>
      app.text(new RegExp(`^Thing ${number}$`)).last();

    async function openFirstPage({ open, place, lender }) {
      await publishRow(lender, place, 25);
      const app = await open(lender, path);
      await expect(
        app.role('link', new RegExp(`Thing ${first}\\b`)),
      ).toBeVisible();
      return app;
    }

    test('loads after a reconnect at the end of the list', async ({
      open,
      place,
      lender,
    }) => {
      const app = await openFirstPage({ open, place, lender });
      loseServer(app);
      await app.scrollTo(app.text('Reconnect to see more.'));
      await reconnect(app);
      await expect.poll(() => app.line.delivered(/cursor=/)).toHaveLength(1);
      await app.scrollTo(thing(app, last));
    });

    test('loads when the end was reached during a reload', async ({
      open,
      place,
      lender,
    }) => {
      const app = await openFirstPage({ open, place, lender });
      await app.page.context().setOffline(true);
      await app.sees(/^Offline$/);
      const release = app.line.hold(call);
      await app.page.context().setOffline(false);
      await app.seesNo(/^Offline$/);
      await app.scrollTo(thing(app, twentieth));
      release();
      await expect.poll(() => app.line.delivered(/cursor=/)).toHaveLength(1);
      await app.scrollTo(thing(app, last));
    });
  });

test('a return to the app brings fresh lists, and a new position', async ({
  open,
  place,
  lender,
  borrower,
}) => {
  const away = north(place, 60);
  await publish(lender, { title: 'By home', ...place });
  await publish(lender, { title: 'Far away', ...away });
  const app = await open(borrower, '/', { position: place });
  await app.sees('My location');
  await app.seesCards(['By home']);

  await publish(lender, { title: 'Newer', ...north(place, 1) });
  await app.becomes('hidden', 'visible');
  await app.seesCards(['By home', 'Newer']);

  await moveDevice(app, away);
  await app.becomes('hidden', 'visible');
  await app.seesCards(['Far away']);
  await app.sees('My location');
});

test.describe('a photo that failed', () => {
  const PHOTOS = /^GET \/media\//;

  test('loads after a reconnect', async ({ open, place, lender, borrower }) => {
    const { cardUrl } = await publish(lender, {
      title: 'Seen drill',
      ...place,
    });
    const app = await open(borrower, '/', {
      prepare: (page, line) => void line.drop(PHOTOS, { times: Infinity }),
    });
    await app.stored('Seen drill');
    const failed = app.page.waitForEvent('requestfailed', (request) =>
      request.url().endsWith(cardUrl),
    );
    await startOffline(app);
    await failed;
    await reconnect(app);
    await app.imageLoads(app.page.locator(`img[src$="${cardUrl}"]`));
  });

  test('loads after a drop too short to count as offline', async ({
    open,
    place,
    lender,
    borrower,
  }) => {
    const { cardUrl } = await publish(lender, place);
    const app = await open(borrower, '/', {
      prepare: (page, line) => void line.drop(PHOTOS, { times: 2 }),
    });
    await app.imageLoads(app.page.locator(`img[src$="${cardUrl}"]`));
  });
});
