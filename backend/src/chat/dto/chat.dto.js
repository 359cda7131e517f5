import { instant, integer, optional, uuid } from '@nearlend/rules/checks';
import { MESSAGE_FIELDS } from '@nearlend/rules/fields';
import { dtoOf, queryDtoOf } from '../../common/dto.js';
import { pageFields } from '../../common/paging.js';

export class MessageDto extends dtoOf(MESSAGE_FIELDS) {}

export class ReadDto extends dtoOf({ chatId: uuid }) {}

export class MessagesQuery extends queryDtoOf({
  since: optional(instant),
  ...pageFields(instant, integer(1, 2 ** 31 - 1, 'Out of range.')),
}) {}
