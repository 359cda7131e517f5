import { copyFile, mkdir, readdir, rm, writeFile } from 'node:fs/promises';
import { join } from 'node:path';
import { MINUTE } from '@nearlend/rules/time';
import { FREE_FOR_UPLOADS, freeBytes, MB } from '../common/free-space.js';
import { OperatorError } from '../common/operator-error.js';
import { removedAfter, syncPath, unlessGone } from '../common/synced-files.js';
import { startEngine } from '../database/start-engine.js';
import { KEEP_LOG_UNTIL } from '../database/upkeep.js';

const KEEP_LOG_FOR = 10 * MINUTE;
const LOG_FILE = /^[\dA-F]{24}$/;
const ROOM_FOR_LOG = 64 * MB;
const CONTROL_FILE = 'global/pg_control';
const COPY_NAME = /^database-copy-(\d+)$/;

// A single message each, so the server never waits for this process's next word.
const lastRow = async (database, sql) =>
  [await database.pool.query(sql)].flat().at(-1).rows[0];

function isRunning(pid) {
  try {
    return process.kill(pid, 0);
  } catch (error) {
    return error.code !== 'ESRCH';
  }
}

async function clearAbandoned(parent) {
  for (const name of await readdir(parent)) {
    const pid = Number(COPY_NAME.exec(name)?.[1]);
    if (pid && (pid === process.pid || !isRunning(pid)))
      await rm(join(parent, name), { recursive: true, force: true });
  }
}

async function findRoom(database, parents) {
  const { size } = await lastRow(
    database,
    'SELECT sum(pg_database_size(oid))::float8 AS size FROM pg_database',
  );
  const needed = size + ROOM_FOR_LOG + FREE_FOR_UPLOADS;
  for (const parent of parents) await clearAbandoned(parent);
  const parent = parents.find((folder) => freeBytes(folder) > needed);
  if (parent) return join(parent, `database-copy-${process.pid}`);
  throw new OperatorError(
    `Backing up a running server needs ${Math.ceil(needed / MB)} MB free in ${parents.join(' or ')}. Free some, or stop the server first.`,
  );
}

// On a shared disk, the server's next commit would otherwise wait for the whole copy to be written.
async function copyAndFlush(from, to) {
  await copyFile(from, to);
  await syncPath(to);
}

async function copyAllButLog(from, to) {
  await mkdir(to, { mode: 0o700 });
  for (const entry of await readdir(from, { withFileTypes: true })) {
    if (LOG_FILE.test(entry.name)) continue;
    const copy = entry.isDirectory() ? copyAllButLog : copyAndFlush;
    await copy(join(from, entry.name), join(to, entry.name)).catch(unlessGone);
  }
}

/**
 * Copies the files while they change, as a base backup does. The log from the
 * checkpoint before to a commit after holds every page that changed meanwhile,
 * so replaying it makes them whole. Gives that commit's place in the log.
 */
async function copyFiles(database, from, to) {
  const { control, first } = await lastRow(
    database,
    `SET ${KEEP_LOG_UNTIL} = '${Date.now() + KEEP_LOG_FOR}'; CHECKPOINT;
     SELECT pg_read_binary_file('${CONTROL_FILE}') AS control, redo_wal_file AS first FROM pg_control_checkpoint()`,
  );
  await copyAllButLog(from, to);
  await writeFile(join(to, CONTROL_FILE), control);

  const { mark } = await lastRow(
    database,
    "SELECT pg_logical_emit_message(true, 'backup', '') AS mark",
  );
  const { last } = await lastRow(
    database,
    'SELECT pg_walfile_name(pg_current_wal_lsn()) AS last',
  );
  for (const name of await readdir(join(from, 'pg_wal'))) {
    if (LOG_FILE.test(name) && name >= first && name <= last)
      await copyFile(join(from, 'pg_wal', name), join(to, 'pg_wal', name));
  }
  // The oldest file is the first to be reused, so if it is still there then all were whole.
  if (!(await readdir(join(from, 'pg_wal'))).includes(first)) throw cutOff();
  await database.pool.query(`RESET ${KEEP_LOG_UNTIL}`);
  return mark;
}

const cutOff = () =>
  new OperatorError(
    'The backup stalled for so long that the server moved on. Nothing was written. Run it again.',
  );

/** Runs `work` on a private copy of a running server's embedded database, kept in the data folder or else in `spareFolder`. */
export async function withLiveCopy(database, { dataDir, spareFolder }, work) {
  const folder = await findRoom(database, [dataDir, spareFolder]);
  return removedAfter(folder, async () => {
    const mark = await copyFiles(database, join(dataDir, 'database'), folder);
    const copy = await startEngine({ folder });
    try {
      const { whole } = await lastRow(
        copy,
        `SELECT redo_lsn >= '${mark}' AS whole FROM pg_control_checkpoint()`,
      );
      if (!whole) throw cutOff();
      return await work(copy);
    } finally {
      await copy.close();
    }
  });
}
