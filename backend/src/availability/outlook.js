import {
  changesFrom,
  holdsDates,
  nextDeadline,
} from '@nearlend/rules/booking-flow';

/**
 * What time alone will do to a booking. It is stored with each change, so that a query
 * knows how the booking stands at any instant, whether or not a timer has run.
 *
 * - `deadlineAt` is its next change.
 * - `freesAt` is when it stops `holding` its dates.
 * - `lateFrom` is when its item counts as not back.
 */
export function outlookOf(booking) {
  const next = nextDeadline(booking);
  const holding = holdsDates(booking);
  if (!next)
    return {
      holding,
      deadlineAt: null,
      freesAt: null,
      lateFrom: booking.notBackAt,
    };

  const { transition, at } = next;
  const then = outlookOf({
    ...booking,
    ...changesFrom(transition, booking, null, at),
  });
  return {
    holding,
    deadlineAt: at,
    freesAt: then.holding ? then.freesAt : at,
    lateFrom: then.lateFrom,
  };
}
