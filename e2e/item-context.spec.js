import { DAY } from '@nearlend/rules/time';
import { period, publish, rental } from '../testing/factories.js';
import { expect, test } from './support/fixtures.js';
import { north } from './support/helpers.js';

const topOf = async (locator) => (await locator.first().boundingBox()).y;

test('an item puts reviews before a folded calendar, explains its insurance, and leads to both parties’ pages', async ({
  open,
  place,
  lender,
  borrower,
}) => {
  const { item, booking } = await rental({ lender, borrower }, 'completed', {
    item: place,
  });
  const path = `/api/bookings/${booking.id}/reviews`;
  await borrower.post(path, { stars: 5, comment: 'Did the job.' });
  await lender.post(path, { stars: 4, comment: 'Came on time.' });
  await publish(lender, { ...place, title: 'Kayak', category: 'water' });
  const app = await open(borrower, `/items/${item.id}`);
  const bar = app.page.getByTestId('top-bar');
  await app.sees('Did the job.');
  await expect(bar).toHaveCSS('background-color', 'rgba(0, 0, 0, 0)');
  expect(await topOf(app.text('Did the job.'))).toBeLessThan(
    await topOf(app.text('Every day is free.')),
  );
  await app.seesNo(/^Mon$/);
  await app.tap('Every day is free.');
  await app.sees(/^Mon$/);
  await expect(bar).not.toHaveCSS('background-color', 'rgba(0, 0, 0, 0)');
  await app.tap(/^Insured for both of you/);
  await app.sees('until 7 days after the end');
  await app.sees('within 2 to 48 hours');
  await app.tap('Close');

  await app.follow('Sample lender');
  await app.sees(/^Joined in/);
  await app.sees('borrowed from them');
  await expect(app.cards).toHaveCount(2);
  await app.page.goto('/profile');
  await app.follow('Rating');
  await app.sees('Came on time.');
  await app.sees('Nothing is listed right now.');

  const lending = await open(lender, `/bookings/${booking.id}`);
  await lending.follow('Joined in');
  await lending.sees('lent to them');
});

test('similar items come last, but first once the item is taken or gone', async ({
  open,
  server,
  place,
  lender,
  borrower,
}) => {
  const item = await publish(lender, place);
  await publish(lender, { title: 'Hammer drill', ...north(place, 2) });
  const app = await open(borrower, `/items/${item.id}`);
  const comesFirst = async () => {
    await app.sees('Similar items nearby');
    return (
      (await topOf(app.text('Similar items nearby'))) <
      (await topOf(app.text('Insured')))
    );
  };
  await app.sees('No reviews yet');
  expect(await comesFirst()).toBe(false);
  await lender.patch(`/api/items/${item.id}`, {
    blockedPeriods: [period(server, -DAY, 3 * DAY)],
  });
  await app.page.reload();
  await expect.poll(comesFirst).toBe(true);
  await lender.call('DELETE', `/api/items/${item.id}`);
  await app.page.reload();
  await app.sees('This item is not listed');
  await app.follow('Hammer drill');
  await expect(app.button('Request')).toBeVisible();
});
