import { BookingStatus } from '@nearlend/rules/vocabulary';
import { columns } from '../database/sql.js';

const FORMER_MEMBER = 'Former member';

const OWN_BOOKINGS =
  'SELECT id FROM bookings WHERE borrower_id = $1 OR lender_id = $1';
const OWN_ITEMS = 'SELECT id FROM items WHERE owner_id = $1';
const OWN_PHOTOS = 'SELECT id FROM photos WHERE owner_id = $1';
const OWN_ADDRESSES =
  'SELECT unnest(ARRAY[email, phone]) FROM accounts WHERE id = (SELECT auth_id FROM users WHERE id = $1)';
const NEVER_BOOKED = `${OWN_ITEMS} AND NOT EXISTS (SELECT FROM bookings WHERE item_id = items.id)`;

/** The member's bookings that may stand in the way, by how they stand. Those that ended before `since` cannot be claimed on. */
export const findLooseEnds = (database, memberId, since) =>
  database.all(
    `SELECT * FROM (
       SELECT ${columns('bookings', ['status', 'holding', 'openClaims', 'end', 'borrowerHandoverAt', 'lenderHandoverAt', 'disputeClosedAt'])},
         EXISTS (SELECT FROM pending_moves WHERE booking_id = bookings.id) AS "isOwed", completed_at
       FROM bookings WHERE borrower_id = $1 OR lender_id = $1
     ) booking
     WHERE holding OR "openClaims" > 0 OR "isOwed" OR (status = '${BookingStatus.COMPLETED}' AND greatest("end", completed_at) >= $2)`,
    [memberId, since],
  );

/* In order. Each takes the member's id. */
const ERASURES = [
  // Stored answers of theirs, and any other that holds their name, pin or photos.
  `DELETE FROM remembered_writes WHERE answer IS NOT NULL AND (member_id = $1::uuid OR strpos(answer, $1::uuid::text) > 0
     OR (member_id IS NULL AND substring(answer FROM '/media/(?:private-)?([0-9a-f-]{36})')::uuid IN (${OWN_PHOTOS})))`,
  `DELETE FROM one_time_codes WHERE address IN (${OWN_ADDRESSES})`,
  // Unsent mail to the other parties may name them too.
  `DELETE FROM outgoing_messages WHERE recipient IN (${OWN_ADDRESSES}) OR topic LIKE '%' || (SELECT auth_id FROM users WHERE id = $1)`,
  `UPDATE outgoing_messages SET body = replace(body, E'\\n\\n' || name || ' ', E'\\n\\n${FORMER_MEMBER} ')
   FROM (SELECT display_name AS name FROM users WHERE id = $1) member WHERE name <> ''`,
  // Notices from the first release hold names in their text.
  `DELETE FROM notices WHERE user_id = $1 OR (actor_id = $1 AND item_id IS NOT NULL)
     OR (body IS NOT NULL AND booking_id IN (${OWN_BOOKINGS}))`,
  'DELETE FROM payout_links WHERE user_id = $1',
  'DELETE FROM alerts WHERE user_id = $1',
  'DELETE FROM blocks WHERE blocker_id = $1 OR blocked_id = $1',
  'DELETE FROM reports WHERE reporter_id = $1 OR member_id = $1',
  `UPDATE moderations SET reason = '' WHERE member_id = $1`,
  `DELETE FROM saved_items WHERE user_id = $1 OR item_id IN (${OWN_ITEMS})`,

  // What they wrote goes, and what a review says of them. Stars stay, as do the other party’s messages.
  `UPDATE messages SET body = 'This message was removed.', photo_id = NULL WHERE chat_id IN (${OWN_BOOKINGS}) AND author_id = $1`,
  `UPDATE reviews SET comment = '' WHERE booking_id IN (${OWN_BOOKINGS})`,
  `DELETE FROM claim_photos WHERE photo_id IN (${OWN_PHOTOS})`,
  `UPDATE claims SET description = 'This description was removed.' WHERE booking_id IN (${OWN_BOOKINGS}) AND filer_id = $1`,
  `UPDATE bookings SET
     cover_photo_id = CASE lender_id WHEN $1 THEN NULL ELSE cover_photo_id END,
     message = CASE borrower_id WHEN $1 THEN '' ELSE message END,
     timeline = (
       SELECT coalesce(jsonb_agg(
         CASE step ->> 'by' WHEN CASE lender_id WHEN $1 THEN 'lender' ELSE 'borrower' END THEN step - 'note' ELSE step END ORDER BY place), '[]')
       FROM jsonb_array_elements(timeline) WITH ORDINALITY AS steps(step, place))
   WHERE id IN (${OWN_BOOKINGS})`,

  ...['item_photos', 'blocked_periods', 'fresh_items'].map(
    (table) => `DELETE FROM ${table} WHERE item_id IN (${OWN_ITEMS})`,
  ),
  `DELETE FROM items WHERE id IN (${NEVER_BOOKED})`,
  `UPDATE items SET title = 'Removed item', description = '', meetup_pref = '', pickup_note = '', lat = 0, lng = 0,
     time_zone = NULL, worth = NULL, cover_photo_id = NULL, cover_placeholder = '' WHERE owner_id = $1`,

  `UPDATE accounts SET email = NULL, phone = NULL, password_hash = NULL, email_verified = false
   WHERE id = (SELECT auth_id FROM users WHERE id = $1)`,
  `UPDATE users SET display_name = '${FORMER_MEMBER}', photo_id = NULL, home_lat = NULL, home_lng = NULL,
     payout_account_id = NULL, payouts_enabled = false, away_periods = '[]', role = 'member' WHERE id = $1`,
  `WITH gone AS (DELETE FROM photos WHERE owner_id = $1 RETURNING id, restricted) INSERT INTO doomed_photos TABLE gone`,
];

export async function eraseMember(tx, id) {
  for (const text of ERASURES) await tx.prepared(text, [id]);
}
