import { idOfParty } from '@nearlend/rules/booking-flow';
import { Party } from '@nearlend/rules/vocabulary';

// `who` is the person who acted: "You", or their name. `item` is the quoted title.
const WORDING = {
  requested: ({ who, item }) => `${who} requested ${item}.`,
  approved: ({ who, item }) =>
    `${who} approved the request for ${item}. The chat is open.`,
  denied: ({ who, item }) =>
    `${who} denied the request for ${item}. The card hold is released.`,
  withdrawn: ({ who, item }) =>
    `${who} cancelled the request for ${item}. The card hold is released.`,
  expired: ({ item }) =>
    `The request for ${item} expired. The card hold is released.`,
  handover_confirmed: ({ who, item }) =>
    `${who} confirmed the handover of ${item}.`,
  handed_over: ({ item }) => `You have both confirmed the handover of ${item}.`,
  cancelled: ({ who, item }) => `${who} cancelled the booking of ${item}.`,
  start_reached: ({ item }) =>
    `The rental of ${item} starts now. Both of you need to confirm the handover.`,
  never_collected: ({ item }) =>
    `${item} was never collected, so the booking is cancelled and refunded.`,
  ended: ({ item }) =>
    `The rental of ${item} has ended. It is time to return it.`,
  returned: ({ who, item }) =>
    `${who} confirmed the return of ${item}. You can leave a review.`,
  completed_by_time: ({ item }) =>
    `The booking of ${item} is complete. You can leave a review.`,
};

/** One notice for each party. `actor` is null when time made the change. */
export const bookingNotices = (booking, event, actor) =>
  Object.values(Party).map((party) => ({
    userId: idOfParty(booking, party),
    bookingId: booking.id,
    seen: party === actor,
    body: WORDING[event]({
      who:
        party === actor ? 'You' : booking[actor]?.displayName || `The ${actor}`,
      item: `“${booking.title}”`,
    }),
  }));
