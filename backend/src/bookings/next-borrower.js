import {
  holdsDates,
  isNotBackYet,
  UPCOMING_STATUSES,
} from '@nearlend/rules/booking-flow';
import { standingAt } from '../availability/held-dates.js';

const WORDING = {
  not_back: (item) =>
    `${item} is not back yet from the rental before yours. You will hear when it is.`,
  returned: (item) => `${item} is back with its lender.`,
};

/** The notice, if any, for whoever is to have a late item next. `late` has just taken `event`. */
export async function forNextBorrower(tx, late, event, now) {
  const isNews =
    event === 'not_back' ? isNotBackYet(late, now) : late.notBackAt;
  if (!WORDING[event] || !isNews) return [];
  const upcoming = await tx.booking.findMany({
    where: {
      itemId: late.itemId,
      holding: true,
      status: { in: UPCOMING_STATUSES },
      end: { gt: now },
    },
    orderBy: { start: 'asc' },
  });
  const next = upcoming.find((booking) => holdsDates(standingAt(booking, now)));
  if (!next) return [];
  const body = WORDING[event](`“${next.title}”`);
  return [{ userId: next.borrowerId, bookingId: next.id, body }];
}
