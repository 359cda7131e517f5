import { Role } from '@nearlend/rules/vocabulary';
import { findPage } from '../database/paging.js';
import { insertLater } from '../database/sql.js';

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
