/*
 * A backup is a gzipped tar file. In order, it holds:
 *
 *   manifest.json           { format, currency, migrations, createdAt }
 *   tables/<table>/<n>.json a JSON list of rows
 *   photos/<file name>
 *
 * The gzip checksum at its end covers every byte.
 */
import { createReadStream } from 'node:fs';
import { pipeline } from 'node:stream';
import { buffer } from 'node:stream/consumers';
import { createGunzip } from 'node:zlib';
import tar from 'tar-stream';
import { MIGRATIONS_TABLE } from '../database/migrations.js';

export const FORMAT = 'nearlend-backup-1';
export const MANIFEST = 'manifest.json';

const NOT_BACKED_UP = [MIGRATIONS_TABLE, 'attempts', 'socket_io_attachments'];

/** Our tables, without those that extensions bring. */
export async function dataTables(connection) {
  const { rows } = await connection.query(
    `SELECT relname AS name FROM pg_class
     WHERE relkind = 'r' AND relnamespace = current_schema()::regnamespace AND relname <> ALL ($1)
       AND NOT EXISTS (SELECT FROM pg_depend WHERE objid = pg_class.oid AND deptype = 'e')
     ORDER BY relname`,
    [NOT_BACKED_UP],
  );
  return rows.map(({ name }) => name);
}

export async function* entriesOf(file) {
  const extract = tar.extract();
  const outcome = new Promise((resolve) =>
    pipeline(createReadStream(file), createGunzip(), extract, resolve),
  );
  for await (const entry of extract)
    yield { name: entry.header.name, bytes: await buffer(entry) };
  const error = await outcome;
  if (error) throw error;
}
