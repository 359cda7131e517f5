import { idOfParty, otherParty } from '@nearlend/rules/booking-flow';
import { reviewRefusal } from '@nearlend/rules/reviews';
import { Party } from '@nearlend/rules/vocabulary';
import { Dependencies, Injectable } from '@nestjs/common';
import pick from 'lodash/pick.js';
import { BookingsService } from '../bookings/bookings.service.js';
import { refuseIf } from '../common/refusal.js';
import { Database } from '../database/database.js';
import { findPage } from '../database/paging.js';
import { notDeleted } from '../items/items.service.js';
import { presentUser } from '../users/user.presenter.js';

const include = { author: true };

const presentReview = (review) => ({
  ...pick(review, [
    'id',
    'bookingId',
    'authorId',
    'targetUserId',
    'itemId',
    'stars',
    'comment',
    'createdAt',
  ]),
  author: presentUser(review.author),
});

@Injectable()
@Dependencies(Database, BookingsService)
export class ReviewsService {
  constructor(database, bookings) {
    this.database = database;
    this.bookings = bookings;
  }

  post(member, id, bookingId, { stars, comment = '' }) {
    return this.bookings.whileHolding(
      member,
      bookingId,
      async (tx, { booking, party, now }) => {
        const earlier = await tx.review.findFirst({
          where: { bookingId, authorId: member.id },
          include,
        });
        if (earlier?.id === id) return presentReview(earlier);
        refuseIf(
          reviewRefusal({ booking, party, reviewed: Boolean(earlier), now }),
        );

        const targetUserId = idOfParty(booking, otherParty(party));
        const itemId = party === Party.BORROWER ? booking.itemId : null;
        const data = {
          ratingSum: { increment: stars },
          ratingCount: { increment: 1 },
        };
        await tx.user.update({ where: { id: targetUserId }, data });
        if (itemId) await tx.item.update({ where: { id: itemId }, data });
        const review = {
          id,
          bookingId,
          authorId: member.id,
          targetUserId,
          itemId,
          stars,
          comment,
          createdAt: now,
        };
        return presentReview(await tx.review.create({ data: review, include }));
      },
    );
  }

  async listOfItem(itemId, query) {
    const { item, review } = this.database.client;
    notDeleted(
      await item.findUnique({
        where: { id: itemId },
        select: { status: true },
      }),
    );
    return findPage(
      review,
      { where: { itemId }, include },
      query,
      presentReview,
    );
  }
}
