import {
  dayOf,
  daysAfter,
  outerDaysOf,
  periodsOfDays,
  startOfDay,
} from '@nearlend/rules/days';
import { LIMITS } from '@nearlend/rules/limits';
import { mergePeriods, subtractPeriods } from '@nearlend/rules/periods';
import { DAY } from '@nearlend/rules/time';
import { isValid } from 'date-fns/isValid';
import { parseISO } from 'date-fns/parseISO';
import { formatDay, LOCALE } from './format';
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

/** Periods that cover just `days`. What is `stored` for the days that stay does not move, whichever zone it was chosen in. */
export function periodsForDays(days, stored, zone) {
  const before = daysOfPeriods(stored, zone);
  const periodsOnlyIn = (these, those) =>
    periodsOfDays(
      these.filter((day) => !those.includes(day)),
      zone,
    );
  return mergePeriods([
    ...subtractPeriods(stored, periodsOnlyIn(before, days)),
    ...periodsOnlyIn(days, before),
  ]).filter(({ end }) => end > serverNow());
}

/** Days in order, as lists of those that follow one another. */
export function stretchesOf(days) {
  const stretches = [];
  for (const day of days) {
    const last = stretches.at(-1);
    if (last && daysAfter(last.at(-1), 1) === day) last.push(day);
    else stretches.push([day]);
  }
  return stretches;
}

/** Such as "Feb 3 – Feb 17", by the first and the last of `days`. */
export const formatDays = (days) =>
  [...new Set([days[0], days.at(-1)])]
    .map((day) => formatDay(startOfDay(day)))
    .join(' – ');

/** `month` is "yyyy-MM". */
export const formatMonth = (month, length = 'long') =>
  startOfDay(`${month}-15`).toLocaleDateString(LOCALE, {
    month: length,
    year: 'numeric',
  });
