import { text } from '@nearlend/rules/checks';
import { LIMITS } from '@nearlend/rules/limits';
import { queryDtoOf } from '../../http/dto.js';

/** A title as far as it has been typed. */
export const titleSoFar = text('a title', { max: LIMITS.searchText });

export class TitleQuery extends queryDtoOf({ title: titleSoFar }) {}
