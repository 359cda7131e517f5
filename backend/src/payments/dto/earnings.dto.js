import { uuid } from '@nearlend/rules/checks';
import { cents } from '@nearlend/rules/fields';
import { queryDtoOf } from '../../http/dto.js';
import { pageFields } from '../../http/page.dto.js';

export class EarningsQuery extends queryDtoOf(pageFields(cents, uuid)) {}
