import { mkdtempSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { findBrowser } from '../testing/browser.js';
import { run } from './run.js';
import { setUp } from './set-up.js';

async function exportPhoneBundles() {
  const output = mkdtempSync(join(tmpdir(), 'nearlend-bundles-'));
  // The bundles are made to find bad imports. Hermes' compiler has no Arm build for Linux.
  await run(
    'expo',
    [
      'export',
      '--platform',
      'ios',
      '--platform',
      'android',
      '--no-bytecode',
      '--no-minify',
      '--output-dir',
      output,
    ],
    { cwd: 'mobile', quiet: true },
  );
  rmSync(output, { recursive: true });
}

const PARTS = {
  async lint() {
    await Promise.all([
      run('eslint', ['.']),
      run('prettier', ['--check', '.']),
    ]);
  },
  server: () =>
    run('jest', [], {
      env: {
        NODE_OPTIONS:
          '--experimental-vm-modules --disable-warning=ExperimentalWarning',
      },
    }),
  phone: () => run('jest', [], { cwd: 'mobile' }),
  bundles: exportPhoneBundles,
  async browser() {
    if (!findBrowser()) await run('playwright', ['install', 'chromium']);
    await run('playwright', ['test']);
  },
};

const chosen =
  process.argv.length > 2 ? process.argv.slice(2) : Object.keys(PARTS);
if (chosen.some((name) => !Object.hasOwn(PARTS, name))) {
  console.error(`The parts are: ${Object.keys(PARTS).join(', ')}.`);
  process.exit(1);
}

await setUp();
for (const name of chosen) {
  const started = performance.now();
  console.log(`\n${name}…`);
  await PARTS[name]();
  console.log(
    `${name} passed in ${Math.round((performance.now() - started) / 1000)} s`,
  );
}
