import { readdirSync, readFileSync } from 'node:fs';
import { join } from 'node:path';
import { DAY, HOUR } from '@nearlend/rules/time';
import {
  idempotencyKey,
  itemFields,
  newLender,
  newMember,
  period,
  request,
} from '../../testing/factories.js';
import { MIGRATIONS_DIR } from '../src/paths.js';
import { newInstallation } from './support/installation.js';
import { startServer } from './support/test-server.js';

let server, zone;
const sql = async (text) => (await server.database.pool.query(text)).rows;

// The drill also tries this through a real PgBouncer. The embedded database is always in UTC.
beforeAll(async () => {
  const { DATABASE_URL } = await newInstallation();
  zone = DATABASE_URL ? 'America/New_York' : 'UTC';
  const options = encodeURIComponent(
    `-c TimeZone=${zone} -c DateStyle=SQL,DMY`,
  );
  server = await startServer(
    DATABASE_URL && { DATABASE_URL: `${DATABASE_URL}?options=${options}` },
  );
  // No instant below then falls in an hour that the zone skips or repeats.
  server.clock.moveTo('2027-01-07T12:00Z');
});

test('an instant is stored as itself, whatever zone the session starts in', async () => {
  const { id } = await newMember(server);
  const [{ stored }] = await sql(
    'SELECT (extract(epoch FROM created_at) * 1000)::float8 AS stored FROM users',
  );
  const { createdAt } = await server.db.user.findUnique({ where: { id } });
  expect([stored, createdAt.getTime()]).toEqual(
    Array(2).fill(server.clock.now().getTime()),
  );
});

describe('times that the first release stored in that zone', () => {
  let lender, item;

  const upgrade = () => {
    const file = readdirSync(MIGRATIONS_DIR).find((name) =>
      name.includes('times_stored_as_local'),
    );
    return sql(readFileSync(join(MIGRATIONS_DIR, file), 'utf8'));
  };

  /** Latest first, so that no row lands on its neighbour. */
  async function storeAsLocal(table, ...columns) {
    const changes = columns.map(
      (column) =>
        `${column} = ${column} AT TIME ZONE 'UTC' AT TIME ZONE '${zone}'`,
    );
    for (const { ctid } of await sql(
      `SELECT ctid FROM ${table} ORDER BY ${columns[0]} DESC`,
    ))
      await sql(`UPDATE ${table} SET ${changes} WHERE ctid = '${ctid}'`);
  }

  async function expectSameAfterUpgrade() {
    const seen = async () => [
      await lender.get(`/api/items/${item.id}`),
      await lender.getAll('/api/bookings'),
    ];
    const before = await seen();
    await storeAsLocal('users', 'created_at');
    await storeAsLocal('items', 'created_at');
    await storeAsLocal('blocked_periods', 'start_at', 'end_at');
    await storeAsLocal(
      'bookings',
      'start_at',
      'end_at',
      'deadline_at',
      'created_at',
      'updated_at',
    );
    await upgrade();
    expect(await seen()).toEqual(before);

    // Times that are right are left alone.
    await upgrade();
    expect(await seen()).toEqual(before);
  }

  test('read the same after the upgrade, in summer and winter, where there are only items', async () => {
    lender = await newLender(server);
    const blockedPeriods = [30, 150, 270].map((days) =>
      period(server, days * DAY, DAY),
    );
    item = await lender.post(
      '/api/items',
      await itemFields(lender, { blockedPeriods }),
      idempotencyKey(),
    );
    await expectSameAfterUpgrade();
  });

  test('and where bookings follow each other closely', async () => {
    await sql('DELETE FROM remembered_writes');
    const borrower = await newMember(server);
    for (const startsIn of [56 * HOUR, 48 * HOUR, 64 * HOUR, 180 * DAY])
      await request(borrower, item, { startsIn, length: 8 * HOUR });
    await expectSameAfterUpgrade();
  });
});
