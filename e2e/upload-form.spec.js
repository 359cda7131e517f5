import { distanceKm } from '@nearlend/rules/geography';
import { newLender, publish, request } from '../testing/factories.js';
import { expect, test } from './support/fixtures.js';
import {
  dayName,
  isPublishCall,
  nextMonth,
  OFFLINE_READY,
  ownItems,
  shellIsCached,
} from './support/helpers.js';

async function fillBasics(app, title = 'Cordless drill') {
  await app.addPhotos(['clear.png']);
  await app.fill({ Title: title, Price: '12' });
}

async function publishForm(app, lender) {
  await app.tap('Publish');
  await app.sees('Published');
  return (await ownItems(lender))[0];
}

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

test.describe('the draft', () => {
  test('survives a reload in mid-upload, photos included', async ({
    open,
    lender,
  }) => {
    const app = await open(lender, '/upload');
    await app.addPhotos(['tall.jpg']);
    await app.uploaded(1);
    await app.page.route('**/api/media', () => {}, { times: 1 });
    await Promise.all([
      app.page.waitForRequest('**/api/media'),
      app.addPhotos(['cmyk.jpg']),
    ]);
    await app.fill({
      Title: 'Half a kayak',
      Price: '7',
      Description: 'Typed before the reload',
    });
    await app.stored('Typed before the reload');

    await app.page.reload();
    await expect(app.field('Description')).toHaveValue(
      'Typed before the reload',
    );
    await app.uploaded(2);
    expect(await publishForm(app, lender)).toMatchObject({
      title: 'Half a kayak',
      price: 700,
      photos: [{ height: 1600 }, {}],
    });
    await expect.poll(() => app.keptPhotoCount()).toBe(0);
  });

  test('can be written offline, outlives the closed app, and goes up on reconnect', async ({
    open,
    lender,
  }) => {
    const app = await open(lender, '/upload', OFFLINE_READY);
    const context = app.page.context();
    await Promise.all([shellIsCached(app.page), app.stored('USD')]);
    await context.setOffline(true);
    await fillBasics(app, 'Offline tent');
    await expect(app.button('Publish')).toBeDisabled();
    await Promise.all([app.stored('Offline tent'), app.stored('failed')]);

    await app.page.goto('about:blank');
    await app.page.goto('/my-items');
    await app.tap(/^Continue your draft/);
    await context.setOffline(false);
    await app.uploaded(1);
    expect((await publishForm(app, lender)).title).toBe('Offline tent');
  });

  test('never mixes with an edit, and can be discarded', async ({
    open,
    lender,
  }) => {
    await publish(lender, { title: 'Listed saw' });
    const app = await open(lender, '/my-items');
    await app.tap('Edit Listed saw');
    await app.fill({ Title: 'Abandoned edit' });
    await app.tap('Close');
    await app.tap('Discard');
    await app.tap('Upload item');
    await expect(app.field('Title')).toHaveValue('');

    await fillBasics(app, 'New draft');
    await app.tap('Close');
    await app.tap('Edit Listed saw');
    await expect(app.field('Title')).toHaveValue('Listed saw');
    await app.tap('Close');
    await app.tap(/^Continue your draft New draft/);
    await app.tap('Discard draft');
    await app.tap('Discard');
    await expect(app.field('Title')).toHaveValue('');
    await app.sees('0 of 8');
  });

  for (const retitled of [false, true]) {
    test(`makes one item when the answer to Publish is lost${retitled ? ' and the form then changes' : ''}`, async ({
      open,
      lender,
    }) => {
      const app = await open(lender, '/upload');
      await app.page.route(
        isPublishCall,
        (route) => route.fetch().then(() => route.abort()),
        { times: 1 },
      );
      await fillBasics(app);
      await app.tap('Publish');
      await app.sees('cannot be reached');
      if (retitled) await app.fill({ Title: 'Hammer drill' });
      await publishForm(app, lender);
      expect(await ownItems(lender)).toMatchObject([
        { title: retitled ? 'Hammer drill' : 'Cordless drill' },
      ]);
    });
  }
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

  test('shows earnings, and a price guide from five nearby items on', async ({
    open,
    place,
    lender,
  }) => {
    for (const price of [500, 1000, 1200, 1500, 9000])
      await publish(lender, { ...place, price });
    for (const price of [100, 200, 300, 400])
      await publish(lender, { ...place, price, priceUnit: 'hour' });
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
    // The device may already be in the next month.
    const wanted = (day) => app.role('checkbox', dayName(nextMonth(day)));
    await expect(app.button('Next month')).toBeVisible();
    if (!(await wanted(10).isVisible())) await app.tap('Next month');
    for (const day of [10, 11]) await wanted(day).click();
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

test.describe('My items', () => {
  test('edit, pause, resume and delete each show in the feed at once', async ({
    open,
    place,
    lender,
  }) => {
    await publish(lender, { ...place, title: 'Ladder' });
    const app = await open(lender);
    const feedShows = async (titles) => {
      await app.goTo('Feed');
      await app.seesCards(titles);
      await app.goTo('My items');
    };
    await expect(app.cards).toContainText('Yours');
    await feedShows(['Ladder']);

    await app.tap('Edit Ladder');
    await app.uploaded(1);
    await app.fill({ Title: 'Steps' });
    await app.tap('Save');
    await feedShows(['Steps']);
    await app.tap('Pause Steps');
    await app.sees(/^paused$/);
    await feedShows([]);
    await app.tap('Resume Steps');
    await feedShows(['Steps']);
    await app.tap('Delete Steps');
    await app.tap('Delete');
    await app.sees('Lend your first item');
    await feedShows([]);
  });

  test('pages, and says why a booked item cannot be deleted', async ({
    open,
    lender,
    borrower,
  }) => {
    await request(borrower, await publish(lender, { title: 'Oldest' }));
    for (let index = 0; index < 24; index += 1) await publish(lender);
    const app = await open(lender, '/my-items');
    await app.scrollTo(app.button('Delete Oldest'));
    await app.tap('Delete Oldest');
    await app.tap('Delete');
    await app.sees('This item has bookings under way');
  });
});
