import { publish } from '../testing/factories.js';
import { expect, test } from './support/fixtures.js';
import { dayAhead, north } from './support/helpers.js';

const leftsOf = (cards) =>
  cards.evaluateAll(
    (all) => new Set(all.map((card) => card.getBoundingClientRect().left)).size,
  );

test('two columns are remembered, and so are miles', async ({
  open,
  place,
  lender,
  borrower,
}) => {
  for (const km of [4, 8]) await publish(lender, north(place, km));
  const app = await open(borrower);
  await expect(app.cards.first()).toContainText(/[34]\.\d km/);
  await app.seesNo(/New|No reviews/);
  expect(await leftsOf(app.cards)).toBe(1);
  await app.tap('Show two columns');
  await app.goTo('Profile');
  await app.choose('Miles');
  await app.stored('"inMiles":"true"', 'persist:device');

  await app.page.goto('/search');
  await expect.poll(() => leftsOf(app.cards)).toBe(2);
  await expect(app.cards.first()).toContainText(/2\.\d mi/);
  await app.sees('That is everything within 16 mi.');
  await app.seesNo(/\bkm\b/);
});

test('with dates, the card, the item and the request form give one total', async ({
  open,
  place,
  lender,
  borrower,
}) => {
  await publish(lender, place);
  const app = await open(
    borrower,
    `/search?from=${dayAhead(5)}&to=${dayAhead(8)}`,
  );
  await expect(app.cards).toContainText('$69.00 total for 3 days');
  await app.follow('Cordless drill');
  await expect(app.button('Request')).toBeVisible();
  await app.sees('$69.00 total for 3 days');
  await app.tap('Request');
  await expect(app.button('Send request · $69.00')).toBeVisible();
});

test('Search counts its full matches, up to 100+', async ({
  open,
  place,
  lender,
  borrower,
}) => {
  for (let count = 0; count < 101; count += 1)
    await publish(lender, {
      ...place,
      title: count < 30 ? 'Red chair' : 'Folding chair',
    });
  const app = await open(borrower, '/search?q=chair');
  await app.sees('100+ matches');
  await app.role('searchbox', 'Search').fill('red chair');
  await app.sees('30 matches');
});
