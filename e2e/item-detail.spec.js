import { publish, upload } from '../testing/factories.js';
import { expect, test } from './support/fixtures.js';
import {
  dayName,
  holdCalls,
  nextMonth,
  north,
  wholeDay,
} from './support/helpers.js';

test.describe('Item detail', () => {
  test('opens from the card at once, then shows photos, area, calendar and the lender’s other items', async ({
    open,
    place,
    lender,
    borrower,
  }) => {
    const photoUrls = [(await upload(lender)).url, (await upload(lender)).url];
    const item = await publish(lender, {
      title: 'Tent',
      price: 1200,
      photoUrls,
      blockedPeriods: [wholeDay(nextMonth(10))],
      ...north(place, 2),
    });
    await publish(lender, { title: 'Stove', ...north(place, 30) });
    const app = await open(borrower);
    const release = await holdCalls(app.page, `**/api/items/${item.id}`);
    await app.follow('Tent');
    await app.sees('$13.80 with fees and insurance');
    await app.sees(/(1\.9|2\.0|2\.1) km away/);
    release();

    await app.tap('Next photo');
    await app.sees('2 / 2');
    await app.tap('Tent, photo 2 of 2');
    await expect(app.role('dialog', 'Photos')).toContainText('2 / 2');
    await app.page.keyboard.press('Escape');
    await app.tap(/^Approximate area/);
    await expect(app.role('application', /^Map/)).toBeVisible();
    await app.tap('Close');
    await app.tap('Next month');
    await expect(
      app.role('img', `${dayName(nextMonth(10))}, unavailable`),
    ).toBeVisible();
    await expect(app.role('img', dayName(nextMonth(11)))).toBeVisible();
    await app.sees('No reviews yet');
    await app.follow('Stove');
    await expect(app.role('heading', 'Stove')).toBeVisible();
  });

  test('a shared link opens the item after sign-in', async ({
    open,
    server,
    lender,
    borrower,
  }) => {
    const item = await publish(lender, { title: 'Shared ladder' });
    const owner = await open(lender, `/items/${item.id}`, {
      permissions: ['clipboard-read', 'clipboard-write'],
    });
    await expect(owner.button('Edit')).toBeVisible();
    await owner.tap('Share');
    await owner.sees('Link copied');

    const app = await open(
      server,
      await owner.page.evaluate(() => navigator.clipboard.readText()),
    );
    await app.signIn(borrower.email);
    await expect(app.role('heading', 'Shared ladder')).toBeVisible();
    await app.tap('Back');
    await app.sees(/^Nearby$/);
  });

  test('a paused or deleted item says so', async ({
    open,
    lender,
    borrower,
  }) => {
    const path = `/items/${(await publish(lender)).id}`;
    await lender.patch(`/api${path}`, { status: 'paused' });
    const app = await open(borrower, path);
    await app.sees('This item is paused');
    await expect(app.button('Request')).toBeDisabled();
    await lender.call('DELETE', `/api${path}`);
    await app.page.reload();
    await app.sees('The lender has removed this item.');
  });
});
