import { Prisma } from '#prisma';
import { columns, nestedRow, updateLater } from '../database/sql.js';

const USER = `SELECT ${columns('users', Prisma.UserScalarFieldEnum)} FROM users WHERE id = $1`;

export const findUser = (database, id) => database.first(USER, [id]);

/** So that a member's simultaneous writes are counted one by one. */
export const lockUser = (tx, id) => tx.first(`${USER} FOR NO KEY UPDATE`, [id]);

export const updateUser = (tx, id, changes) =>
  updateLater(tx, 'users', id, changes);

const SHOWN = [
  'id',
  'displayName',
  'photoId',
  'ratingSum',
  'ratingCount',
  'createdAt',
];

/** SQL for the user whose id is in a column. By default it has what `presentUser` takes. */
export const userSql = (idColumn, fields = SHOWN) =>
  nestedRow(
    `SELECT ${columns('users', fields)} FROM users WHERE id = ${idColumn}`,
  );

export const isSuspendedSql = (id) =>
  `(SELECT suspended_for IS NOT NULL FROM users WHERE users.id = ${id})`;
