import {
  isUnderWay,
  partyOf,
  UPCOMING_STATUSES,
} from '@nearlend/rules/booking-flow';
import { PaymentState } from '@nearlend/rules/vocabulary';
import pick from 'lodash/pick.js';
import { coverPath } from '../media/photo-paths.js';
import { presentUser } from '../users/user.presenter.js';

const SHOWN = [
  'id',
  'itemId',
  'borrowerId',
  'lenderId',
  'start',
  'end',
  'bookedEnd',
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

/** Read from the ledger, so it shows only money that has really `moved`. What is on its way is under `pending`. */
function presentPayment({ moved, pending }) {
  const { capture = 0, refund = 0, release = 0, payout = 0 } = moved ?? {};
  return {
    state: paymentState({
      captured: capture,
      refunded: refund,
      released: release,
    }),
    captured: capture,
    refunded: refund,
    paidOut: payout,
    pending: {
      release: pending?.release ?? 0,
      refund: pending?.refund ?? 0,
      payout: pending?.payout ?? 0,
    },
  };
}

export function presentBooking(booking, viewerId) {
  const party = partyOf(booking, viewerId);
  return {
    ...pick(booking, SHOWN),
    party,
    cardUrl: coverPath(booking),
    borrower: presentUser(booking.borrower),
    lender: presentUser(booking.lender),
    payment: presentPayment(booking),
    meetup: party && isUnderWay(booking) ? booking.spot : null,
    itemNotBackYet:
      UPCOMING_STATUSES.includes(booking.status) && booking.itemIsLate,
    claims: booking.claims,
    reviewed: Boolean(booking.reviewerIds?.includes(viewerId)),
  };
}
