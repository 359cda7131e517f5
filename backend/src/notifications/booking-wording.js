import {
  NO_SHOW_ANSWER_HOURS,
  NOT_BACK_AFTER,
} from '@nearlend/rules/booking-flow';
import { spanInWords } from '@nearlend/rules/counting';

const MONEY_WAITS = 'The money waits until lender services have decided.';

const distanceInWords = (km) =>
  km < 1
    ? `${Math.ceil(km * 1000)} m`
    : `${Number(km.toFixed(km < 10 ? 1 : 0))} km`;

// `who` is the person who acted: "You", or their name. `item` is the quoted title.
// `acted` and `lending` say whether the reader is that person, and the lender.
export const BOOKING_WORDING = {
  requested: ({ who, item }) => `${who} requested ${item}.`,
  approved: ({ who, item }) =>
    `${who} approved the request for ${item}. The chat is open.`,
  approval_pending: ({ item }) =>
    `The approval of the request for ${item} is pending, until the payment provider answers.`,
  charge_failed: ({ who, item, lending }) =>
    lending
      ? `The borrower’s card could not be charged for ${item}. They have been asked for another.`
      : `${who} said yes to ${item}, but your card could not be charged. Send the request again with another card.`,
  resent: ({ who, item }) =>
    `${who} sent the request for ${item} again, with another card.`,
  denied: ({ who, item }) =>
    `${who} denied the request for ${item}. The card hold is released.`,
  withdrawn: ({ who, item }) =>
    `${who} cancelled the request for ${item}. The card hold is released.`,
  expired: ({ item }) =>
    `The request for ${item} expired. The card hold is released.`,
  expired_unpaid: ({ item }) =>
    `The request for ${item} expired, as the card could not be charged. The card hold is released.`,
  spot_moved: ({ who, item, km }) =>
    `${who} moved the meetup spot for ${item} by ${distanceInWords(km)}.`,
  handover_confirmed: ({ who, item }) =>
    `${who} confirmed the handover of ${item}.`,
  handed_over: ({ item }) => `You have both confirmed the handover of ${item}.`,
  cancelled: ({ who, item }) => `${who} cancelled the booking of ${item}.`,
  start_reached: ({ item }) =>
    `The rental of ${item} starts now. Both of you need to confirm the handover.`,
  never_collected: ({ item }) =>
    `${item} was never collected, so the booking is cancelled and refunded.`,
  no_show_reported: ({ who, item, acted }) =>
    `${who} reported a no-show for ${item}. ${acted ? 'They' : 'You'} have ${NO_SHOW_ANSWER_HOURS} hours to agree or object.`,
  no_show_agreed: ({ who, item }) =>
    `${who} agreed that ${item} was not handed over, so the booking is cancelled.`,
  no_show_unanswered: ({ item }) =>
    `The report of a no-show for ${item} had no answer, so the booking is cancelled.`,
  no_show_objected: ({ who, item }) =>
    `${who} objected to the report of a no-show for ${item}. ${MONEY_WAITS}`,
  cancel_disputed: ({ who, item }) =>
    `${who} asked to cancel ${item} after its handover was confirmed by the lender. ${MONEY_WAITS}`,
  handover_disputed: ({ item }) =>
    `Only the lender has confirmed the handover of ${item}. ${MONEY_WAITS}`,
  ruled_refund_all: ({ item }) =>
    `Lender services cancelled the booking of ${item}, with a full refund.`,
  ruled_late_cancel: ({ item }) =>
    `Lender services cancelled the booking of ${item} as a late cancel, with half refunded.`,
  ruled_handed_over: ({ item }) =>
    `Lender services found that ${item} was handed over, so the booking goes on.`,
  not_back: ({ item, lending }) =>
    lending
      ? `${item} is not back yet, so it takes no requests. Confirm the return, or file a claim.`
      : `${item} is not back yet, ${spanInWords(NOT_BACK_AFTER)} after the end. Return it now.`,
  ended: ({ item }) =>
    `The rental of ${item} has ended. It is time to return it.`,
  offered_back: ({ who, item }) => `${who} offered to return ${item} early.`,
  called_off: ({ item }) =>
    `Lender services cancelled the booking of ${item}. The borrower pays nothing.`,
  returned: ({ who, item }) => `${who} confirmed the return of ${item}.`,
  completed_by_time: ({ item }) => `The booking of ${item} is complete.`,

  earlier_not_back: ({ item }) =>
    `${item} is not back yet from the rental before yours. You will hear when it is.`,
  earlier_returned: ({ item }) => `${item} is back with its lender.`,
  dispute_opened: ({ item }) => `The handover of ${item} is disputed.`,
};
