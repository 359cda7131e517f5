import { instant, uuid } from '@nearlend/rules/checks';
import { pageDtoOf } from './paging.js';

/** The query of any list that is ordered by a time and an id. */
export class PageQuery extends pageDtoOf(instant, uuid) {}
