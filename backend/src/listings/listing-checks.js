import { limitsHandover } from '@nearlend/rules/handover-days';
import { LIMITS } from '@nearlend/rules/limits';
import { mergePeriods, overlaps } from '@nearlend/rules/periods';
import { REFUSALS } from '@nearlend/rules/refusals';
import { ItemStatus } from '@nearlend/rules/vocabulary';
import isEqual from 'lodash/isEqual.js';
import { found, invalidFields, Refusal } from '../common/refusal.js';
import { notDeleted } from '../items/items.service.js';
import { photoOfUrl } from '../media/photo-paths.js';

export function checkMayPublish(
  { payoutsEnabled, suspendedFor, deletedAt },
  listed,
) {
  if (suspendedFor || deletedAt) throw new Refusal(REFUSALS.NOT_SIGNED_IN);
  if (!payoutsEnabled) throw new Refusal(REFUSALS.PAYOUTS_REQUIRED);
  if (listed >= LIMITS.memberItems) throw new Refusal(REFUSALS.TOO_MANY_ITEMS);
}

export function checkHasZone(item) {
  if (limitsHandover(item) && !item.timeZone)
    throw invalidFields({
      handoverDays: 'These days need the item’s time zone, which is not known.',
    });
}

export function checkOwnsAll(member, ids, items) {
  found(items.length === new Set(ids).size);
  if (items.some(({ ownerId }) => ownerId !== member.id))
    throw new Refusal(REFUSALS.NOT_YOURS);
}

export function checkMayChange(member, item, input) {
  const { ownerId, holds } = notDeleted(item);
  if (ownerId !== member.id) throw new Refusal(REFUSALS.NOT_YOURS);
  if (input.status === ItemStatus.DELETED && holds.length > 0)
    throw new Refusal(REFUSALS.ITEM_HAS_BOOKINGS);
  const covered = holds.filter((booking) =>
    input.blockedPeriods?.some((period) => overlaps(period, booking)),
  );
  if (covered.length > 0) {
    throw new Refusal(REFUSALS.BLOCK_OVER_BOOKING, {
      fields: { blockedPeriods: REFUSALS.BLOCK_OVER_BOOKING.message },
      heldPeriods: mergePeriods(covered),
    });
  }
}

/** A publish whose key has already made `item` must ask for that very item. */
export function checkIsRepeat(
  item,
  { photoUrls, blockedPeriods = [], ...fields },
) {
  const same =
    item.status !== ItemStatus.DELETED &&
    Object.entries(fields).every(
      ([name, value]) => value === undefined || isEqual(value, item[name]),
    ) &&
    isEqual(
      photoUrls.map((url) => photoOfUrl(url)?.id),
      item.photos.map(({ id }) => id),
    ) &&
    isEqual(mergePeriods(blockedPeriods), mergePeriods(item.blockedPeriods));
  if (!same) throw new Refusal(REFUSALS.KEY_REUSED, { firstId: item.id });
}
