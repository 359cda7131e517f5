import { travel } from '@nearlend/rules/geography';
import { publish } from '../testing/factories.js';
import { expect, test } from './support/fixtures.js';
import { dayName, holdCalls, nextMonth, wholeDay } from './support/helpers.js';

const items = () => [
  { title: 'Dear drill', price: 5000 },
  { title: 'Hourly drill', price: 300, priceUnit: 'hour' },
  {
    title: 'Busy drill',
    price: 900,
    blockedPeriods: [wholeDay(nextMonth(11))],
  },
  { title: 'Cheap drill', price: 800 },
  { title: 'HD projector', category: 'electronics' },
];

test.beforeEach(async ({ place, lender }) => {
  for (const [index, item] of items().entries())
    await publish(lender, { ...item, ...travel(place, index + 1, 0) });
});

const TALL = { viewport: { width: 390, height: 1600 } };
const type = (app, text) => app.role('searchbox', 'Search').fill(text);

test('words and every filter combine, nearest first, and live in the address', async ({
  open,
  borrower,
}) => {
  const app = await open(borrower, '/', TALL);
  await app.tap('Search');
  await expect(app.role('searchbox', 'Search')).toBeFocused();
  await type(app, 'DRILLS');
  await app.choose('Tools');
  await app.seesCards([
    'Dear drill',
    'Hourly drill',
    'Busy drill',
    'Cheap drill',
  ]);

  await app.tap('Max price');
  await app.fill({ 'At most': '10,00' });
  await app.tap('Apply');
  await app.seesCards(['Hourly drill', 'Busy drill', 'Cheap drill']);
  await app.tap('Unit');
  await app.choose('Day');
  await app.seesCards(['Busy drill', 'Cheap drill']);
  await app.tap('Free on');
  await app.tap('Next month');
  for (const day of [10, 12])
    await app.role('checkbox', dayName(nextMonth(day))).click();
  await app.tap('Apply');
  await app.seesCards(['Cheap drill']);

  const params = Object.fromEntries(new URL(app.page.url()).searchParams);
  expect(params).toEqual({
    q: 'DRILLS',
    category: 'tools',
    maxPrice: '1000',
    priceUnit: 'day',
    from: nextMonth(10),
    to: nextMonth(12),
  });
  await app.page.reload();
  await app.seesCards(['Cheap drill']);
});

test('a late answer never replaces a newer one, and a typo says which word was used', async ({
  open,
  borrower,
}) => {
  const app = await open(borrower, '/search');
  const release = await holdCalls(app.page, /q=drill/);
  await Promise.all([
    app.page.waitForRequest(/api.*q=drill/),
    type(app, 'drill'),
  ]);
  await type(app, 'projecter');
  await app.sees('Showing results for projector');
  await Promise.all([app.page.waitForResponse(/api.*q=drill/), release()]);
  await app.follow('HD projector');
  await app.tap('Back');
  await app.seesCards(['HD projector']);

  await app.tap('Clear the search');
  await app.tap('projecter');
  await app.seesCards(['HD projector']);
});

test('an empty result offers only the changes that would find something', async ({
  open,
  borrower,
}) => {
  const app = await open(
    borrower,
    '/search?q=projector&maxPrice=100&priceUnit=day&category=pets',
  );
  await app.sees('Nothing matches within 25 km');
  await expect(app.button('Remove the max price')).toBeVisible();
  await expect(app.button(/Allow any unit|Clear the words|Widen/)).toHaveCount(
    0,
  );
  await app.tap('Remove the max price');
  await app.seesCards(['HD projector']);
});

test('an old "Nothing matches" goes while a new answer is awaited', async ({
  open,
  borrower,
}) => {
  const app = await open(borrower, '/search?q=harp');
  await app.sees('Nothing matches');
  const release = app.line.hold(/^GET \/api\/items/);
  await type(app, 'projector');
  await expect(app.role('progressbar', 'Loading items')).toBeVisible();
  await app.seesNo('Nothing matches');
  release();
  await app.seesCards(['HD projector']);
});

test('a category chosen on the feed is in view', async ({ open, borrower }) => {
  const app = await open(borrower);
  await app.choose('Other');
  await app.tap('Search');
  await expect(app.role('searchbox', 'Search')).toBeFocused();
  await expect(app.role('radio', 'Other')).toBeInViewport({ ratio: 1 });
});

test('days chosen here reach the request form', async ({ open, borrower }) => {
  const app = await open(
    borrower,
    `/search?q=projector&from=${nextMonth(14)}&to=${nextMonth(17)}`,
  );
  await app.follow('HD projector');
  await app.tap('Request');
  await expect(app.field('Start')).toHaveValue(new RegExp(`^${nextMonth(14)}`));
  await expect(app.field('End')).toHaveValue(new RegExp(`^${nextMonth(17)}`));
});
