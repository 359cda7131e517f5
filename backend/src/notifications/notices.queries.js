import { Prisma } from '#prisma';
import { Role } from '@nearlend/rules/vocabulary';
import { findPage } from '../database/paging.js';
import { columns, insertLater } from '../database/sql.js';
import { userSql } from '../users/users.queries.js';

export const insertNotices = (tx, notices) =>
  insertLater(
    tx,
    'notices',
    notices.map(({ actor, ...row }) => row),
  );

export const findAgents = (tx) =>
  tx.all(`SELECT id FROM users WHERE role = '${Role.AGENT}'`);

export const findNotices = (database, userId, query, present) =>
  findPage(
    database.client.notice,
    {
      where: { userId },
      include: { actor: { select: { displayName: true } } },
    },
    query,
    present,
  );

export const countUnseen = (database, userId) =>
  database.client.notice.count({ where: { userId, seen: false } });

export const markNoticesSeen = (database, userId, { until, bookingId, ids }) =>
  database.client.notice.updateMany({
    where: {
      userId,
      bookingId,
      id: ids && { in: ids },
      seen: false,
      createdAt: { lte: until },
    },
    data: { seen: true },
  });

/** Each is given once. Its `email` is null unless it is still unseen, and its reader wants it at a verified address. */
export const takeNoticesToMail = (tx, now, count) =>
  tx.all(
    `UPDATE notices SET mail_at = NULL
     WHERE id = ANY (ARRAY(SELECT id FROM notices WHERE mail_at <= $1 ORDER BY mail_at LIMIT $2 FOR UPDATE SKIP LOCKED))
     RETURNING ${columns('notices', Prisma.NoticeScalarFieldEnum)}, ${userSql('notices.actor_id', ['displayName'])} AS actor,
       (SELECT email FROM users JOIN accounts ON accounts.id = auth_id
        WHERE users.id = notices.user_id AND NOT seen AND email_verified AND mails_notices) AS email`,
    [now, count],
  );
