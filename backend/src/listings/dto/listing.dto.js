import { allOptional, listOf, oneOf, uuid } from '@nearlend/rules/checks';
import { ITEM_FIELDS } from '@nearlend/rules/fields';
import { LIMITS } from '@nearlend/rules/limits';
import { ItemStatus } from '@nearlend/rules/vocabulary';
import { dtoOf } from '../../http/dto.js';

const status = oneOf('a status', [ItemStatus.ACTIVE, ItemStatus.PAUSED]);

export class NewItemDto extends dtoOf(ITEM_FIELDS) {}

export class ItemChangesDto extends dtoOf(
  allOptional({ ...ITEM_FIELDS, status }),
) {}

export class StatusesDto extends dtoOf({
  ids: listOf(uuid, {
    min: 1,
    max: LIMITS.itemsChangedAtOnce,
    error: `Choose 1 to ${LIMITS.itemsChangedAtOnce} items.`,
  }),
  status,
}) {}
