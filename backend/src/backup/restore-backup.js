import { existsSync } from 'node:fs';
import { OperatorError } from '../common/operator-error.js';
import {
  appliedMigrations,
  migrate,
  refuseNewerData,
} from '../database/migrations.js';
import { refuseOtherCurrency } from '../database/open-database.js';
import { Transaction } from '../database/transaction.js';
import { SWEEP_PAUSE } from '../media/media.queries.js';
import { dataTables, entriesOf, FORMAT, MANIFEST } from './archive.js';

/** Reads the file to its end, so that damage is found before anything changes. Gives the manifest. */
export async function verifyBackup(file, settings) {
  if (!existsSync(file)) throw new OperatorError(`${file} does not exist.`);
  let manifest;
  try {
    for await (const { name, bytes } of entriesOf(file)) {
      if (name === MANIFEST) manifest = JSON.parse(bytes);
    }
  } catch (error) {
    throw new OperatorError(
      `${file} is damaged, or is not a Nearlend backup (${error.message}). Nothing was changed.`,
    );
  }
  if (manifest?.format !== FORMAT)
    throw new OperatorError(
      `${file} is not a backup that this release can read.`,
    );
  refuseNewerData(manifest.migrations, 'This backup');
  refuseOtherCurrency(manifest.currency, settings);
  return manifest;
}

async function refuseData(connection) {
  if ((await connection.query('SELECT FROM accounts LIMIT 1')).rowCount > 0) {
    throw new OperatorError(
      'This database already holds data. Restore into an empty one.',
    );
  }
}

async function load(connection, store, file) {
  await connection.query('LOCK TABLE accounts IN EXCLUSIVE MODE');
  await refuseData(connection);
  await connection.query('SET CONSTRAINTS ALL DEFERRED');
  const tables = await dataTables(connection);
  // A server that has only ever been started leaves rows here.
  await connection.query(
    'DELETE FROM installation; DELETE FROM one_time_codes',
  );

  for await (const { name, bytes } of entriesOf(file)) {
    const [kind, subject] = name.split('/');
    if (kind === 'photos') await store.put(subject, bytes);
    if (kind !== 'tables') continue;
    if (!tables.includes(subject))
      throw new OperatorError(`The backup holds an unknown table: ${subject}.`);
    const table = connection.escapeIdentifier(subject);
    await connection.query(
      `INSERT INTO ${table} SELECT * FROM json_populate_recordset(NULL::${table}, $1)`,
      [bytes.toString()],
    );
  }
  await connection.query('DELETE FROM installation WHERE name = $1', [
    SWEEP_PAUSE,
  ]);
}

/** Loads the rows into the schema that they were written in, then migrates them. */
export function restoreBackup(database, store, file, manifest) {
  return database.withConnection(async (connection) => {
    const applied = await appliedMigrations(connection);
    if (applied.length > 0) await refuseData(connection);
    if (applied.length > manifest.migrations.length) {
      throw new OperatorError(
        'This backup is from an earlier release. Restore it into a database that no server has started on.',
      );
    }
    await migrate(connection, manifest.migrations.length);
    await new Transaction(connection).run(() => load(connection, store, file));
    await migrate(connection);
    await connection.query('VACUUM ANALYZE');
  });
}
