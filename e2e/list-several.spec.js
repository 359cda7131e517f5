import { LIMITS } from '@nearlend/rules/limits';
import { newLender } from '../testing/factories.js';
import { expect, test } from './support/fixtures.js';
import { ownItems } from './support/helpers.js';
import { rowsUploaded, typeRows } from './support/listing.js';
import { countTaps, doubleTap } from './support/taps.js';

const THINGS = [
  ['Cordless drill', 'tools'],
  ['Extension ladder', 'tools'],
  ['Four person tent', 'outdoor'],
  ['Sea kayak', 'water'],
  ['Projector', 'electronics'],
  ['Disco ball', 'party'],
  ['Mountain bike', 'vehicles'],
  ['Carpet cleaner', 'home'],
  ['Circular saw', 'tools'],
  ['Paddle board', 'water'],
];
const ROWS = THINGS.map(([title], index) => [title, `${index + 1}`]);
const PUBLISH = 'POST /api/items';

const photos = (count) => Array(count).fill('small.png');
const titlesOf = async (lender) =>
  (await ownItems(lender)).map(({ title }) => title).sort();
const sortedTitles = (rows) => rows.map(([title]) => title).sort();

async function openBatch(open, lender, rows, options) {
  const app = await open(lender, '/list-several', options);
  await app.addPhotos(photos(rows.length));
  await typeRows(app, rows);
  return app;
}

test('ten items from ten photos take at most ten taps, with what they share set once', async ({
  open,
  lender,
  place,
}) => {
  const app = await open(lender, '/', { timezoneId: 'Europe/Oslo' });
  const taps = await countTaps(app);
  await app.goTo('My items');
  await app.tap('List several');
  await app.addPhotos(photos(10));
  await typeRows(app, ROWS);
  await app.role('checkbox', 'Mornings').click();
  await app.choose('Weekends only');
  await app.tap('Publish all');
  await app.sees('Published 10 items.');
  expect(await taps()).toBe(7);

  await expect(app.role('heading', 'My items')).toBeVisible();
  await app.seesNo(/^Continue/);
  const items = (await ownItems(lender)).sort((a, b) => a.price - b.price);
  expect(items).toMatchObject(
    THINGS.map(([title, category], index) => ({
      title,
      category,
      price: 100 * (index + 1),
      meetupPref: 'Mornings',
      handoverDays: [6, 7],
      timeZone: 'Europe/Oslo',
      ...place,
    })),
  );
  expect(new Set(items.flatMap(({ photoUrls }) => photoUrls)).size).toBe(10);
  await expect.poll(() => app.keptPhotoCount()).toBe(0);
});

test('a photo joins the row above in one tap and splits off again, and a row has its own unit, category and details', async ({
  open,
  lender,
}) => {
  const app = await open(lender, '/list-several');
  await app.addPhotos(['small.png', 'tall.jpg', 'clear.png', 'mirrored.jpg']);
  await doubleTap(app.button('Join item 2 to the one above'), 200);
  await rowsUploaded(app, 3);
  await app.tap('Join item 2 to the one above');
  await expect(app.button('Item 1: 3 photos')).toBeVisible();
  await app.tap('Split the last photo off item 1');
  await app.tap('Remove item 3');
  await typeRows(app, ROWS.slice(0, 2));

  await app.tap('Join item 2 to the one above');
  await app.tap('Not now');
  await app.tap('Unit of item 2: per day');
  await app.tap('Category of item 2: Tools');
  await app.choose('Home');
  await app.tap('All details of item 1');
  await app.uploaded(2);
  await app.fill({ Description: 'Two batteries.' });
  await app.tap('Close');
  await app.tap('Publish all');
  await app.sees('Published 2 items.');

  const [drill, ladder] = (await ownItems(lender)).sort(
    (a, b) => a.price - b.price,
  );
  expect(drill).toMatchObject({
    description: 'Two batteries.',
    photos: [{}, {}],
  });
  expect(ladder).toMatchObject({
    priceUnit: 'month',
    category: 'home',
    photos: [{}],
  });
});

test('rows with a problem stay as drafts that say what is missing', async ({
  open,
  lender,
}) => {
  const app = await open(lender, '/list-several');
  await app.addPhotos([...photos(3), 'cut-short.jpg']);
  await typeRows(app, [
    ROWS[0],
    ['Sea kayak', ''],
    ['Zzyzx qwv', '4'],
    ROWS[1],
  ]);
  await app.tap('Publish all');
  await app.sees('Published 1 item. 3 drafts left.');
  await app.sees('Enter a price.');
  await app.sees('Choose a category.');
  await app.sees('This photo is damaged');

  await app.page.goto('/my-items');
  await app.sees('Needs a price.');
  await app.tap('List several');
  await app.fill({ 'Price of item 1': '9' });
  await app.seesNo('Enter a price.');
  await app.tap('Category of item 2: none yet');
  await app.choose('Other');
  await app.tap('Remove item 3');
  await app.tap('Discard');
  await app.tap('Publish all');
  await app.sees('Published 2 items.');
  expect(await titlesOf(lender)).toEqual([
    'Cordless drill',
    'Sea kayak',
    'Zzyzx qwv',
  ]);
});

