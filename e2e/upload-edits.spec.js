import { publish, request, upload } from '../testing/factories.js';
import { expect, test } from './support/fixtures.js';
import { dayName, nextMonth, wholeDay } from './support/helpers.js';
import {
  calendarDay,
  fillBasics,
  movePin,
  publishForm,
  saveEdit,
} from './support/listing.js';
import { doubleTap } from './support/taps.js';

const pathOf = (item) => `/api/items/${item.id}`;
const fieldsSent = (app) =>
  app.line.delivered(/^PATCH/).map(({ body }) => Object.keys(body).sort());

async function editLadder(open, lender) {
  const item = await publish(lender, { title: 'Ladder' });
  const app = await open(lender, '/my-items');
  await app.onItem('Ladder', 'Edit');
  return { app, item };
}

test.describe('an edit', () => {
  test('made right after another, on a slow line, undoes none of it', async ({
    open,
    place,
    lender,
  }) => {
    const photoUrls = [(await upload(lender)).url, (await upload(lender)).url];
    const item = await publish(lender, {
      ...place,
      title: 'Ladder',
      photoUrls,
    });
    const app = await open(lender, '/my-items');
    await app.onItem('Ladder', 'Edit');
    await app.fill({ Title: 'Steps', Price: '9' });
    await app.tap(/^Photo 2/);
    await app.tap('Make cover');
    await movePin(app);

    app.line.delay(1500, /^GET .*items/);
    await saveEdit(app);
    await app.tap(/^Actions for (Ladder|Steps)/);
    await app.tap('Edit');
    await app.fill({ 'Preferred meetup time': 'Fridays' });
    await saveEdit(app);

    const saved = await lender.get(pathOf(item));
    expect(saved).toMatchObject({
      title: 'Steps',
      price: 900,
      photoUrls: photoUrls.toReversed(),
      meetupPref: 'Fridays',
    });
    expect(saved.lat).toBeLessThan(place.lat);
    expect(fieldsSent(app)).toEqual([
      ['lat', 'lng', 'photoUrls', 'price', 'title'],
      ['meetupPref'],
    ]);
  });

  test('that was abandoned shows in My items, and joins what another device changed', async ({
    open,
    place,
    lender,
  }) => {
    const item = await publish(lender, { ...place, title: 'Ladder' });
    const app = await open(lender, `/items/${item.id}/edit`);
    await app.addPhotos(['tall.jpg']);
    await app.uploaded(2);
    await app.tap(/^Blocked days/);
    await (await calendarDay(app, nextMonth(10))).click();
    await app.tap('Done');
    await app.fill({ Description: 'Left half done' });
    await app.stored('Left half done');

    await app.page.goto('/my-items');
    await app.tap(/^Continue your edit Ladder/);
    await app.sees('Unsaved changes: photos, description, blocked days.');

    // The form has loaded, so only Save can learn of this.
    const cover = (await upload(lender)).url;
    const elsewhere = {
      title: 'Steps',
      price: 900,
      lat: place.lat + 0.25,
      lng: place.lng,
    };
    await lender.patch(pathOf(item), {
      ...elsewhere,
      photoUrls: [cover, ...item.photoUrls],
      blockedPeriods: [wholeDay(nextMonth(20))],
    });
    await saveEdit(app);
    expect(await lender.get(pathOf(item))).toMatchObject({
      ...elsewhere,
      description: 'Left half done',
      photos: [{ url: cover }, { url: item.photoUrls[0] }, { height: 1600 }],
      blockedPeriods: [wholeDay(nextMonth(10)), wholeDay(nextMonth(20))],
    });
    await app.seesNo('Continue your edit');
  });

  test('says the same in its header as on closing, and ends when it is typed back', async ({
    open,
    lender,
  }) => {
    const { app } = await editLadder(open, lender);
    await app.fill({ Title: 'Steps' });
    await app.sees(/^Not saved$/);
    await app.tap('Close');
    await app.sees('They have not been saved.');
    await app.tap('Keep editing');

    await app.fill({ Title: 'Ladder' });
    await app.seesNo(/^Not saved$/);
    await saveEdit(app);
    expect(fieldsSent(app)).toEqual([]);
  });

  test('goes on saving after its form closes, through a lost answer and a restart', async ({
    open,
    lender,
  }) => {
    const { app, item } = await editLadder(open, lender);
    await app.addPhotos(['tall.jpg']);
    await app.fill({ Title: 'Steps' });
    app.line.holdAnswers(/^PATCH/);
    await doubleTap(app.button('Save'));
    await expect
      .poll(() => lender.get(pathOf(item)))
      .toMatchObject({ title: 'Steps' });
    await app.tap('Close');
    await expect(app.button(/^Saving… Steps/)).toBeVisible();

    await lender.patch(pathOf(item), { title: 'Changed since' });
    await app.page.goto('about:blank');
    app.line.restore();
    await app.page.goto('/my-items');
    await app.sees('Changes saved');
    await app.sees('Changed since');
    expect(await lender.get(pathOf(item))).toMatchObject({
      title: 'Changed since',
      photos: [{}, {}],
    });
  });

  test('that is stopped too late never claims to be unsaved', async ({
    open,
    lender,
  }) => {
    const { app, item } = await editLadder(open, lender);
    await app.fill({ Title: 'Steps' });
    const release = app.line.holdAnswers(/^PATCH/);
    await app.tap('Save');
    await expect
      .poll(() => lender.get(pathOf(item)))
      .toMatchObject({ title: 'Steps' });
    await app.tap('Stop saving');
    await app.tap('Close');
    await expect(app.button(/^Interrupted Steps/)).toBeVisible();
    release();
    await app.sees('Changes saved');
    await app.seesNo('Interrupted');
  });

  test('that never arrives says so, and keeps what was typed', async ({
    open,
    lender,
  }) => {
    const item = await publish(lender);
    const app = await open(lender, `/items/${item.id}/edit`);
    await app.fill({ Price: '9' });
    app.line.drop(/^PATCH/, { times: 2 });
    await app.tap('Save');
    await app.sees('did not go through');
    await saveEdit(app);
    expect((await lender.get(pathOf(item))).price).toBe(900);
  });

  test('goes when its item is deleted elsewhere', async ({ open, lender }) => {
    const item = await publish(lender);
    const app = await open(lender, `/items/${item.id}/edit`);
    await app.addPhotos(['clear.png']);
    await app.uploaded(2);
    await lender.call('DELETE', pathOf(item));
    await app.page.goto('/my-items');
    await expect.poll(() => app.keptPhotoCount()).toBe(0);
    await app.seesNo('Continue your edit');
  });
});

