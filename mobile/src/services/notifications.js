import { toastShown } from '../store/toast';

export function screenOfNotice({ claimId, bookingId, itemId, queue }) {
  if (itemId) return ['ItemDetail', { id: itemId }];
  if (queue) return ['AdminConsole', { queue, booking: bookingId }];
  if (claimId) return ['ClaimStatus', { id: claimId }];
  return bookingId ? ['BookingDetail', { id: bookingId }] : undefined;
}

/** The app's notifications interface. This local version raises a notice inside the app. */
export const notify = (notice) =>
  toastShown(notice.body, screenOfNotice(notice));
