import { isUnderWay, partyOf } from '@nearlend/rules/booking-flow';
import { MoneyMove, PaymentState } from '@nearlend/rules/vocabulary';
import pick from 'lodash/pick.js';
import { cardPath } from '../media/photo-paths.js';
import { presentUser } from '../users/user.presenter.js';

export const BOOKING_PARTS = {
  borrower: true,
  lender: true,
  item: { select: { lat: true, lng: true, meetupPref: true } },
  ledger: true,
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

/** Read from the ledger, so it shows only money that has really moved. */
function presentPayment({ ledger, paymentIntentId }) {
  const moved = (kind) =>
    ledger.find(
      (entry) =>
        entry.kind === kind && entry.paymentIntentId === paymentIntentId,
    )?.amount ?? 0;
  const [captured, refunded, released, paidOut] = [
    MoneyMove.CAPTURE,
    MoneyMove.REFUND,
    MoneyMove.RELEASE,
    MoneyMove.PAYOUT,
  ].map(moved);
  return {
    state: paymentState({ captured, refunded, released }),
    captured,
    refunded,
    paidOut,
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
    meetup: party && isUnderWay(booking) ? booking.item : null,
    claims: booking.claims.map((claim) =>
      pick(claim, ['id', 'filerId', 'type', 'status']),
    ),
    reviewed: booking.reviews.some(({ authorId }) => authorId === viewerId),
  };
}
