import { dayOf, periodOfDays } from '@nearlend/rules/days';
import { handoverProblems, isHandoverDay } from '@nearlend/rules/handover-days';
import { LIMITS } from '@nearlend/rules/limits';
import { overlaps, rentalPeriodProblems } from '@nearlend/rules/periods';
import { UNIT_LENGTH, unitsIn } from '@nearlend/rules/pricing';
import { DAY, HOUR, millis } from '@nearlend/rules/time';
import { PriceUnit } from '@nearlend/rules/vocabulary';
import { addDays } from 'date-fns/addDays';
import { addHours } from 'date-fns/addHours';
import { max } from 'date-fns/max';
import { min } from 'date-fns/min';
import { parseISO } from 'date-fns/parseISO';
import { setHours } from 'date-fns/setHours';
import { startOfHour } from 'date-fns/startOfHour';
import { DAYS_AHEAD, isDay } from '../utils/days';

/*
 * A choice is `{ start, end, endIsLatest, awaitsLastDay }`. It has an `end` only
 * once the member has chosen one, and that then stays put when the start moves.
 */

const USUAL_START_HOUR = 10;
const USUAL_END_HOUR = 18;

/** Whole units of elapsed time, so that a clock change cannot add a unit to the bill. */
const periodFrom = (start, units, priceUnit) => ({
  start,
  end: new Date(start.getTime() + units * UNIT_LENGTH[priceUnit]),
});

export const isTaken = (item, period) =>
  item.unavailablePeriods.some((taken) => overlaps(taken, period));

const isHourly = (item) => item.priceUnit === PriceUnit.HOUR;
const soonestStart = (now) => addHours(startOfHour(now + HOUR / 4), 2);
const notTooSoon = (start, now) =>
  start - now < LIMITS.rentalNotice + HOUR / 4 ? soonestStart(now) : start;
const daysBetween = (first, last) => (millis(last) - millis(first)) / DAY;
const wholeDaysAfter = (start, count) =>
  periodFrom(start, count, PriceUnit.DAY).end;

const sameDayEnd = (start) =>
  max([setHours(start, USUAL_END_HOUR), addHours(start, 1)]);
const endsOnOffDay = (item, period) => handoverProblems(item, period)?.end;

/** One unit, or as much of it as ends on a day when the item can be returned. */
function oneUnitFrom(start, item) {
  const unit = periodFrom(start, 1, item.priceUnit);
  if (isHourly(item)) return unit;
  for (let days = (unit.end - start) / DAY; days > 0; days -= 1) {
    const period = periodFrom(start, days, PriceUnit.DAY);
    if (!endsOnOffDay(item, period)) return period;
  }
  // The item's day may end before the device's evening.
  const day = dayOf(start, item.timeZone);
  const midnight = periodOfDays(day, day, item.timeZone).end;
  return { start, end: min([sameDayEnd(start), midnight]) };
}

/** The end of a rental of the next number of units, up or down by `step`, that the item allows. */
export function endAfterStep(period, item, step) {
  const { priceUnit } = item;
  const most = Math.floor(LIMITS.rentalMax / UNIT_LENGTH[priceUnit]);
  const units = Math.max(0, unitsIn(period, priceUnit));
  for (
    let count = Math.min(units + step, step < 0 ? most : Infinity);
    count >= 1 && count <= most;
    count += step
  ) {
    const next =
      count === 1
        ? oneUnitFrom(period.start, item)
        : periodFrom(period.start, count, priceUnit);
    if (!endsOnOffDay(item, next)) return next.end;
    // One hour more must not become a week.
    if (isHourly(item) && step > 0) break;
  }
  return undefined;
}

/** One unit while there is no end, or the start has been moved past it. */
export const periodOf = ({ start, end, endIsLatest }, item) =>
  endIsLatest || end > start ? { start, end } : oneUnitFrom(start, item);

/** The first usual time from which the item is free for one unit, or for as long as it is `lasting`. */
function firstFreeChoice(item, now, lasting) {
  const choiceFrom = (start) =>
    lasting ? { start, end: new Date(millis(start) + lasting) } : { start };
  const first = isHourly(item)
    ? soonestStart(now)
    : setHours(addDays(startOfHour(now), 1), USUAL_START_HOUR);
  const next = (start) =>
    isHourly(item) && isHandoverDay(item, dayOf(start, item.timeZone))
      ? addHours(start, 1)
      : setHours(addDays(start, 1), USUAL_START_HOUR);
  for (let start = first; start - now < DAYS_AHEAD * DAY; start = next(start)) {
    const period = periodOf(choiceFrom(start), item);
    if (!isTaken(item, period) && !handoverProblems(item, period))
      return choiceFrom(start);
  }
  return choiceFrom(first);
}

/** Stays within the days, since only they are known to be free. */
function choiceOfDays(item, { from, to = from }, now) {
  const start = notTooSoon(setHours(parseISO(from), USUAL_START_HOUR), now);
  const count = daysBetween(dayOf(start), to);
  if (count !== 0) return { start, end: wholeDaysAfter(start, count) };
  if (isHourly(item)) return { start };
  return {
    start,
    end: sameDayEnd(start),
  };
}

/** `days` come from a link, so they may be missing, past or no days at all. */
function searchedChoice(item, days, now) {
  const searched = isDay(days.from) && choiceOfDays(item, days, now);
  const period = searched && { ...periodOf(searched, item), ...searched };
  const usable =
    period &&
    period.end > period.start &&
    !rentalPeriodProblems(period, now)?.start;
  return usable ? searched : null;
}

/** `wish` comes from a link: days `from` and `to`, an instant to start `after`, or a time to be `lasting`. */
export function firstChoice(item, wish, now) {
  const [after, lasting] = [Number(wish.after), Number(wish.lasting)];
  if (after > now && after - now < DAYS_AHEAD * DAY)
    return { start: new Date(after) };
  return (
    searchedChoice(item, wish, now) ??
    firstFreeChoice(
      item,
      now,
      lasting > 0 && lasting <= LIMITS.rentalMax && lasting,
    )
  );
}

/** The period that the request form will open on for these days, if it can be asked for. A card will do for `item`. */
export function searchedPeriod(item, days, now) {
  const choice = searchedChoice(item, days, now);
  const period = choice && periodOf(choice, item);
  return period && !rentalPeriodProblems(period, now) ? period : null;
}

/** One tap picks the first day, and a tap on a later day then picks the last. */
export function withDayTapped(choice, day, item, now) {
  const itemDay = (instant) => dayOf(instant, item.timeZone);
  const shift = daysBetween(itemDay(choice.start), day);
  if (choice.awaitsLastDay && shift > 0)
    return { start: choice.start, end: wholeDaysAfter(choice.start, shift) };

  const start = notTooSoon(addDays(choice.start, shift), now);
  const moved = { start, awaitsLastDay: true };
  if (!(choice.end > choice.start)) return moved;
  // Hours within one day move to the new day together.
  if (itemDay(choice.end - 1) === itemDay(choice.start))
    return {
      ...moved,
      end: new Date(millis(start) + (choice.end - choice.start)),
    };
  return choice.end > start ? { ...moved, end: choice.end } : moved;
}
