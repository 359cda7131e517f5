import {
  isUnderWay,
  partyOf,
  UPCOMING_STATUSES,
} from '@nearlend/rules/booking-flow';
import { MoneyMove, PaymentState } from '@nearlend/rules/vocabulary';
import pick from 'lodash/pick.js';
import { cardPath } from '../media/photo-paths.js';
import { presentUser } from '../users/user.presenter.js';

export const BOOKING_PARTS = {
  borrower: true,
  lender: true,
  item: {
    select: {
      lat: true,
      lng: true,
      meetupPref: true,
      bookings: {
        where: { holding: true, notBackAt: { not: null } },
        select: { id: true },
      },
    },
  },
  ledger: true,
  pendingMoves: true,
  claims: { orderBy: { filedAt: 'asc' } },
  reviews: true,
};

const SHOWN = [
  'id',
  'itemId',
  'borrowerId',
  'lenderId',
  'start',
  'end',
  'status',
  'title',
  'price',
  'priceUnit',
  'units',
  'subtotal',
  'serviceFee',
  'insuranceFee',
  'total',
  'currency',
  'message',
  'paymentIntentId',
  'chatId',
  'borrowerHandoverAt',
  'lenderHandoverAt',
  'remindedAt',
  'completedAt',
  'openClaims',
  'claimClosedAt',
  'approvalPending',
  'chargeFailedAt',
  'resentAt',
  'noShowAt',
  'noShowBy',
  'disputedAt',
  'disputeClosedAt',
  'notBackAt',
  'notReturnedUpheld',
  'timeline',
  'createdAt',
  'updatedAt',
];

function paymentState({ captured, refunded, released }) {
  if (refunded > 0)
    return refunded === captured
      ? PaymentState.REFUNDED
      : PaymentState.PARTLY_REFUNDED;
  if (captured > 0) return PaymentState.CAPTURED;
  return released > 0 ? PaymentState.RELEASED : PaymentState.AUTHORIZED;
}

const OWED = [MoneyMove.RELEASE, MoneyMove.REFUND, MoneyMove.PAYOUT];

/** Read from the ledger, so it shows only money that has really moved. What is on its way is under `pending`. */
function presentPayment({ ledger, pendingMoves, paymentIntentId }) {
  const amountIn = (moves) => (kind) =>
    moves.find(
      (move) => move.kind === kind && move.paymentIntentId === paymentIntentId,
    )?.amount ?? 0;
  const [captured, refunded, released, paidOut] = [
    MoneyMove.CAPTURE,
    MoneyMove.REFUND,
    MoneyMove.RELEASE,
    MoneyMove.PAYOUT,
  ].map(amountIn(ledger));
  return {
    state: paymentState({ captured, refunded, released }),
    captured,
    refunded,
    paidOut,
    pending: Object.fromEntries(
      OWED.map((kind) => [kind, amountIn(pendingMoves)(kind)]),
    ),
  };
}

export function presentBooking(booking, viewerId) {
  const party = partyOf(booking, viewerId);
  return {
    ...pick(booking, SHOWN),
    party,
    cardUrl: cardPath({ id: booking.coverPhotoId }),
    borrower: presentUser(booking.borrower),
    lender: presentUser(booking.lender),
    payment: presentPayment(booking),
    meetup:
      party && isUnderWay(booking)
        ? pick(booking.item, ['lat', 'lng', 'meetupPref'])
        : null,
    itemNotBackYet:
      UPCOMING_STATUSES.includes(booking.status) &&
      booking.item.bookings.length > 0,
    claims: booking.claims.map((claim) =>
      pick(claim, ['id', 'filerId', 'type', 'status']),
    ),
    reviewed: booking.reviews.some(({ authorId }) => authorId === viewerId),
  };
}
