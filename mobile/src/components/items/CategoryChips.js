import { Category } from '@nearlend/rules/vocabulary';
import { useEffect, useRef, useState } from 'react';
import { useWindowDimensions } from 'react-native';
import { choicesOf } from '../../utils/format';
import { Chip, ChipRow } from '../ui/Chip';

const CHOICES = [{ value: undefined, label: 'All' }, ...choicesOf(Category)];

/** The chosen chip is kept in the middle, since it may have been chosen on another screen. */
export function CategoryChips({ value, onChange }) {
  const row = useRef(null);
  const { width } = useWindowDimensions();
  const [middles, setMiddles] = useState({});
  const middle = middles[value] ?? 0;
  useEffect(() => {
    row.current.scrollTo({ x: Math.max(0, middle - width / 2) });
  }, [middle, width]);

  const measure = (choice, { x, width: size }) =>
    setMiddles((known) => ({ ...known, [choice.value]: x + size / 2 }));
  return (
    <ChipRow ref={row} role="radiogroup" aria-label="Category">
      {CHOICES.map((choice) => (
        <Chip
          key={choice.label}
          role="radio"
          label={choice.label}
          selected={choice.value === value}
          onLayout={({ nativeEvent }) => measure(choice, nativeEvent.layout)}
          onPress={() => onChange(choice.value)}
        />
      ))}
    </ChipRow>
  );
}
