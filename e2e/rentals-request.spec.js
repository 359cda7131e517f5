import { DAY, HOUR } from '@nearlend/rules/time';
import { act, publish, rental } from '../testing/factories.js';
import { expect, test as base } from './support/fixtures.js';
import { dayAhead, dayName, nextMonth } from './support/helpers.js';
import { doubleTap } from './support/taps.js';

const test = base.extend({
  /** Opens the request form of a new item. */
  openForm: ({ open, lender, borrower }, use) =>
    use(async (query = '', options = {}) => {
      const { id } = await publish(lender);
      return open(borrower, `/items/${id}/request${query}`, options);
    }),
});

const tapDay = (app, day) =>
  app.role('checkbox', dayName(nextMonth(day))).click();

async function expectPeriod(app, [startDay, startTime], [endDay, endTime]) {
  await expect(app.field('Start')).toHaveValue(
    `${nextMonth(startDay)}T${startTime}`,
  );
  await expect(app.field('End')).toHaveValue(`${nextMonth(endDay)}T${endTime}`);
}

test('two taps choose the first and last day, and moving the start leaves a chosen end', async ({
  openForm,
}) => {
  const app = await openForm();
  await app.field('Start').fill(`${nextMonth(2)}T10:00`);
  await expectPeriod(app, [2, '10:00'], [3, '10:00']);
  await tapDay(app, 14);
  await tapDay(app, 17);
  await expectPeriod(app, [14, '10:00'], [17, '10:00']);
  await expect(app.page.getByRole('checkbox', { checked: true })).toHaveText([
    '14',
    '15',
    '16',
    '17',
  ]);

  await app.field('Start').fill(`${nextMonth(14)}T16:00`);
  await expectPeriod(app, [14, '16:00'], [17, '10:00']);
  await tapDay(app, 15);
  await expectPeriod(app, [15, '16:00'], [17, '10:00']);
});

test('the form starts on the dates that it is given, and passes over bad ones', async ({
  openForm,
}) => {
  const app = await openForm(`?from=${nextMonth(14)}&to=${nextMonth(17)}`);
  await expectPeriod(app, [14, '10:00'], [17, '10:00']);
  const path = new URL(app.page.url()).pathname;
  await app.page.goto(`${path}?from=${nextMonth(14)}`);
  await expectPeriod(app, [14, '10:00'], [14, '18:00']);
  await app.page.goto(`${path}?from=soon&to=2020-13-45`);
  await expect(app.field('Start')).toHaveValue(`${dayAhead(1)}T10:00`);
});

test('the cancellation terms show before the card is held, by the server’s clock', async ({
  openForm,
}) => {
  const app = await openForm('', {
    prepare: (page) => page.clock.setSystemTime(Date.now() - 2 * DAY),
  });
  await app.fillRequest({
    start: `${dayAhead(5)}T10:00`,
    end: `${dayAhead(8)}T10:00`,
  });
  await app.sees(/Cancel before .*10:00\sAM and you get all \$69.00 back/);
  await app.sees(/you get half: \$34.50/);
  await app.sees('If the lender cancels');

  const soon = new Date(Date.now() + 3 * HOUR).toISOString().slice(0, 16);
  await app.fillRequest({ start: soon });
  await app.seesNo('Cancel before');
  await app.sees(/within 24 hours.*you get half/);
});

test('a request in doubt is not shown as taken by somebody else, and the form points to it', async ({
  openForm,
  borrower,
}) => {
  const app = await openForm();
  await app.fillRequest();
  app.line.loseAnswer('POST /api/bookings', { times: Infinity });
  await app.tap(/^Send request/);
  await app.sees('may or may not have gone through');
  await app.sees('You have already requested this');
  await app.seesNo(/Taken|Dates unavailable/);

  app.line.restore();
  await app.page.reload();
  await app.tap(/^You have already requested this/);
  await expect(app.button('Cancel booking')).toBeVisible();
  expect(await borrower.getAll('/api/bookings')).toHaveLength(1);
});

test('two taps on a slow line send one request', async ({
  openForm,
  borrower,
}) => {
  const app = await openForm();
  await app.fillRequest();
  app.line.delay(400);
  await doubleTap(app.button(/^Send request/));
  await expect(app.button('Cancel booking')).toBeVisible();
  expect(await borrower.getAll('/api/bookings')).toHaveLength(1);
});

for (const party of ['borrower', 'lender']) {
  test(`dates that the ${party} cancels are no longer crossed out`, async ({
    open,
    lender,
    borrower,
  }) => {
    const { item, booking } = await rental({ lender, borrower }, 'approved', {
      request: {
        start: `${nextMonth(14)}T10:00Z`,
        end: `${nextMonth(14)}T18:00Z`,
      },
    });
    const app = await open(borrower, `/items/${item.id}`);
    await app.tap('Next month');
    const crossedOut = app.role('img', /, unavailable$/);
    await expect(crossedOut).toHaveCount(1);
    await app.isListening();

    if (party === 'lender') await act(lender, booking, 'cancel');
    else {
      await lender.patch(`/api/items/${item.id}`, { lat: 51.6, lng: -0.1278 });
      await app.sees('moved the meetup spot');
      await app.tap('Open');
      await app.tap('Cancel booking');
      app.line.drop('PUSH notice');
      await app.tap('Yes, cancel');
      await app.sees('refunded in full');
      await app.tap('Back');
    }
    await app.sees('Every day is free.');
    await expect(crossedOut).toHaveCount(0);
  });
}
