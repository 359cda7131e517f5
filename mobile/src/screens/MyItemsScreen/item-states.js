import { countOf } from '@nearlend/rules/counting';
import { DAY, millis } from '@nearlend/rules/time';
import { BookingStatus as Status } from '@nearlend/rules/vocabulary';
import { formatMoment, LOCALE } from '../../utils/format';

/** A weekday names a moment only within the coming week. */
const inWords = (instant, now) =>
  millis(instant) - now < 6 * DAY
    ? new Date(instant).toLocaleString(LOCALE, {
        weekday: 'long',
        hour: 'numeric',
        minute: '2-digit',
      })
    : formatMoment(instant);

function whereItIs(bookings, now) {
  const late = bookings.find(({ notBackYet }) => notBackYet);
  if (late) return { booking: late, text: 'Not back yet', tone: 'warning' };

  const out = bookings.find(({ status }) =>
    [Status.ACTIVE, Status.RETURN_PENDING].includes(status),
  );
  if (out && (out.status === Status.RETURN_PENDING || millis(out.end) <= now))
    return {
      booking: out,
      text: 'Due back: confirm the return',
      tone: 'warning',
    };
  if (out)
    return {
      booking: out,
      text: `Out until ${inWords(out.end, now)}`,
      tone: 'success',
    };

  const next = bookings.find(({ status }) => status === Status.APPROVED);
  if (!next) return null;
  return millis(next.start) <= now
    ? { booking: next, text: 'Handover is due', tone: 'warning' }
    : {
        booking: next,
        text: `Next booking ${inWords(next.start, now)}`,
        tone: 'primary',
      };
}

/** What an item's bookings mean for its lender, each as `{ text, tone }` and the `booking` that it leads to. */
export function statesOf({ bookings = [] }, now) {
  const requests = bookings.filter(({ status }) => status === Status.REQUESTED);
  const waiting = requests.length > 0 && {
    booking: requests[0],
    text: `${requests.length > 1 ? countOf(requests.length, 'request') : 'Request'} waiting`,
    tone: 'warning',
  };
  return [waiting, whereItIs(bookings, now)].filter(Boolean);
}
