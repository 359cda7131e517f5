import { publish, request } from '../testing/factories.js';
import { expect, test } from './support/fixtures.js';

const STATUS_BAR = 47;
const longWord = (length) => 'W'.repeat(length);

/** The texts whose boxes reach past a side of the window. Rows that scroll sideways may. */
const overflowing = (app) =>
  app.page.evaluate(() => {
    const scrollsSideways = (element) =>
      element &&
      (getComputedStyle(element).overflowX === 'auto' ||
        scrollsSideways(element.parentElement));
    return [...document.querySelectorAll('[dir="auto"]')]
      .filter((text) => {
        const { left, right } = text.getBoundingClientRect();
        return (left < 0 || right > innerWidth) && !scrollsSideways(text);
      })
      .map((text) => text.textContent);
  });

test('a long unbroken word pushes nothing off any screen, or off a toast', async ({
  open,
  place,
  lender,
  borrower,
}) => {
  for (const member of [lender, borrower])
    await member.patch('/api/me', { displayName: longWord(40) });
  const item = await publish(lender, {
    title: longWord(80),
    description: longWord(300),
    meetupPref: longWord(200),
    ...place,
  });
  const app = await open(lender);
  await app.sees('$20');
  await app.isListening();
  expect.soft(await overflowing(app), 'the feed').toEqual([]);

  await app.goTo('My items');
  await app.sees('Pause');
  const booking = await request(borrower, item, { message: longWord(200) });
  await expect.soft(app.button('Open')).toBeInViewport({ ratio: 1 });
  expect.soft(await overflowing(app), 'the toast').toEqual([]);

  await lender.post(`/api/bookings/${booking.id}/approve`);
  for (const path of [
    '/profile',
    '/bookings?side=lending',
    '/inbox',
    '/notices',
    `/items/${item.id}`,
    `/bookings/${booking.id}`,
    `/bookings/${booking.id}/chat`,
  ]) {
    await app.page.goto(path, { waitUntil: 'networkidle' });
    await app.sees(longWord(40));
    expect.soft(await overflowing(app), path).toEqual([]);
  }
});

test('offline, whatever covers the whole screen stays clear of the status bar', async ({
  open,
  lender,
}) => {
  const { id, title } = await publish(lender);
  const app = await open(lender, `/items/${id}`, {
    async prepare(page) {
      const devTools = await page.context().newCDPSession(page);
      await devTools.send('Emulation.setSafeAreaInsetsOverride', {
        insets: { top: STATUS_BAR },
      });
    },
  });
  const topOf = async (name) => (await app.button(name).last().boundingBox()).y;
  async function opensClear(name) {
    await app.tap(name);
    await expect(app.page.getByRole('dialog')).toBeVisible();
    const top = await topOf('Close');
    expect.soft(top, String(name)).toBeGreaterThanOrEqual(STATUS_BAR);
    expect(top).toBeLessThan(STATUS_BAR + 20);
    await app.tap('Close');
  }
  await app.sees('Every day is free.');
  await app.page.context().setOffline(true);
  await app.sees(/^Offline$/);
  // Below the banner, the room is not left a second time.
  expect(await topOf('Back')).toBeLessThan(2 * STATUS_BAR + 12);

  await opensClear(/^Exact spot/);
  await opensClear(`${title}, photo 1 of 1`);
  await app.tap('Edit');
  await opensClear(/^Location/);
  await opensClear('Preview');
});
