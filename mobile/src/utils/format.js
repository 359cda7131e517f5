import { isSameYear } from 'date-fns/isSameYear';

export const LOCALE = new Intl.DateTimeFormat().resolvedOptions().locale;

function formatter(options) {
  const [thisYear, otherYear] = [options, { ...options, year: 'numeric' }].map(
    (each) => new Intl.DateTimeFormat(LOCALE, each),
  );
  return (instant) =>
    (isSameYear(instant, new Date()) ? thisYear : otherYear).format(
      new Date(instant),
    );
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
