import {
  instant,
  integer,
  oneOf,
  optional,
  uuid,
} from '@nearlend/rules/checks';
import { MESSAGE_FIELDS } from '@nearlend/rules/fields';
import { dtoOf, queryDtoOf } from '../../http/dto.js';
import { pageFields } from '../../http/page.dto.js';

export const position = integer(
  1,
  2 ** 31 - 1,
  'Give a message’s position, from 1.',
);

export class MessageDto extends dtoOf(MESSAGE_FIELDS) {}

export class ReadDto extends dtoOf({
  chatId: uuid,
  position: optional(position),
}) {}

export class InboxQuery extends queryDtoOf({
  only: optional(oneOf('which chats', { OPEN: 'open' })),
  ...pageFields(instant, uuid),
}) {}

export class MessagesQuery extends queryDtoOf({
  since: optional(instant),
  before: optional(position),
  ...pageFields(instant, position),
}) {}
