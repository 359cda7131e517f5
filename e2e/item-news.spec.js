import { publish } from '../testing/factories.js';
import { FEED_CALL } from './support/feed.js';
import { expect, test } from './support/fixtures.js';
import { north } from './support/helpers.js';

const card = (app, title) => app.role('link', new RegExp(title));

async function twoItems(lender, place) {
  await publish(lender, { title: 'Small tent', ...north(place, 1) });
  const { id } = await publish(lender, {
    title: 'Big tent',
    price: 2000,
    ...place,
  });
  return `/api/items/${id}`;
}

test('a price learnt on Item detail shows in Search and the feed, also after a restart', async ({
  open,
  place,
  lender,
  borrower,
}) => {
  const path = await twoItems(lender, place);
  const app = await open(borrower);
  await expect(card(app, 'Big tent')).toContainText('$20');
  await app.tap('Search');
  await expect(card(app, 'Big tent')).toContainText('$20');
  await lender.patch(path, { price: 9000, description: 'Dearer now' });
  app.line.hold(FEED_CALL);

  await app.follow('Big tent');
  await app.sees('$103.50 with fees');
  await app.tap('Back');
  await expect(card(app, 'Big tent')).toContainText('$90');
  await app.tap('Back');
  await app.sees(/^Nearby$/);
  await expect(card(app, 'Big tent')).toContainText('$90');
  await app.stored('Dearer now');
  await app.page.reload();
  await expect(card(app, 'Big tent')).toContainText('$90');
});

for (const [fate, change, note] of [
  ['deleted', ['DELETE'], 'The lender has removed this item.'],
  ['paused', ['PATCH', { status: 'paused' }], 'This item is paused'],
])
  test(`an item found ${fate} leaves every list`, async ({
    open,
    place,
    lender,
    borrower,
  }) => {
    const path = await twoItems(lender, place);
    const app = await open(borrower);
    await app.seesCards(['Big tent', 'Small tent']);
    await app.tap('Search');
    await app.follow('Small tent');
    await app.sees('More from Sample lender');
    await lender.call(change[0], path, change[1]);
    app.line.hold(FEED_CALL);

    await app.follow('Big tent');
    await app.sees(note);
    for (const screen of [
      app.button('Request'),
      app.role('searchbox', 'Search'),
      app.role('heading', 'Nearby'),
    ]) {
      await app.tap('Back');
      await expect(screen).toBeEnabled();
      await expect(card(app, 'Big tent')).toHaveCount(0);
    }
    await app.seesCards(['Small tent']);
  });

test('a slow list does not bring back the old price', async ({
  open,
  place,
  lender,
  borrower,
}) => {
  const path = await twoItems(lender, place);
  const app = await open(borrower);
  await app.seesCards(['Big tent', 'Small tent']);
  await publish(lender, { title: 'Newer tent', ...north(place, 2) });
  const stale = await borrower.get('/api/items', place);
  const asked = new Promise((resolve) =>
    app.page.route(/api\/items\?/, resolve),
  );
  await app.tap('Refresh');
  await lender.patch(path, { price: 9000 });
  await app.follow('Big tent');
  await app.sees('$103.50 with fees');
  await app.tap('Back');

  await (await asked).fulfill({ json: stale });
  await app.sees('Newer tent');
  await expect(card(app, 'Big tent')).toContainText('$90');
});

test('a price learnt in the feed shows on the cached Item detail', async ({
  open,
  place,
  lender,
  borrower,
}) => {
  const path = await twoItems(lender, place);
  const app = await open(borrower);
  await app.follow('Big tent');
  await app.sees('Every day is free.');
  await app.tap('Back');
  await lender.patch(path, { price: 9000 });
  await app.tap('Refresh');
  await expect(card(app, 'Big tent')).toContainText('$90');
  app.line.hold(`GET ${path}`);
  await app.follow('Big tent');
  await app.sees('$103.50 with fees');
});
