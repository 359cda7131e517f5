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

export async function withServer(use, { firstStart = false, env } = {}) {
  const DATA_DIR = scratchFolder();
  if (!firstStart) await copyEmptyInstallation(DATA_DIR);
  const server = await new ServerProcess({
    DATA_DIR,
    RATE_LIMIT_SCALE: '100',
    ...env,
  }).start();
  await use(server);
  await server.stop();
  await rm(DATA_DIR, { recursive: true });
}

// The browser reports every refused or unanswered call, which many tests cause on purpose.
const FAILED_CALL = /^(Failed to load resource|WebSocket connection)/;

let placesUsed = 0;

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

  sharedServer: [({}, use) => withServer(use), { scope: 'worker' }],
  /** For one test alone, with nothing that others have left. */
  ownServer: ({}, use) => withServer(use),
  /** The same, on its very first start. */
  freshServer: ({}, use) => withServer(use, { firstStart: true }),

  async server({ sharedServer }, use) {
    await use(sharedServer);
    await sharedServer.clock.moveTo(new Date());
  },

  /** Far from every other test's items. */
  async place({}, use) {
    placesUsed += 1;
    await use({
      lat: 10 + 2 * Math.floor(placesUsed / 60),
      lng: 2 * (placesUsed % 60),
    });
  },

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
  async open({ browser }, use) {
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
