import { availableParallelism } from 'node:os';
import { defineConfig } from '@playwright/test';
import { findBrowser, PHONE } from './testing/browser.js';

export default defineConfig({
  testDir: 'e2e',
  fullyParallel: true,
  // A test that passes only on its second try is reported as flaky.
  retries: process.env.CI ? 1 : 0,
  forbidOnly: Boolean(process.env.CI),
  workers: Math.max(2, Math.floor(availableParallelism() * 0.75)),
  timeout: 120_000,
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
    launchOptions: { executablePath: findBrowser() },
  },
});
