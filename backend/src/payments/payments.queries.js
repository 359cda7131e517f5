import { Prisma } from '#prisma';
import { findPage } from '../database/paging.js';
import {
  columns,
  deleteLater,
  insertLater,
  updateLater,
  WITHOUT_WAITING_FOR_DISK,
} from '../database/sql.js';

/** A move carries its `currency` for the provider, but that is stored with the booking. */
export const insertMoves = (tx, moves) =>
  insertLater(
    tx,
    'pending_moves',
    moves.map(({ currency, ...row }) => row),
  );

const MOVES_OF_BOOKING = `
  SELECT ${columns('move', Prisma.PendingMoveScalarFieldEnum)}, currency, payout_account_id AS "payoutAccountId"
  FROM pending_moves move JOIN bookings ON bookings.id = booking_id JOIN users ON users.id = lender_id
  WHERE booking_id = $1`;

export const findMoves = (database, bookingId) =>
  database.all(MOVES_OF_BOOKING, [bookingId]);

export const updateMove = (tx, id, changes) =>
  updateLater(tx, 'pending_moves', id, changes);

export const deleteMove = (tx, id) =>
  deleteLater(tx, 'pending_moves', 'id', id);

export const appendToLedger = (tx, entry) =>
  insertLater(tx, 'ledger_entries', [entry]);

/** For the moves of ended bookings that have not been tried. */
export const makeNewMovesDue = (database, bookingIds, now) =>
  database.client.pendingMove.updateMany({
    where: {
      bookingId: { in: bookingIds },
      booking: { holding: false },
      failures: 0,
    },
    data: { retryAt: now },
  });

/** Puts off the move that is longest due, and gives its `id` and `bookingId`. */
export const takeDueMove = (database, now, retryAt) =>
  database.first(
    `UPDATE pending_moves SET retry_at = $2
     WHERE id = (SELECT id FROM pending_moves WHERE retry_at <= $1 ORDER BY retry_at LIMIT 1 FOR UPDATE SKIP LOCKED)
     RETURNING id, booking_id AS "bookingId"`,
    [now, retryAt],
  );

export const findStuckMoves = (database, query, present) =>
  findPage(
    database.client.pendingMove,
    {
      where: { stuckAt: { not: null } },
      include: { booking: true },
      direction: 'asc',
    },
    query,
    present,
  );

export const insertPayoutLink = (database, link) =>
  database.client.payoutLink.create({ data: link });

export const findPayoutLink = (database, tokenHash, now) =>
  database.client.payoutLink.findFirst({
    where: { tokenHash, expiresAt: { gt: now } },
  });

/** Gives the `userId` of a link that was still good. */
export const spendPayoutLink = (tx, tokenHash, now) =>
  tx.first(
    'DELETE FROM payout_links WHERE token_hash = $1 AND expires_at > $2 RETURNING user_id AS "userId"',
    [tokenHash, now],
  );

export const deleteExpiredLinks = (database, now) =>
  database.client.payoutLink.deleteMany({ where: { expiresAt: { lt: now } } });

export const insertLocalIntent = (
  database,
  { id, amount, paymentMethod, state },
) =>
  database.prepared(
    `INSERT INTO local_intents (id, amount, payment_method, state) VALUES ($1, $2, $3, $4)
     ON CONFLICT DO NOTHING RETURNING ${WITHOUT_WAITING_FOR_DISK}`,
    [id, amount, paymentMethod, state],
  );

const CHANGE_LOCAL_INTENT = `
  WITH intent AS (
    SELECT FROM local_intents WHERE id = $2 AND state = $3 AND payment_method = coalesce($5, payment_method) FOR UPDATE
  ), first_call AS (
    INSERT INTO local_provider_calls SELECT $1 FROM intent ON CONFLICT DO NOTHING RETURNING key
  )
  UPDATE local_intents SET state = $4, refunded = refunded + $6, paid_out = paid_out + $7
  WHERE id = $2 AND EXISTS (SELECT FROM first_call) RETURNING ${WITHOUT_WAITING_FOR_DISK}`;

/** Makes the change once for each key. False if it was not made, now or before. */
export async function changeLocalIntent(database, { key, intentId }, change) {
  const { from, to = from, onlyCard, refunded = 0, paidOut = 0 } = change;
  const values = [key, intentId, from, to, onlyCard, refunded, paidOut];
  return Boolean(
    (await database.first(CHANGE_LOCAL_INTENT, values)) ??
    (await database.client.localProviderCall.findUnique({ where: { key } })),
  );
}
