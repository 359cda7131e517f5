import AxeBuilder from '@axe-core/playwright';
import { publish, request } from '../testing/factories.js';
import { expect, test } from './support/fixtures.js';

test('a sheet passes axe, holds the focus, and gives it back', async ({
  open,
  borrower,
}) => {
  const app = await open(borrower, '/profile');
  const { keyboard, mouse } = app.page;
  const sheet = app.role('dialog', 'Sign out?');
  await app.button('Sign out').press('Enter');
  for (let tabs = 0; tabs < 6; tabs += 1) {
    await expect(sheet.locator(':focus')).toHaveCount(1);
    await keyboard.press('Tab');
  }
  const { violations } = await new AxeBuilder({ page: app.page })
    .include('[role=dialog]')
    .analyze();
  expect(violations).toEqual([]);
  await keyboard.press('Escape');
  await expect(app.button('Sign out')).toBeFocused();

  await app.tap('Sign out');
  await expect(sheet).toBeVisible();
  await mouse.click(20, 20);
  await expect(sheet).toHaveCount(0);
  await app.sees('Member since');
});

test('a chip is one stop for the keyboard, and the space bar chooses it', async ({
  open,
  borrower,
}) => {
  const app = await open(borrower);
  await app.role('radio', 'All').press('Tab');
  await app.page.keyboard.press('Space');
  await expect(app.role('radio', 'Tools')).toBeChecked();
});

test('on a narrow phone a row of buttons wraps, and no label is cut short', async ({
  open,
  lender,
}) => {
  const app = await open(lender, '/upload', {
    viewport: { width: 280, height: 650 },
  });
  await app.tap(/^Location/);
  await app.sees('Use my position');
  const cut = await app.page
    .getByRole('dialog')
    .locator('button [dir=auto]')
    .evaluateAll((texts) =>
      texts
        .filter((text) => text.scrollWidth > text.clientWidth)
        .map((text) => text.textContent),
    );
  expect(cut).toEqual([]);
  const topOf = async (name) => (await app.button(name).boundingBox()).y;
  expect(await topOf('Home area')).toBeGreaterThan(
    await topOf('Use my position'),
  );
});

test('a toast makes way for the problem that a form scrolls to', async ({
  open,
  lender,
  borrower,
}) => {
  const item = await publish(lender);
  const app = await open(lender, '/upload');
  await app.isListening();
  // Otherwise the toast would soon go by itself.
  await app.page.evaluate(() => {
    const { setTimeout: later } = window;
    window.setTimeout = (run, wait, ...rest) =>
      later(run, wait >= 5000 ? 600_000 : wait, ...rest);
  });
  await request(borrower, item);
  await expect(app.button('Open')).toBeVisible();
  await app.tap('Publish');
  await expect(app.button('Open')).toHaveCount(0);
});

test('an open map follows a change of theme', async ({ open, lender }) => {
  const app = await open(lender, '/upload', {
    appearance: 'system',
    colorScheme: 'dark',
  });
  await app.tap(/^Location/);
  const landIn = (colour) => app.page.locator(`path[fill="${colour}"]`);
  await expect(landIn('#1a211d').first()).toBeAttached();
  await app.page.emulateMedia({ colorScheme: 'light' });
  await expect(landIn('#eef2e4').first()).toBeAttached();
  await expect(landIn('#1a211d')).toHaveCount(0);
  await app.tap('Cancel');
});
