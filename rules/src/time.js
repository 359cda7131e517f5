export const MINUTE = 60_000;
export const HOUR = 60 * MINUTE;
export const DAY = 24 * HOUR;

/** Rules take an instant as a Date, an ISO string or milliseconds. */
export const millis = (instant) => new Date(instant).getTime();
