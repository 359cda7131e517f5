import { DAY, HOUR } from '@nearlend/rules/time';
import {
  act,
  newMember,
  publish,
  rental,
  request,
  upload,
} from '../testing/factories.js';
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

  test('hands the days chosen in Search on to the request form', async ({
    open,
    place,
    lender,
    borrower,
  }) => {
    await publish(lender, { title: 'Tent', ...place });
    await publish(lender, { title: 'Stove', ...north(place, 30) });
    const [from, to] = [nextMonth(14), nextMonth(17)];
    const app = await open(borrower, `/search?from=${from}&to=${to}`);
    await app.follow('Tent');
    await app.follow('Stove');
    await expect(app.role('heading', 'Stove')).toBeVisible();
    await app.tap('Request');
    await expect(app.field('Start')).toHaveValue(new RegExp(`^${from}`));
    await expect(app.field('End')).toHaveValue(new RegExp(`^${to}`));
  });

  test('draws the days of the item’s time zone, wherever the device is', async ({
    open,
    lender,
    borrower,
  }) => {
    const { id } = await publish(lender, {
      timeZone: 'Atlantic/Reykjavik',
      blockedPeriods: [wholeDay(nextMonth(10))],
    });
    const app = await open(borrower, `/items/${id}`, {
      timezoneId: 'Asia/Tokyo',
    });
    await app.tap('Next month');
    await expect(app.role('img', /unavailable$/)).toHaveAccessibleName(
      `${dayName(nextMonth(10))}, unavailable`,
    );
  });

  test('an item that is two days overdue is not back yet', async ({
    open,
    server,
    lender,
    borrower,
  }) => {
    const { item, booking } = await rental(
      { lender, borrower },
      'return_pending',
    );
    await server.clock.moveTo(new Date(Date.parse(booking.end) + 2 * DAY));
    const neighbour = await newMember(server, {
      displayName: 'Sample neighbour',
    });
    const app = await open(neighbour, `/items/${item.id}`);
    await app.sees('Not back yet');
    await app.seesNo('Every day is free');
    await expect(app.button('Request')).toBeDisabled();
  });

  test('"Show more reviews" is not lost on a reload that is under way', async ({
    open,
    lender,
    borrower,
  }) => {
    const { server } = lender;
    const item = await publish(lender);
    for (let number = 1; number <= 6; number += 1) {
      const booking = await request(borrower, item, {
        startsIn: 2 * HOUR,
        length: HOUR,
      });
      await act(lender, booking, 'approve');
      for (const party of [lender, borrower])
        await act(party, booking, 'handover');
      await server.clock.moveTo(booking.end);
      await act(lender, booking, 'return');
      await borrower.post(`/api/bookings/${booking.id}/reviews`, {
        stars: 5,
        comment: `Sample review ${number}`,
      });
    }
    const app = await open(borrower, `/items/${item.id}`);
    await app.stored('Sample review 6');
    const release = app.line.hold(`GET /api/items/${item.id}/reviews`);
    await app.page.reload();
    await app.tap('Show more reviews');
    release();
    await app.sees('Sample review 1');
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
