import { publish } from '../testing/factories.js';
import { expect, test } from './support/fixtures.js';
import { north } from './support/helpers.js';

const ITEMS = [
  { title: 'Bosch sander' },
  { title: 'Ladder', description: 'Handy with a Bosch drill.' },
  { title: 'Bosch drill bit set' },
  { title: 'Bosch drill' },
  { title: 'Hammer drill', status: 'paused' },
];

test.beforeEach(async ({ place, lender }) => {
  for (const [index, { status, ...item }] of ITEMS.entries()) {
    const { id } = await publish(lender, {
      ...item,
      ...north(place, index + 1),
    });
    if (status) await lender.patch(`/api/items/${id}`, { status });
  }
});

const TALL = { viewport: { width: 390, height: 1700 } };
const topOf = async (locator) => (await locator.boundingBox()).y;

test('the best matches come first, partial ones follow a heading, and a chip switches to nearest', async ({
  open,
  borrower,
}) => {
  const app = await open(borrower, '/search', TALL);
  await expect(app.cards).toHaveCount(4);
  await expect(app.role('checkbox', 'Nearest')).toHaveCount(0);
  await app.role('searchbox', 'Search').fill('need a bosch drill');
  await app.seesCards([
    'Bosch drill',
    'Bosch drill bit set',
    'Ladder',
    'Bosch sander',
  ]);
  const heading = await topOf(app.role('heading', 'Partial matches'));
  expect(heading).toBeGreaterThan(await topOf(app.role('heading', 'Ladder')));
  expect(heading).toBeLessThan(
    await topOf(app.role('heading', 'Bosch sander')),
  );

  await app.role('checkbox', 'Nearest').click();
  await app.seesCards(['Ladder', 'Bosch drill bit set', 'Bosch drill']);
  await app.seesNo('Partial matches');
  await app.page.reload();
  await expect(app.role('checkbox', 'Nearest')).toBeChecked();
});

test('with no full match, nearest first offers the partial ones', async ({
  open,
  borrower,
}) => {
  const app = await open(borrower, '/search?q=makita sander&sort=nearest');
  await app.tap('Show partial matches');
  await app.sees('Nothing nearby has all of your words');
  await app.seesCards(['Bosch sander']);
});

test('a suggestion from what is listed finishes the search', async ({
  open,
  borrower,
}) => {
  const app = await open(borrower, '/search', TALL);
  app.line.delay(300);
  await app.role('searchbox', 'Search').pressSequentially('dri');
  const suggestions = app.role('group', 'Suggestions').getByRole('button');
  await expect(suggestions).toHaveText([
    /drill$/,
    /bosch drill$/,
    /drill bit$/,
    /bosch drill bit$/,
  ]);
  await app.button('drill bit').dblclick();
  await expect(app.role('searchbox', 'Search')).toHaveValue('drill bit');
  await expect
    .poll(async () => (await app.cardTitles())[0])
    .toBe('Bosch drill bit set');
  await expect(suggestions).toHaveCount(0);
  await expect(app.role('radio', 'All')).toBeChecked();
});