test('each is published once through a lost answer, a dropped line and two reloads', async ({
  open,
  lender,
}) => {
  const app = await open(lender, '/list-several');
  app.line.hold('POST /api/media');
  await app.addPhotos(photos(10));
  await typeRows(app, ROWS);
  await app.stored(ROWS.at(-1)[0], 'persist:drafts');
  await expect.poll(() => app.keptPhotoCount()).toBe(10);
  app.line.cut();
  app.line.restore();
  await app.page.reload();
  await expect(app.field('Price of item 10')).toHaveValue('10');

  const lost = app.line.loseAnswer(PUBLISH, { times: 3, thenCut: true });
  await doubleTap(app.button('Publish all'));
  await lost;
  await app.sees('It goes on when you reconnect.');
  await app.sees(/^\d of 10 published$/);

  const before = app.line.delivered(PUBLISH).length;
  app.line.restore();
  app.line.holdAnswers(PUBLISH);
  await expect
    .poll(() => app.line.delivered(PUBLISH).length)
    .toBeGreaterThan(before);
  await app.page.goto('about:blank');
  app.line.restore();
  await app.page.goto('/my-items');
  await app.sees('Published 10 items.');
  expect(await titlesOf(lender)).toEqual(sortedTitles(ROWS));
});

test('a line that drops while photos are going up is waited out, on any screen', async ({
  open,
  lender,
}) => {
  const rows = ROWS.slice(0, 5);
  const app = await openBatch(open, lender, rows, {
    prepare: (page, line) => void line.hold('POST /api/media'),
  });
  await app.tap('Publish all');
  await app.sees('0 of 5 published');
  await app.tap('Close');
  app.line.cut();
  await app.sees('Offline');
  app.line.restore();
  await app.sees('Published 5 items.');
  expect(await titlesOf(lender)).toEqual(sortedTitles(rows));
});

test('after Stop nothing more goes out, and a row that changed after it got through is not published twice', async ({
  open,
  lender,
}) => {
  const rows = ROWS.slice(0, 6);
  const app = await openBatch(open, lender, rows);
  await rowsUploaded(app, 6);
  await expect(app.button('Category of item 6: Party')).toBeVisible();
  app.line.holdAnswers(PUBLISH);
  await app.tap('Publish all');
  await expect.poll(() => titlesOf(lender)).toHaveLength(4);
  await app.tap('Stop publishing');
  await app.fill({ 'Price of item 1': '77' });
  app.line.restore();
  await rowsUploaded(app, 3);
  await app.sees('“Cordless drill” was published from this draft');
  expect(await titlesOf(lender)).toHaveLength(4);

  await app.tap('Publish all');
  await app.sees('Published 2 items. 1 draft left.');
  expect(await titlesOf(lender)).toEqual(sortedTitles(rows));
});

test('a new lender is asked once for a place and once for payouts, and photos past the limit are left out', async ({
  open,
  server,
  place,
  borrower,
}) => {
  await borrower.patch('/api/me', { homeLat: null, homeLng: null });
  Object.assign(borrower.session.user, { homeLat: null, homeLng: null });
  const app = await openBatch(open, borrower, ROWS.slice(0, 2), {
    position: place,
  });
  await app.tap('Publish all');
  await expect(app.text('Choose where the item is.')).toBeInViewport();
  await app.tap('It is here, where I am');
  await app.sees('Pinned');
  await app.tap('Publish all');
  await app.setUpPayouts();
  await expect
    .poll(() => app.page.evaluate(() => localStorage['persist:session']))
    .toMatch(/payoutsEnabled\W+true/);
  await app.tap('Publish all');
  await app.sees('Published 2 items.');
  expect(await ownItems(borrower)).toMatchObject([place, place]);

  await app.tap('List more');
  await app.addPhotos(photos(LIMITS.batchPhotos + 2));
  await app.sees('You can have 40 photos, so 2 were left out.');
  await app.tap('Close');
  await expect(app.button('Continue listing several 40 drafts')).toBeVisible();
  await app.signOut();
  await app.signIn(
    (await newLender(server, { displayName: 'Sample neighbour' })).email,
  );
  await app.goTo('My items');
  await app.tap('List several');
  await app.sees('A photo of each thing');
  await expect.poll(() => app.keptPhotoCount()).toBe(0);
});
