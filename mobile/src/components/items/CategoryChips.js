import { Category } from '@nearlend/rules/vocabulary';
import { choicesOf } from '../../services/format';
import { Chip, ChipRow } from '../ui/Chip';

const CHOICES = [{ value: undefined, label: 'All' }, ...choicesOf(Category)];

export const CategoryChips = ({ value, onChange }) => (
  <ChipRow role="radiogroup" aria-label="Category">
    {CHOICES.map((choice) => (
      <Chip
        key={choice.label}
        role="radio"
        label={choice.label}
        selected={choice.value === value}
        onPress={() => onChange(choice.value)}
      />
    ))}
  </ChipRow>
);
