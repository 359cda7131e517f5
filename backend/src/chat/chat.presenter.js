import { isUnderWay, otherParty, partyOf } from '@nearlend/rules/booking-flow';
import { standingAt } from '../availability/held-dates.js';
import { cardPath } from '../media/photo-paths.js';
import { presentUser } from '../users/user.presenter.js';

export const presentMessage = ({ photoId, ...message }, links) => ({
  ...message,
  mediaUrl: photoId && links.restrictedUrl(photoId),
});

export const SEAT_DETAILS = {
  lastMessage: true,
  booking: { include: { borrower: true, lender: true } },
};

export const presentSeat = (
  { chatId, userId, booking, unread, lastMessage, activeAt },
  links,
  now,
) => ({
  id: chatId,
  bookingId: booking.id,
  title: booking.title,
  cardUrl: cardPath({ id: booking.coverPhotoId }),
  otherParty: presentUser(booking[otherParty(partyOf(booking, userId))]),
  readOnly: !isUnderWay(standingAt(booking, now)),
  unreadCount: unread,
  lastMessage: lastMessage && presentMessage(lastMessage, links),
  activeAt,
});
