import { describeUnits, FEE_PERCENT } from '@nearlend/rules/pricing';
import { useMoney } from '../../hooks/useMoney';
import { useIsCramped } from '../../hooks/useRoom';
import { stylesHook } from '../../theme';
import { Card, Row } from '../ui/Stack';
import { Text } from '../ui/Text';

export function AmountLine({ label, cents, strong, tone }) {
  const styles = useStyles();
  const type = strong ? 'strong' : 'small';
  return (
    <Row spread wrap={useIsCramped()} lineGap={0} align="flex-start" gap={12}>
      <Text type={type} quiet={!strong}>
        {label}
      </Text>
      <Text type={type} tone={tone} style={styles.amount}>
        {useMoney().exact(cents)}
      </Text>
    </Row>
  );
}

export const SubtotalLine = ({ of }) => (
  <AmountLine
    label={`Subtotal: ${describeUnits({ start: of.start, end: of.bookedEnd ?? of.end }, of.priceUnit)} at ${useMoney().short(of.price)}`}
    cents={of.subtotal}
  />
);

/** `of` holds a period, a price and the charges for them. */
export function Charges({ of, children }) {
  return (
    <Card gap={8}>
      <SubtotalLine of={of} />
      <AmountLine
        label={`Service fee (${FEE_PERCENT.service}%)`}
        cents={of.serviceFee}
      />
      <AmountLine
        label={`Insurance (${FEE_PERCENT.insurance}%)`}
        cents={of.insuranceFee}
      />
      <AmountLine label="Total" cents={of.total} strong />
      {children}
    </Card>
  );
}

const useStyles = stylesHook(() => ({
  amount: { flexShrink: 0 },
}));
