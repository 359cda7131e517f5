import { checkFields } from '@nearlend/rules/checks';
import { periodOfDays } from '@nearlend/rules/days';
import { category, price, priceUnit, searchText } from '@nearlend/rules/fields';
import { SearchOrder, searchOrder } from '@nearlend/rules/search';
import { formatDays, isDay } from '../utils/days';
import { capitalized } from '../utils/format';

/** A search's filters from its route params, which in a browser come from the address. What cannot be read is left out. */
export function filtersOf(params = {}) {
  const { values } = checkFields(
    { q: searchText, sort: searchOrder, category, priceUnit, maxPrice: price },
    { ...params, maxPrice: Number(params.maxPrice) },
  );
  const { from, to } = params;
  return {
    ...values,
    q: values.q || undefined,
    sort: values.q ? (values.sort ?? SearchOrder.BEST) : undefined,
    ...(isDay(from) && isDay(to) && from <= to && { from, to }),
  };
}

export const queryOf = ({ from, to, ...filters }, { origin, radius } = {}) => ({
  ...origin,
  radius,
  ...filters,
  ...(from && periodOfDays(from, to)),
});

/** A search's filters in a few words each, its own words aside. */
export const filtersInWords = (
  { category, maxPrice, priceUnit, from, to },
  money,
) =>
  [
    category && capitalized(category),
    maxPrice && `Up to ${money.short(maxPrice)}`,
    priceUnit && `By the ${priceUnit}`,
    from && formatDays([from, to]),
  ].filter(Boolean);
