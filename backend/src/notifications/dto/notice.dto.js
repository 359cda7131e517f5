import { instant, optional, uuid } from '@nearlend/rules/checks';
import { dtoOf } from '../../common/dto.js';

export class SeenDto extends dtoOf({
  until: instant,
  bookingId: optional(uuid),
}) {}
