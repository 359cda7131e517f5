import { columns, nestedRows } from '../database/sql.js';

const OWN_BOOKINGS =
  "SELECT id FROM bookings WHERE $1 IN (borrower_id, lender_id) AND timeline <> '[]'";

const part = (table, fields, where, more = '') =>
  `SELECT ${columns(table, fields.split(' '))} ${more} FROM ${table} WHERE ${where}`;

/** Fields are named one by one, so that a new column is never given out by accident. */
export const PARTS = {
  items: part(
    'items',
    'id title category description price priceUnit status lat lng meetupPref pickupNote condition worth timeZone handoverDays createdAt',
    'owner_id = $1 ORDER BY created_at',
    `, ARRAY(SELECT photo_id FROM item_photos WHERE item_id = items.id ORDER BY position) AS "photoIds",
     ${nestedRows(part('blocked_periods', 'start end', 'item_id = items.id'))} AS "blockedPeriods"`,
  ),
  photos: part(
    'photos',
    'id restricted createdAt',
    'owner_id = $1 ORDER BY created_at',
  ),
  bookings: part(
    'bookings',
    'id itemId title borrowerId lenderId start end status price priceUnit units subtotal serviceFee insuranceFee total currency message timeline createdAt',
    `id IN (${OWN_BOOKINGS}) ORDER BY created_at`,
  ),
  payments: part(
    'ledger_entries',
    'bookingId kind amount createdAt',
    `booking_id IN (${OWN_BOOKINGS}) ORDER BY created_at`,
  ),
  messages: part(
    'messages',
    'chatId authorId body photoId sentAt',
    `chat_id IN (${OWN_BOOKINGS}) ORDER BY chat_id, position`,
  ),
  reviews: part(
    'reviews',
    'bookingId authorId targetUserId stars comment createdAt',
    `booking_id IN (${OWN_BOOKINGS}) AND (author_id = $1 OR NOT removed) ORDER BY created_at`,
  ),
  claims: part(
    'claims',
    'id bookingId filerId type description status resolution filedAt closedAt',
    `booking_id IN (${OWN_BOOKINGS}) ORDER BY filed_at`,
    `, ${nestedRows(part('claim_replies', 'body at', 'claim_id = claims.id ORDER BY position'))} AS replies`,
  ),
  savedItems: part(
    'saved_items',
    'itemId savedAt',
    'user_id = $1 ORDER BY saved_at',
  ),
  alerts: part(
    'alerts',
    'q lat lng radius category maxPrice priceUnit createdAt',
    'user_id = $1 ORDER BY created_at',
  ),
  blocks: part(
    'blocks',
    'blockedId createdAt',
    'blocker_id = $1 ORDER BY created_at',
  ),
  reports: part(
    'reports',
    'kind subjectId reason createdAt closedAt',
    'reporter_id = $1 ORDER BY created_at',
  ),
  moderations: part(
    'moderations',
    'action reason createdAt',
    `member_id = $1 AND action <> 'dismiss' ORDER BY created_at`,
  ),
};

/** Part by part, so that other members get their turns at the database. */
export async function findParts(database, memberId) {
  const parts = {};
  for (const [name, text] of Object.entries(PARTS))
    parts[name] = await database.all(text, [memberId]);
  return parts;
}
