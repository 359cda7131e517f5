import { createWriteStream, existsSync } from 'node:fs';
import { rename } from 'node:fs/promises';
import { dirname } from 'node:path';
import { pipeline } from 'node:stream/promises';
import { promisify } from 'node:util';
import { createGzip } from 'node:zlib';
import { DAY } from '@nearlend/rules/time';
import tar from 'tar-stream';
import { OperatorError } from '../common/operator-error.js';
import { removedAfter, syncPath } from '../common/synced-files.js';
import { appliedMigrations } from '../database/migrations.js';
import { Transaction } from '../database/transaction.js';
import { SWEEP_PAUSE } from '../media/media.queries.js';
import { namesOf, photoOfName } from '../media/photo-paths.js';
import { dataTables, FORMAT, MANIFEST } from './archive.js';
import { withLiveCopy } from './live-copy.js';

const ROWS_PER_ENTRY = 2000;

async function addTable(connection, table, add) {
  await connection.query(
    `DECLARE dump NO SCROLL CURSOR FOR SELECT row_to_json(t)::text AS json FROM ${connection.escapeIdentifier(table)} t`,
  );
  for (let part = 0; ; part += 1) {
    const { rows } = await connection.query(
      `FETCH ${ROWS_PER_ENTRY} FROM dump`,
    );
    if (rows.length === 0) break;
    await add(
      `tables/${table}/${part}.json`,
      `[${rows.map(({ json }) => json)}]`,
    );
  }
  await connection.query('CLOSE dump');
}

/** Adds one instant of every table, and gives the photos that it refers to. */
const addSnapshot = (database, add, now) =>
  database.withConnection((connection) =>
    new Transaction(connection).run(async () => {
      const { rows } = await connection.query(
        "SELECT value FROM installation WHERE name = 'currency'",
      );
      const manifest = {
        format: FORMAT,
        currency: rows[0].value,
        migrations: await appliedMigrations(connection),
        createdAt: now,
      };
      await add(MANIFEST, JSON.stringify(manifest));
      for (const table of await dataTables(connection))
        await addTable(connection, table, add);
      return (await connection.query('SELECT id, restricted FROM photos')).rows;
    }, 'BEGIN ISOLATION LEVEL REPEATABLE READ READ ONLY'),
  );

// A backup matters most on a disk so full that the server has paused its writes.
const writeAnyway = (database, sql) =>
  database.pool.query(`SET TRANSACTION READ WRITE; ${sql}`);

async function whileSweepPaused(database, now, work) {
  const until = new Date(now.getTime() + DAY).toISOString();
  const row = `('${SWEEP_PAUSE}', '${until}')`;
  await writeAnyway(
    database,
    `INSERT INTO installation (name, value) VALUES ${row} ON CONFLICT (name) DO UPDATE SET value = excluded.value`,
  );
  try {
    return await work();
  } finally {
    await writeAnyway(
      database,
      `DELETE FROM installation WHERE (name, value) = ${row}`,
    );
  }
}

/** Gives the number of photos, and the names of any files that the store had lost. */
export async function writeBackup(database, store, { file, dataDir, now }) {
  if (existsSync(file))
    throw new OperatorError(`${file} already exists. Choose another name.`);
  if (!existsSync(dirname(file)))
    throw new OperatorError(`The folder ${dirname(file)} does not exist.`);
  if ((await database.withConnection(appliedMigrations)).length === 0)
    throw new OperatorError('This database holds nothing to back up.');

  const pack = tar.pack();
  const addEntry = promisify(pack.entry.bind(pack));
  const add = (name, bytes) => addEntry({ name }, bytes);
  const addTables = (source) => addSnapshot(source, add, now);
  // Reading a running server's embedded database would keep its members waiting.
  const inUse = database.embedded && !database.engine;
  const fill = async () => {
    const photos = await (inUse
      ? withLiveCopy(
          database,
          { dataDir, spareFolder: dirname(file) },
          addTables,
        )
      : addTables(database));
    const missing = [];
    // One that is gone from the table too went with an account that was deleted meanwhile.
    const isWanted = (name) =>
      database.first('SELECT FROM photos WHERE id = $1', [
        photoOfName(name).id,
      ]);
    for (const name of photos.flatMap(namesOf)) {
      const bytes = await store.get(name);
      if (bytes) await add(`photos/${name}`, bytes);
      else if (await isWanted(name)) missing.push(name);
    }
    pack.finalize();
    return { photos: photos.length, missing };
  };

  const unfinished = `${file}.unfinished`;
  return removedAfter(unfinished, async () => {
    const written = pipeline(
      pack,
      createGzip({ level: 1 }),
      createWriteStream(unfinished, { mode: 0o600, flush: true }),
    );
    const [summary] = await Promise.all([
      whileSweepPaused(database, now, fill),
      written,
    ]).finally(() => pack.destroy());
    await rename(unfinished, file);
    await syncPath(dirname(file));
    return summary;
  });
}
