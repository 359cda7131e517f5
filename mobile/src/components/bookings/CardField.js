import { useWatch } from 'react-hook-form';
import { TEST_CARDS } from '../../services/payments';
import { FormText } from '../form/TextField';
import { Chip, ChipWrap } from '../ui/Chip';

export function CardField({ form }) {
  const typed = useWatch({ control: form.control, name: 'paymentMethod' });
  return (
    <FormText
      form={form}
      name="paymentMethod"
      label="Card number"
      aside="Test payments"
      hint="No real money moves. Choose a test card."
      inputMode="numeric"
      autoComplete="off"
    >
      <ChipWrap role="radiogroup" aria-label="Test cards">
        {TEST_CARDS.map(({ number, label }) => (
          <Chip
            key={number}
            role="radio"
            label={label}
            selected={typed === number}
            onPress={() =>
              form.setValue('paymentMethod', number, { shouldValidate: true })
            }
          />
        ))}
      </ChipWrap>
    </FormText>
  );
}
