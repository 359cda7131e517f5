import { formatMoney, parsePrice } from '@nearlend/rules/money';
import { useMemo } from 'react';
import { useSelector } from 'react-redux';
import { selectInstallation } from '../store/device';
import { LOCALE } from '../utils/format';

/** Undefined until the currency is known, which every screen but the feed waits for. */
export function useMoney() {
  const currency = useSelector(selectInstallation)?.currency;
  return useMemo(() => {
    if (!currency) return undefined;
    const style = { currency, locale: LOCALE };
    return {
      symbol: formatMoney(0, style).replace(/[\p{N}\s]/gu, ''),
      short: (cents) => formatMoney(cents, style),
      exact: (cents) => formatMoney(cents, { ...style, exact: true }),
      parse: (typed) => parsePrice(typed, style),
    };
  }, [currency]);
}
