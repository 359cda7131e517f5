import { DAY, HOUR, MINUTE } from './time.js';

export const countOf = (count, noun) =>
  `${count} ${noun}${count === 1 ? '' : 's'}`;

// A limit of a year allows for a leap day and for time zones.
const isAYear = (span) => span >= 365 * DAY && span < 370 * DAY;

/** A rule's length of time as a sentence gives it: "half an hour", "24 hours", "7 days" or "a year". */
export function spanInWords(span) {
  if (isAYear(span)) return 'a year';
  if (span === HOUR / 2) return 'half an hour';
  if (span > 2 * DAY && span % DAY === 0) return countOf(span / DAY, 'day');
  return span % HOUR === 0
    ? countOf(span / HOUR, 'hour')
    : countOf(span / MINUTE, 'minute');
}

export const percentInWords = (percent) =>
  percent === 50 ? 'half' : `${percent}%`;

/** "a", "a and b", or "a, b and c". */
export const listInWords = (words) =>
  [words.slice(0, -1).join(', '), words.at(-1)].filter(Boolean).join(' and ');
