import { existsSync } from 'node:fs';
import { delimiter, join } from 'node:path';

const NAMES = [
  // It has no windows or toolbars to draw for each test.
  'chromium-headless-shell',
  'chromium',
  'chromium-browser',
  'google-chrome',
  'google-chrome-stable',
];
const ON_MACOS = ['Google Chrome', 'Chromium'].map(
  (name) => `/Applications/${name}.app/Contents/MacOS/${name}`,
);

/** A Chrome or Chromium on this computer, or undefined to leave it to Playwright's own. */
export function findBrowser() {
  const onPath = process.env.PATH.split(delimiter).flatMap((folder) =>
    NAMES.map((name) => join(folder, name)),
  );
  return process.env.CHROME_PATH ?? [...onPath, ...ON_MACOS].find(existsSync);
}

export const PHONE = { width: 390, height: 844 };
export const DESKTOP = { width: 1280, height: 800 };

/** Puts a member's sign-in where the app keeps it, once, so that a test need not type it. */
export async function signInBrowser(
  context,
  member,
  { appearance = 'dark' } = {},
) {
  const { sessionToken, refreshToken } = member.session;
  const persisted = (fields) =>
    JSON.stringify(
      Object.fromEntries(
        Object.entries(fields).map(([name, value]) => [
          name,
          JSON.stringify(value),
        ]),
      ),
    );
  const entries = {
    tokens: JSON.stringify({ sessionToken, refreshToken }),
    'persist:session': persisted({ user: await member.get('/api/me') }),
    'persist:device': persisted({
      appearance,
      installation: await member.get('/api/installation'),
    }),
  };
  await context.addInitScript((initial) => {
    if (!globalThis.location.host || localStorage.getItem('persist:device'))
      return;
    for (const [key, value] of Object.entries(initial))
      localStorage.setItem(key, value);
  }, entries);
}
