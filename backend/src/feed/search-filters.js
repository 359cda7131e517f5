import { END_BEFORE_START } from '@nearlend/rules/periods';
import { findWeekdaysByZone } from '../availability/availability.queries.js';
import { invalidFields } from '../common/refusal.js';
import { requireTogether } from '../http/field-pairs.js';

/** A query's words and filters, as every statement over the index takes them. */
export async function filtersOf(database, member, query, now) {
  const { q: text, category, maxPrice, priceUnit, start, end } = query;
  requireTogether(query, 'start', 'end');
  if (end <= start) throw invalidFields({ end: END_BEFORE_START });
  return {
    now,
    hiddenIds: member.hiddenIds,
    text,
    category,
    maxPrice,
    priceUnit,
    start,
    end,
    weekdaysByZone: start && (await findWeekdaysByZone(database, query)),
  };
}
