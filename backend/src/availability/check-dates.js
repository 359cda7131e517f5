import { isNotBackYet } from '@nearlend/rules/booking-flow';
import { REFUSALS } from '@nearlend/rules/refusals';
import { Refusal } from '../common/refusal.js';

/** The database's exclusion constraint backs this up. */
export async function checkDatesFree(tx, { id, itemId, start, end }) {
  const during = { itemId, start: { lt: end }, end: { gt: start } };
  const taken =
    (await tx.booking.count({
      where: { ...during, holding: true, id: { not: id } },
    })) || (await tx.blockedPeriod.count({ where: during }));
  if (taken) throw new Refusal(REFUSALS.DATES_UNAVAILABLE);
}

/** Nobody knows when an item that is not back will be free. */
export async function checkItemIsBack(tx, itemId, now) {
  const ended = await tx.booking.findMany({
    where: { itemId, holding: true, end: { lte: now } },
  });
  if (ended.some((booking) => isNotBackYet(booking, now)))
    throw new Refusal(REFUSALS.ITEM_NOT_BACK);
}
