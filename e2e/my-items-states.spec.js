import { LIMITS } from '@nearlend/rules/limits';
import { DAY, HOUR } from '@nearlend/rules/time';
import { act, publish, rental, request } from '../testing/factories.js';
import { expect, test } from './support/fixtures.js';
import { ownItems } from './support/helpers.js';

const menus = (app) => app.button(/^Actions for /);

test('each row says how its item stands, and leads to the booking', async ({
  open,
  server,
  lender,
  borrower,
}) => {
  const rent = (title, status, request) =>
    rental({ lender, borrower }, status, { item: { title }, request });
  const late = await rent('Kayak', 'active', { length: HOUR });
  await server.clock.moveTo(
    new Date(Date.parse(late.booking.end) + DAY + HOUR),
  );
  const out = await rent('Tent', 'active');
  await rent('Ladder', 'approved');
  const free = await publish(lender, { title: 'Saw' });
  const app = await open(lender, '/my-items', {
    viewport: { width: 390, height: 1100 },
  });

  const weekday = new Date(out.booking.end).toLocaleDateString('en-US', {
    weekday: 'long',
    timeZone: 'UTC',
  });
  await expect(app.button('Not back yet: Kayak')).toBeVisible();
  await expect(app.button(/^Next booking .*: Ladder$/)).toBeVisible();
  await expect(app.text('Available')).toHaveCount(1);
  await app.tap(new RegExp(`^Out until ${weekday}.*: Tent$`));
  await expect(app.page).toHaveURL(`/bookings/${out.booking.id}`);
  await app.tap('Back');

  await app.isListening();
  await request(borrower, free);
  await app.tap('Request waiting: Saw');
  await app.tap('Approve');
  await app.sees(/^Approved$/);
  await app.tap('Back');
  await expect(app.button(/^Next booking .*: Saw$/)).toBeVisible();
  await app.choose('On loan');
  await expect(menus(app)).toHaveCount(2);
});

test('search and filters reach past the first page, and several pause and resume together', async ({
  open,
  lender,
}) => {
  await publish(lender, { title: 'Café table' });
  for (let count = 1; count <= 24; count += 1)
    await publish(lender, { title: `Chair ${count}` });
  const pausedCount = async () =>
    (await ownItems(lender)).filter(({ status }) => status === 'paused').length;
  const app = await open(lender, '/my-items');
  const search = app.role('searchbox', 'Search my items');
  await search.pressSequentially('cafe', { delay: 150 });
  await expect(menus(app)).toHaveCount(1);
  await expect(search).toBeFocused();
  await app.choose('Paused');
  await app.tap('Show all my items');

  await search.fill('chair');
  await expect.poll(() => app.line.delivered(/q=chair/)).not.toEqual([]);
  await app.tap('Select');
  await app.tap('Select all');
  await app.sees('24 selected');
  await app.role('checkbox', 'Chair 24').click();
  app.line.loseAnswer('PATCH /api/me/items');
  await app.tap('Pause');
  await app.sees('Paused 23 items.');
  await expect(app.button('Paused: Chair 23')).toBeVisible();
  expect(await pausedCount()).toBe(23);

  await app.choose('Paused');
  await app.tap('Select');
  for (const title of ['Chair 23', 'Chair 22'])
    await app.role('checkbox', title).click();
  await app.tap('Resume');
  await expect(app.menuOf('Chair 21')).toBeVisible();
  await expect(app.menuOf('Chair 23')).toHaveCount(0);
  expect(await pausedCount()).toBe(21);
});

test('the Bookings tab counts what needs an answer, and opens on that side', async ({
  open,
  lender,
  borrower,
}) => {
  const pair = { lender, borrower };
  await rental(pair, 'requested', { item: { title: 'Tent' } });
  const { booking } = await rental(pair, 'requested', {
    request: { paymentMethod: 'card_capture_fails' },
  });
  const [lending, borrowing] = [await open(lender), await open(borrower)];
  await lending.role('tab', 'Bookings, 2 to answer').click();
  await expect(lending.role('radio', 'Lending')).toBeChecked();
  await borrowing.isListening();
  await expect(borrowing.role('tab', 'Bookings')).toBeVisible();

  await act(lender, booking, 'approve').catch(() => 'The card is declined.');
  await borrowing.role('tab', 'Bookings, 1 to answer').click();
  await expect(borrowing.role('radio', 'Borrowing')).toBeChecked();
  await lending.follow('Tent');
  await lending.tap('Approve');
  await lending.sees(/^Approved$/);
  await lending.tap('Back');
  await expect(lending.role('tab', 'Bookings')).toBeVisible();
});

test('the Bookings badge counts a no-show beyond the first page', async ({
  open,
  server,
  lender,
  borrower,
}) => {
  const { booking } = await rental({ lender, borrower }, 'approved');
  for (let made = 0; made < LIMITS.pageSizeMax; made += 1)
    await rental({ lender, borrower }, 'approved');
  await server.clock.moveTo(Date.parse(booking.start) + 2 * HOUR);
  await act(borrower, booking, 'no-show');
  const app = await open(lender);
  await expect(app.role('tab', 'Bookings, 1 to answer')).toBeVisible();
});

test('Earnings shows what is paid and to come, by month and by item', async ({
  open,
  lender,
  borrower,
}) => {
  const pair = { lender, borrower };
  const { booking } = await rental(pair, 'return_pending', {
    item: { title: 'Kayak' },
  });
  await rental(pair, 'approved', { item: { title: 'Tent', price: 1000 } });
  const app = await open(lender, '/my-items');
  await app.tap('Earnings');
  await app.sees(/^\$85\.50$/);
  await app.isListening();
  await act(lender, booking, 'return');
  // In the total, its month and its item.
  await expect(app.text(/^\$57\.00$/)).toHaveCount(3);
  await expect(app.text(/^\$28\.50/)).toHaveCount(3);
  await app.sees(/^[A-Z][a-z]+ 2\d{3}$/);

  const other = await open(borrower, '/earnings');
  await other.sees('Nothing earned yet');
});
