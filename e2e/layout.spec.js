import { publish, rental, request } from '../testing/factories.js';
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
  await app.sees('Available');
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

test('in a wide window the tabs stand clear of the cards, and the booking panel beside the photos', async ({
  open,
  place,
  lender,
  borrower,
}) => {
  await publish(lender, place);
  const app = await open(borrower, '/', {
    viewport: { width: 1280, height: 800 },
  });
  async function expectSideBySide(left, right) {
    await expect(left).toBeInViewport({ ratio: 1 });
    await expect(right).toBeInViewport({ ratio: 1 });
    const [a, b] = [await left.boundingBox(), await right.boundingBox()];
    expect(a.x + a.width).toBeLessThanOrEqual(b.x);
  }
  await expectSideBySide(app.role('tablist'), app.cards);
  await app.follow('Cordless drill');
  await expectSideBySide(app.button(/photo 1 of 1/), app.button('Request'));
});

/** The words that are broken across lines, or cut off with no other way to read them. */
const mangled = (app) =>
  app.page.evaluate(() => {
    const found = [];
    const texts = document.createTreeWalker(
      document.body,
      NodeFilter.SHOW_TEXT,
    );
    while (texts.nextNode()) {
      const text = texts.currentNode;
      const box = text.parentElement;
      if (!box.checkVisibility({ visibilityProperty: true })) continue;
      // An email address can be longer than any line.
      if (text.data.includes('@')) continue;
      if (
        box.closest('button')?.innerText === text.data &&
        box.scrollWidth > box.clientWidth + 1
      )
        found.push(text.data);
      for (const { 0: word, index } of text.data.matchAll(/[\w$.]+/g)) {
        const range = new Range();
        range.setStart(text, index);
        range.setEnd(text, index + word.length);
        if (new Set([...range.getClientRects()].map(({ top }) => top)).size > 1)
          found.push(word);
      }
    }
    return found;
  });

for (const [how, fontSize, viewport] of [
  ['text', 32, { width: 390, height: 844 }],
  ['zoom', 16, { width: 195, height: 422 }],
])
  test(`at 200% ${how} on a phone, no word is broken or pushed off`, async ({
    open,
    place,
    lender,
    borrower,
  }) => {
    const { item, booking } = await rental({ lender, borrower }, 'approved', {
      item: { ...place, price: 12_550 },
    });
    const app = await open(lender, '/my-items', {
      viewport,
      async prepare(page) {
        const devTools = await page.context().newCDPSession(page);
        await devTools.send('Page.setFontSizes', {
          fontSizes: { standard: fontSize },
        });
      },
    });
    await expect(app.text('Cordless drill')).toHaveCSS(
      'font-size',
      `${fontSize}px`,
    );
    for (const path of [
      ...[
        '/',
        '/search?q=drill',
        '/search?q=harp',
        '/saved',
        '/my-items',
        '/earnings',
        '/away',
        '/list-several',
      ],
      ...[
        '/upload',
        '/bookings?side=lending',
        '/inbox',
        '/notices',
        '/profile',
        '/account',
        '/help',
        `/members/${lender.id}`,
      ],
      ...[
        `/items/${item.id}`,
        `/items/${item.id}/request`,
        `/bookings/${booking.id}`,
      ],
    ]) {
      await app.page.goto(path, { waitUntil: 'networkidle' });
      expect
        .soft([...(await overflowing(app)), ...(await mangled(app))], path)
        .toEqual([]);
    }
  });
