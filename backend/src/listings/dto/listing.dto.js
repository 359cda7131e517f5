import { allOptional, oneOf } from '@nearlend/rules/checks';
import { ITEM_FIELDS } from '@nearlend/rules/fields';
import { ItemStatus } from '@nearlend/rules/vocabulary';
import { dtoOf } from '../../http/dto.js';

export class NewItemDto extends dtoOf(ITEM_FIELDS) {}

export class ItemChangesDto extends dtoOf(
  allOptional({
    ...ITEM_FIELDS,
    status: oneOf('a status', [ItemStatus.ACTIVE, ItemStatus.PAUSED]),
  }),
) {}
