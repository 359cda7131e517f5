import { holdsDates } from '@nearlend/rules/booking-flow';
import { FEE_PERCENT, lenderShare } from '@nearlend/rules/pricing';
import { MoneyMove, Party, PaymentState } from '@nearlend/rules/vocabulary';
import { Divider } from 'react-native-paper';
import { useMoney } from '../../hooks/useMoney';
import { Card } from '../ui/Stack';
import { Text } from '../ui/Text';
import { AmountLine, Charges, SubtotalLine } from './Charges';

const STATE_IN_WORDS = {
  [PaymentState.AUTHORIZED]:
    'The card is authorized, and is charged only on approval.',
  [PaymentState.CAPTURED]: 'The card has been charged.',
  [PaymentState.RELEASED]: 'The card hold was released. Nothing was charged.',
  [PaymentState.REFUNDED]: 'The charge was refunded in full.',
  [PaymentState.PARTLY_REFUNDED]: 'The charge was partly refunded.',
};

function stateInWords({ payment: { state, pending = {} }, party }, money) {
  const onItsWay = (kind) =>
    `A ${kind} of ${money.exact(pending[kind])} is on its way.`;
  if (pending.release)
    return 'The card hold is being released. Nothing was charged.';
  const card = pending.refund
    ? onItsWay(MoneyMove.REFUND)
    : STATE_IN_WORDS[state];
  return pending.payout && party !== Party.BORROWER
    ? `${card} ${onItsWay(MoneyMove.PAYOUT)}`
    : card;
}

function Earnings({ of: booking, children }) {
  const share = lenderShare(booking.subtotal);
  return (
    <Card gap={8}>
      <SubtotalLine of={booking} />
      <AmountLine
        label={`Lending fee (${FEE_PERCENT.lender}%)`}
        cents={share - booking.subtotal}
      />
      <AmountLine
        label={
          holdsDates(booking)
            ? 'You earn on completion'
            : 'Your share of a completed rental'
        }
        cents={share}
        strong={holdsDates(booking)}
      />
      <AmountLine
        label="Borrower’s total, with their fees"
        cents={booking.total}
      />
      {children}
    </Card>
  );
}

export function PaymentCard({ booking }) {
  const money = useMoney();
  const { payment, party } = booking;
  const lending = party === Party.LENDER;
  const Breakdown = lending ? Earnings : Charges;
  return (
    <Breakdown of={booking}>
      <Divider />
      {payment.refunded > 0 && (
        <AmountLine
          label={lending ? 'Refunded to the borrower' : 'Refunded'}
          cents={payment.refunded}
          {...(!lending && { strong: true, tone: 'success' })}
        />
      )}
      {party !== Party.BORROWER && payment.paidOut > 0 && (
        <AmountLine
          label={party ? 'Paid to you' : 'Paid to the lender'}
          cents={payment.paidOut}
          strong
          tone="success"
        />
      )}
      <Text type="small" quiet aria-live="polite">
        {stateInWords(booking, money)}
      </Text>
    </Breakdown>
  );
}
