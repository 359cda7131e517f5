import { holdsDates } from '@nearlend/rules/booking-flow';
import { lenderShare } from '@nearlend/rules/pricing';
import { Party, PaymentState } from '@nearlend/rules/vocabulary';
import { Divider } from 'react-native-paper';
import { Text } from '../ui/Text';
import { AmountLine, Charges } from './Charges';

const STATE_IN_WORDS = {
  [PaymentState.AUTHORIZED]:
    'The card is authorized, and is charged only on approval.',
  [PaymentState.CAPTURED]: 'The card has been charged.',
  [PaymentState.RELEASED]: 'The card hold was released. Nothing was charged.',
  [PaymentState.REFUNDED]: 'The charge was refunded in full.',
  [PaymentState.PARTLY_REFUNDED]: 'The charge was partly refunded.',
};

export function PaymentCard({ booking }) {
  const { payment, party } = booking;
  return (
    <Charges of={booking}>
      <Divider />
      {payment.refunded > 0 && (
        <AmountLine
          label="Refunded"
          cents={payment.refunded}
          strong
          tone="success"
        />
      )}
      {party === Party.LENDER && holdsDates(booking) && (
        <AmountLine
          label="You earn on completion"
          cents={lenderShare(booking.subtotal)}
          strong
          tone="success"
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
      <Text type="small" quiet>
        {STATE_IN_WORDS[payment.state]}
      </Text>
    </Charges>
  );
}
