import { Prisma } from '#prisma';
import { pageSql, pageValues } from '../database/paging.js';
import { columns, insertLater } from '../database/sql.js';
import { userSql } from '../users/users.queries.js';

const REVIEWS = `
  SELECT ${columns('reviews', Prisma.ReviewScalarFieldEnum)}, ${userSql('author_id')} AS author FROM reviews`;

const newestBy = (column) => {
  const text = `${REVIEWS} WHERE ${column} = (SELECT $4::uuid) AND ${pageSql('created_at', 'id')}`;
  return (database, id, query) =>
    database.all(text, [...pageValues(query), id]);
};

export const findItemReviews = newestBy('item_id');
export const findMemberReviews = newestBy('target_user_id');

export const findReviewBy = (tx, bookingId, authorId) =>
  tx.first(`${REVIEWS} WHERE booking_id = $1 AND author_id = $2`, [
    bookingId,
    authorId,
  ]);

const rate = (tx, table, id, stars) =>
  tx.prepared(
    `UPDATE ${table} SET rating_sum = rating_sum + $2, rating_count = rating_count + 1 WHERE id = $1`,
    [id, stars],
  );

/** Also adds its stars to the ratings: the user's and then the item's, in the order that a request locks them. */
export async function insertReview(tx, review) {
  const { targetUserId, itemId, stars } = review;
  await rate(tx, 'users', targetUserId, stars);
  if (itemId) await rate(tx, 'items', itemId, stars);
  insertLater(tx, 'reviews', [review]);
}
