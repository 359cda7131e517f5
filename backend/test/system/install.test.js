import { execFile } from 'node:child_process';
import { writeFile } from 'node:fs/promises';
import { join } from 'node:path';
import { fileURLToPath } from 'node:url';
import { promisify } from 'node:util';
import {
  FIRST_LISTING_WORKS,
  tryFirstListing,
} from '../../../testing/first-listing.js';
import { runServer, temporaryFolder } from '../support/installation.js';

const CHECKOUT = fileURLToPath(new URL('../../..', import.meta.url));
const TEN_MINUTES = 600_000;

const npm = (args, cwd) =>
  promisify(execFile)('npm', args, {
    cwd,
    env: { ...process.env, NODE_OPTIONS: '' },
  });

const SOURCES = {
  async 'a packed file'(folder) {
    const { stdout } = await npm(
      ['pack', '--silent', '--pack-destination', folder],
      CHECKOUT,
    );
    return join(folder, stdout.trim());
  },
  // This installs every build tool and builds again, which takes minutes.
  ...(process.env.TEST_GIT_INSTALL && {
    'a git URL': () => `git+file://${CHECKOUT}`,
  }),
};

test.each(Object.entries(SOURCES))(
  '%s installs a nearlend command that serves the product',
  async (_, source) => {
    const folder = temporaryFolder();
    await writeFile(join(folder, 'package.json'), '{}');
    await npm(
      ['install', '--prefer-offline', '--no-audit', await source(folder)],
      folder,
    );
    const server = await runServer(
      { DATA_DIR: join(folder, 'data') },
      { command: join(folder, 'node_modules/.bin/nearlend') },
    );
    expect(await tryFirstListing(server)).toEqual(FIRST_LISTING_WORKS);
  },
  TEN_MINUTES,
);
