import { Wear } from '@nearlend/rules/vocabulary';
import { Field } from '../../../components/form/Field';
import { Fold } from '../../../components/form/Fold';
import { TextField } from '../../../components/form/TextField';
import { Chip, ChipWrap } from '../../../components/ui/Chip';
import { useMoney } from '../../../hooks/useMoney';
import { choicesOf } from '../../../utils/format';

const CONDITIONS = [{ value: '', label: 'Not given' }, ...choicesOf(Wear)];

export function DetailsFields({ listing: { draft, change }, errors }) {
  const { condition, worthText, pickupNote } = draft;
  return (
    <Fold
      icon="options-outline"
      title="More details"
      detail="Condition, replacement value, pickup note"
      startsOpen={Boolean(condition || worthText || pickupNote)}
      needed={errors.worth || errors.pickupNote}
    >
      <Field name="condition" label="Condition" optional>
        <ChipWrap role="radiogroup" aria-label="Condition">
          {CONDITIONS.map(({ value, label }) => (
            <Chip
              key={value}
              role="radio"
              label={label}
              selected={value === condition}
              onPress={() => change({ condition: value })}
            />
          ))}
        </ChipWrap>
      </Field>
      <TextField
        name="worth"
        label="Replacement value"
        optional
        prefix={useMoney().symbol}
        inputMode="decimal"
        hint="Only lender services sees it, if there is a claim."
        value={worthText}
        error={errors.worth}
        onChangeText={(typed) => change({ worthText: typed })}
      />
      <TextField
        name="pickupNote"
        label="Pickup note"
        optional
        placeholder="Side gate, number 12"
        hint="Shared with the exact spot, after you approve."
        value={pickupNote}
        error={errors.pickupNote}
        onChangeText={(typed) => change({ pickupNote: typed })}
      />
    </Fold>
  );
}
