import { act, publish, rental } from '../testing/factories.js';
import {
  MOST_SCRIPT_KB,
  scriptsBeforeFirstCard,
} from '../testing/first-scripts.js';
import { FEED_CALL } from './support/feed.js';
import { expect, test } from './support/fixtures.js';
import { OFFLINE_READY, shellIsCached } from './support/helpers.js';

const LATER_PARTS = /later-parts-.*\.js/;
const NOT_LOADED = 'This part could not be loaded';

const callsOf = ({ line }) =>
  line
    .delivered(/^\w+ \/api\//)
    .map(({ name }) => name.split('?')[0])
    .sort();

const inboxCounts = (app, count) =>
  expect(app.role('tab', `Inbox, ${count} unread`)).toBeVisible();

test(`the first card needs at most ${MOST_SCRIPT_KB} KB of scripts, and a small icon font`, async ({
  open,
  place,
  lender,
}) => {
  await publish(lender, place);
  const app = await open(lender, 'about:blank');
  const font = app.page.waitForResponse(/\.ttf$/);
  const { gzip } = await scriptsBeforeFirstCard(app.page);
  expect(gzip).toBeLessThanOrEqual(MOST_SCRIPT_KB);
  expect((await (await font).body()).length).toBeLessThan(40_000);
});

test('the other screens, the socket and the service worker wait for the feed', async ({
  open,
  place,
  lender,
}) => {
  await publish(lender, place);
  const app = await open(lender, '/', {
    ...OFFLINE_READY,
    prepare: (page, line) => void line.holdAnswers(FEED_CALL),
  });
  await expect.poll(() => app.line.delivered(FEED_CALL)).toHaveLength(1);
  await app.choose('Tools');
  await expect.poll(() => app.line.delivered(FEED_CALL)).toHaveLength(2);
  expect(app.line.delivered(/later-parts|socket|service-worker/)).toEqual([]);

  app.line.restore();
  await app.seesCards(['Cordless drill']);
  await shellIsCached(app.page);
});

test('a start makes five calls, none twice, with or without a cache', async ({
  open,
  place,
  lender,
  borrower,
}) => {
  await rental({ lender, borrower }, 'approved', { item: place });
  const app = await open(borrower);
  const FIVE = ['bookings', 'chats', 'items', 'me', 'notices'].map(
    (route) => `GET /api/${route}`,
  );
  await inboxCounts(app, 1);
  await app.stored('unreadTotal');
  await app.stored('borrowerId');
  expect(callsOf(app)).toEqual(FIVE);

  await app.page.goto('about:blank');
  const { booking } = await rental({ lender, borrower }, 'approved');
  await app.page.goto('/');
  await inboxCounts(app, 2);
  await app.stored(booking.start);
  expect(callsOf(app)).toEqual([...FIVE, ...FIVE].sort());
});

test('what happens before the socket is up is not missed', async ({
  open,
  lender,
  borrower,
}) => {
  const { booking } = await rental({ lender, borrower }, 'requested');
  const app = await open(lender, '/', {
    prepare: (page, line) => void line.hold('GET /socket.io/'),
  });
  await inboxCounts(app, 1);
  await act(borrower, booking, 'cancel');
  app.line.restore();
  await inboxCounts(app, 2);
});

test('the feed’s news reaches a stored list whose screen has not been opened', async ({
  open,
  place,
  lender,
}) => {
  const { id } = await publish(lender, place);
  const app = await open(lender, '/my-items');
  await app.stored('ownItems');
  await lender.patch(`/api/items/${id}`, { title: 'Hammer drill' });
  app.line.hold('GET /api/me/items');
  await app.page.goto('/');
  await app.seesCards(['Hammer drill']);
  await app.goTo('My items');
  await expect(app.role('heading', 'My items')).toBeVisible();
  await app.sees('Hammer drill');
  await app.seesNo('Cordless drill');
});

test('the feed does not wait for the currency, and other screens do', async ({
  open,
  place,
  lender,
}) => {
  await publish(lender, place);
  const app = await open(lender, '/', {
    async prepare(page, line) {
      line.hold('GET /api/installation');
      await page.goto('/metadata.json');
      await page.evaluate(() => localStorage.setItem('persist:device', '{}'));
    },
  });
  await app.seesCards(['Cordless drill']);
  await app.seesNo('$20');
  await app.follow('Cordless drill');
  app.line.restore();
  await app.sees('$20');
  await app.tap('Back');
  await expect(app.cards).toContainText('$20/day');
});

test('every screen opens offline, though only the feed was opened before', async ({
  open,
  place,
  lender,
  borrower,
}) => {
  const { item, booking } = await rental({ lender, borrower }, 'approved', {
    item: place,
  });
  const app = await open(borrower, '/', OFFLINE_READY);
  await app.stored('unreadTotal');
  await app.stored('borrowerId');
  await shellIsCached(app.page);
  app.line.cut();

  const heading = (name) => app.role('heading', name);
  const screens = {
    '/': heading('Cordless drill'),
    '/search': app.page.getByRole('searchbox'),
    [`/items/${item.id}`]: app.button('Share'),
    [`/items/${item.id}/request`]: heading('Request'),
    [`/items/${item.id}/edit`]: heading('Edit item'),
    '/my-items': heading('My items'),
    '/upload': app.field('Title'),
    '/bookings': app.text('From Sample lender'),
    [`/bookings/${booking.id}`]: app.text('Timeline'),
    [`/bookings/${booking.id}/chat`]: app.field('Message'),
    [`/bookings/${booking.id}/claim`]: heading('File a claim'),
    [`/bookings/${booking.id}/review`]: heading(/review/i),
    [`/claims/${booking.id}`]: heading(/^Claim/),
    '/inbox': app.text('No messages yet'),
    '/notices': heading('Updates'),
    '/admin': heading('Admin console'),
    '/profile/edit': app.field('Display name'),
    '/profile': app.text('Member since'),
  };
  for (const [path, shown] of Object.entries(screens)) {
    await app.page.goto(path);
    await expect.soft(shown, path).toBeVisible();
  }

  await app.signOut();
  await app.tap('Forgot your password?');
  await expect(heading(/^Reset/)).toBeVisible();
  await app.tap('Back');
  await app.tap('Use a phone code');
  await app.fill({ 'Phone number': '+447911123456' });
  await app.sees('+44 7911 123456');
});

test('without a service worker, screens still open after the line has gone', async ({
  open,
  lender,
}) => {
  const app = await open(lender);
  await app.stored('unreadTotal');
  app.line.cut();
  await app.tap(/^Home area/);
  await app.tap('Done');
  await app.goTo('My items');
  await app.tap('Upload item');
  await expect(app.field('Title')).toBeVisible();
});

test('a screen whose code did not arrive says so, and opens once it has', async ({
  open,
  lender,
}) => {
  const app = await open(lender, '/profile', {
    prepare: (page, line) => void line.drop(LATER_PARTS, { times: Infinity }),
  });
  await app.sees(NOT_LOADED);
  app.line.restore();
  await app.sees('Member since');
  expect(app.line.delivered('GET /profile')).toHaveLength(1);
});

function expectOneMissingFile({ errors }) {
  const others = errors
    .splice(0)
    .filter((error) => !error.includes('status of 404'));
  expect(others).toEqual([expect.stringContaining('/gone-')]);
}

/** The first load runs an earlier release, whose file for `part` the server no longer has. */
const asEarlierRelease = (path, part) => async (page) => {
  const serve = (pattern, from, change) =>
    page.route(
      pattern,
      async (route) => {
        const url = from(route.request().url());
        const response = await route.fetch({ url });
        await route.fulfill({
          contentType: response.headers()['content-type'],
          body: change(await response.text()),
        });
      },
      { times: 1 },
    );
  await serve(path, String, (html) => html.replace('/index-', '/earlier-'));
  await serve(
    /\/earlier-/,
    (url) => url.replace('/earlier-', '/index-'),
    (script) => script.replace(`/${part}-`, '/gone-'),
  );
  await serve(LATER_PARTS, String, (script) =>
    script.replace(`/${part}-`, '/gone-'),
  );
};

test('a page whose screens a new release has replaced reloads itself', async ({
  open,
  lender,
}) => {
  const app = await open(lender, '/profile', {
    prepare: asEarlierRelease('/profile', 'later-parts'),
  });
  await app.sees('Member since');
  expectOneMissingFile(app);
});

test('a form whose map a new release has replaced keeps its text, and offers a reload', async ({
  open,
  lender,
}) => {
  const app = await open(lender, '/profile/edit', {
    prepare: asEarlierRelease('/profile/edit', 'LeafletMap'),
  });
  await app.fill({ 'Display name': 'Half typed' });
  await app.tap(/^Home area/);
  await app.sees('Nearlend has been updated');
  await expect(app.page.getByLabel('Display name')).toHaveValue('Half typed');
  expectOneMissingFile(app);

  await Promise.all([app.page.waitForEvent('load'), app.tap('Reload')]);
  await app.tap(/^Home area/);
  await expect(app.button('Zoom in')).toBeVisible();
});
