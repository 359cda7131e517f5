import { millis } from '@nearlend/rules/time';

export const tryAct = (member, booking, action, body) =>
  member.send('POST', `/api/bookings/${booking.id}/${action}`, body);

export const readAs = (member, booking) =>
  member.get(`/api/bookings/${booking.id}`);

export const later = (instant, offset) => new Date(millis(instant) + offset);

/** What the member has been told about the booking and has not seen, newest first. */
export const newsFor = async (member, booking) =>
  (await member.getAll('/api/notices'))
    .filter(({ bookingId, seen }) => bookingId === booking.id && !seen)
    .map(({ body }) => body);
