import {
  STRAY_HOLDS,
  UNBALANCED_BOOKINGS,
  WRONG_EARNINGS,
} from '../../../testing/money-checks.js';
import { waitFor } from '../../../testing/wait-for.js';

export async function expectBooksToBalance({ database, db }) {
  // A call may start a move without waiting for it. One that it left undone stays, since no timer runs here.
  await waitFor(async () => {
    expect(await db.pendingMove.findMany()).toEqual([]);
    return true;
  });
  for (const check of [UNBALANCED_BOOKINGS, STRAY_HOLDS, WRONG_EARNINGS])
    expect((await database.pool.query(check)).rows).toEqual([]);
}
