import { listInWords } from './counting.js';
import { outerDaysOf, weekdayOf } from './days.js';

/* An item's `handoverDays` are the weekdays on which a rental may start and end. Null allows any. */

export const EVERY_DAY = Object.freeze([1, 2, 3, 4, 5, 6, 7]);
export const WORKING_DAYS = Object.freeze([1, 2, 3, 4, 5]);
export const WEEKEND = Object.freeze([6, 7]);

const NAMES = [
  'Monday',
  'Tuesday',
  'Wednesday',
  'Thursday',
  'Friday',
  'Saturday',
  'Sunday',
];

export const weekdayName = (weekday) => NAMES[weekday - 1];

export const limitsHandover = ({ handoverDays }) =>
  handoverDays?.length < EVERY_DAY.length;

export const isHandoverDay = (item, day) =>
  item.handoverDays?.includes(weekdayOf(day)) ?? true;

/** "weekends", "weekdays", or such as "Mondays, Tuesdays and Fridays". */
export function handoverDaysInWords(weekdays) {
  if (String(weekdays) === String(WEEKEND)) return 'weekends';
  if (String(weekdays) === String(WORKING_DAYS)) return 'weekdays';
  return listInWords(weekdays.map((weekday) => `${weekdayName(weekday)}s`));
}

/** The two weekdays that an item in this zone must allow, for a rental of this period. */
export const handoverWeekdaysOf = (period, zone) =>
  outerDaysOf(period, zone).map(weekdayOf);

/** A message for the end of the period that falls on another weekday, by its field, or null. */
export function handoverProblems(item, period) {
  if (!limitsHandover(item)) return null;
  const { handoverDays, timeZone } = item;
  const [starts, ends] = handoverWeekdaysOf(period, timeZone).map((weekday) =>
    handoverDays.includes(weekday),
  );
  const only = `on ${handoverDaysInWords(handoverDays)} only.`;
  if (!starts) return { start: `Pickup is ${only}` };
  return ends ? null : { end: `Return is ${only}` };
}
