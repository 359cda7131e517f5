import { publicPoint } from '@nearlend/rules/geography';
import { lenderShare } from '@nearlend/rules/pricing';
import { PriceUnit } from '@nearlend/rules/vocabulary';
import { skipToken } from '@reduxjs/toolkit/query';
import { searchCalls } from '../../../api/search';
import { TextField } from '../../../components/form/TextField';
import { Segments } from '../../../components/ui/Segments';
import { useMoney } from '../../../hooks/useMoney';
import { useSettledTitle } from '../../../hooks/useSuggestedCategory';
import { choicesOf } from '../../../utils/format';
import { useStyles } from '../UploadItemScreen.styles';

export function PriceField({ listing: { draft, fields, pin, change }, error }) {
  const styles = useStyles();
  const money = useMoney();
  const { price, priceUnit, category } = fields;
  const title = useSettledTitle(draft.title);
  const { low, high } =
    searchCalls.usePriceGuideQuery(
      pin && category
        ? { ...publicPoint(pin), category, priceUnit, title }
        : skipToken,
    ).currentData ?? {};

  const hints = [
    price &&
      `You earn ${money.exact(lenderShare(price))} ${priceUnit === PriceUnit.HOUR ? 'an' : 'a'} ${priceUnit}`,
    low &&
      `Similar items nearby: ${[...new Set([low, high])].map(money.short).join('–')}`,
  ];
  return (
    <TextField
      name="price"
      label="Price"
      prefix={money.symbol}
      placeholder="0.00"
      inputMode="decimal"
      value={draft.priceText}
      error={error}
      hint={hints.filter(Boolean).join(' · ')}
      onChangeText={(priceText) => change({ priceText })}
      beside={
        <Segments
          name="Price unit"
          choices={choicesOf(PriceUnit)}
          value={priceUnit}
          style={styles.units}
          onChange={(unit) => change({ priceUnit: unit })}
        />
      }
    />
  );
}
