import { daysAfter, periodOfDays, weekdayOf } from '@nearlend/rules/days';
import { publish } from '../testing/factories.js';
import { expect, test } from './support/fixtures.js';
import { dayName, nextMonth, ownItems } from './support/helpers.js';
import { calendarDay, saveEdit } from './support/listing.js';
import { countTaps } from './support/taps.js';

const daysOfNextMonth = (first, last) =>
  periodOfDays(nextMonth(first), nextMonth(last), 'UTC');
const tapDay = async (app, day) => (await calendarDay(app, day)).click();
const fillOf = (cell) =>
  cell.evaluate((element) => getComputedStyle(element).backgroundColor);
const book = (borrower, item, period) =>
  borrower.post('/api/bookings', {
    itemId: item.id,
    paymentMethod: 'card_ok',
    ...period,
  });

test('two taps block a range, from either end and around a booking, and it does not look chosen', async ({
  open,
  lender,
  borrower,
}) => {
  const item = await publish(lender, { timeZone: 'UTC' });
  await book(borrower, item, daysOfNextMonth(8, 8));
  const app = await open(lender, `/items/${item.id}/edit`);
  await app.tap(/^Blocked days/);
  for (const day of [12, 5, 20]) await tapDay(app, nextMonth(day));
  await app.tap('Only this day');
  for (const day of [24, 26, 11]) await tapDay(app, nextMonth(day));
  await app.tap(/^Free \w+ 24 – \w+ 26$/);

  const blocked = await calendarDay(app, nextMonth(6));
  await expect(blocked.getByText('6')).toHaveCSS(
    'text-decoration-line',
    'line-through',
  );
  const blockedFill = await fillOf(blocked);
  await app.tap('Done');
  await saveEdit(app);
  expect((await ownItems(lender))[0].blockedPeriods).toEqual(
    [
      [5, 7],
      [9, 10],
      [12, 12],
      [20, 20],
    ].map((days) => daysOfNextMonth(...days)),
  );

  const other = await open(borrower, `/items/${item.id}/request`);
  await tapDay(other, nextMonth(15));
  await other.page.mouse.move(0, 0);
  expect(await fillOf(await calendarDay(other, nextMonth(15)))).not.toBe(
    blockedFill,
  );
});

test('two weeks away take at most six taps for 25 items, and the lender sees what clashes', async ({
  open,
  place,
  lender,
  borrower,
}) => {
  const items = [];
  while (items.length < 25) items.push(await publish(lender, place));
  const tent = await publish(lender, { ...place, title: 'Tent' });
  await book(borrower, tent, daysOfNextMonth(16, 18));
  await book(borrower, items[1], daysOfNextMonth(17, 18));
  const app = await open(lender);
  const taps = await countTaps(app);
  await app.goTo('My items');
  await app.tap('Away');
  await tapDay(app, nextMonth(3));
  await tapDay(app, nextMonth(16));
  await app.sees('1 booking on these days');
  await expect(app.role('link', /Tent.*To Sample borrower/)).toHaveCount(1);
  app.line.loseAnswer('PATCH /api/me');
  await app.tap('Save');
  await app.sees('1 booking while you are away');
  expect(await taps()).toBe(6);
  await app.tap('Request waiting: Tent');
  await app.sees('You are away for some of these dates');

  const other = await open(borrower, `/items/${items[0].id}/request`);
  await other.fillRequest({ start: `${nextMonth(4)}T10:00` });
  await other.sees('Dates unavailable');
  await other.seesNo(/away/i);

  // They are no days of the item's, so its own form can block them too.
  await app.page.goto(`/items/${items[0].id}/edit`);
  await app.tap('Blocked days: None');
  await expect(await calendarDay(app, nextMonth(4))).toBeEnabled();

  await app.page.goto('/away');
  await app.tap(/^Free /);
  await app.tap('Close');
  await app.tap('Keep editing');
  await app.tap('Save');
  await app.sees('are saved');
  expect((await lender.get('/api/me')).awayPeriods).toEqual([]);
});

test('weekends only takes four taps, and the calendar, the request form and Free on follow it', async ({
  open,
  place,
  lender,
  borrower,
}) => {
  const timezoneId = 'America/Los_Angeles';
  const item = await publish(lender, { ...place, title: 'Trailer' });
  const app = await open(lender, '/my-items', { timezoneId });
  const taps = await countTaps(app);
  await app.onItem('Trailer', 'Edit');
  await app.choose('Weekends only');
  await saveEdit(app);
  expect(await taps()).toBe(4);

  const saturday = [8, 9, 10, 11, 12, 13, 14]
    .map(nextMonth)
    .find((day) => weekdayOf(day) === 6);
  const [friday, sunday, monday] = [-1, 1, 2].map((count) =>
    daysAfter(saturday, count),
  );
  const other = await open(borrower, `/search?from=${friday}&to=${sunday}`, {
    timezoneId,
  });
  await other.sees(/^No(thing| )/);
  await other.page.goto(`/search?from=${saturday}&to=${sunday}`);
  await other.follow('Trailer');
  await other.sees('On weekends only');
  await other.tap('Request');
  await expect(
    other.role('checkbox', `${dayName(monday)}, no pickup or return`),
  ).toBeDisabled();
  await other.tap('One day more');
  await expect(other.field('End')).toHaveValue(
    new RegExp(`^${daysAfter(saturday, 7)}`),
  );
  await other.fillRequest({ end: `${monday}T10:00` });
  await other.sees('Return is on weekends only.');

  // With no dates chosen, the form starts from a period that the server takes.
  await other.page.goto(`/items/${item.id}/request`);
  await other.fillRequest();
  await other.tap(/^Send request · /);
  await other.sees(/^Requested$/);

  await app.onItem('Trailer', 'Edit');
  await app.choose('Choose days');
  for (const day of ['Saturday', 'Sunday'])
    await app.role('checkbox', day).click();
  await app.tap('Save');
  await app.sees('Choose 1 to 7 days of the week.');
  await app.choose('Any day');
  await saveEdit(app);
  expect(await ownItems(lender)).toMatchObject([
    { handoverDays: null, timeZone: timezoneId },
  ]);
});
