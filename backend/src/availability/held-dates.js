import { bookingAt, holdsDates } from '@nearlend/rules/booking-flow';

/** A stored status that no member sees: the dates are held while the card is authorized. */
export const AUTHORIZING = 'authorizing';

// While it waits for the provider or an agent, a booking has no deadline and time does not move it.
export const standingAt = (booking, now) =>
  booking.deadlineAt ? bookingAt(booking, now) : booking;

/** Of rows marked `holding`, those that still hold their dates, whether or not a timer has run. */
export const stillHolding = (bookings, now) =>
  bookings
    .map((booking) => standingAt(booking, now))
    .filter((booking) => booking.status === AUTHORIZING || holdsDates(booking));
