import { chargesFor } from '@nearlend/rules/pricing';
import { useMoney } from '../../hooks/useMoney';
import { Stack } from '../ui/Stack';
import { Text } from '../ui/Text';
import { Price } from './Price';

export const PriceWithFees = ({ of }) => (
  <Stack gap={0}>
    <Price of={of} tone="onSurface" />
    <Text type="caption" quiet>
      {useMoney().short(chargesFor(of.price).total)} with fees and insurance
    </Text>
  </Stack>
);
