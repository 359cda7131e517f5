import { NOTE_FIELDS } from '@nearlend/rules/booking-fields';
import { TRANSITIONS } from '@nearlend/rules/booking-flow';
import { uuid } from '@nearlend/rules/checks';
import { ITEM_FIELDS, REQUEST_FIELDS } from '@nearlend/rules/fields';
import { FEE_PERCENT } from '@nearlend/rules/pricing';
import {
  BookingStatus,
  ClaimStatus,
  ClaimType,
  Party,
  PaymentState,
  Role,
} from '@nearlend/rules/vocabulary';
import {
  amount,
  answerOf,
  arrayOf,
  boolean,
  choiceOf,
  count,
  currency,
  described,
  orAbsent,
  orNull,
  pageAnswerOf,
  PeriodAnswer,
  string,
  textOf,
  time,
} from '../../http/answers.js';
import { OFFER, POINT } from '../../items/dto/item-answer.dto.js';
import { bookedCardUrl } from '../../media/dto/media-answer.dto.js';
import { MemberAnswer } from '../../users/dto/user-answer.dto.js';

const status = choiceOf(BookingStatus);
const party = choiceOf(Party);
const fee = (percent) =>
  described(amount, `${percent}% of the subtotal, in cents`);

const StepAnswer = answerOf('TimelineStep', 'One change to a booking', {
  event: choiceOf([
    BookingStatus.REQUESTED,
    ...TRANSITIONS.filter((row) => !row.passing).map((row) => row.event),
  ]),
  status: described(status, 'After this step'),
  by: orNull(
    choiceOf([...party.enum, Role.AGENT]),
    'Null if nobody took it, as with a deadline',
  ),
  at: time,
  note: orAbsent(textOf(NOTE_FIELDS.note)),
});

const OwedAnswer = answerOf('MoneyOwed', 'What is still on its way', {
  release: amount,
  refund: amount,
  payout: amount,
});

const PaymentAnswer = answerOf('Payment', 'The money that has really moved', {
  state: choiceOf(PaymentState),
  captured: amount,
  refunded: amount,
  paidOut: amount,
  pending: OwedAnswer,
});

const MeetupAnswer = answerOf('Meetup', 'The exact pin, and when to meet', {
  ...POINT,
  meetupPref: textOf(ITEM_FIELDS.meetupPref),
  pickupNote: textOf(ITEM_FIELDS.pickupNote),
});

export const ClaimOutlineAnswer = answerOf(
  'ClaimOutline',
  'A claim, as its booking lists it',
  {
    id: uuid,
    filerId: uuid,
    type: choiceOf(ClaimType),
    status: choiceOf(ClaimStatus),
  },
);

export const BookingAnswer = answerOf(
  'Booking',
  'The booking as it now stands. Its title, price and photo are those at the request',
  {
    id: uuid,
    itemId: uuid,
    ...OFFER,
    cardUrl: bookedCardUrl,
    status,
    ...PeriodAnswer.fields,
    bookedEnd: orNull(
      time,
      'The end that was paid for, if an early return has moved `end`',
    ),
    message: textOf(REQUEST_FIELDS.message),

    party: orNull(party, 'The caller’s side. Null for an agent who is neither'),
    borrowerId: uuid,
    borrower: MemberAnswer,
    lenderId: uuid,
    lender: MemberAnswer,

    units: described(count, 'How many of `priceUnit` are billed'),
    subtotal: amount,
    serviceFee: fee(FEE_PERCENT.service),
    insuranceFee: fee(FEE_PERCENT.insurance),
    total: amount,
    currency,
    paymentIntentId: described(string, 'The payment’s id at the provider'),
    payment: PaymentAnswer,
    approvalPending: described(
      boolean,
      'The provider has not answered the approval, which goes through by itself',
    ),
    chargeFailedAt: orNull(
      time,
      'The card was declined at approval, and the borrower may send another',
    ),
    resentAt: orNull(time, 'The request was last sent with another card'),

    chatId: orNull(uuid, 'Null until approval'),
    meetup: orNull(
      MeetupAnswer,
      'For the parties, while the booking is under way',
    ),
    itemNotBackYet: described(
      boolean,
      'The item is overdue from an earlier rental',
    ),
    borrowerHandoverAt: orNull(time),
    lenderHandoverAt: orNull(time),
    remindedAt: orNull(
      time,
      'The start came before both had confirmed the handover',
    ),
    noShowAt: orNull(time, 'A no-show was reported'),
    noShowBy: orNull(party, 'Who reported it'),
    disputedAt: orNull(time, 'The handover was left to an agent'),
    disputeClosedAt: orNull(time),
    notBackAt: orNull(time, 'The item became overdue from this rental'),
    completedAt: orNull(time),

    claims: described(arrayOf(ClaimOutlineAnswer), 'Oldest first'),
    openClaims: described(count, 'How many have no outcome yet'),
    claimClosedAt: orNull(time, 'The latest outcome of a claim'),
    notReturnedUpheld: described(
      boolean,
      'An agent found that the item was not returned',
    ),
    reviewed: described(boolean, 'Whether the caller has reviewed it'),

    timeline: described(arrayOf(StepAnswer), 'Oldest first'),
    createdAt: time,
    updatedAt: time,
  },
);

export const BookingPageAnswer = pageAnswerOf(BookingAnswer);

export const PaymentNewsAnswer = answerOf(
  'PaymentNews',
  'On the socket: a release, refund or payout has been made',
  { bookingId: uuid },
);
