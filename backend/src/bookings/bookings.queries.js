import { Prisma } from '#prisma';
import {
  UPCOMING_STATUSES,
  WAIT_AFTER_DENIAL,
} from '@nearlend/rules/booking-flow';
import { BookingStatus } from '@nearlend/rules/vocabulary';
import memoize from 'lodash/memoize.js';
import {
  holdsDatesSql,
  isAwaySql,
  isNotBackSql,
  isTakenSql,
} from '../availability/availability.queries.js';
import { pageValues, queuePageSql } from '../database/paging.js';
import {
  columns,
  deleteLater,
  insertLater,
  literals,
  nestedRow,
  nestedRows,
  updateLater,
} from '../database/sql.js';
import { ITEM_COLUMNS } from '../items/items.queries.js';
import { keptApartSql } from '../users/blocks.queries.js';
import { userSql } from '../users/users.queries.js';
import { AUTHORIZING } from './authorizing.js';

const COLUMNS = columns('booking', Prisma.BookingScalarFieldEnum);

/** Cents by kind of move, on the booking's present card. */
const amountsIn = (table) => `
  (SELECT json_object_agg(kind, amount) FROM ${table}
   WHERE booking_id = booking.id AND payment_intent_id = booking.payment_intent_id)`;

/** All that `presentBooking` takes. */
const withParts = (now) => `
  SELECT ${COLUMNS}, ${userSql('booking.borrower_id')} AS borrower, ${userSql('booking.lender_id')} AS lender,
    CASE WHEN holding THEN ${nestedRow('SELECT lat, lng, meetup_pref AS "meetupPref", pickup_note AS "pickupNote" FROM items WHERE id = booking.item_id')} END AS spot,
    holding AND ${isNotBackSql({ item: 'booking.item_id', now })} AS "itemIsLate",
    ${amountsIn('ledger_entries')} AS moved, ${amountsIn('pending_moves')} AS pending,
    ${nestedRows('SELECT id, filer_id AS "filerId", type, status FROM claims WHERE booking_id = booking.id ORDER BY filed_at')} AS claims,
    (SELECT json_agg(author_id) FROM reviews WHERE booking_id = booking.id AND completed_at IS NOT NULL) AS "reviewerIds"`;

const ONE = `${withParts('$2')} FROM bookings booking WHERE id = $1`;

export const findBooking = (database, id, now) =>
  database.first(ONE, [id, now]);

const newestOf = (party) => `(
  SELECT id, created_at FROM bookings
  WHERE ${party}_id = (SELECT $4::uuid) AND status = wanted.status
    AND (created_at, id) < (CASE rank WHEN 0 THEN (SELECT coalesce($1::timestamptz, 'infinity')) ELSE 'infinity' END, (SELECT $2::uuid))
  ORDER BY created_at DESC, id DESC LIMIT (SELECT $3::int))`;

const listFor = memoize(
  (parties) => `${withParts('$7')} FROM (
    SELECT rank, newest.* FROM unnest((SELECT $5::text[]), (SELECT $6::int[])) AS wanted(status, rank),
      LATERAL (${parties.map(newestOf).join(' UNION ALL ')}) newest
    ORDER BY rank, created_at DESC, id DESC LIMIT (SELECT $3::int)
  ) page, LATERAL (SELECT * FROM bookings WHERE id = page.id OFFSET 0) booking
  ORDER BY rank, page.created_at DESC, page.id DESC`,
  String,
);

/** Those in which a member is one of `parties`. Each of `groups` lists statuses, and is newest first. The cursor is in the first. */
export const findBookings = (
  database,
  { memberId, parties, groups },
  query,
  now,
) =>
  database.all(listFor(parties), [
    ...pageValues(query),
    memberId,
    groups.flat(),
    groups.flatMap((statuses, rank) => statuses.map(() => rank)),
    now,
  ]);

export const findDisputes = (database, state, query, now) =>
  database.all(
    `${withParts('$4')} FROM bookings booking WHERE ${queuePageSql(state, 'disputed_at', 'dispute_closed_at')}`,
    [...pageValues(query), now],
  );

const NAMED = ['id', 'displayName'];
const locking = (more = '') => `
  SELECT ${COLUMNS}, ${userSql('booking.borrower_id', NAMED)} AS borrower, ${userSql('booking.lender_id', NAMED)} AS lender ${more}
  FROM bookings booking WHERE id = $1 FOR NO KEY UPDATE`;
const LOCK = locking();

/** Holds a booking until the transaction ends, and gives it with its parties' names. */
export const lockBooking = (tx, id) => tx.first(LOCK, [id]);

export const lockUnlessBusy = (tx, id) => tx.first(`${LOCK} SKIP LOCKED`, [id]);

const LOCK_AND_CHECK = locking(
  `, ${isTakenSql({ item: 'booking.item_id', start: 'booking.start_at', end: 'booking.end_at', now: '$2', except: 'booking.id' })} AS "isTaken"`,
);

/** Also says whether its period `isTaken` by something else. */
export const lockAndCheckDates = (tx, id, now) =>
  tx.first(LOCK_AND_CHECK, [id, now]);

