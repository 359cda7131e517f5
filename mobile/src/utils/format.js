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

// Public points are about 250 m apart, so a finer figure would be false precision.
export function formatDistance(km) {
  if (km < 0.2) return '< 0.2 km';
  return `${km < 9.95 ? km.toFixed(1) : Math.round(km)} km`;
}

export const capitalized = (word) =>
  word[0].toUpperCase() + word.slice(1).replaceAll('_', ' ');

export const choicesOf = (vocabulary) =>
  Object.values(vocabulary).map((value) => ({
    value,
    label: capitalized(value),
  }));

/** An account made through the API may have no name yet. */
export const nameOf = (user) => user.displayName || 'A neighbour';
