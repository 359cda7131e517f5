import { coverPath } from '../media/photo-paths.js';
import { presentUser } from '../users/user.presenter.js';

export const presentMessage = ({ photoId, ...message }, links) => ({
  ...message,
  sentAt: new Date(message.sentAt),
  mediaUrl: photoId && links.restrictedUrl(photoId),
});

export const presentSeat = (seat, links) => ({
  id: seat.chatId,
  bookingId: seat.chatId,
  title: seat.title,
  cardUrl: coverPath(seat),
  otherParty: presentUser(seat.otherParty),
  readOnly: seat.hasEnded,
  unreadCount: seat.unread,
  lastMessage: seat.lastMessage && presentMessage(seat.lastMessage, links),
  activeAt: seat.activeAt,
});
