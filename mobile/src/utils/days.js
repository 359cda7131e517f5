import { tzOffset } from '@date-fns/tz/tzOffset';
import { LIMITS } from '@nearlend/rules/limits';
import { mergePeriods } from '@nearlend/rules/periods';
import { DAY, millis, MINUTE } from '@nearlend/rules/time';
import { isValid } from 'date-fns/isValid';
import { parseISO } from 'date-fns/parseISO';
import { serverNow } from './server-time';

/*
 * A day is "yyyy-MM-dd" in `zone`: an item's `timeZone`, or the device's own if that
 * is null or left out. The server knows only instants.
 */

export const isDay = (text) =>
  /^2\d{3}-\d\d-\d\d$/.test(text) && isValid(parseISO(text));

export const deviceZone = () =>
  new Intl.DateTimeFormat().resolvedOptions().timeZone;

// A phone knows only the zones that its system lists. For any other, its own is the best that it has.
function offsetAt(time, zone) {
  const date = new Date(time);
  const minutes = zone ? tzOffset(zone, date) : NaN;
  return (Number.isNaN(minutes) ? -date.getTimezoneOffset() : minutes) * MINUTE;
}

const utcDay = (time) => new Date(time).toISOString().slice(0, 10);

export const daysAfter = (day, count) => utcDay(millis(day) + count * DAY);
export const dayOf = (instant, zone) =>
  utcDay(millis(instant) + offsetAt(instant, zone));
/** How far calendars reach: to the last day on which a rental may start at any hour. */
export const DAYS_AHEAD = LIMITS.rentalAhead / DAY - 1;

export const today = (zone) => dayOf(serverNow(), zone);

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

/** Each day from today on that any of the periods touches. */
export function daysOfPeriods(periods, zone) {
  const days = new Set();
  const earliest = today(zone);
  for (const { start, end } of periods) {
    const [first, last] = [dayOf(start, zone), dayOf(millis(end) - 1, zone)];
    let day = first < earliest ? earliest : first;
    for (; day <= last; day = daysAfter(day, 1)) days.add(day);
  }
  return [...days];
}
