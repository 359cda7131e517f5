import {
  NOTE_FIELDS,
  QUEUE_FIELDS,
  RESEND_FIELDS,
  RULING_FIELDS,
} from '@nearlend/rules/booking-fields';
import { instant, oneOf, optional, uuid } from '@nearlend/rules/checks';
import { cents, REQUEST_FIELDS } from '@nearlend/rules/fields';
import {
  BookingOrder,
  BookingSide,
  BookingStatus,
} from '@nearlend/rules/vocabulary';
import { dtoOf, queryDtoOf } from '../../http/dto.js';
import { pageFields } from '../../http/page.dto.js';

export class RequestDto extends dtoOf(REQUEST_FIELDS) {}

export class CancelDto extends dtoOf({ expectedRefund: optional(cents) }) {}

export class ResendDto extends dtoOf(RESEND_FIELDS) {}

export class NoteDto extends dtoOf(NOTE_FIELDS) {}

export class RulingDto extends dtoOf(RULING_FIELDS) {}

export class QueueQuery extends queryDtoOf({
  ...QUEUE_FIELDS,
  ...pageFields(instant, uuid),
}) {}

export class BookingsQuery extends queryDtoOf({
  side: optional(oneOf('a side', BookingSide)),
  order: optional(oneOf('an order', BookingOrder)),
  ...pageFields(
    oneOf('a group', [true, false, ...Object.values(BookingStatus)]),
    instant,
    uuid,
  ),
}) {}
