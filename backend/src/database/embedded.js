import { once } from 'node:events';
import { existsSync, writeFileSync } from 'node:fs';
import { readFile, realpath, rm } from 'node:fs/promises';
import { connect } from 'node:net';
import { join } from 'node:path';
import lockfile from 'proper-lockfile';
import { freeBytes, MB } from '../common/free-space.js';
import { OperatorError } from '../common/operator-error.js';
import { makeSyncedFolder } from '../common/synced-files.js';
import { ReserveFile } from './reserve-file.js';
import { guestSocketIn, joinEngine, startEngine } from './start-engine.js';

const LOCK_STALE_MS = 3000;

// A socket's path has a short length limit, so the data folder only points at it.
const pointerIn = (dataDir) => join(dataDir, 'database-socket');

async function liveSocketDir(dataDir) {
  if (!existsSync(pointerIn(dataDir))) return null;
  const [socketDir, servedDir] = (
    await readFile(pointerIn(dataDir), 'utf8')
  ).split('\n');
  // A copy of a live folder points at the original's server.
  if (servedDir !== (await realpath(dataDir))) return null;
  const probe = connect(guestSocketIn(socketDir));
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

/** Two engines on one folder lose writes, so a second process joins the first or is refused. */
export async function openEmbedded(dataDir, { mayJoin }) {
  await makeSyncedFolder(dataDir);
  const running = await liveSocketDir(dataDir);
  if (running && mayJoin) return joinEngine(running);
  if (running) throw inUse(dataDir);

  // On a full disk, the lock and the pointer draw on the engine's reserve too.
  const reserve = new ReserveFile(dataDir);
  if (freeBytes(dataDir) < MB) reserve.giveUpSome();
  const unlock = await lockFolder(dataDir);
  const database = await startEngine({
    folder: join(dataDir, 'database'),
    durable: true,
  });
  const pointer = `${database.engine.socketDir}\n${await realpath(dataDir)}`;
  reserve.spendOn(() => writeFileSync(pointerIn(dataDir), pointer));
  database.afterClose(() => rm(pointerIn(dataDir), { force: true }));
  database.afterClose(unlock);
  return database;
}
