import {
  claimsCloseAt,
  NOT_BACK_AFTER,
  notBeforeHandover,
} from '../booking-facts.js';
import { completedSplit } from '../pricing.js';
import { millis, MINUTE } from '../time.js';
import {
  BookingAction as Action,
  BookingStatus as Status,
  Party,
} from '../vocabulary.js';

const completion = {
  from: Status.RETURN_PENDING,
  to: Status.COMPLETED,
  sets: ({ at }) => ({ completedAt: at }),
  moves: completedSplit,
};

/** An item can be handed over, and so come back, before the start. A period cannot be empty. */
function endAtReturn(booking, at) {
  const end = Math.max(millis(at), millis(booking.start) + MINUTE);
  return (
    end < millis(booking.end) && { end: new Date(end), bookedEnd: booking.end }
  );
}

/** From the handover until the booking is complete. */
export const RETURNING = [
  {
    event: 'ended',
    from: Status.ACTIVE,
    to: Status.RETURN_PENDING,
    deadline: (booking) => notBeforeHandover(booking, booking.end),
  },
  {
    event: 'offered_back',
    from: Status.ACTIVE,
    to: Status.RETURN_PENDING,
    action: Action.RETURN_EARLY,
    by: [Party.BORROWER],
  },
  {
    event: 'not_back',
    from: Status.RETURN_PENDING,
    to: Status.RETURN_PENDING,
    when: (booking) => !booking.notBackAt,
    deadline: (booking) =>
      notBeforeHandover(booking, millis(booking.end) + NOT_BACK_AFTER),
    sets: ({ at }) => ({ notBackAt: at }),
    passing: true,
  },
  {
    ...completion,
    event: 'returned',
    action: Action.RETURN,
    by: [Party.LENDER],
    sets: ({ booking, at }) => ({
      completedAt: at,
      ...endAtReturn(booking, at),
    }),
  },
  {
    ...completion,
    event: 'completed_by_time',
    when: (booking) => booking.openClaims === 0,
    // Strictly after the last instant at which a claim can be filed.
    deadline: (booking) =>
      Math.max(claimsCloseAt(booking) + 1, millis(booking.claimClosedAt ?? 0)),
  },
];
