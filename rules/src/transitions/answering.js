import { ANSWER_WITHIN } from '../booking-facts.js';
import { REFUSALS } from '../refusals.js';
import { millis } from '../time.js';
import {
  BookingAction as Action,
  BookingStatus as Status,
  MoneyMove,
  Party,
} from '../vocabulary.js';

const from = Status.REQUESTED;
const releaseHold = (booking) => ({ [MoneyMove.RELEASE]: booking.total });
const behindApproval = (booking) =>
  booking.approvalPending ? REFUSALS.APPROVAL_PENDING : null;

// The lender answered in time, so a request cannot expire while its card is being charged.
const expiry = (applies) => ({
  from,
  to: Status.EXPIRED,
  when: (booking) => !booking.approvalPending && applies(booking),
  deadline: (booking) =>
    Math.min(
      millis(booking.resentAt ?? booking.createdAt) + ANSWER_WITHIN,
      millis(booking.start),
    ),
  moves: releaseHold,
});

/** From a request to its answer. */
export const ANSWERING = [
  {
    event: 'approved',
    from,
    to: Status.APPROVED,
    action: Action.APPROVE,
    by: [Party.LENDER],
    needs: MoneyMove.CAPTURE,
    sets: () => ({ approvalPending: false, chargeFailedAt: null }),
  },
  // Taken in place of "approved" when the provider gives no answer, or declines.
  { event: 'approval_pending', from, to: from, passing: true },
  {
    event: 'charge_failed',
    from,
    to: from,
    sets: ({ at }) => ({ approvalPending: false, chargeFailedAt: at }),
  },
  {
    event: 'resent',
    from,
    to: from,
    action: Action.RESEND,
    by: [Party.BORROWER],
    when: (booking) => Boolean(booking.chargeFailedAt),
    refusal: behindApproval,
    needs: MoneyMove.AUTHORIZE,
    moves: releaseHold,
    sets: ({ at }) => ({ chargeFailedAt: null, resentAt: at }),
  },
  {
    event: 'denied',
    from,
    to: Status.DENIED,
    action: Action.DENY,
    by: [Party.LENDER],
    refusal: behindApproval,
    moves: releaseHold,
  },
  {
    event: 'withdrawn',
    from,
    to: Status.CANCELLED,
    action: Action.CANCEL,
    by: [Party.BORROWER],
    refusal: behindApproval,
    moves: releaseHold,
  },
  // An agent has suspended a party or removed the item. A charge under way is refunded once it is known.
  {
    event: 'called_off',
    from,
    to: Status.CANCELLED,
    when: (booking) => Boolean(booking.calledOffAt) && !booking.approvalPending,
    deadline: (booking) => millis(booking.calledOffAt),
    moves: releaseHold,
  },
  { event: 'expired', ...expiry((booking) => !booking.chargeFailedAt) },
  {
    event: 'expired_unpaid',
    ...expiry((booking) => Boolean(booking.chargeFailedAt)),
  },
];
