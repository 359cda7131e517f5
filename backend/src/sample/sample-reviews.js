import { randomUUID } from 'node:crypto';
import { quote } from '@nearlend/rules/pricing';
import { DAY } from '@nearlend/rules/time';
import { BookingStatus, TestCard } from '@nearlend/rules/vocabulary';
import pick from 'lodash/pick.js';
import random from 'lodash/random.js';
import sample from 'lodash/sample.js';
import sampleSize from 'lodash/sampleSize.js';
import { insertLater } from '../database/sql.js';
import { insertReview } from '../reviews/reviews.queries.js';

const VERDICTS = [
  [5, 'easy to collect, and it did the job.'],
  [5, 'just as described, and spotless.'],
  [5, 'saved me buying one for a single weekend.'],
  [5, 'quick to answer, and showed me how it works.'],
  [4, 'a little worn, but it works well.'],
  [4, 'good value. Finding the door took a moment.'],
  [3, 'fine in the end, though the handover was late.'],
];

export const sampleVerdict = ([stars, words] = sample(VERDICTS)) => ({
  stars,
  comment: `Sample review: ${words}`,
});

/** A review needs a booking. Nobody who can sign in is a party to these, so they have no money and no timeline. */
function pastBooking(item, borrowerId, { now, currency }) {
  const start = new Date(now - random(5, 60) * DAY);
  const period = { start, end: new Date(start.getTime() + DAY) };
  return {
    ...pick(item, ['title', 'coverPhotoId', 'price', 'priceUnit']),
    ...period,
    ...quote(item, period),
    id: randomUUID(),
    itemId: item.id,
    lenderId: item.ownerId,
    borrowerId,
    currency,
    status: BookingStatus.COMPLETED,
    holding: false,
    message: '',
    paymentMethod: TestCard.CARD_OK,
    timeline: [],
    createdAt: start,
    updatedAt: period.end,
    completedAt: period.end,
  };
}

/** Most of `items` get a few reviews from the other `memberIds`. */
export async function insertSampleReviews(tx, items, memberIds, setting) {
  const reviews = items.flatMap((item, index) =>
    sampleSize(VERDICTS, index % 7 === 6 ? 0 : random(1, 4)).map((verdict) => {
      const author = sample(memberIds.filter((id) => id !== item.ownerId));
      return { verdict, booking: pastBooking(item, author, setting) };
    }),
  );
  insertLater(
    tx,
    'bookings',
    reviews.map(({ booking }) => booking),
  );
  for (const { verdict, booking } of reviews)
    await insertReview(tx, {
      ...sampleVerdict(verdict),
      id: randomUUID(),
      bookingId: booking.id,
      authorId: booking.borrowerId,
      targetUserId: booking.lenderId,
      itemId: booking.itemId,
      createdAt: booking.end,
    });
}
