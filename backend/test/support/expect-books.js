import {
  STRAY_HOLDS,
  UNBALANCED_BOOKINGS,
} from '../../../testing/money-checks.js';

export async function expectBooksToBalance({ database, db }) {
  expect(await db.pendingMove.findMany()).toEqual([]);
  expect((await database.pool.query(UNBALANCED_BOOKINGS)).rows).toEqual([]);
  expect((await database.pool.query(STRAY_HOLDS)).rows).toEqual([]);
}
