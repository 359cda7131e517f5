import { DESKTOP } from '../testing/browser.js';
import { newMember, publish } from '../testing/factories.js';
import { publishRow } from './support/feed.js';
import { expect, test } from './support/fixtures.js';
import {
  isFeedCall,
  north,
  OFFLINE_READY,
  shellIsCached,
} from './support/helpers.js';
import { doubleTap } from './support/taps.js';

test.describe('the list', () => {
  test('loading, failed, loaded and next-page-failed are different states', async ({
    open,
    place,
    lender,
    borrower,
  }) => {
    await publishRow(lender, place, 25);
    let first;
    const app = await open(borrower, '/', {
      prepare: (page) =>
        page.route(isFeedCall, (route) => (first = route), { times: 1 }),
    });
    await expect(app.role('progressbar', 'Loading items')).toBeVisible();
    await expect.poll(() => first).toBeDefined();
    await first.abort();
    await app.sees('This could not be loaded');

    await app.page.route(/cursor=/, (route) => route.abort(), { times: 1 });
    await app.tap('Try again');
    await app.scrollTo(app.text('The next page could not be loaded.'));
    await app.tap('Load more');
    await app.scrollTo(app.text('That is everything within 25 km.'));
    expect((await app.cardTitles()).slice(-2)).toEqual([
      'Thing 24',
      'Thing 25',
    ]);
  });

  test('fetches ahead, keeps its origin when the device moves, and keeps its place after an item', async ({
    open,
    place,
    lender,
    borrower,
  }) => {
    await publishRow(lender, place, 45);
    const app = await open(borrower, '/', { position: place });
    await app.sees('My location · 25 km');
    await app.sees('Thing 1');
    const moved = north(place, 13.5);
    await app.page
      .context()
      .setGeolocation({ latitude: moved.lat, longitude: moved.lng });

    const nextPage = app.page.waitForRequest(/cursor=/);
    await app.scrollTo(app.role('heading', 'Thing 18'));
    await nextPage;
    const target = app.role('heading', 'Thing 30');
    await app.scrollTo(target);
    await target.click();
    await app.sees('Insured for both of you');
    await app.tap('Back');
    await expect(target).toBeInViewport();
    expect(await app.cards.count()).toBeLessThan(15);

    await app.tap('Refresh');
    await expect.poll(async () => (await app.cardTitles())[0]).toBe('Thing 45');
  });

  test('category chips filter in place, the end of a short list widens, and a wide window is a grid', async ({
    open,
    place,
    lender,
    borrower,
  }) => {
    await publish(lender, { title: 'Near drill', ...place });
    await publish(lender, {
      title: 'Near kayak',
      category: 'water',
      ...north(place, 2),
    });
    await publish(lender, {
      title: 'Far kayak',
      category: 'water',
      ...north(place, 40),
    });
    const app = await open(borrower, '/', { viewport: DESKTOP });
    await app.seesCards(['Near drill', 'Near kayak']);
    expect((await app.cards.first().boundingBox()).y).toBe(
      (await app.cards.last().boundingBox()).y,
    );
    await app.choose('Water');
    await app.seesCards(['Near kayak']);
    await app.tap('Widen to 50 km');
    await app.seesCards(['Near kayak', 'Far kayak']);
  });
});

test.describe('where', () => {
  test('the chip switches between the device, the home area and a spot, and sets the radius', async ({
    open,
    place,
    lender,
    borrower,
  }) => {
    await publish(lender, { title: 'By home', ...place });
    await publish(lender, { title: 'By me', ...north(place, 8) });
    const app = await open(borrower, '/', { position: north(place, 8) });
    await app.seesCards(['By me', 'By home']);
    await app.tap('My location · 25 km');
    await app.choose(/^Home area/);
    await app.choose('5 km');
    await app.tap('Done');
    await app.seesCards(['By home']);

    await app.tap('Home area · 5 km');
    await app.choose(/^Chosen spot/);
    await app.tap('Use my position');
    await expect(app.text(/^You$/)).toBeInViewport();
    await app.tap('Confirm');
    await app.sees('Chosen spot · 5 km');
    await app.seesCards(['By me']);
  });

  test('the home-area feed shows while a fix never arrives', async ({
    open,
    place,
    lender,
    borrower,
  }) => {
    await publish(lender, { title: 'By home', ...place });
    const prepare = (page) =>
      page.addInitScript(
        () => (navigator.geolocation.getCurrentPosition = () => {}),
      );
    const app = await open(borrower, '/', {
      position: north(place, 200),
      prepare,
    });
    await app.seesCards(['By home']);
    await app.sees('Home area · 25 km');
  });

  test('with location denied and no home area, it asks for one', async ({
    open,
    server,
  }) => {
    const member = await newMember(server, { displayName: 'Sample member' });
    const app = await open(member);
    await app.tap('Set home area');
    await app.tap('Confirm');
    await app.sees('Move the map to the place');
    await app
      .role('application', /^Map/)
      .click({ position: { x: 250, y: 200 } });
    await app.tap('Confirm');
    await app.sees('Home area · 25 km');
    expect((await member.get('/api/me')).homeLat).toEqual(expect.any(Number));
  });
});

test('a double tap opens one item, and leaves a sheet open', async ({
  open,
  place,
  lender,
  borrower,
}) => {
  await publish(lender, place);
  const app = await open(borrower);
  await doubleTap(app.cards.first(), 200);
  await app.sees('Insured for both of you');
  await app.tap('Back');
  await doubleTap(app.button('Home area · 25 km'), 200);
  await app.choose('5 km');
  await app.tap('Done');
  await app.sees('Home area · 5 km');
});

test('a cold start offline shows the cached feed and items seen, even after moving, then refreshes itself', async ({
  open,
  place,
  lender,
  borrower,
}) => {
  const item = await publish(lender, {
    title: 'Seen drill',
    description: 'Read while online',
    ...place,
  });
  const app = await open(borrower, '/profile', {
    position: place,
    ...OFFLINE_READY,
  });
  const context = app.page.context();
  await shellIsCached(app.page);
  await app.goTo('Feed');
  await app.sees('My location');
  await app.follow('Seen drill');
  const fullPhoto = app.page.locator(`img[src$="${item.photoUrls[0]}"]`);
  await Promise.all([
    app.imageLoads(fullPhoto),
    app.stored('Read while online'),
  ]);

  await context.setOffline(true);
  await context.setGeolocation({
    latitude: place.lat + 0.02,
    longitude: place.lng,
  });
  await publish(lender, { title: 'Newer drill', ...north(place, 9) });
  await app.page.goto('/');
  await app.sees(/^Offline$/);
  await app.stored(String(place.lat + 0.02));
  await app.seesCards(['Seen drill']);
  await app.follow('Seen drill');
  await app.sees('Read while online');
  await app.imageLoads(fullPhoto);
  await expect(app.button('Request')).toBeDisabled();

  await app.tap('Back');
  await context.setOffline(false);
  await app.seesCards(['Seen drill', 'Newer drill']);
  await app.seesNo(/^Offline$/);
});
