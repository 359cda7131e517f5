import { instant, listOf, optional, uuid } from '@nearlend/rules/checks';
import { LIMITS } from '@nearlend/rules/limits';
import { dtoOf } from '../../http/dto.js';

export class SeenDto extends dtoOf({
  until: instant,
  bookingId: optional(uuid),
  ids: optional(
    listOf(uuid, {
      max: LIMITS.pageSizeMax,
      error: `Give at most ${LIMITS.pageSizeMax} ids.`,
    }),
  ),
}) {}
