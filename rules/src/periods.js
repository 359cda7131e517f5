import { spanInWords } from './counting.js';
import { LIMITS } from './limits.js';
import { millis } from './time.js';

/** A period includes its start and excludes its end. */
export const overlaps = (a, b) =>
  millis(a.start) < millis(b.end) && millis(b.start) < millis(a.end);

/** Sorts periods and joins those that touch or overlap. */
export function mergePeriods(periods) {
  const merged = [];
  const sorted = periods
    .map(({ start, end }) => ({ start: new Date(start), end: new Date(end) }))
    .sort((a, b) => a.start - b.start);
  for (const period of sorted) {
    const last = merged.at(-1);
    if (!last || period.start > last.end) merged.push(period);
    else if (period.end > last.end) last.end = period.end;
  }
  return merged;
}

/** What is left of `periods` once `removed` is cut out of them. */
export const subtractPeriods = (periods, removed) =>
  mergePeriods(removed).reduce(
    (left, cut) =>
      left
        .flatMap((period) =>
          overlaps(period, cut)
            ? [
                { start: period.start, end: cut.start },
                { start: cut.end, end: period.end },
              ]
            : [period],
        )
        .filter(({ start, end }) => start < end),
    mergePeriods(periods),
  );

export const END_BEFORE_START = 'The end must be after the start.';

/** Messages by field for a period that cannot be requested, or null. */
export function rentalPeriodProblems({ start, end }, now) {
  const notice = millis(start) - millis(now);
  const length = millis(end) - millis(start);
  if (notice < LIMITS.rentalNotice)
    return {
      start: `Start at least ${spanInWords(LIMITS.rentalNotice)} from now.`,
    };
  if (notice > LIMITS.rentalAhead)
    return {
      start: `Start within ${spanInWords(LIMITS.rentalAhead)} from now.`,
    };
  if (length <= 0) return { end: END_BEFORE_START };
  if (length < LIMITS.rentalMin)
    return { end: `Rent for at least ${spanInWords(LIMITS.rentalMin)}.` };
  if (length > LIMITS.rentalMax)
    return { end: `Rent for at most ${spanInWords(LIMITS.rentalMax)}.` };
  return null;
}

/** `field` holds the periods: an item's blocked ones, or a member's away. */
export const reachProblems = (field, periods, now) =>
  periods.some(({ end }) => millis(end) - millis(now) > LIMITS.blockAhead)
    ? {
        [field]: `Choose days up to ${spanInWords(LIMITS.blockAhead)} ahead.`,
      }
    : null;
