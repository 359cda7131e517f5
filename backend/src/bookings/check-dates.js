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
