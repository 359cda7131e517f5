import { readdirSync } from 'node:fs';
import { basename } from 'node:path';
import { runner } from 'node-pg-migrate';
import { OperatorError } from '../common/operator-error.js';
import { MIGRATIONS_DIR } from '../paths.js';

export const MIGRATIONS_TABLE = 'migrations';

const knownMigrations = () =>
  readdirSync(MIGRATIONS_DIR)
    .map((file) => basename(file, '.sql'))
    .sort();

export async function appliedMigrations(connection) {
  const { rows } = await connection.query(
    'SELECT to_regclass($1) IS NOT NULL AS present',
    [MIGRATIONS_TABLE],
  );
  if (!rows[0].present) return [];
  const applied = await connection.query(
    `SELECT name FROM ${MIGRATIONS_TABLE} ORDER BY id`,
  );
  return applied.rows.map(({ name }) => name);
}

export function refuseNewerData(migrations, what) {
  const known = knownMigrations();
  const unknown = migrations.find((name) => !known.includes(name));
  if (unknown)
    throw new OperatorError(
      `${what} comes from a newer release of Nearlend (${unknown}). Upgrade first.`,
    );
}

/** Brings the schema up to the first `upTo` migrations. Servers that start together take turns. */
export async function migrate(connection, upTo = knownMigrations().length) {
  const applied = await appliedMigrations(connection);
  refuseNewerData(applied, 'The database');
  if (applied.length >= upTo) return;
  await runner({
    dbClient: connection,
    dir: MIGRATIONS_DIR,
    migrationsTable: MIGRATIONS_TABLE,
    direction: 'up',
    count: upTo - applied.length,
    singleTransaction: true,
    advisoryLockMode: 'wait',
    log: () => {},
  });
}
