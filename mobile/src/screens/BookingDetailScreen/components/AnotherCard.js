import { BookingAction } from '@nearlend/rules/vocabulary';
import { useDispatch } from 'react-redux';
import { CardField } from '../../../components/bookings/CardField';
import { Button } from '../../../components/ui/Button';
import { Card } from '../../../components/ui/Stack';
import { Problem } from '../../../components/ui/Text';
import { useCheckedForm } from '../../../hooks/useCheckedForm';
import { useMoney } from '../../../hooks/useMoney';
import { cardToken, settle } from '../../../services/payments';

const CHECKS = { paymentMethod: cardToken };

/** Sends a request whose charge failed again. */
export function AnotherCard({ booking }) {
  const dispatch = useDispatch();
  const money = useMoney();
  const form = useCheckedForm(CHECKS, { paymentMethod: '' });
  const send = form.submit((fields, key) =>
    dispatch(settle({ booking, action: BookingAction.RESEND, key, ...fields })),
  );
  return (
    <Card>
      <CardField form={form} />
      <Problem centre>{form.failure?.message}</Problem>
      <Button
        label={`Send again · ${money.exact(booking.total)}`}
        writes
        onPress={send}
      />
    </Card>
  );
}
