import { dayOf, daysAfter, outerDaysOf } from '@nearlend/rules/days';
import { LIMITS } from '@nearlend/rules/limits';
import { DAY } from '@nearlend/rules/time';
import { isValid } from 'date-fns/isValid';
import { parseISO } from 'date-fns/parseISO';
import { serverNow } from './server-time';

export const isDay = (text) =>
  /^2\d{3}-\d\d-\d\d$/.test(text) && isValid(parseISO(text));

export const deviceZone = () =>
  new Intl.DateTimeFormat().resolvedOptions().timeZone;

/** How far calendars reach: to the last day on which a rental may start at any hour. */
export const DAYS_AHEAD = LIMITS.rentalAhead / DAY - 1;

export const today = (zone) => dayOf(serverNow(), zone);

/** Each day from today on that any of the periods touches. */
export function daysOfPeriods(periods, zone) {
  const days = new Set();
  const earliest = today(zone);
  for (const period of periods) {
    const [first, last] = outerDaysOf(period, zone);
    let day = first < earliest ? earliest : first;
    for (; day <= last; day = daysAfter(day, 1)) days.add(day);
  }
  return [...days];
}
