import { instant, oneOf, optional, uuid } from '@nearlend/rules/checks';
import { searchText } from '@nearlend/rules/fields';
import { ShelfFilter } from '@nearlend/rules/vocabulary';
import { queryDtoOf } from '../../http/dto.js';
import { pageFields } from '../../http/page.dto.js';

export class OwnItemsQuery extends queryDtoOf({
  q: optional(searchText),
  status: optional(oneOf('a status', ShelfFilter)),
  ...pageFields(instant, uuid),
}) {}
