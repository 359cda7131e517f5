import { execFileSync } from 'node:child_process';
import { chmodSync, readdirSync, statSync, writeFileSync } from 'node:fs';
import { join } from 'node:path';
import { newLender, publish, signIn } from '../../../testing/factories.js';
import { mustRun } from '../../../testing/server-process.js';
import { runServer, temporaryFolder } from '../support/installation.js';

const WITH_USUAL_UMASK = {
  wrapper: ['sh', '-c', 'umask 022; exec "$@"', 'sh'],
};

let DATA_DIR, server, lender;

const openToOthers = () =>
  ['.', ...readdirSync(DATA_DIR, { recursive: true })].filter(
    (name) =>
      statSync(join(DATA_DIR, name), { throwIfNoEntry: false })?.mode & 0o077,
  );
const openUp = () => execFileSync('chmod', ['-R', 'a+rwX', DATA_DIR]);

beforeAll(async () => {
  DATA_DIR = temporaryFolder();
  chmodSync(DATA_DIR, 0o755);
  server = await runServer({ DATA_DIR }, WITH_USUAL_UMASK);
  lender = await newLender(server);
  await publish(lender);
});

test('nothing in a new installation is open to other users', () => {
  expect(openToOthers()).toEqual([]);
});

test('an installation that was open is closed at the next start, and still works', async () => {
  await server.stop();
  openUp();
  await server.start();
  await publish(await signIn(server, lender.email));
  expect(openToOthers()).toEqual([]);
});

test('other commands close it too, but leave alone a folder that is shared, and what else is in it', async () => {
  await server.stop();
  writeFileSync(join(DATA_DIR, 'notes.txt'), '');
  openUp();
  await mustRun(['backup', join(temporaryFolder(), 'backup')], { DATA_DIR });
  expect(openToOthers()).toEqual(['.', 'notes.txt']);
});
