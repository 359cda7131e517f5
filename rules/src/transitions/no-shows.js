import {
  awaitsNoShowAnswer,
  handoverField,
  hasConfirmedHandover,
  isDisputed,
  NO_SHOW_OPENS_AFTER,
  noShowAnswerDue,
} from '../booking-facts.js';
import { fullRefund, lateCancelSplit, noShowSplit } from '../pricing.js';
import { REFUSALS } from '../refusals.js';
import { millis } from '../time.js';
import {
  BookingAction as Action,
  BookingStatus as Status,
  DisputeOutcome,
  Party,
} from '../vocabulary.js';

const from = Status.APPROVED;
const by = Object.values(Party);
const opensDispute = { from, to: from, sets: ({ at }) => ({ disputedAt: at }) };

const isTheirsToAnswer = (booking, party) =>
  awaitsNoShowAnswer(booking) && party !== booking.noShowBy;

const reportStands = {
  from,
  to: Status.CANCELLED,
  moves: (booking) => noShowSplit(booking, booking.noShowBy),
};

const ruling = {
  from,
  when: isDisputed,
  sets: ({ at }) => ({ disputeClosedAt: at }),
};

/** When somebody says that the handover did not happen. */
export const NO_SHOWS = [
  {
    event: 'no_show_reported',
    from,
    to: from,
    action: Action.NO_SHOW,
    by,
    when: (booking) =>
      !hasConfirmedHandover(booking, Party.BORROWER) &&
      !booking.noShowAt &&
      !booking.disputedAt,
    refusal: (booking, party, now) =>
      now < millis(booking.start) + NO_SHOW_OPENS_AFTER
        ? REFUSALS.NO_SHOW_TOO_EARLY
        : null,
    sets: ({ party, at }) => ({
      noShowAt: at,
      noShowBy: party,
      [handoverField(party)]: null,
    }),
  },
  {
    ...reportStands,
    event: 'no_show_agreed',
    action: Action.AGREE,
    by,
    when: isTheirsToAnswer,
  },
  {
    ...opensDispute,
    event: 'no_show_objected',
    action: Action.OBJECT,
    by,
    when: isTheirsToAnswer,
  },
  // Each blames the other, perhaps without having seen the first report.
  {
    ...opensDispute,
    event: 'no_show_objected',
    action: Action.NO_SHOW,
    by,
    when: isTheirsToAnswer,
    hasNoButton: true,
  },
  {
    ...reportStands,
    event: 'no_show_unanswered',
    when: (booking) =>
      awaitsNoShowAnswer(booking) &&
      !hasConfirmedHandover(booking, Party.LENDER),
    deadline: noShowAnswerDue,
  },
  // A lender who has confirmed the handover has already said otherwise.
  {
    ...opensDispute,
    event: 'handover_disputed',
    when: (booking) =>
      awaitsNoShowAnswer(booking) &&
      hasConfirmedHandover(booking, Party.LENDER),
    deadline: noShowAnswerDue,
  },
  {
    ...ruling,
    event: 'ruled_refund_all',
    outcome: DisputeOutcome.REFUND_ALL,
    to: Status.CANCELLED,
    moves: fullRefund,
  },
  {
    ...ruling,
    event: 'ruled_late_cancel',
    outcome: DisputeOutcome.LATE_CANCEL,
    to: Status.CANCELLED,
    moves: lateCancelSplit,
  },
  {
    ...ruling,
    event: 'ruled_handed_over',
    outcome: DisputeOutcome.HANDED_OVER,
    to: Status.ACTIVE,
  },
];
