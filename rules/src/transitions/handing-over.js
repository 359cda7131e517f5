import {
  HANDOVER_OPENS_BEFORE,
  handoverField,
  hasConfirmedHandover,
  isDisputed,
  nobodyConfirmedHandover,
  notBeforeHandover,
  otherParty,
} from '../booking-facts.js';
import { cancelSplit, fullRefund } from '../pricing.js';
import { REFUSALS } from '../refusals.js';
import { millis } from '../time.js';
import {
  BookingAction as Action,
  BookingStatus as Status,
  Party,
} from '../vocabulary.js';

const from = Status.APPROVED;
const closesDispute = ({ booking, at }) =>
  isDisputed(booking) && { disputeClosedAt: at };

const onlyLenderConfirmed = (booking) =>
  hasConfirmedHandover(booking, Party.LENDER) &&
  !hasConfirmedHandover(booking, Party.BORROWER);

const isUncontested = (booking) => !booking.noShowAt && !booking.disputedAt;

const handover = {
  from,
  action: Action.HANDOVER,
  by: Object.values(Party),
  // The borrower's word ends any doubt. The lender's takes back only their own report.
  sets: ({ booking, party, at }) => ({
    [handoverField(party)]: at,
    ...([Party.BORROWER, booking.noShowBy].includes(party) && {
      noShowAt: null,
      noShowBy: null,
    }),
    ...(party === Party.BORROWER && closesDispute({ booking, at })),
  }),
  refusal(booking, party, now) {
    if (hasConfirmedHandover(booking, party)) return REFUSALS.ALREADY_CONFIRMED;
    return now < millis(booking.start) - HANDOVER_OPENS_BEFORE
      ? REFUSALS.HANDOVER_TOO_EARLY
      : null;
  },
};

const cancel = {
  from,
  action: Action.CANCEL,
  refusal(booking, party, now) {
    if (now >= millis(booking.start)) return REFUSALS.ALREADY_STARTED;
    return party === Party.BORROWER && hasConfirmedHandover(booking, party)
      ? REFUSALS.CANCEL_AFTER_HANDOVER
      : null;
  },
};

/** From approval until the item has gone out, or will not. */
export const HANDING_OVER = [
  {
    ...handover,
    event: 'handover_confirmed',
    to: from,
    when: (booking, party) => !hasConfirmedHandover(booking, otherParty(party)),
  },
  {
    ...handover,
    event: 'handed_over',
    to: Status.ACTIVE,
    when: (booking, party) => hasConfirmedHandover(booking, otherParty(party)),
  },
  {
    ...cancel,
    event: 'cancelled',
    to: Status.CANCELLED,
    by: Object.values(Party),
    when: (booking, party) =>
      party === Party.LENDER || !onlyLenderConfirmed(booking),
    moves: cancelSplit,
    sets: closesDispute,
  },
  // A refund here could go to a borrower who has the item.
  {
    ...cancel,
    event: 'cancel_disputed',
    to: from,
    by: [Party.BORROWER],
    when: (booking, party) =>
      party === Party.BORROWER &&
      onlyLenderConfirmed(booking) &&
      !booking.disputedAt,
    sets: ({ at }) => ({ disputedAt: at }),
  },
  {
    event: 'called_off',
    from,
    to: Status.CANCELLED,
    when: (booking) => Boolean(booking.calledOffAt),
    deadline: (booking) => millis(booking.calledOffAt),
    moves: fullRefund,
    sets: closesDispute,
  },
  {
    event: 'start_reached',
    from,
    to: from,
    when: (booking) => !booking.remindedAt && !booking.disputedAt,
    deadline: (booking) => millis(booking.start),
    sets: ({ at }) => ({ remindedAt: at }),
  },
  {
    event: 'never_collected',
    from,
    to: Status.CANCELLED,
    when: (booking) =>
      isUncontested(booking) && nobodyConfirmedHandover(booking),
    deadline: (booking) => millis(booking.end),
    moves: fullRefund,
  },
  {
    event: 'handover_disputed',
    from,
    to: from,
    when: (booking) => isUncontested(booking) && onlyLenderConfirmed(booking),
    deadline: (booking) => notBeforeHandover(booking, booking.end),
    sets: ({ at }) => ({ disputedAt: at }),
  },
  {
    event: 'ended',
    from,
    to: Status.RETURN_PENDING,
    when: (booking) => hasConfirmedHandover(booking, Party.BORROWER),
    deadline: (booking) => notBeforeHandover(booking, booking.end),
  },
];
