/* Pieces of prepared SQL, which name fields as the Prisma models do. No argument but rows and changes is ever user input. */
import mapKeys from 'lodash/mapKeys.js';
import memoize from 'lodash/memoize.js';
import snakeCase from 'lodash/snakeCase.js';

// "end" is a word of SQL's.
const columnOf = memoize((field) =>
  field === 'start' || field === 'end' ? `${field}_at` : snakeCase(field),
);
const stored = (row) => mapKeys(row, (value, field) => columnOf(field));

/** For a lone write that matters only once a later one is committed. That commit puts both on the disk. */
export const WITHOUT_WAITING_FOR_DISK =
  "set_config('synchronous_commit', 'off', true)";

export const columns = (alias, fields) =>
  Object.values(fields)
    .map((field) => `${alias}.${columnOf(field)} AS "${field}"`)
    .join(', ');

export const literals = (words) => words.map((word) => `'${word}'`).join(', ');

/** A query's row, or its rows, as one value. Times inside arrive as text. */
export const nestedRow = (query) =>
  `(SELECT row_to_json(nested) FROM (${query}) nested)`;
export const nestedRows = (query) =>
  `(SELECT coalesce(json_agg(nested), '[]') FROM (${query}) nested)`;

/** All rows have the fields of the first. Each set of fields is prepared on its own, so callers keep to a few. */
export function insertLater(tx, table, rows) {
  if (rows.length === 0) return;
  const names = Object.keys(rows[0]).map(columnOf);
  tx.later({
    table,
    text: `INSERT INTO ${table} (${names}) SELECT ${names} FROM json_populate_recordset(NULL::${table}, $1)`,
    values: [JSON.stringify(rows.map(stored))],
  });
}

export function updateLater(tx, table, id, changes) {
  const names = Object.keys(changes).map(columnOf);
  if (names.length === 0) return;
  tx.later({
    table,
    text: `UPDATE ${table} SET (${names}) = (SELECT ${names} FROM json_populate_record(NULL::${table}, $2)) WHERE id = $1`,
    values: [id, JSON.stringify(stored(changes))],
  });
}

export const deleteLater = (tx, table, field, value) =>
  tx.later({
    table,
    text: `DELETE FROM ${table} WHERE ${columnOf(field)} = $1`,
    values: [value],
  });
