import { execFile } from 'node:child_process';
import { rename, rm } from 'node:fs/promises';
import { join } from 'node:path';
import { promisify } from 'node:util';
import { ROOT } from '../scripts/run.js';
import { whenStale } from '../scripts/when-stale.js';
import { ServerProcess } from './server-process.js';

const TEMPLATE = 'dist/empty-installation';
const DATA_DIR = join(ROOT, TEMPLATE, 'data');

export const startOnce = async (env) =>
  (await new ServerProcess(env).start()).stop();

async function makeTemplate() {
  await rm(DATA_DIR, { recursive: true, force: true });
  const unfinished = `${DATA_DIR}-${process.pid}`;
  await startOnce({ DATA_DIR: unfinished });
  await rename(unfinished, DATA_DIR).catch((error) => {
    // Another run in this checkout has made it meanwhile.
    if (error.code !== 'ENOTEMPTY') throw error;
    return rm(unfinished, { recursive: true });
  });
}

/** Call before the test runner starts its workers. Creating an embedded database takes seconds, so tests copy this one. */
export default function prepareTestServers() {
  process.env.TEST_PRELOAD = new URL('thrift.js', import.meta.url).href;
  return whenStale(
    {
      doing: 'Making an empty installation for the tests',
      inputs: ['package-lock.json', 'dist/migrations'],
      outputs: [TEMPLATE],
    },
    makeTemplate,
  );
}

/** Node's own `cp` takes several times as long over these thousand files. */
export const copyEmptyInstallation = (folder) =>
  promisify(execFile)('cp', ['-Rp', `${DATA_DIR}/.`, folder]);
