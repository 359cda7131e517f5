import { randomUUID } from 'node:crypto';
import { deleteLater, insertLater, updateLater } from '../src/database/sql.js';
import { startServer } from './support/test-server.js';

let database;

beforeAll(async () => {
  ({ database } = await startServer());
});

const emailOf = async (source, id) =>
  (await source.first('SELECT email FROM accounts WHERE id = $1', [id]))?.email;

test('writes left for later keep their order, and a read sees them', async () => {
  const [id, other] = [randomUUID(), randomUUID()];
  const seen = await database.transaction(async (tx) => {
    insertLater(tx, 'accounts', [{ id }, { id: other }]);
    updateLater(tx, 'accounts', id, { email: "$1's first" });
    const first = await emailOf(tx, id);
    updateLater(tx, 'accounts', id, { email: 'second' });
    updateLater(tx, 'accounts', id, { email: 'third' });
    deleteLater(tx, 'accounts', 'id', other);
    return first;
  });
  expect([
    seen,
    await emailOf(database, id),
    await emailOf(database, other),
  ]).toEqual(["$1's first", 'third', undefined]);
});

test.each([
  ['the commit', () => {}],
  ['a later read', (tx) => tx.first(`SELECT '${randomUUID()}'`)],
])(
  'a write that fails before %s gives its own error, and nothing is stored or announced',
  async (_, then) => {
    const id = randomUUID();
    let announced = false;
    const failing = database.transaction(async (tx) => {
      tx.afterCommit(() => (announced = true));
      insertLater(tx, 'accounts', [{ id, email: id }]);
      await tx.flush();
      insertLater(tx, 'accounts', [{ id }]);
      await then(tx);
    });
    await expect(failing).rejects.toMatchObject({
      constraint: 'accounts_pkey',
    });
    expect([announced, await emailOf(database, id)]).toEqual([
      false,
      undefined,
    ]);
  },
);

test('a statement that was first sent behind a failure can be used afterwards', async () => {
  const text = `SELECT '${randomUUID()}' AS mark`;
  await expect(
    database.transaction((tx) =>
      Promise.all([tx.first('SELECT 1 / 0'), tx.first(text)]),
    ),
  ).rejects.toThrow('division by zero');
  expect(text).toContain((await database.first(text)).mark);
});