test.describe('blocked days', () => {
  async function block(app, day) {
    await app.tap(/^Blocked days/);
    await (await calendarDay(app, day)).click();
    await app.tap('Done');
  }

  test('stay in the item’s time zone, wherever they are changed from', async ({
    open,
    lender,
  }) => {
    const home = await open(lender, '/upload', {
      timezoneId: 'Atlantic/Reykjavik',
    });
    await fillBasics(home);
    await block(home, nextMonth(20));
    const item = await publishForm(home, lender);

    const abroad = await open(lender, `/items/${item.id}/edit`, {
      timezoneId: 'Europe/Paris',
    });
    await block(abroad, nextMonth(25));
    await abroad.sees('2 days blocked');
    await saveEdit(abroad);
    expect(await lender.get(pathOf(item))).toMatchObject({
      timeZone: 'Atlantic/Reykjavik',
      blockedPeriods: [wholeDay(nextMonth(20)), wholeDay(nextMonth(25))],
    });
  });

  test('that a new request has taken are named, and show in the calendar', async ({
    open,
    lender,
    borrower,
  }) => {
    const item = await publish(lender);
    const app = await open(lender, `/items/${item.id}/edit`);
    await block(app, nextMonth(10));
    await block(app, nextMonth(20));
    await request(borrower, item, {
      start: `${nextMonth(10)}T09:00Z`,
      end: `${nextMonth(11)}T09:00Z`,
    });
    await app.tap('Save');
    const refusal = /^A request or booking holds \w+ 10\b/;
    await expect(app.text(refusal)).toBeInViewport();

    await app.tap(/^Blocked days/);
    const booked = (day) =>
      app.role('checkbox', `${dayName(nextMonth(day))}, booked`);
    await expect(booked(11)).toBeDisabled();
    await booked(10).click();
    await app.tap('Done');
    await app.seesNo(refusal);
    await saveEdit(app);
    expect((await lender.get(pathOf(item))).blockedPeriods).toEqual([
      wholeDay(nextMonth(20)),
    ]);
  });

  test('are named also when the request overtakes the save', async ({
    open,
    lender,
    borrower,
  }) => {
    const item = await publish(lender);
    const app = await open(lender, `/items/${item.id}/edit`);
    await block(app, nextMonth(10));
    const release = app.line.hold(/^PATCH/);
    await Promise.all([
      app.page.waitForRequest((sent) => sent.method() === 'PATCH'),
      app.tap('Save'),
    ]);
    await request(borrower, item, wholeDay(nextMonth(10)));
    release();
    await app.sees(/^A request or booking holds \w+ 10\b/);
  });
});
