import { mkdtemp, rm } from 'node:fs/promises';
import { availableParallelism, tmpdir } from 'node:os';
import { join } from 'node:path';
import { findBrowser } from '../testing/browser.js';
import prepareTestServers from '../testing/empty-installation.js';
import { buildServer, buildWeb, install } from './set-up.js';
import { runSideBySide } from './side-by-side.js';

// Tools that load thousands of modules collect their garbage far less often with this.
const ROOMY_HEAP = '--max-semi-space-size=64';

let building;
// The parts that do not need these go ahead meanwhile.
const productIsBuilt = () => (building ??= buildWeb().then(prepareTestServers));

const PARTS = {
  async lint(run) {
    await run('eslint', ['.']).finally(() => run('prettier', ['--check', '.']));
  },

  async server(run) {
    await productIsBuilt();
    const NODE_OPTIONS = `${ROOMY_HEAP} --experimental-vm-modules --disable-warning=ExperimentalWarning`;
    await run('jest', [], { env: { NODE_OPTIONS } });
  },

  phone: (run) =>
    run('jest', [`--maxWorkers=${Math.ceil(availableParallelism() / 2)}`], {
      cwd: 'mobile',
      env: { NODE_OPTIONS: ROOMY_HEAP },
    }),

  // The bundles are made to find bad imports. Hermes' compiler has no Arm build for Linux.
  async bundles(run) {
    // Two bundlers at once would keep the long parts waiting.
    await building;
    const output = await mkdtemp(join(tmpdir(), 'nearlend-bundles-'));
    const how =
      '--platform ios --platform android --no-bytecode --no-minify --max-workers 1';
    await run('expo', ['export', ...how.split(' '), '--output-dir', output], {
      cwd: 'mobile',
      env: { NODE_OPTIONS: ROOMY_HEAP },
    }).finally(() => rm(output, { recursive: true, force: true }));
  },

  async browser(run) {
    await productIsBuilt();
    if (!findBrowser()) await run('playwright', ['install', 'chromium']);
    await run('playwright', ['test']);
  },
};

const named = process.argv.slice(2);
if (named.some((name) => !Object.hasOwn(PARTS, name))) {
  console.error(`The parts are: ${Object.keys(PARTS).join(', ')}.`);
  process.exit(1);
}
const chosen = Object.entries(PARTS).filter(
  ([name]) => named.length === 0 || named.includes(name),
);

await install();
await buildServer();
console.log(`Running ${chosen.map(([name]) => name).join(', ')}…`);
if (!(await runSideBySide(Object.fromEntries(chosen)))) process.exitCode = 1;
