import { uuid } from '@nearlend/rules/checks';
import { MESSAGE_FIELDS } from '@nearlend/rules/fields';
import { LIMITS } from '@nearlend/rules/limits';
import {
  answerOf,
  boolean,
  count,
  described,
  orNull,
  pageAnswerOf,
  string,
  textOf,
  time,
} from '../../http/answers.js';
import {
  bookedCardUrl,
  signedPhotoUrl,
} from '../../media/dto/media-answer.dto.js';
import { MemberAnswer } from '../../users/dto/user-answer.dto.js';
import { position } from './chat.dto.js';

const MessageAnswer = answerOf('Message', 'The same over HTTP and the socket', {
  id: uuid,
  chatId: uuid,
  position: described(position, 'Counts up within the chat, with no gaps'),
  authorId: uuid,
  clientId: described(MESSAGE_FIELDS.clientId, 'As its author sent it'),
  body: textOf(MESSAGE_FIELDS.body),
  mediaUrl: orNull(signedPhotoUrl),
  sentAt: described(time, 'Never goes back within the chat'),
});

export const MessagePageAnswer = pageAnswerOf(MessageAnswer);

export const ChatAnswer = answerOf(
  'Chat',
  'A booking’s chat, as the caller sees it',
  {
    id: uuid,
    bookingId: uuid,
    title: described(string, 'The booking’s title'),
    cardUrl: bookedCardUrl,
    otherParty: MemberAnswer,
    readOnly: described(boolean, 'True once the booking has ended'),
    unreadCount: count,
    lastMessage: orNull(MessageAnswer),
    activeAt: described(time, 'The last message, or else the approval'),
  },
);

export const ChatPageAnswer = pageAnswerOf(ChatAnswer, {
  unreadTotal: described(
    count,
    `Unread messages, counted in at most ${LIMITS.unreadChatsCounted} chats`,
  ),
});

export const ReadMarkAnswer = answerOf(
  'ReadMark',
  'On the socket: this member has read in this chat',
  { chatId: uuid, userId: uuid },
);
