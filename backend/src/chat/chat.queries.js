import { Prisma } from '#prisma';
import { isUnderWay } from '@nearlend/rules/booking-flow';
import { LIMITS } from '@nearlend/rules/limits';
import { BookingStatus } from '@nearlend/rules/vocabulary';
import { holdsDatesSql } from '../availability/availability.queries.js';
import { findPage, pageSql, pageValues } from '../database/paging.js';
import { columns, literals, nestedRow } from '../database/sql.js';
import { userSql } from '../users/users.queries.js';

const MESSAGE = columns('messages', Prisma.MessageScalarFieldEnum);

/** All that `presentSeat` takes, for the rows of `chat_seats` that a query gives. */
const withParts = (seats, now) => `
  SELECT ${columns('seat', ['chatId', 'unread', 'activeAt'])}, booking.*,
    ${nestedRow(`SELECT ${MESSAGE} FROM messages WHERE id = seat.last_message_id`)} AS "lastMessage"
  FROM (${seats}) seat, LATERAL (
    SELECT title, cover_photo_id AS "coverPhotoId", NOT ${holdsDatesSql('bookings', now)} AS "hasEnded",
      ${userSql('CASE seat.user_id WHEN lender_id THEN borrower_id ELSE lender_id END')} AS "otherParty"
    FROM bookings WHERE id = seat.chat_id OFFSET 0) booking`;

const SEAT = 'FROM chat_seats WHERE chat_id = $1 AND user_id = $2';
const ONE = withParts(`SELECT * ${SEAT}`, '$3');

export const findSeat = (database, chatId, userId, now) =>
  database.first(ONE, [chatId, userId, now]);

export const hasSeat = (database, chatId, userId) =>
  database.first(`SELECT ${SEAT}`, [chatId, userId]);

const ME = '(SELECT $4::uuid)';
const inbox = (condition) => `
  SELECT "unreadTotal", page.* FROM (
    SELECT coalesce(sum(unread), 0)::int AS "unreadTotal"
    FROM (SELECT unread FROM chat_seats WHERE user_id = ${ME} AND unread > 0 LIMIT ${LIMITS.unreadChatsCounted}) seats
  ) total LEFT JOIN (
    ${withParts(`SELECT * FROM chat_seats WHERE user_id = ${ME} AND ${condition} AND ${pageSql('active_at', 'chat_id')}`, '$5')}
  ) page ON true
  ORDER BY "activeAt" DESC, "chatId" DESC`;

const UNDER_WAY = Object.values(BookingStatus).filter((status) =>
  isUnderWay({ status }),
);
const ALL_CHATS = inbox(true);
const OPEN_CHATS = inbox(`chat_id = ANY (ARRAY(
  SELECT id FROM bookings WHERE ${ME} IN (borrower_id, lender_id) AND status IN (${literals(UNDER_WAY)})))`);

export async function findInbox(database, userId, query, now) {
  const rows = await database.all(query.only ? OPEN_CHATS : ALL_CHATS, [
    ...pageValues(query),
    userId,
    now,
  ]);
  const [{ unreadTotal, chatId }] = rows;
  return { unreadTotal, seats: chatId ? rows : [] };
}

/** Holding the seat first means that a count cannot miss a message that is being stored. Gives the chat's two parties. */
export const lockSeat = (tx, chatId, userId) =>
  tx.first(
    `SELECT (SELECT ARRAY[borrower_id, lender_id] FROM bookings WHERE id = $1) AS parties ${SEAT} FOR NO KEY UPDATE`,
    [chatId, userId],
  );

/** Leaves unread only what came after `position`, or with none, nothing. */
export const recountUnread = (tx, chatId, userId, position) =>
  tx.later({
    table: 'chat_seats',
    text: `UPDATE chat_seats
           SET unread = least(unread, (SELECT count(*) FROM messages WHERE chat_id = $1 AND author_id <> $2 AND position > $3))
           WHERE chat_id = $1 AND user_id = $2 AND unread > 0`,
    values: [chatId, userId, position],
  });

export function findMessages(database, chatId, query, present) {
  const { since, before } = query;
  const list = {
    where: {
      chatId,
      sentAt: since && { gte: since },
      position: before && { lt: before },
    },
    by: ['sentAt', 'position'],
    direction: since ? 'asc' : 'desc',
  };
  return findPage(database.client.message, list, query, present);
}

export const findSentBefore = (tx, { chatId, authorId, clientId }) =>
  tx.first(
    `SELECT ${MESSAGE} FROM messages WHERE chat_id = $1 AND author_id = $2 AND client_id = $3`,
    [chatId, authorId, clientId],
  );

// Within a chat `sentAt` never goes back, even if servers' clocks differ, so catching up by it misses nothing.
const APPEND = `
  WITH last AS (
    SELECT position, sent_at FROM messages WHERE chat_id = $1 ORDER BY position DESC LIMIT 1
  ), added AS (
    INSERT INTO messages (id, chat_id, position, author_id, client_id, body, photo_id, sent_at)
    SELECT gen_random_uuid(), $1, coalesce(max(position), 0) + 1, $2, $3, $4, $5, greatest(max(sent_at), $6) FROM last
    ON CONFLICT (chat_id, author_id, client_id) DO NOTHING RETURNING ${MESSAGE}
  ), seats AS (
    UPDATE chat_seats SET last_message_id = added.id, active_at = "sentAt", unread = unread + (user_id <> $2)::int
    FROM added WHERE chat_id = $1
  )
  TABLE added`;

/** Needs the booking locked. Gives nothing if the author has sent this `clientId` before. */
export const appendMessage = (
  tx,
  { chatId, authorId, clientId, body, photoId },
  now,
) => tx.first(APPEND, [chatId, authorId, clientId, body, photoId, now]);
