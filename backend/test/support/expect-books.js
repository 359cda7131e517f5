import {
  STRAY_HOLDS,
  UNBALANCED_BOOKINGS,
} from '../../../testing/money-checks.js';
import { waitFor } from '../../../testing/wait-for.js';

export async function expectBooksToBalance({ database, db }) {
  // A call may start a move without waiting for it. One that it left undone stays, since no timer runs here.
  await waitFor(async () => {
    expect(await db.pendingMove.findMany()).toEqual([]);
    return true;
  });
  expect((await database.pool.query(UNBALANCED_BOOKINGS)).rows).toEqual([]);
  expect((await database.pool.query(STRAY_HOLDS)).rows).toEqual([]);
}
