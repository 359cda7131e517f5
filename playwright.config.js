import { defineConfig } from '@playwright/test';
import { findBrowser, PHONE } from './testing/browser.js';
import { WORKERS } from './testing/workers.js';

export default defineConfig({
  testDir: 'e2e',
  fullyParallel: true,
  globalSetup: './testing/empty-installation.js',
  forbidOnly: Boolean(process.env.CI),
  workers: WORKERS,
  // Only for a test that hangs: each step has a limit of its own.
  timeout: 600_000,
  expect: { timeout: 15_000 },
  reporter: 'list',
  use: {
    viewport: PHONE,
    locale: 'en-US',
    timezoneId: 'UTC',
    actionTimeout: 15_000,
    // The offline tests turn it on. Elsewhere it would hide requests from `page.route`.
    serviceWorkers: 'block',
    screenshot: 'only-on-failure',
    launchOptions: {
      executablePath: findBrowser(),
      // Otherwise each test also pays for an emulated GPU, and for a spare renderer that it never uses.
      args: [
        '--disable-gpu',
        '--disable-software-rasterizer',
        '--renderer-process-limit=1',
      ],
    },
  },
});
