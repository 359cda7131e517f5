import { isSameYear } from 'date-fns/isSameYear';

// The first date format is slow to make, and the feed needs none.
export const LOCALE = new Intl.NumberFormat().resolvedOptions().locale;

function formatter(options) {
  const byYear = {};
  return (instant) => {
    const year = isSameYear(instant, new Date()) ? undefined : 'numeric';
    byYear[year] ??= new Intl.DateTimeFormat(LOCALE, { ...options, year });
    return byYear[year].format(new Date(instant));
  };
}

const DAY = { day: 'numeric', month: 'short' };
const TIME = { hour: 'numeric', minute: '2-digit' };

// All in the device's own time zone.
export const formatDay = formatter(DAY);
export const formatMoment = formatter({ weekday: 'short', ...DAY, ...TIME });
export const formatShortMoment = formatter({ ...DAY, ...TIME });
export const formatPeriod = ({ start, end }) =>
  `${formatShortMoment(start)} – ${formatShortMoment(end)}`;

export const capitalized = (word) =>
  word[0].toUpperCase() + word.slice(1).replaceAll('_', ' ');

export const choicesOf = (vocabulary) =>
  Object.values(vocabulary).map((value) => ({
    value,
    label: capitalized(value),
  }));

/** An account made through the API may have no name yet. */
export const nameOf = (user) => user.displayName || 'A neighbour';
