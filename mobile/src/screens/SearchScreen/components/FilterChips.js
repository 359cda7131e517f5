import { periodOfDays } from '@nearlend/rules/days';
import { priceAsTyped } from '@nearlend/rules/money';
import { PriceUnit } from '@nearlend/rules/vocabulary';
import { useState } from 'react';
import { DayCalendar } from '../../../components/form/DayCalendar';
import { TextField } from '../../../components/form/TextField';
import { AreaChip } from '../../../components/location/AreaChip';
import { Button } from '../../../components/ui/Button';
import { ButtonRow } from '../../../components/ui/ButtonRow';
import { Chip, ChipRow } from '../../../components/ui/Chip';
import { Segments } from '../../../components/ui/Segments';
import { Sheet } from '../../../components/ui/Sheet';
import { Text } from '../../../components/ui/Text';
import { useMoney } from '../../../hooks/useMoney';
import { daysOfPeriods, formatDays } from '../../../utils/days';
import { choicesOf } from '../../../utils/format';
import { SortChip } from './SortChip';

const UNITS = [{ value: undefined, label: 'Any' }, ...choicesOf(PriceUnit)];

const ClearOrApply = ({ onClear, onApply }) => (
  <ButtonRow shares={[1, 2]}>
    <Button label="Clear" kind="plain" large onPress={onClear} />
    <Button label="Apply" onPress={onApply} />
  </ButtonRow>
);

function MaxPrice({ filters, apply }) {
  const money = useMoney();
  const [text, setText] = useState(
    filters.maxPrice ? priceAsTyped(filters.maxPrice) : '',
  );
  const [problem, setProblem] = useState();
  function submit() {
    const { value, error } = text.trim() ? money.parse(text) : {};
    if (error) setProblem(error);
    else apply({ maxPrice: value });
  }
  return (
    <>
      <TextField
        label="At most"
        prefix={money.symbol}
        hint="Compared with the price on each card."
        inputMode="decimal"
        autoFocus
        value={text}
        error={problem}
        onChangeText={setText}
        onSubmitEditing={submit}
      />
      <ClearOrApply
        onClear={() => apply({ maxPrice: undefined })}
        onApply={submit}
      />
    </>
  );
}

const Unit = ({ filters, apply }) => (
  <Segments
    name="Unit"
    choices={UNITS}
    value={filters.priceUnit}
    onChange={(priceUnit) => apply({ priceUnit })}
  />
);

function Dates({ filters, apply }) {
  const [{ from, to }, setRange] = useState(filters);
  const choose = (day) =>
    setRange(
      from === to && day > from ? { from, to: day } : { from: day, to: day },
    );
  return (
    <>
      <Text type="small" quiet>
        Tap the first day, then the last.
      </Text>
      <DayCalendar
        showing={filters.from}
        chosen={from ? daysOfPeriods([periodOfDays(from, to)]) : []}
        onDay={choose}
      />
      <ClearOrApply
        onClear={() => apply({ from: undefined, to: undefined })}
        onApply={() => apply({ from, to })}
      />
    </>
  );
}

const SHEETS = { 'Max price': MaxPrice, Unit, 'Free on': Dates };

export function FilterChips({ filters, onChange }) {
  const { sort, maxPrice, priceUnit, from, to } = filters;
  const money = useMoney();
  const [open, setOpen] = useState(null);
  const Content = SHEETS[open];
  const chip = (title, icon, chosen) => (
    <Chip
      icon={icon}
      label={chosen || title}
      selected={Boolean(chosen)}
      onPress={() => setOpen(title)}
    />
  );

  function apply(changes) {
    onChange(changes);
    setOpen(null);
  }

  return (
    <ChipRow>
      {sort && <SortChip sort={sort} onChange={onChange} />}
      {chip(
        'Max price',
        'pricetag-outline',
        maxPrice && `Up to ${money.short(maxPrice)}`,
      )}
      {chip('Unit', 'time-outline', priceUnit && `By the ${priceUnit}`)}
      {chip('Free on', 'calendar-outline', from && formatDays([from, to]))}
      <AreaChip />
      {open && (
        <Sheet title={open} onClose={() => setOpen(null)}>
          <Content filters={filters} apply={apply} />
        </Sheet>
      )}
    </ChipRow>
  );
}
