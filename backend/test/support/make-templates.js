import { join } from 'node:path';
import { createDatabase } from '../../../testing/postgres.js';
import {
  scratchFolder,
  ServerProcess,
} from '../../../testing/server-process.js';

async function startOnce(env) {
  await (await new ServerProcess(env).start()).stop();
}

/** Migrates one database of each kind, for every test to clone. */
export default async function makeTemplates() {
  const { env } = process;
  env.TEMPLATE_FOLDER = scratchFolder();
  await startOnce({ DATA_DIR: env.TEMPLATE_FOLDER });
  if (!env.TEST_DATABASE_URL) return;

  globalThis.templateDatabase = await createDatabase(env.TEST_DATABASE_URL);
  env.TEMPLATE_DATABASE = globalThis.templateDatabase.name;
  await startOnce({
    DATA_DIR: join(env.TEMPLATE_FOLDER, 'unused'),
    DATABASE_URL: globalThis.templateDatabase.url,
  });
}
