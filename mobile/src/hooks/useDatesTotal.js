import { countOf } from '@nearlend/rules/counting';
import { quote } from '@nearlend/rules/pricing';
import { searchedPeriod } from '../services/rental-period';
import { useMoney } from './useMoney';
import { useNow } from './useNow';

/** Gives a function from an item to what it costs for the days `from` and `to`, in words, if any are chosen. */
export function useDatesTotal({ from, to }) {
  const money = useMoney();
  const now = useNow();
  return (item) => {
    const period = from && searchedPeriod(item, { from, to }, now);
    if (!period) return undefined;
    const { total, units } = quote(item, period);
    return `${money.exact(total)} total for ${countOf(units, item.priceUnit)}`;
  };
}
