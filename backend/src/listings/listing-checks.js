import { LIMITS } from '@nearlend/rules/limits';
import { mergePeriods, overlaps } from '@nearlend/rules/periods';
import { REFUSALS } from '@nearlend/rules/refusals';
import { ItemStatus } from '@nearlend/rules/vocabulary';
import isEqual from 'lodash/isEqual.js';
import { stillHolding } from '../availability/held-dates.js';
import { Refusal } from '../common/refusal.js';
import { lockRow } from '../database/database.js';
import { notDeleted } from '../items/items.service.js';
import { photoOfUrl } from '../media/photo-paths.js';

export async function checkMayPublish(tx, member) {
  // So that a member's simultaneous publishes are counted one by one.
  await lockRow(tx, 'users', member.id);
  const { payoutsEnabled } = await tx.user.findUnique({
    where: { id: member.id },
  });
  if (!payoutsEnabled) throw new Refusal(REFUSALS.PAYOUTS_REQUIRED);
  const listed = await tx.item.count({
    where: { ownerId: member.id, status: { not: ItemStatus.DELETED } },
  });
  if (listed >= LIMITS.memberItems) throw new Refusal(REFUSALS.TOO_MANY_ITEMS);
}

/** Gives the item as it is before the change, and holds it until the transaction ends. */
export async function checkMayChange(tx, { member, id, input, now }) {
  // Requests take the same lock, so none can slip in between these checks and the write.
  await lockRow(tx, 'items', id);
  const { bookings, ...item } = notDeleted(
    await tx.item.findUnique({
      where: { id },
      include: { bookings: { where: { holding: true } } },
    }),
  );
  if (item.ownerId !== member.id) throw new Refusal(REFUSALS.NOT_YOURS);

  const holding = stillHolding(bookings, now);
  if (input.status === ItemStatus.DELETED && holding.length > 0)
    throw new Refusal(REFUSALS.ITEM_HAS_BOOKINGS);
  const covered = holding.filter((booking) =>
    input.blockedPeriods?.some((period) => overlaps(period, booking)),
  );
  if (covered.length > 0) {
    throw new Refusal(REFUSALS.BLOCK_OVER_BOOKING, {
      fields: { blockedPeriods: REFUSALS.BLOCK_OVER_BOOKING.message },
      heldPeriods: mergePeriods(covered),
    });
  }
  return item;
}

/** A publish whose key has already made `item` must ask for that very item. */
export function checkIsRepeat(
  item,
  { photoUrls, blockedPeriods = [], ...fields },
) {
  const same =
    item.status !== ItemStatus.DELETED &&
    Object.entries(fields).every(
      ([name, value]) => value === undefined || value === item[name],
    ) &&
    isEqual(
      photoUrls.map((url) => photoOfUrl(url)?.id),
      item.photos.map(({ photoId }) => photoId),
    ) &&
    isEqual(mergePeriods(blockedPeriods), mergePeriods(item.blockedPeriods));
  if (!same) throw new Refusal(REFUSALS.KEY_REUSED, { firstId: item.id });
}
