import { overlaps } from '@nearlend/rules/periods';
import { UNIT_LENGTH } from '@nearlend/rules/pricing';
import { DAY, HOUR } from '@nearlend/rules/time';
import { PriceUnit } from '@nearlend/rules/vocabulary';
import { addDays } from 'date-fns/addDays';
import { addHours } from 'date-fns/addHours';
import { setHours } from 'date-fns/setHours';
import { startOfHour } from 'date-fns/startOfHour';

const USUAL_START_HOUR = 10;

/** Whole units of elapsed time, so that a clock change cannot add a unit to the bill. */
export const periodFrom = (start, units, priceUnit) => ({
  start,
  end: new Date(start.getTime() + units * UNIT_LENGTH[priceUnit]),
});

export const isTaken = (item, period) =>
  item.unavailablePeriods.some((taken) => overlaps(taken, period));

/** One unit, at the first usual time when the item is free. */
export function firstFreePeriod(item, now) {
  const hourly = item.priceUnit === PriceUnit.HOUR;
  const first = hourly
    ? addHours(startOfHour(now + HOUR / 4), 2)
    : setHours(addDays(startOfHour(now), 1), USUAL_START_HOUR);
  for (
    let start = first;
    start - now < 365 * DAY;
    start = (hourly ? addHours : addDays)(start, 1)
  ) {
    if (!isTaken(item, periodFrom(start, 1, item.priceUnit)))
      return periodFrom(start, 1, item.priceUnit);
  }
  return periodFrom(first, 1, item.priceUnit);
}
