import { newMember, publish } from '../testing/factories.js';
import { expect, test } from './support/fixtures.js';
import { north, OFFLINE_READY, shellIsCached } from './support/helpers.js';
import { doubleTap } from './support/taps.js';

const heartOf = (app, title) => app.role('checkbox', `Save ${title}`);

test('a heart shows at once and everywhere, and Saved reads offline and says what is paused or gone', async ({
  open,
  place,
  lender,
  borrower,
}) => {
  const kayak = await publish(lender, { title: 'Kayak', ...place });
  const tent = await publish(lender, { title: 'Tent', ...north(place, 1) });
  const app = await open(borrower, '/', OFFLINE_READY);
  await shellIsCached(app.page);
  const release = app.line.holdAnswers(/^PUT/);
  await doubleTap(heartOf(app, 'Kayak'), 200);
  await expect(heartOf(app, 'Kayak')).toBeChecked();
  release();

  await app.follow('Tent');
  app.line.drop(/^PUT/, { times: 2 });
  await heartOf(app, 'Tent').click();
  await app.sees('did not go through');
  await expect(heartOf(app, 'Tent')).not.toBeChecked();
  await app.page.waitForTimeout(700);
  await lender.patch(`/api/items/${kayak.id}`, { status: 'paused' });
  await heartOf(app, 'Tent').click();
  await app.tap('Back');
  await expect(heartOf(app, 'Tent')).toBeChecked();

  await app.stored('"paused', 'persist:cache');
  await app.page.context().setOffline(true);
  await app.page.goto('/saved');
  await app.seesCards(['Tent', 'Kayak']);
  await app.sees('Not taking requests for now');

  await lender.call('DELETE', `/api/items/${tent.id}`);
  await app.page.context().setOffline(false);
  await app.sees('No longer listed');
  await heartOf(app, 'Tent').click();
  await app.seesCards(['Kayak']);

  await app.tap('Back');
  await app.signOut();
  await app.signIn(lender.email);
  await app.goTo('Feed');
  await app.tap('Saved');
  await app.sees('Nothing saved yet');
});

test('an empty search offers an alert first, lenders see the wish, and their listing brings a notice', async ({
  open,
  server,
  place,
  lender,
  borrower,
}) => {
  await (
    await newMember(server)
  ).post('/api/me/alerts', { ...place, q: 'tile cutter' });
  const app = await open(
    borrower,
    '/search?q=tile cutter for Elm Road&maxPrice=3000',
  );
  await app.role('searchbox', 'Search').fill('tile cutter');
  await expect(app.page).toHaveURL(/q=tile%20cutter(&|$)/);
  app.line.loseAnswer('POST /api/me/alerts');
  await doubleTap(app.button('Tell me when one appears'), 200);
  await expect(app.button('You will be told')).toBeVisible();

  const lending = await open(lender);
  const wish = '2 people near you want a tile cutter';
  await lending.sees(wish);
  await lending.goTo('My items');
  await lending.tap(wish);
  await expect(lending.field('Title')).toHaveValue('Tile cutter');
  await lending.addPhotos(['small.png']);
  await lending.fill({ Price: '8' });
  await app.isListening();
  await lending.tap('Publish');

  await app.sees('New nearby for your alert: “Tile cutter”.');
  await app.tap('Open');
  await expect(app.button('Request')).toBeVisible();
  await app.tap('Back');
  await app.sees('1 match');
  await app.tap('You will be told');
  await app.sees('Within 25 km · Up to $30');
  await app.tap('Delete the alert for tile cutter');
  await app.sees('No alerts yet');
});
