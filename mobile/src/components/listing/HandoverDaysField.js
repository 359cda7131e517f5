import {
  EVERY_DAY,
  WEEKEND,
  weekdayName,
  WORKING_DAYS,
} from '@nearlend/rules/handover-days';
import { useState } from 'react';
import { shallowEqual } from 'react-redux';
import { Field } from '../form/Field';
import { Chip, ChipWrap } from '../ui/Chip';

const LABEL = 'Pickup and return days';

const USUAL = {
  'Any day': EVERY_DAY,
  'Weekends only': WEEKEND,
  'Weekdays only': WORKING_DAYS,
};

export function HandoverDaysField({ listing: { draft, change }, error }) {
  const days = draft.handoverDays;
  const [wantsOwn, setWantsOwn] = useState(false);
  const usual =
    !wantsOwn &&
    Object.keys(USUAL).find((label) => shallowEqual(USUAL[label], days));

  function choose(label) {
    setWantsOwn(false);
    change({ handoverDays: USUAL[label] });
  }
  function toggle(weekday) {
    setWantsOwn(true);
    change({
      handoverDays: EVERY_DAY.filter(
        (day) => days.includes(day) !== (day === weekday),
      ),
    });
  }

  return (
    <Field
      name="handoverDays"
      label={LABEL}
      hint="A rental starts and ends on one of these, and can run through the others."
      error={error}
    >
      <ChipWrap role="radiogroup" aria-label={LABEL}>
        {Object.keys(USUAL).map((label) => (
          <Chip
            key={label}
            role="radio"
            label={label}
            selected={label === usual}
            onPress={() => choose(label)}
          />
        ))}
        <Chip
          role="radio"
          label="Choose days"
          selected={!usual}
          onPress={() => setWantsOwn(true)}
        />
      </ChipWrap>
      {!usual && (
        <ChipWrap>
          {EVERY_DAY.map((weekday) => (
            <Chip
              key={weekday}
              role="checkbox"
              label={weekdayName(weekday).slice(0, 3)}
              aria-label={weekdayName(weekday)}
              selected={days.includes(weekday)}
              onPress={() => toggle(weekday)}
            />
          ))}
        </ChipWrap>
      )}
    </Field>
  );
}
