import { expect } from '@playwright/test';
import { PASSWORD, photoPath } from '../../testing/factories.js';

/** The app as a member sees it: by role and name, and only what is on the screen. */
export class App {
  errors = [];

  constructor(page) {
    this.page = page;
    // Listening from the start, since a listener added just before a tap can miss the chooser.
    page.on('filechooser', () => {});
    page.on('pageerror', (error) =>
      this.errors.push(error.stack ?? String(error)),
    );
    page.on(
      'console',
      (message) =>
        message.type() === 'error' && this.errors.push(message.text()),
    );
  }

  role(role, name) {
    return this.page.getByRole(role, { name, exact: typeof name === 'string' });
  }

  button = (name) => this.role('button', name);
  field = (name) => this.role('textbox', name);
  text = (text) => this.page.getByText(text).filter({ visible: true });

  // An open sheet comes last in the page.
  tap = (name) => this.button(name).last().click();
  choose = (name) => this.role('radio', name).last().click();
  goTo = (tab) => this.role('tab', new RegExp(`^${tab}`)).click();
  follow = (text) =>
    this.page.getByRole('link').filter({ hasText: text }).first().click();

  menuOf = (title) => this.button(`Actions for ${title}`);

  /** Takes an action from an item's menu in My items. */
  async onItem(title, action) {
    await this.menuOf(title).click();
    await this.tap(action);
  }

  sees = (text) => expect(this.text(text).first()).toBeVisible();
  seesNo = (text) => expect(this.text(text)).toHaveCount(0);

  async fill(values) {
    for (const [name, value] of Object.entries(values))
      await this.field(name).fill(value);
  }

  get cards() {
    return this.page.getByTestId('item-card').filter({ visible: true });
  }

  /** A recycled list keeps its rows in any order, so they are read from top to bottom. */
  cardTitles() {
    return this.cards.getByRole('heading').evaluateAll((headings) =>
      headings
        .map((heading) => ({
          title: heading.textContent,
          at: heading.getBoundingClientRect(),
        }))
        .sort((a, b) => a.at.top - b.at.top || a.at.left - b.at.left)
        .map(({ title }) => title),
    );
  }

  seesCards = (titles) => expect.poll(() => this.cardTitles()).toEqual(titles);

  /** Resolves once the page has drawn what came into view, so that a busy machine cannot scroll past it. */
  async scrollBy(pixels) {
    await this.page.mouse.move(195, 420);
    await this.page.mouse.wheel(0, pixels);
    await this.page.evaluate(async () => {
      for (const next of [
        requestAnimationFrame,
        requestAnimationFrame,
        requestIdleCallback,
      ])
        await new Promise((resolve) => next(resolve, { timeout: 1000 }));
    });
  }

  /** Scrolls down, or with a negative step up, until `locator` is on the screen. */
  scrollTo(locator, step = 700) {
    return expect(async () => {
      // Looking first, since a step could pass what is already there.
      await expect(locator)
        .toBeInViewport({ timeout: 150 })
        .catch(async (error) => {
          await this.scrollBy(step);
          throw error;
        });
    }).toPass({ intervals: [0], timeout: 120_000 });
  }

  /** `files` are names of test photos, or `{ name, mimeType, buffer }`. */
  async addPhotos(files, button = /from the gallery/) {
    const [chooser] = await Promise.all([
      this.page.waitForEvent('filechooser'),
      this.tap(button),
    ]);
    await chooser.setFiles(
      files.map((file) => (typeof file === 'string' ? photoPath(file) : file)),
    );
    return chooser;
  }

  uploaded = (count) =>
    expect(this.button(/^Photo \d.*, uploaded$/)).toHaveCount(count);

  async signIn(email, password = PASSWORD) {
    await this.fill({ Email: email, Password: password });
    await this.tap('Sign in');
  }

  async signOut() {
    await this.goTo('Profile');
    await this.tap('Sign out');
    await this.role('dialog', 'Sign out?')
      .getByRole('button', { name: 'Sign out' })
      .click();
    await expect(this.button('Sign in')).toBeVisible();
  }

  async signUp(email, name) {
    await this.tap(/^New here/);
    await this.fill({ Email: email, Password: PASSWORD });
    await this.tap('Create account');
    await this.fill({ 'Display name': name });
  }

  async setUpPayouts() {
    const [onboarding] = await Promise.all([
      this.page.context().waitForEvent('page'),
      this.tap('Set up payouts'),
    ]);
    await expect(onboarding.getByText('Test mode')).toBeVisible();
    await onboarding
      .getByRole('button', { name: 'Enable test payouts' })
      .click();
    await expect(onboarding.getByText('Payouts are set up')).toBeVisible();
    await onboarding.close();
  }

  /** Moments are "yyyy-MM-ddTHH:mm" on the device's clock. */
  async fillRequest({ start, end, card = 'Succeeds' } = {}) {
    if (start) await this.field('Start').fill(start);
    if (end) await this.field('End').fill(end);
    await this.choose(card);
  }

  /** Resolves once the device's storage, or one `row` of it, holds `text`, so that a reload will find it. */
  stored = (text, row) =>
    this.page.waitForFunction(
      ([wanted, key]) =>
        (key ? localStorage[key] : JSON.stringify(localStorage))?.includes(
          wanted,
        ),
      [text, row],
    );

  /** Resolves once the server can reach the app. News from before then brings no toast. */
  isListening = () =>
    expect.poll(() => this.line.sockets.size).toBeGreaterThan(0);

  /** Each state is 'hidden' or 'visible'. A headless page is never hidden by itself. */
  becomes = (...states) =>
    this.page.evaluate((values) => {
      for (const value of values) {
        Object.defineProperty(document, 'visibilityState', {
          value,
          configurable: true,
        });
        document.dispatchEvent(new Event('visibilitychange'));
      }
    }, states);

  keptPhotoCount() {
    return this.page.evaluate(async () => {
      const resultOf = (request) =>
        new Promise(
          (resolve) => (request.onsuccess = () => resolve(request.result)),
        );
      const database = await resultOf(indexedDB.open('picked-photos'));
      return resultOf(
        database.transaction('files').objectStore('files').count(),
      );
    });
  }

  imageLoads = (image) =>
    expect
      .poll(() => image.evaluate((element) => element.naturalWidth))
      .toBeGreaterThan(0);
}
