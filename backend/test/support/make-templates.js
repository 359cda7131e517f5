import { rm } from 'node:fs/promises';
import prepareTestServers, {
  startOnce,
} from '../../../testing/empty-installation.js';
import { createDatabase } from '../../../testing/postgres.js';
import { scratchFolder } from '../../../testing/server-process.js';

/** Migrates one database of each kind, for every test to clone. */
export default async function makeTemplates() {
  const { env } = process;
  await prepareTestServers();
  if (!env.TEST_DATABASE_URL) return;

  globalThis.templateDatabase = await createDatabase(env.TEST_DATABASE_URL);
  env.TEMPLATE_DATABASE = globalThis.templateDatabase.name;
  const DATA_DIR = scratchFolder();
  await startOnce({ DATA_DIR, DATABASE_URL: globalThis.templateDatabase.url });
  await rm(DATA_DIR, { recursive: true });
}
