import { readdirSync, readFileSync } from 'node:fs';
import { startServer } from './support/test-server.js';

const SCHEMA_DIR = new URL('../prisma/schema/', import.meta.url);
const PLAIN_SQL_TABLES = [
  'alerts',
  'attempts',
  'blocks',
  'doomed_photos',
  'earned_by_item',
  'earned_by_month',
  'feed_entries',
  'feed_spots',
  'fresh_items',
  'known_words',
  'map_cells',
  'migrations',
  'moderations',
  'outgoing_messages',
  'reports',
  'saved_items',
  'socket_io_attachments',
];
const SQL_TYPES = {
  String: 'text',
  Int: 'int4',
  Float: 'float8',
  Boolean: 'bool',
  DateTime: 'timestamptz',
  Json: 'jsonb',
};

function modelledColumns() {
  const source = readdirSync(SCHEMA_DIR)
    .map((name) => readFileSync(new URL(name, SCHEMA_DIR), 'utf8'))
    .join('\n');
  return [...source.matchAll(/^model \w+ {([^}]+)@@map\("(\w+)"\)/gm)].flatMap(
    ([, body, table]) =>
      [...body.matchAll(/^ +(\w+) +(\w+)(\?|\[\]|)(.*)$/gm)]
        .filter(([, , type]) => type in SQL_TYPES)
        .map(([, field, type, mark, rest]) => {
          const column = /@map\("(\w+)"\)/.exec(rest)?.[1] ?? field;
          const sqlType = rest.includes('@db.Uuid') ? 'uuid' : SQL_TYPES[type];
          // Prisma lets any list be null.
          return `${table}.${column} ${mark === '[]' ? `_${sqlType}?` : sqlType + mark}`;
        }),
  );
}

test('the Prisma models and the migrations describe the same columns', async () => {
  const { database } = await startServer();
  const { rows } = await database.pool.query(
    `SELECT table_name || '.' || column_name || ' ' || udt_name || CASE is_nullable WHEN 'YES' THEN '?' ELSE '' END AS described
     FROM information_schema.columns WHERE table_schema = 'public' AND table_name <> ALL ($1)`,
    [PLAIN_SQL_TABLES],
  );
  expect(modelledColumns().sort()).toEqual(
    rows.map(({ described }) => described).sort(),
  );
});
