import { act, publish, request } from '../testing/factories.js';
import { quietMoment } from './support/chat.js';
import { expect, test } from './support/fixtures.js';
import { OFFLINE_READY, shellIsCached } from './support/helpers.js';

const MARK_SEEN = 'POST /api/notices/seen';

const unseenBy = (member) => async () =>
  (await member.get('/api/notices')).unseen;

/** Gives the lender two notices for each title: a request, and its cancellation. */
async function raiseNotices({ lender, borrower }, titles) {
  for (const title of titles) {
    const item = await publish(lender, { title });
    await act(borrower, await request(borrower, item), 'cancel');
  }
}

const MANY = ['Oldest saw', ...Array(12).fill('Drill')];

async function openUpdates(app) {
  await app.goTo('Inbox');
  await app.tap(/^Updates/);
  await app.sees('requested');
}

test('notices count as seen only once scrolled to, and all of them are marked new', async ({
  open,
  lender,
  borrower,
}) => {
  await raiseNotices({ lender, borrower }, MANY);
  const app = await open(lender);
  await openUpdates(app);
  await expect.poll(unseenBy(lender)).toBeLessThan(26);
  await quietMoment(app);
  const unseenBelow = await unseenBy(lender)();

  app.line.delay(300);
  const oldest = app.role('link', /requested “Oldest saw”/);
  await expect(async () => {
    await app.scrollBy(400);
    await expect.poll(unseenBy(lender), { timeout: 700 }).toBe(0);
    await expect(oldest).toBeInViewport({ timeout: 150 });
  }).toPass({ intervals: [0], timeout: 120_000 });
  await quietMoment(app);
  await expect(oldest).toContainText('New');
  expect(unseenBelow).toBeGreaterThan(12);

  await app.tap('Back');
  await app.tap('Updates');
  await app.sees('requested');
  await app.seesNo(/^New$/);
});

test('all notices can be marked seen at once, also when the answer is lost', async ({
  open,
  lender,
  borrower,
}) => {
  await raiseNotices({ lender, borrower }, MANY);
  const app = await open(lender);
  await openUpdates(app);
  await expect.poll(unseenBy(lender)).toBeLessThan(26);
  app.line.loseAnswer(MARK_SEEN);
  await app.tap('Mark all as seen');
  await app.tap('Back');
  await expect(app.role('tab', 'Inbox')).toBeVisible();
});

for (const [screen, show] of Object.entries({
  Updates: openUpdates,
  'Booking detail': (app, booking) => app.page.goto(`/bookings/${booking.id}`),
})) {
  test(`${screen} leaves a notice unseen while the app is in the background`, async ({
    open,
    lender,
    borrower,
  }) => {
    const booking = await request(borrower, await publish(lender));
    const app = await open(lender);
    await show(app, booking);
    await expect.poll(unseenBy(lender)).toBe(0);
    await app.becomes('hidden');
    await act(borrower, booking, 'cancel');
    await app.sees(/cancelled/i);
    await quietMoment(app);
    expect(await unseenBy(lender)()).toBe(1);
    await app.becomes('visible');
    await expect.poll(unseenBy(lender)).toBe(0);
  });
}

test('opening a booking marks its notices, however many newer ones there are', async ({
  open,
  lender,
  borrower,
}) => {
  const booking = await request(borrower, await publish(lender));
  await raiseNotices({ lender, borrower }, MANY);
  await open(lender, `/bookings/${booking.id}`);
  await expect.poll(unseenBy(lender)).toBe(26);
});

test('notices are readable offline, and count as seen on reconnect', async ({
  open,
  lender,
  borrower,
}) => {
  await raiseNotices({ lender, borrower }, ['Kept saw']);
  const app = await open(lender, '/', OFFLINE_READY);
  await shellIsCached(app.page);
  await app.stored('requested “Kept saw”');
  app.line.cut();
  await app.page.reload();
  await openUpdates(app);
  await app.sees('Offline');
  app.line.restore();
  await expect.poll(unseenBy(lender)).toBe(0);
});
