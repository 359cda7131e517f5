import { tzOffset } from '@date-fns/tz/tzOffset';
import { mergePeriods } from './periods.js';
import { DAY, millis, MINUTE } from './time.js';

/* A day is "yyyy-MM-dd" in `zone`: an item's `timeZone`, or the device's own if that is null or left out. */

// A name is valid in any mix of cases, and the library keeps a formatter for each spelling.
const spellings = {};
const oneSpellingOf = (zone) => (spellings[zone.toLowerCase()] ??= zone);

// A phone knows only the zones that its system lists. For any other, its own is the best that it has.
function offsetAt(time, zone) {
  const date = new Date(time);
  const minutes = zone ? tzOffset(oneSpellingOf(zone), date) : NaN;
  return (Number.isNaN(minutes) ? -date.getTimezoneOffset() : minutes) * MINUTE;
}

const utcDay = (time) => new Date(time).toISOString().slice(0, 10);

export const daysAfter = (day, count) => utcDay(millis(day) + count * DAY);
export const dayOf = (instant, zone) =>
  utcDay(millis(instant) + offsetAt(instant, zone));

/** A day's first instant. Where clocks change at midnight, a day has no midnight, or two. */
export function startOfDay(day, zone) {
  const midnight = millis(day);
  const [early, late] = [-DAY, DAY]
    .map((away) => midnight - offsetAt(midnight + away, zone))
    .sort((a, b) => a - b);
  return new Date(dayOf(early, zone) === day ? early : late);
}

export const periodOfDays = (first, last = first, zone = undefined) => ({
  start: startOfDay(first, zone).toISOString(),
  end: startOfDay(daysAfter(last, 1), zone).toISOString(),
});

export const periodsOfDays = (days, zone) =>
  mergePeriods(days.map((day) => periodOfDays(day, day, zone)));

/** Monday is 1 and Sunday is 7, as in ISO 8601. */
export const weekdayOf = (day) => new Date(day).getUTCDay() || 7;

/** The first and the last day that a period touches. One that ends at midnight does not touch the next. */
export const outerDaysOf = ({ start, end }, zone) => [
  dayOf(start, zone),
  dayOf(millis(end) - 1, zone),
];
