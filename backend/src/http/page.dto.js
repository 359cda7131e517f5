import {
  defineCheck,
  instant,
  integer,
  optional,
  uuid,
} from '@nearlend/rules/checks';
import { LIMITS } from '@nearlend/rules/limits';
import { decodeCursor } from '../database/paging.js';
import { queryDtoOf } from './dto.js';

const BAD_CURSOR = { error: 'This cursor is not one that the list gave out.' };

/** The `cursor` and `limit` fields of a list whose cursor holds one value for each check. */
export const pageFields = (...parts) => ({
  cursor: optional(
    defineCheck({ type: 'string' }, (text) => {
      const values = typeof text === 'string' && decodeCursor(text);
      if (!Array.isArray(values) || values.length !== parts.length)
        return BAD_CURSOR;
      const results = parts.map((check, index) => check(values[index]));
      return results.some(({ error }) => error)
        ? BAD_CURSOR
        : { value: results.map(({ value }) => value) };
    }),
  ),
  limit: optional(
    integer(
      1,
      LIMITS.pageSizeMax,
      `Give a limit from 1 to ${LIMITS.pageSizeMax}.`,
    ),
  ),
});

/** The query of any list that is ordered by a time and an id. */
export class PageQuery extends queryDtoOf(pageFields(instant, uuid)) {}
