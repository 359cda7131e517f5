import { Prisma } from '#prisma';
import { pageSql, pageValues } from '../database/paging.js';
import { columns, insertLater } from '../database/sql.js';
import { userSql } from '../users/users.queries.js';

const REVIEWS = `
  SELECT ${columns('reviews', Prisma.ReviewScalarFieldEnum)}, ${userSql('author_id')} AS author FROM reviews`;

const newestBy = (column) => {
  const text = `${REVIEWS} WHERE ${column} = (SELECT $4::uuid) AND NOT removed AND ${pageSql('created_at', 'id')}`;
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

const rate = (tx, table, id, stars, count) =>
  tx.prepared(
    `UPDATE ${table} SET rating_sum = rating_sum + $2, rating_count = rating_count + $3 WHERE id = $1`,
    [id, stars * count, count],
  );

/** The user's rating and then the item's, in the order that a request locks them. */
async function countStars(tx, { targetUserId, itemId, stars }, count) {
  await rate(tx, 'users', targetUserId, stars, count);
  if (itemId) await rate(tx, 'items', itemId, stars, count);
}

export async function insertReview(tx, review) {
  await countStars(tx, review, 1);
  insertLater(tx, 'reviews', [review]);
}

/** Its row stays, so that its author cannot post another. False if it was removed before. */
export async function removeReview(tx, id) {
  const review = await tx.first(
    `UPDATE reviews SET removed = true WHERE id = $1 AND NOT removed RETURNING ${columns('reviews', ['targetUserId', 'itemId', 'stars'])}`,
    [id],
  );
  if (review) await countStars(tx, review, -1);
  return Boolean(review);
}
