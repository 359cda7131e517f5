import {
  bookingAt,
  holdsDates,
  isNotBackYet,
} from '@nearlend/rules/booking-flow';
import { mergePeriods } from '@nearlend/rules/periods';
import { DAY } from '@nearlend/rules/time';

/** What is stored of a booking's future must be what the rules say, to the millisecond. */
export function expectOutlookToFollowRules(booking) {
  const { holding, freesAt, lateFrom, updatedAt, title } = booking;
  const instants = [freesAt, lateFrom, updatedAt, +updatedAt + 900 * DAY]
    .filter(Boolean)
    .flatMap((at) => [at - 1, +at])
    .filter((at) => at >= updatedAt);
  for (const at of instants) {
    const holds = holding && !(freesAt && freesAt <= at);
    expect([
      title,
      holds,
      holds && Boolean(lateFrom && lateFrom <= at),
    ]).toEqual([
      title,
      holdsDates(bookingAt(booking, at)),
      isNotBackYet(booking, at),
    ]);
  }
}

/** The database's answer about an item's dates, whether or not a timer has run. */
export async function expectAvailabilityToFollowRules(server, viewer, item) {
  const now = server.clock.now();
  const shown = await viewer.get(`/api/items/${item.id}`);
  const stored = await server.db.booking.findMany({
    where: { itemId: item.id, status: { not: 'authorizing' } },
  });
  stored.forEach(expectOutlookToFollowRules);
  expect([mergePeriods(shown.unavailablePeriods), shown.notBackYet]).toEqual([
    mergePeriods(stored.filter((each) => holdsDates(bookingAt(each, now)))),
    stored.some((each) => isNotBackYet(each, now)),
  ]);
}
