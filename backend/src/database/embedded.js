import { once } from 'node:events';
import { existsSync } from 'node:fs';
import { mkdtemp, readFile, realpath, rm, writeFile } from 'node:fs/promises';
import { connect } from 'node:net';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { Worker } from 'node:worker_threads';
import lockfile from 'proper-lockfile';
import { OperatorError } from '../common/operator-error.js';
import { makeSyncedFolder } from '../common/synced-files.js';
import { Database } from './database.js';

const SOCKET_NAME = '.s.PGSQL.5432';
const LOCK_STALE_MS = 3000;

// A socket's path has a short length limit, so the data folder only points at it.
const pointerIn = (dataDir) => join(dataDir, 'database-socket');

const connectTo = (socketDir, stopEngine) =>
  new Database(
    {
      host: socketDir,
      port: 5432,
      user: 'postgres',
      database: 'postgres',
      ssl: false,
    },
    { embedded: true, stopEngine },
  );

async function liveSocketDir(dataDir) {
  if (!existsSync(pointerIn(dataDir))) return null;
  const [socketDir, servedDir] = (
    await readFile(pointerIn(dataDir), 'utf8')
  ).split('\n');
  // A copy of a live folder points at the original's server.
  if (servedDir !== (await realpath(dataDir))) return null;
  const probe = connect(join(socketDir, SOCKET_NAME));
  try {
    await once(probe, 'connect');
    return socketDir;
  } catch {
    return null;
  } finally {
    probe.destroy();
  }
}

const inUse = (dataDir) =>
  new OperatorError(
    `Another Nearlend process is using the data folder ${dataDir}. Stop it, or set another DATA_DIR.`,
  );

/** Waits long enough for the lock of a crashed process to go stale. */
async function lockFolder(dataDir) {
  try {
    return await lockfile.lock(dataDir, {
      lockfilePath: join(dataDir, 'database-lock'),
      stale: LOCK_STALE_MS,
      update: 1000,
      retries: {
        retries: (LOCK_STALE_MS + 2000) / 100,
        factor: 1,
        minTimeout: 100,
      },
    });
  } catch (error) {
    throw error.code === 'ELOCKED' ? inUse(dataDir) : error;
  }
}

async function startEngine(folder) {
  const socketDir = await mkdtemp(join(tmpdir(), 'nearlend-'));
  const workerData = { folder, socketPath: join(socketDir, SOCKET_NAME) };
  const engine = new Worker(new URL('./embedded-engine.js', import.meta.url), {
    workerData,
  });
  await once(engine, 'message');
  const stop = async () => {
    engine.postMessage('stop');
    await once(engine, 'message');
    await engine.terminate();
    await rm(socketDir, { recursive: true, force: true });
  };
  return { socketDir, stop };
}

export async function openInMemory() {
  const { socketDir, stop } = await startEngine(null);
  return connectTo(socketDir, stop);
}

/** Two engines on one folder lose writes, so a second process joins the first or is refused. */
export async function openEmbedded(dataDir, { mayJoin }) {
  await makeSyncedFolder(dataDir);
  const running = await liveSocketDir(dataDir);
  if (running && mayJoin) return connectTo(running);
  if (running) throw inUse(dataDir);

  const unlock = await lockFolder(dataDir);
  const { socketDir, stop } = await startEngine(join(dataDir, 'database'));
  await writeFile(
    pointerIn(dataDir),
    `${socketDir}\n${await realpath(dataDir)}`,
  );
  return connectTo(socketDir, async () => {
    await rm(pointerIn(dataDir), { force: true });
    await stop();
    await unlock();
  });
}
