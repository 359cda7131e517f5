/* `earned_by_month` and `earned_by_item` sum the ledger's payouts, and are written with each entry. */
import { isUnderWay } from '@nearlend/rules/booking-flow';
import { dayOf } from '@nearlend/rules/days';
import { BookingStatus, MoneyMove } from '@nearlend/rules/vocabulary';
import { NIL } from 'uuid';
import { pageValues } from '../database/paging.js';
import { columns, literals, nestedRows } from '../database/sql.js';

/** "yyyy-MM", where the booking's item is. */
export const monthOf = (instant, { timeZone }) =>
  dayOf(instant, timeZone ?? 'UTC').slice(0, 7);

const addTo = (table, column, key) => (tx, values) =>
  tx.later({
    table,
    text: `INSERT INTO ${table} (lender_id, ${column}, paid) VALUES ($1, $2, $3)
           ON CONFLICT (${key}) DO UPDATE SET paid = ${table}.paid + excluded.paid`,
    values,
  });
const addToItem = addTo('earned_by_item', 'item_id', 'item_id');
const addToMonth = addTo('earned_by_month', 'month', 'lender_id, month');

export function addToEarnings(tx, booking, { kind, amount, createdAt }) {
  const { lenderId, itemId } = booking;
  // From its first charge an item has money to come, so it needs a place in the list.
  if (kind === MoneyMove.CAPTURE) addToItem(tx, [lenderId, itemId, 0]);
  if (kind !== MoneyMove.PAYOUT) return;
  addToItem(tx, [lenderId, itemId, amount]);
  addToMonth(tx, [lenderId, monthOf(createdAt, booking), amount]);
}

const UNDER_WAY = Object.values(BookingStatus).filter((status) =>
  isUnderWay({ status }),
);
const LENDER = 'lender_id = (SELECT $4::uuid)';
const OWED = columns('bookings', ['itemId', 'end', 'subtotal', 'timeZone']);

const EARNINGS = `
  WITH owed AS (
    SELECT ${OWED}, NULL::int AS payout FROM bookings WHERE ${LENDER} AND status IN (${literals(UNDER_WAY)})
    UNION ALL
    SELECT ${OWED}, amount FROM pending_moves, LATERAL (SELECT * FROM bookings WHERE id = booking_id OFFSET 0) bookings
    WHERE kind = '${MoneyMove.PAYOUT}' AND ${LENDER})
  SELECT ${nestedRows('SELECT * FROM owed')} AS owed,
    ${nestedRows(`SELECT month, paid FROM earned_by_month WHERE ${LENDER}`)} AS months,
    ${nestedRows(`
      SELECT item.*, paid FROM (
        SELECT item_id, paid FROM earned_by_item
        WHERE ${LENDER} AND (paid > 0 OR item_id IN (SELECT "itemId" FROM owed))
          AND (paid, item_id) < ((SELECT $1::bigint), (SELECT $2::uuid))
        ORDER BY paid DESC, item_id DESC LIMIT (SELECT $3::int)
      ) page, LATERAL (SELECT ${columns('items', ['id', 'title', 'coverPhotoId'])} FROM items WHERE id = item_id OFFSET 0) item
      ORDER BY paid DESC, item_id DESC`)} AS items`;

/** What was paid by `months`, and for a page of `items`. Each of `owed` is a booking under way, or a `payout` that has yet to move. */
export const findEarnings = (
  database,
  lenderId,
  { cursor = [Number.MAX_SAFE_INTEGER, NIL], limit },
) => database.first(EARNINGS, [...pageValues({ cursor, limit }), lenderId]);
