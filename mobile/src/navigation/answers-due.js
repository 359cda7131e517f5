import { watched } from '../utils/watched';

/** `{ count, side }` of the bookings that wait for the member, or null. The tab bar loads before the code that works it out. */
export const answersDue = watched(null);
