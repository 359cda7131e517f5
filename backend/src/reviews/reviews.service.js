import { idOfParty, otherParty } from '@nearlend/rules/booking-flow';
import { reviewRefusal } from '@nearlend/rules/reviews';
import { Party } from '@nearlend/rules/vocabulary';
import { Dependencies, Injectable } from '@nestjs/common';
import pick from 'lodash/pick.js';
import { BookingsService } from '../bookings/bookings.service.js';
import { refuseIf } from '../common/refusal.js';
import { Database } from '../database/database.js';
import { byCreation, pageOf } from '../database/paging.js';
import { findItemRow } from '../items/items.queries.js';
import { notDeleted } from '../items/items.service.js';
import { presentUser } from '../users/user.presenter.js';
import {
  findItemReviews,
  findMemberReviews,
  findReviewBy,
  insertReview,
} from './reviews.queries.js';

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
        const earlier = await findReviewBy(tx, bookingId, member.id);
        if (earlier?.id === id) return presentReview(earlier);
        refuseIf(
          reviewRefusal({ booking, party, reviewed: Boolean(earlier), now }),
        );

        await insertReview(tx, {
          id,
          bookingId,
          authorId: member.id,
          targetUserId: idOfParty(booking, otherParty(party)),
          itemId: party === Party.BORROWER ? booking.itemId : null,
          stars,
          comment,
          createdAt: now,
        });
        return presentReview(await findReviewBy(tx, bookingId, member.id));
      },
    );
  }

  async listOfMember(userId, query) {
    const rows = await findMemberReviews(this.database, userId, query);
    return pageOf(rows, query, byCreation, presentReview);
  }

  async listOfItem(itemId, query) {
    notDeleted(await findItemRow(this.database, itemId));
    return pageOf(
      await findItemReviews(this.database, itemId, query),
      query,
      byCreation,
      presentReview,
    );
  }
}