/** Locks its item first, as an edit of the item does, so that the two cannot deadlock. */
export async function lockWithItem(tx, id) {
  await tx.prepared(
    'SELECT FROM items WHERE id = (SELECT item_id FROM bookings WHERE id = $1) FOR NO KEY UPDATE',
    [id],
  );
  return lockBooking(tx, id);
}

// Locking the move shows whether it was recorded while we waited for the booking.
const LOCK_WITH_MOVE = `
  WITH held AS MATERIALIZED (${LOCK})
  SELECT held.* FROM held, LATERAL (SELECT FROM pending_moves WHERE id = $2 AND booking_id = held.id FOR UPDATE) move`;

/** Gives nothing unless the move is still pending. */
export const lockBookingOfMove = (tx, { id, bookingId }) =>
  tx.first(LOCK_WITH_MOVE, [bookingId, id]);

const LOCK_FOR_REQUEST = `
  SELECT ${ITEM_COLUMNS} FROM items
  WHERE id = $2 AND (SELECT true FROM users WHERE id = $1 FOR NO KEY UPDATE) FOR NO KEY UPDATE`;

/** Locks the borrower and then the item, which it gives. */
export const lockForRequest = (tx, borrowerId, itemId) =>
  tx.first(LOCK_FOR_REQUEST, [borrowerId, itemId]);

const ASKED = { item: '$3', start: '$4', end: '$5', now: '$6' };
const OBSTACLES = `
  SELECT (SELECT status FROM bookings WHERE id = $1) AS earlier,
    ${isTakenSql(ASKED)} OR ${isAwaySql({ ...ASKED, owner: '(SELECT owner_id FROM items WHERE id = $3)' })} AS "isTaken",
    ${isNotBackSql(ASKED)} AS "isNotBack",
    (SELECT owner_id FROM items WHERE id = $3) IN (${keptApartSql('(SELECT $2::uuid)')}) AS "isBlocked",
    (SELECT suspended_for IS NOT NULL OR deleted_at IS NOT NULL FROM users WHERE id = $2) AS "hasLeft",
    EXISTS (SELECT FROM bookings WHERE item_id = $3 AND NOT holding AND borrower_id = $2 AND status = '${BookingStatus.DENIED}'
      AND start_at < $5 AND end_at > $4 AND (timeline -> -1 ->> 'at')::timestamptz > $6::timestamptz - interval '${WAIT_AFTER_DENIAL} ms') AS "wasDenied",
    EXISTS (SELECT FROM bookings WHERE item_id = $3 AND holding AND (deadline_at <= $6) IS TRUE) AS "isBehind",
    (SELECT count(*)::int FROM bookings own
     WHERE borrower_id = (SELECT $2::uuid) AND status IN (${literals([AUTHORIZING, BookingStatus.REQUESTED])})
       AND ${holdsDatesSql('own', '$6')}) AS unanswered`;

/** What may stand in a request's way. `earlier` is the status that a try with the same id left. */
export const findObstacles = (
  tx,
  { id, borrowerId, itemId, start, end },
  now,
) => tx.first(OBSTACLES, [id, borrowerId, itemId, start, end, now]);

export const findNextBooking = (tx, itemId, now) =>
  tx.first(
    `SELECT ${COLUMNS} FROM bookings booking
     WHERE item_id = $1 AND ${holdsDatesSql('booking', '$2')} AND status IN (${literals(UPCOMING_STATUSES)}) AND end_at > $2
     ORDER BY start_at LIMIT 1`,
    [itemId, now],
  );

const HOLDING = `SELECT id FROM bookings WHERE holding AND`;

export const findHeldBy = (tx, { memberId, itemId }) =>
  memberId
    ? tx.all(`${HOLDING} (borrower_id = $1 OR lender_id = $1) ORDER BY id`, [
        memberId,
      ])
    : tx.all(`${HOLDING} item_id = $1 ORDER BY id`, [itemId]);

export const findApproved = (tx, itemId) =>
  tx.all(
    'SELECT id FROM bookings WHERE item_id = $1 AND holding AND chat_id IS NOT NULL',
    [itemId],
  );

/** Of the bookings that match `where`, the ids of those whose deadline has passed, earliest first. */
export async function findBehind(database, where, now, take) {
  const rows = await database.client.booking.findMany({
    where: { ...where, deadlineAt: { lte: now } },
    select: { id: true },
    orderBy: { deadlineAt: 'asc' },
    take,
  });
  return rows.map(({ id }) => id);
}

export const insertBooking = (tx, booking) =>
  insertLater(tx, 'bookings', [booking]);

export const updateBooking = (tx, id, changes) =>
  updateLater(tx, 'bookings', id, changes);

export const deleteBooking = (tx, id) => deleteLater(tx, 'bookings', 'id', id);

export const openChat = (tx, { id, borrowerId, lenderId }, activeAt) =>
  insertLater(
    tx,
    'chat_seats',
    [borrowerId, lenderId].map((userId) => ({ chatId: id, userId, activeAt })),
  );
