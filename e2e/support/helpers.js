import { travel } from '@nearlend/rules/geography';
import { DAY } from '@nearlend/rules/time';

export const north = (place, km) => travel(place, km, 0);

/** The UTC date `days` from now, as "yyyy-MM-dd". */
export const dayAhead = (days) =>
  new Date(Date.now() + days * DAY).toISOString().slice(0, 10);

/** A day as the calendar names it. */
export const dayName = (day) =>
  new Date(day).toLocaleDateString('en-US', {
    dateStyle: 'long',
    timeZone: 'UTC',
  });

/** A day of next month, which is always one tap away in the calendar. */
export function nextMonth(dayOfMonth) {
  const now = new Date();
  return new Date(
    Date.UTC(now.getUTCFullYear(), now.getUTCMonth() + 1, dayOfMonth),
  )
    .toISOString()
    .slice(0, 10);
}

export const wholeDay = (day) => ({
  start: new Date(day).toISOString(),
  end: new Date(Date.parse(day) + DAY).toISOString(),
});

export const isFeedCall = (url) =>
  url.pathname === '/api/items' && url.search !== '';
export const isPublishCall = (url) =>
  url.pathname === '/api/items' && url.search === '';

/** Holds matching calls until the returned function is called. */
export async function holdCalls(page, matches) {
  let release;
  const released = new Promise((resolve) => (release = resolve));
  await page.route(matches, (route) => released.then(() => route.fallback()));
  return release;
}

export const ownItems = (lender) => lender.getAll('/api/me/items');

/** With the service worker in charge, a reload needs no network. */
export const OFFLINE_READY = { serviceWorkers: 'allow' };
export const shellIsCached = (page) =>
  page.waitForFunction(() => navigator.serviceWorker.controller);
