import { chargesFor } from '@nearlend/rules/pricing';
import { useMoney } from '../../hooks/useMoney';
import { Stack } from '../ui/Stack';
import { Text } from '../ui/Text';
import { Price } from './Price';

/** `total` stands in for the price of one unit with its fees. */
export function PriceWithFees({ of, total }) {
  const money = useMoney();
  return (
    <Stack gap={0}>
      <Price of={of} tone="onSurface" />
      {Boolean(total) && <Text type="label">{total}</Text>}
      <Text type="caption" quiet>
        {!total && `${money.short(chargesFor(of.price).total)} `}with fees and
        insurance
      </Text>
    </Stack>
  );
}
