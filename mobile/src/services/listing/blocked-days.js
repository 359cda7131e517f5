import { dayOf, startOfDay } from '@nearlend/rules/days';
import { millis } from '@nearlend/rules/time';
import { daysOfPeriods, deviceZone, periodsForDays } from '../../utils/days';
import { formatDay } from '../../utils/format';

const DAYS_NAMED = 3;

export const blockedDaysOf = ({ blockedPeriods = [], timeZone } = {}) =>
  daysOfPeriods(blockedPeriods, timeZone);

/** The days that cannot be blocked, since a request or a booking holds some of each. */
export function heldDaysOf(item) {
  const blocked = blockedDaysOf(item);
  return daysOfPeriods(item?.bookings ?? [], item?.timeZone).filter(
    (day) => !blocked.includes(day),
  );
}

export function clashProblem(days, item) {
  const clashes = heldDaysOf(item).filter((day) => days.includes(day));
  if (clashes.length === 0) return undefined;
  const named = clashes
    .slice(0, DAYS_NAMED)
    .map((day) => formatDay(startOfDay(day)));
  const more =
    clashes.length > DAYS_NAMED
      ? ` and ${clashes.length - DAYS_NAMED} more`
      : '';
  return `A request or booking holds ${named.join(', ')}${more}. Unblock ${clashes.length === 1 ? 'that day' : 'those days'} to save.`;
}

const startsDayHere = (instant) =>
  millis(startOfDay(dayOf(instant))) === millis(instant);

/** The fields that make `days` an item's blocked days. What is stored for the other days does not move. */
export function fieldsForDays(days, item = {}) {
  const { blockedPeriods: stored = [], timeZone } = item;
  const blockedPeriods = periodsForDays(days, stored, timeZone);

  // An item with no zone takes this device's, unless its days were blocked in another.
  const adopts =
    !timeZone &&
    blockedPeriods.every(
      ({ start, end }) => startsDayHere(start) && startsDayHere(end),
    );
  return { blockedPeriods, ...(adopts && { timeZone: deviceZone() }) };
}
