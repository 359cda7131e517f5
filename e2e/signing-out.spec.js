import { rental, upload } from '../testing/factories.js';
import { expect, test } from './support/chat.js';
import { OFFLINE_READY, shellIsCached } from './support/helpers.js';

const endSignIn = (member) => member.call('DELETE', '/api/sessions/current');
const pathOf = (app) => new URL(app.page.url()).pathname;
const storageOf = (app) =>
  app.page.evaluate(() => JSON.stringify(localStorage));

test('the next member does not get the owner’s view of an item', async ({
  open,
  lender,
  borrower,
}) => {
  const { item } = await rental({ lender, borrower }, 'requested');
  const app = await open(lender, '/my-items');
  await app.follow(item.title);
  await expect(app.button('Edit')).toBeVisible();
  await app.tap('Back');
  await app.signOut();

  await app.signIn(borrower.email);
  await app.goTo('Bookings');
  app.line.hold(`GET /api/items/${item.id}`);
  await app.follow(item.title);
  await expect(app.button('Cancel booking')).toBeVisible();
  await app.follow(item.title);
  await expect(app.page).toHaveURL(`/items/${item.id}`);
  expect(await app.button('Edit').count()).toBe(0);
  expect(await storageOf(app)).not.toContain(String(item.lat));
});

test('a sign-in that ends takes its screen, its open question and its cached photos with it', async ({
  open,
  lender,
  borrower,
}) => {
  const { item } = await rental({ lender, borrower }, 'requested');
  const app = await open(lender, '/my-items', OFFLINE_READY);
  const hasPhoto = () =>
    app.page.evaluate(
      async (url) => Boolean(await caches.match(url)),
      item.cardUrl,
    );
  await shellIsCached(app.page);
  await app.page.reload();
  await expect.poll(hasPhoto).toBe(true);
  await app.onItem('Cordless drill', 'Delete');
  await app.sees('Delete this item?');

  await endSignIn(lender);
  await app.sees('Your sign-in has ended');
  await app.seesNo(item.title);
  await expect.poll(hasPhoto).toBe(false);
  await expect.poll(() => storageOf(app)).not.toMatch(/Cordless|Sample/);
  await app.signIn(borrower.email);
  await app.sees(/^Nearby$/);
});

test('the browser’s history leads nobody to the last member’s screens', async ({
  open,
  lender,
  borrower,
}) => {
  const { item, booking } = await rental({ lender, borrower }, 'requested');
  const app = await open(lender, `/items/${item.id}`);
  await expect(app.button('Edit')).toBeVisible();
  await app.page.goto(`/bookings/${booking.id}`);
  await app.follow(item.title);
  await expect(app.page).toHaveURL(`/items/${item.id}`);
  await endSignIn(lender);
  await app.signIn(borrower.email);
  await app.sees(/^Nearby$/);

  for (const entry of ['in this page', 'in the page before']) {
    await app.page.goBack();
    await app.sees(/^Nearby$/);
    expect(pathOf(app), entry).toBe('/');
  }
});

test('a chat photo does not stay in the browser’s cache', async ({
  open,
  lender,
  borrower,
  chat,
}) => {
  await chat.lenderSays({
    mediaUrl: (await upload(lender, undefined, 'chat')).url,
  });
  const app = await open(borrower, chat.path);
  const photo = app.page.locator('img[src*="private-"]').first();
  await app.imageLoads(photo);
  const url = await photo.getAttribute('src');

  await endSignIn(borrower);
  await app.sees('Your sign-in has ended');
  app.line.cut();
  expect(
    await app.page.evaluate(
      (src) =>
        fetch(src)
          .then((answer) => answer.blob())
          .then(
            () => 'read',
            () => 'gone',
          ),
      url,
    ),
  ).toBe('gone');
});

test('signing out offline ends the server’s session on reconnect, even after a restart', async ({
  open,
  borrower,
}) => {
  const { sessionToken, refreshToken } = borrower.session;
  const status = async () => (await borrower.send('GET', '/api/me')).status;
  const app = await open(borrower, '/profile', OFFLINE_READY);
  await shellIsCached(app.page);
  app.line.cut();
  await app.signOut();
  await expect.poll(() => storageOf(app)).not.toContain('Sample borrower');
  for (const token of [sessionToken, refreshToken])
    expect(await storageOf(app)).not.toContain(token);

  await app.page.reload();
  await app.sees(/^Offline$/);
  expect(await status()).toBe(200);
  app.line.restore();
  await expect.poll(status).toBe(401);
  await expect
    .poll(() => storageOf(app))
    .not.toContain(sessionToken.split('.')[1]);
});

test('a chosen sign-out never says that the sign-in has ended, and takes the other tabs with it', async ({
  open,
  borrower,
}) => {
  const app = await open(borrower, '/profile');
  await app.sees('Sample borrower');
  await app.isListening();
  expect(app.line.delivered('GET /socket.io/')).toHaveLength(1);
  await app.page.evaluate(() =>
    new MutationObserver(() => {
      window.saidEnded ||= document.body.textContent.includes('has ended');
    }).observe(document.body, { childList: true, subtree: true }),
  );
  // The other tab has no socket, so the server cannot be the one that tells it.
  app.line.hold('GET /socket.io/');
  const otherTab = await app.page.context().newPage();
  await otherTab.goto('/profile');
  await expect(otherTab.getByText('Sample borrower')).toBeVisible();

  app.line.holdAnswers(/sessions\/(current|end)/);
  await app.signOut();
  expect(await app.page.evaluate(() => window.saidEnded)).toBe(false);
  await expect(otherTab.getByRole('button', { name: 'Sign in' })).toBeVisible();
});
