import { distanceKm } from '@nearlend/rules/geography';
import { newLender, publish } from '../testing/factories.js';
import { expect, test } from './support/fixtures.js';
import { nextMonth, ownItems } from './support/helpers.js';
import { calendarDay, fillBasics, publishForm } from './support/listing.js';

const SUGGESTION = 'GET /api/category-suggestion';

test('four inputs and at most 8 taps lead from My items to published', async ({
  open,
  lender,
}) => {
  const app = await open(lender, '/my-items');
  await app.page.evaluate(() => {
    window.taps = 0;
    window.addEventListener('pointerdown', () => (window.taps += 1), true);
  });
  await app.tap('Upload item');
  await app.addPhotos(['tall.jpg']);
  await app.field('Title').click();
  await app.page.keyboard.type('Theremin');
  await app.choose('Other');
  await app.field('Price').click();
  await app.page.keyboard.type('19.99');
  expect(await publishForm(app, lender)).toMatchObject({
    title: 'Theremin',
    category: 'other',
    price: 1999,
    priceUnit: 'day',
  });
  expect(await app.page.evaluate(() => window.taps)).toBe(6);
});

test.describe('the form', () => {
  test('suggests a category, but never over a choice', async ({
    open,
    lender,
  }) => {
    const app = await open(lender, '/upload');
    await app.fill({ Title: 'Two-seat kayak' });
    await expect(app.role('radio', 'Water')).toBeChecked();
    await app.choose('Party');
    await app.fill({ Title: 'Cordless drill' });
    await expect(app.role('radio', 'Party')).toBeChecked();
  });

  test('publishes under the last title’s category, however soon and however slow', async ({
    open,
    lender,
  }) => {
    const app = await open(lender, '/upload');
    await fillBasics(app, 'Kayak');
    await expect(app.role('radio', 'Water')).toBeChecked();
    const release = app.line.hold(SUGGESTION);
    await app.fill({ Title: 'Cordless drill' });
    await app.tap('Publish');
    await app.sees('Publishing…');
    release();
    await expect
      .poll(() => ownItems(lender))
      .toMatchObject([{ category: 'tools' }]);
  });

  test('asks for a category when the title points to none', async ({
    open,
    lender,
  }) => {
    const app = await open(lender, '/upload');
    app.line.delay(300, SUGGESTION);
    await fillBasics(app, 'Xqzzv');
    await app.tap('Publish');
    await app.sees('Choose a category.');
    await app.choose('Other');
    expect((await publishForm(app, lender)).category).toBe('other');
  });

  test('suggests nothing offline, and catches up on reconnect', async ({
    open,
    lender,
  }) => {
    const app = await open(lender, '/upload');
    await app.fill({ Title: 'Kayak' });
    await expect(app.role('radio', 'Water')).toBeChecked();
    app.line.cut();
    await app.fill({ Title: 'Cordless drill' });
    await expect(app.role('radio', 'Water')).not.toBeChecked();
    await app.seesNo('Suggested from the title');
    app.line.restore();
    await expect(app.role('radio', 'Tools')).toBeChecked();
  });

  test('shows earnings, and a price guide from five nearby items on', async ({
    open,
    server,
    place,
    lender,
  }) => {
    const neighbour = await newLender(server);
    for (let count = 0; count < 6; count += 1)
      await publish(neighbour, {
        ...place,
        title: 'Cement mixer',
        price: 7000,
      });
    for (const price of [500, 1000, 1200, 1500, 9000])
      await publish(neighbour, { ...place, price });
    for (const price of [100, 200, 300, 400])
      await publish(neighbour, { ...place, price, priceUnit: 'hour' });
    const app = await open(lender, '/upload');
    await app.fill({ Title: 'Drill', Price: ' $12,00 ' });
    await app.sees('You earn $11.40 a day · Similar items nearby: $10–$15');
    await Promise.all([
      app.page.waitForResponse(/price-guide.*hour/),
      app.choose('Hour'),
    ]);
    await app.sees(/^You earn \$11\.40 an hour$/);
  });

  test('asks what "1,200" means where commas are decimal marks', async ({
    open,
    lender,
  }) => {
    const app = await open(lender, '/upload', { locale: 'de-DE' });
    await app.fill({ Price: '1,200' });
    await app.tap('Publish');
    await app.sees('Do you mean 1200 or 1,20?');
  });

  test('scrolls to the first problem, and keeps the field in use above the keyboard', async ({
    open,
    lender,
  }) => {
    const app = await open(lender, '/upload');
    await app.addPhotos(['clear.png']);
    await app.field('Description').click();
    // A keyboard takes this much of a phone's window.
    await app.page.setViewportSize({ width: 390, height: 480 });
    await expect(app.field('Description')).toBeInViewport({ ratio: 1 });
    await expect(app.field('Title')).not.toBeInViewport();
    await app.tap('Publish');
    await expect(app.text('Enter a title.')).toBeInViewport();
  });

  test('takes meetup chips with free text, and previews the real card and detail', async ({
    open,
    lender,
  }) => {
    const app = await open(lender, '/upload');
    await fillBasics(app, '<b>50%</b> "off" drill');
    await app.fill({ 'Preferred meetup time': 'Fridays' });
    await app.role('checkbox', 'Weekends').click();
    await app.tap('Preview');
    await app.seesCards(['<b>50%</b> "off" drill']);
    await expect(app.role('dialog', 'Preview')).toContainText(
      /Sample lender.*Fridays, Weekends.*\$13\.80 with fees/,
    );
  });

  test('starts at the home area, moves under the pin with location denied, and remembers the pin', async ({
    open,
    place,
    lender,
  }) => {
    const app = await open(lender, '/upload');
    await fillBasics(app);
    await app.tap('Location: Home area');
    await app.sees('shared only after you approve');
    await app.tap('Use my position');
    await app.sees('Your position is not available');
    await app.sees(/^1 km$/);
    await app.page.mouse.move(200, 400);
    await app.page.mouse.down();
    await app.page.mouse.move(200, 300, { steps: 5 });
    await app.page.mouse.up();
    await app.tap('Confirm');
    const item = await publishForm(app, lender);
    expect(item.lat).toBeLessThan(place.lat);
    expect(distanceKm(item, place)).toBeGreaterThan(0.5);
    await app.tap('Upload item');
    await expect(app.button(/^Location: Last pin used/)).toBeVisible();
  });

  test('asks for a place when there is no home area, and can use the device’s', async ({
    open,
    server,
    place,
  }) => {
    const lender = await newLender(server, { displayName: 'Sample lender' });
    const app = await open(lender, '/upload', { position: place });
    await fillBasics(app);
    await app.tap('Publish');
    await app.sees('Choose where the item is.');
    await app.tap(/^Location/);
    await app.tap('Use my position');
    await app.sees(/^You$/);
    await app.tap('Confirm');
    expect(distanceKm(await publishForm(app, lender), place)).toBeLessThan(
      0.02,
    );
  });

  test('blocks whole days in the lender’s time zone, up to a year ahead', async ({
    open,
    lender,
  }) => {
    const app = await open(lender, '/upload', { timezoneId: 'Asia/Kolkata' });
    await fillBasics(app);
    await app.tap(/^Blocked days/);
    for (const day of [10, 11])
      await (await calendarDay(app, nextMonth(day))).click();
    for (
      let month = 0;
      month < 13 && (await app.button('Next month').isEnabled());
      month += 1
    )
      await app.tap('Next month');
    await expect(app.button('Next month')).toBeDisabled();
    await app.tap('Done');
    expect((await publishForm(app, lender)).blockedPeriods).toEqual([
      {
        start: `${nextMonth(9)}T18:30:00.000Z`,
        end: `${nextMonth(11)}T18:30:00.000Z`,
      },
    ]);
  });
});
