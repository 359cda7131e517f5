import AxeBuilder from '@axe-core/playwright';
import { publish, rental } from '../testing/factories.js';
import { expect, test } from './support/fixtures.js';
import { nextMonth } from './support/helpers.js';
import { calendarDay } from './support/listing.js';

const CONTROLS =
  '[role=button], button, [role=radio], [role=tab], [role=link], [role=checkbox]';

async function problemsOn({ page }) {
  const { violations } = await new AxeBuilder({ page }).analyze();
  const serious = violations
    .filter(({ impact }) => ['serious', 'critical'].includes(impact))
    .flatMap(({ id, nodes }) =>
      nodes.map(({ html }) => `${id}: ${html.slice(0, 200)}`),
    );
  const small = await page
    .locator(CONTROLS)
    .filter({ visible: true })
    .evaluateAll((controls) =>
      controls
        .filter(
          ({ offsetWidth, offsetHeight }) =>
            Math.min(offsetWidth, offsetHeight) < 44,
        )
        .map(
          ({ ariaLabel, textContent }) =>
            `small target: ${ariaLabel ?? textContent}`,
        ),
    );
  return [...serious, ...small];
}

for (const appearance of ['dark', 'light']) {
  test(`the core screens pass axe and have 44-point targets in the ${appearance} theme`, async ({
    open,
    server,
    place,
    lender,
    borrower,
  }) => {
    const { item, booking } = await rental({ lender, borrower }, 'approved', {
      item: place,
    });
    const app = await open(lender, '/', { appearance });
    const screens = {
      '/': 'That is everything',
      '/search?q=drill': 'That is everything',
      [`/items/${item.id}`]: /^Mon$/,
      [`/items/${item.id}/edit`]: 'You earn',
      [`/items/${item.id}/request`]: /^Mon$/,
      '/my-items': /^Next booking/,
      '/map': '1 item here',
      '/saved': 'Nothing saved yet',
      '/saved?show=alerts': 'No alerts yet',
      '/search?q=harp': 'Clear the words',
      [`/members/${lender.id}`]: 'Cordless drill',
      '/account': 'Download my data',
      '/account/blocked': 'Nobody is blocked',
      '/help': 'Staying safe',
      '/away': /^Mon$/,
      '/earnings': 'By item',
      '/list-several': 'A photo of each thing',
      '/bookings?side=lending': 'To Sample borrower',
      [`/bookings/${booking.id}`]: 'Timeline',
      '/inbox': 'No messages yet',
      [`/bookings/${booking.id}/chat`]: 'No messages yet',
      '/notices': 'Sample borrower requested',
      '/profile': 'Member since',
    };
    for (const [path, lastToAppear] of Object.entries(screens)) {
      await app.page.goto(path);
      await app.sees(lastToAppear);
      expect.soft(await problemsOn(app), path).toEqual([]);
    }

    await borrower.post('/api/me/alerts', { ...place, q: 'kayak' });
    await borrower.call('PUT', `/api/me/saved-items/${item.id}`);
    const wide = await open(borrower, '/', {
      appearance,
      viewport: { width: 1280, height: 800 },
    });
    for (const [path, lastToAppear] of Object.entries({
      '/': 'That is everything',
      '/saved': 'Cordless drill',
      '/saved?show=alerts': 'kayak',
      [`/items/${item.id}`]: /^Mon$/,
    })) {
      await wide.page.goto(path);
      await wide.sees(lastToAppear);
      expect.soft(await problemsOn(wide), `${path}, wide`).toEqual([]);
    }

    const prepare = (page) =>
      page.addInitScript(
        (theme) =>
          localStorage.setItem(
            'persist:device',
            JSON.stringify({ appearance: `"${theme}"` }),
          ),
        appearance,
      );
    const welcome = await open(server, '/', { prepare });
    await welcome.sees('Forgot your password?');
    expect(await problemsOn(welcome)).toEqual([]);
  });
}

for (const appearance of ['dark', 'light']) {
  test(`so do the lender’s tools while in use, in the ${appearance} theme`, async ({
    open,
    lender,
    borrower,
  }) => {
    await rental({ lender, borrower }, 'requested', {
      item: { pickupNote: 'Side gate' },
    });
    const weekends = await publish(lender, {
      title: 'Trailer',
      handoverDays: [6, 7],
      timeZone: 'UTC',
    });
    const app = await open(lender, '/list-several', { appearance });
    async function check(what) {
      // Colours are judged once a sheet has faded in.
      await expect(async () =>
        expect(await problemsOn(app), what).toEqual([]),
      ).toPass({ timeout: 15_000 });
    }

    await app.addPhotos(['small.png', 'tall.jpg', 'clear.png']);
    await app.tap('Join item 2 to the one above');
    await app.choose('Choose days');
    await app.tap('Publish all');
    await app.sees('Enter a title.');
    await check('a batch');
    await app.tap('Close');
    await app.goTo('My items');
    await app.sees('Request waiting');
    await check('drafts and states');
    await app.tap('Select');
    await app.role('checkbox', 'Trailer').click();
    await check('selecting');
    await app.tap('Pause');
    await app.tap('Paused: Trailer');
    await check('a menu');
    await app.tap('Edit');
    await app.tap(/^More details/);
    await check('details');
    await app.tap(/^Blocked days/);
    await (await calendarDay(app, nextMonth(5))).click();
    await check('blocked days');
    await app.tap('Done');
    await app.tap(/^Photo 1/);
    await check('a photo');
    await app.tap('Rotate or crop');
    await app.tap('Zoom in');
    await check('cropping');
    for (const path of [
      `/items/${weekends.id}`,
      `/items/${weekends.id}/request`,
    ]) {
      await app.page.goto(path);
      await app.sees(/^Mon$/);
      await check(path);
    }
  });
}

test('a listing can be made with the keyboard alone', async ({
  open,
  lender,
}) => {
  const app = await open(lender, '/upload');
  const { keyboard } = app.page;
  async function tabTo(control) {
    await expect(async () => {
      await keyboard.press('Tab');
      await expect(control).toBeFocused({ timeout: 50 });
    }).toPass({ intervals: [0] });
  }
  await tabTo(app.button(/from the gallery/));
  const [chooser] = await Promise.all([
    app.page.waitForEvent('filechooser'),
    keyboard.press('Enter'),
  ]);
  await chooser.setFiles('testing/photos/clear.png');
  await tabTo(app.field('Title'));
  await keyboard.type('Theremin');
  await tabTo(app.role('radio', 'Other'));
  await keyboard.press('Space');
  await tabTo(app.field('Price'));
  await keyboard.type('4');
  await tabTo(app.button('Publish'));
  await keyboard.press('Enter');
  await app.sees('Published');
});
