import { randomUUID } from 'node:crypto';
import { DAY, HOUR } from '@nearlend/rules/time';
import {
  BookingAction,
  ClaimType,
  PriceUnit,
  TestCard,
} from '@nearlend/rules/vocabulary';
import { addDays } from 'date-fns/addDays';
import { setHours } from 'date-fns/setHours';
import { startOfToday } from 'date-fns/startOfToday';
import { BookingActionsService } from '../bookings/booking-actions.service.js';
import { RequestsService } from '../bookings/requests.service.js';
import { ChatsService } from '../chat/chats.service.js';
import { ClaimsService } from '../claims/claims.service.js';
import { NoticesService } from '../notifications/notices.service.js';
import { ReviewsService } from '../reviews/reviews.service.js';
import { sampleVerdict } from './sample-reviews.js';

export const RENTALS_SPAN = 80 * DAY;
const PAST_STARTS = [-70, -48, -36, -21, -12, -3];

/** Ten in the morning, some days from today. */
const morningOf = (days) => setHours(addDays(startOfToday(), days), 10);

/** Plays the lender's rentals through the real services, and so brings the `clock` up to the present. */
export async function playSampleRentals(
  app,
  { lender, borrower, items, clock },
) {
  const own = items.filter(
    ({ ownerId, priceUnit }) =>
      ownerId === lender.id && priceUnit === PriceUnit.DAY,
  );
  const [requests, actions, chats, claims, reviews] = [
    RequestsService,
    BookingActionsService,
    ChatsService,
    ClaimsService,
    ReviewsService,
  ].map((service) => app.get(service));
  const request = async (from, days) => {
    const item = own.shift();
    own.push(item);
    const period = {
      start: morningOf(from),
      end: new Date(+morningOf(from) + days * DAY),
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

  async function handOver(from, days) {
    clock.moveTo(+morningOf(from - 1) + 8 * HOUR);
    const id = await request(from, days);
    await actions.act(lender, id, BookingAction.APPROVE);
    clock.moveTo(morningOf(from));
    for (const party of [lender, borrower])
      await actions.act(party, id, BookingAction.HANDOVER);
    return id;
  }

  let past;
  for (const from of PAST_STARTS) {
    past = await handOver(from, 1);
    clock.moveTo(+morningOf(from + 1) + 2 * HOUR);
    await actions.act(lender, past, BookingAction.RETURN);
    await reviews.post(borrower, randomUUID(), past, sampleVerdict());
    await reviews.post(
      lender,
      randomUUID(),
      past,
      sampleVerdict([5, 'brought it back clean and on time.']),
    );
  }
  // What is long over has been read.
  for (const party of [lender, borrower])
    await app.get(NoticesService).markSeen(party, { until: clock.now() });
  await handOver(-1, 4);
  clock.moveTo(Date.now());
  await claims.file(lender, randomUUID(), past, {
    type: ClaimType.MISSING_PARTS,
    description: 'Sample claim: the bag did not come back.',
  });

  const upcoming = await request(2, 2);
  await actions.act(lender, upcoming, BookingAction.APPROVE);
  await say(borrower, upcoming, 'Sample message: where shall we meet?');
  await say(lender, upcoming, 'Sample message: at my front door. Ring twice.');
  await request(4, 1);
}
