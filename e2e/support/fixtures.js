import { rm } from 'node:fs/promises';
import { setTimeout as sleep } from 'node:timers/promises';
import { DAY, MINUTE } from '@nearlend/rules/time';
import { test as base, expect } from '@playwright/test';
import { signInBrowser } from '../../testing/browser.js';
import { copyEmptyInstallation } from '../../testing/empty-installation.js';
import {
  newEmail,
  newLender,
  newMember,
  PASSWORD,
  signIn,
} from '../../testing/factories.js';
import {
  mustRun,
  scratchFolder,
  ServerProcess,
} from '../../testing/server-process.js';
import { App } from './app.js';
import { Line } from './line.js';
import { startRelay } from './relay.js';

// The browser reports every refused or unanswered call, which many tests cause on purpose.
const FAILED_CALL = /^(Failed to load resource|WebSocket connection)/;

// Playwright reads a fixture's needs from its first parameter, so an empty one must be written out.
/* eslint-disable no-empty-pattern */
export const test = base.extend({
  /** Tests work out days from today's date, so none starts in the last minutes of a day. */
  sameDay: [
    async ({}, use) => {
      const untilMidnight = DAY - (Date.now() % DAY);
      if (untilMidnight < 3 * MINUTE) await sleep(untilMidnight + 1000);
      await use();
    },
    { auto: true },
  ],

  /** Settings for `server`, and whether it starts with no data folder. */
  settings: [{}, { option: true }],
  isFirstStart: [false, { option: true }],

  /** Each test has its own, since a server learns words and categories from whatever is listed on it. */
  async server({ settings, isFirstStart }, use) {
    const DATA_DIR = scratchFolder();
    if (!isFirstStart) await copyEmptyInstallation(DATA_DIR);
    const server = await new ServerProcess({
      DATA_DIR,
      RATE_LIMIT_SCALE: '100',
      ...settings,
    }).start();
    await use(server);
    await server.stop('SIGKILL');
    await rm(DATA_DIR, { recursive: true });
  },

  /** Far from London, where the factories list an item unless told otherwise. */
  place: { lat: 10, lng: 2 },

  lender: async ({ server, place }, use) =>
    use(await newLender(server, profileAt('Sample lender', place))),
  borrower: async ({ server, place }, use) =>
    use(await newMember(server, profileAt('Sample borrower', place))),

  async agent({ server }, use) {
    const email = newEmail();
    await mustRun(['agent', 'add', email], {
      ...server.env,
      AGENT_PASSWORD: PASSWORD,
    });
    await use(await signIn(server, email));
  },

  /** `open(member or server, path, options)` gives the app on a device and a line of its own. */
  // eslint-disable-next-line no-unused-vars -- Needing `server` closes the pages before it stops.
  async open({ browser, server: outlivesPages }, use) {
    const apps = [];
    const relays = [];
    await use(
      async (
        who,
        path = '/',
        { position, appearance, prepare, ...options } = {},
      ) => {
        const server = who.server ?? who;
        const line = new Line();
        const relay = await startRelay(line, server.url);
        relays.push(relay);
        const context = await browser.newContext({
          baseURL: server.url,
          proxy: { server: relay.url },
          ...(position && {
            geolocation: { latitude: position.lat, longitude: position.lng },
          }),
          permissions: position ? ['geolocation'] : [],
          ...options,
        });
        if (who.session) await signInBrowser(context, who, { appearance });
        const app = Object.assign(new App(await context.newPage()), { line });
        apps.push(app);
        if (server.clock.now() - Date.now() > 60_000)
          await context.clock.setSystemTime(server.clock.now());
        await prepare?.(app.page, line);
        await app.page.goto(path);
        return app;
      },
    );
    for (const app of apps) await app.page.context().close();
    for (const relay of relays) relay.stop();
    expect(
      apps
        .flatMap(({ errors }) => errors)
        .filter((error) => !FAILED_CALL.test(error)),
    ).toEqual([]);
  },
});

export const profileAt = (displayName, { lat, lng }) => ({
  displayName,
  homeLat: lat,
  homeLng: lng,
});

export { expect };
