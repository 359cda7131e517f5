import { randomUUID } from 'node:crypto';
import { DAY, HOUR } from '@nearlend/rules/time';
import { BookingAction, ClaimType, TestCard } from '@nearlend/rules/vocabulary';
import { BookingActionsService } from '../bookings/booking-actions.service.js';
import { RequestsService } from '../bookings/requests.service.js';
import { ChatsService } from '../chat/chats.service.js';
import { ClaimsService } from '../claims/claims.service.js';
import { ReviewsService } from '../reviews/reviews.service.js';

export const RENTALS_SPAN = 3 * DAY;

/** Plays three rentals through the real services. `wait` moves the clock on, by `RENTALS_SPAN` in all. */
export async function playSampleRentals(
  app,
  { lender, borrower, items, clock, wait },
) {
  const [requests, actions, chats, claims, reviews] = [
    RequestsService,
    BookingActionsService,
    ChatsService,
    ClaimsService,
    ReviewsService,
  ].map((service) => app.get(service));
  const request = async (item, startsIn) => {
    const period = {
      start: clock.after(startsIn),
      end: clock.after(startsIn + DAY),
    };
    const asked = {
      itemId: item.id,
      ...period,
      message: 'Sample request: could I borrow this?',
      paymentMethod: TestCard.CARD_OK,
    };
    return (await requests.request(borrower, randomUUID(), asked)).id;
  };
  const say = (member, chatId, body) =>
    chats.send(member, { chatId, clientId: randomUUID(), body });

  const past = await request(items[0], 2 * HOUR);
  await actions.act(lender, past, BookingAction.APPROVE);
  for (const party of [lender, borrower])
    await actions.act(party, past, BookingAction.HANDOVER);
  wait(RENTALS_SPAN);
  await actions.act(lender, past, BookingAction.RETURN);
  await reviews.post(borrower, randomUUID(), past, {
    stars: 5,
    comment: 'Sample review: easy to collect, and it did the job.',
  });
  await claims.file(lender, randomUUID(), past, {
    type: ClaimType.MISSING_PARTS,
    description: 'Sample claim: the charger did not come back.',
  });

  const upcoming = await request(items[1], 5 * HOUR);
  await actions.act(lender, upcoming, BookingAction.APPROVE);
  await say(borrower, upcoming, 'Sample message: where shall we meet?');
  await say(lender, upcoming, 'Sample message: at my front door. Ring twice.');

  await request(items[2], 4 * DAY);
}
