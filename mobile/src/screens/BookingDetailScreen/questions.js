import {
  amountGivenBack,
  NO_SHOW_ANSWER_HOURS,
  otherParty,
} from '@nearlend/rules/booking-flow';
import { percentInWords } from '@nearlend/rules/counting';
import {
  LATE_CANCEL_HOURS,
  LATE_CANCEL_PERCENT,
  noShowSplit,
} from '@nearlend/rules/pricing';
import {
  BookingAction,
  BookingStatus,
  Party,
} from '@nearlend/rules/vocabulary';

const AGENTS_DECIDE = 'The money waits until lender services have decided.';

const isBorrowing = ({ party }) => party === Party.BORROWER;

const refundInWords = (booking, refund, money) =>
  `${isBorrowing(booking) ? 'You get' : 'The borrower gets'} ${money.exact(refund)} of ${money.exact(booking.total)} back.`;

function cancelTerms({ booking, transition, refund, money }) {
  if (booking.status === BookingStatus.REQUESTED)
    return `The hold of ${money.exact(refund)} on your card is released.`;
  if (transition.to !== BookingStatus.CANCELLED)
    return `The lender has confirmed handing the item over. ${AGENTS_DECIDE}`;
  const late =
    refund < booking.total
      ? ` The start is ${LATE_CANCEL_HOURS} hours away or less, so the refund is ${percentInWords(LATE_CANCEL_PERCENT.refund)}.`
      : '';
  return refundInWords(booking, refund, money) + late;
}

const QUESTIONS = {
  [BookingAction.CANCEL]: (facts) => ({
    title: 'Cancel this booking?',
    body: cancelTerms(facts),
    yes: 'Yes, cancel',
    no: 'Keep it',
    danger: true,
    fields: { expectedRefund: facts.refund },
  }),
  [BookingAction.DENY]: () => ({
    title: 'Deny this request?',
    body: 'The borrower is told, and pays nothing.',
    yes: 'Yes, deny',
    danger: true,
    takesNote: true,
    noteLabel: 'Note to the borrower',
  }),
  [BookingAction.RETURN_EARLY]: () => ({
    title: 'Return it early?',
    body: 'There is no refund. Agree a time in the chat. The rental ends when the lender confirms the return.',
    yes: 'Yes, offer it back',
  }),
  [BookingAction.HANDOVER]: ({ booking }) =>
    isBorrowing(booking)
      ? {
          title: 'Do you have the item?',
          body: 'Confirm only once it is in your hands. After this you cannot cancel.',
          yes: 'Yes, I have it',
        }
      : {
          title: 'Does the borrower have the item?',
          body: 'Confirm only once you have handed it over.',
          yes: 'Yes, they have it',
        },
  [BookingAction.RETURN]: () => ({
    title: 'Is the item back?',
    body: 'This completes the booking and pays you. You can still claim for damage.',
    yes: 'Yes, it is back',
  }),
  [BookingAction.NO_SHOW]: ({ booking, money }) => ({
    title: 'Report a no-show?',
    body: `The ${otherParty(booking.party)} has ${NO_SHOW_ANSWER_HOURS} hours to object, and lender services decide if you two disagree. Otherwise the booking is cancelled. ${refundInWords(booking, noShowSplit(booking, booking.party).refund, money)}`,
    yes: 'Send report',
    takesNote: true,
  }),
  [BookingAction.AGREE]: ({ booking, refund, money }) => ({
    title: 'Agree that you missed the handover?',
    body: `The booking is cancelled. ${refundInWords(booking, refund, money)}`,
    yes: 'Yes, agree',
    danger: true,
  }),
  [BookingAction.OBJECT]: () => ({
    title: 'Object to this report?',
    body: AGENTS_DECIDE,
    yes: 'Send objection',
    takesNote: true,
  }),
};

/** What to ask before an action, if anything. Its `fields` are sent with the action, so that the server holds to what was shown. */
export function questionBefore({ action, transition }, booking, money, now) {
  const refund = amountGivenBack(transition, booking, booking.party, now);
  return QUESTIONS[action]?.({ booking, transition, refund, money });
}
