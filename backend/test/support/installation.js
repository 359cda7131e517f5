import { rm } from 'node:fs/promises';
import { copyEmptyInstallation } from '../../../testing/empty-installation.js';
import { createDatabase } from '../../../testing/postgres.js';
import {
  scratchFolder,
  ServerProcess,
} from '../../../testing/server-process.js';
import { checkAnswersOf } from './answer-check.js';

const onPostgres = globalThis.DATABASE_KIND === 'postgres';

const cleanUps = [];

/** Runs after the file's last test, latest first. */
export const afterFile = (cleanUp) => cleanUps.unshift(cleanUp);

afterAll(async () => {
  for (const cleanUp of cleanUps) await cleanUp();
});

export function temporaryFolder() {
  const folder = scratchFolder();
  afterFile(() => rm(folder, { recursive: true, force: true }));
  return folder;
}

/** Settings that load a file of this folder into a command before it starts. */
export const preloading = (file) => ({
  NODE_OPTIONS: `--import=${new URL(file, import.meta.url)}`,
});

/** The built server as a real process, stopped when the file's tests are done. */
export async function runServer(env, options) {
  const server = await new ServerProcess(env, options).start();
  afterFile(() => server.stop('SIGKILL'));
  await checkAnswersOf(server);
  return server;
}

/** Settings for an empty, migrated installation, on the database that this run is testing. */
export async function newInstallation({ postgres = onPostgres } = {}) {
  const DATA_DIR = temporaryFolder();
  if (!postgres) {
    await copyEmptyInstallation(DATA_DIR);
    return { DATA_DIR };
  }
  const database = await createDatabase(
    process.env.TEST_DATABASE_URL,
    process.env.TEMPLATE_DATABASE,
  );
  afterFile(database.drop);
  return { DATA_DIR, DATABASE_URL: database.url };
}
