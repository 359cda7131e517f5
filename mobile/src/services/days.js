import { mergePeriods } from '@nearlend/rules/periods';
import { addDays } from 'date-fns/addDays';
import { eachDayOfInterval } from 'date-fns/eachDayOfInterval';
import { lightFormat } from 'date-fns/lightFormat';
import { parseISO } from 'date-fns/parseISO';
import { startOfToday } from 'date-fns/startOfToday';

/* A day is "yyyy-MM-dd" in the device's time zone. The server knows only instants. */

export const dayOf = (instant) => lightFormat(instant, 'yyyy-MM-dd');
export const startOfDay = (day) => parseISO(day);
export const today = () => dayOf(new Date());
export const aYearAhead = () => dayOf(addDays(new Date(), 365));

export const periodOfDays = (first, last = first) => ({
  start: startOfDay(first).toISOString(),
  end: addDays(startOfDay(last), 1).toISOString(),
});

export const periodsOfDays = (days) =>
  mergePeriods(days.map((day) => periodOfDays(day))).map(({ start, end }) => ({
    start: start.toISOString(),
    end: end.toISOString(),
  }));

/** Each day from today on that any of the periods touches. */
export function daysOfPeriods(periods) {
  const days = periods.flatMap((period) => {
    const start = Math.max(new Date(period.start), startOfToday());
    const end = new Date(period.end) - 1;
    return start <= end ? eachDayOfInterval({ start, end }).map(dayOf) : [];
  });
  return [...new Set(days)];
}
