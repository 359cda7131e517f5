import { countOf } from '@nearlend/rules/counting';
import { useState } from 'react';
import { ButtonField } from '../../../components/form/ButtonField';
import { DayCalendar } from '../../../components/form/DayCalendar';
import { Row } from '../../../components/layout/Stack';
import { Button } from '../../../components/ui/Button';
import { Sheet } from '../../../components/ui/Sheet';
import { Text } from '../../../components/ui/Text';
import { daysOfPeriods } from '../../../services/days';
import { blockedDaysOf } from '../../../services/listing/draft';

export function BlockedDaysField({ listing: { draft, change }, item, error }) {
  const [open, setOpen] = useState(false);
  const days = blockedDaysOf(draft, item);
  const savedDays = daysOfPeriods(item?.blockedPeriods ?? []);
  const booked = daysOfPeriods(item?.unavailablePeriods ?? []).filter(
    (day) => !savedDays.includes(day) && !days.includes(day),
  );
  const toggle = (day) =>
    change({
      blockedDays: days.includes(day)
        ? days.filter((other) => other !== day)
        : [...days, day],
    });
  const title =
    days.length > 0
      ? `${countOf(days.length, 'day')} blocked`
      : 'Available every day';

  return (
    <>
      <ButtonField
        name="blockedPeriods"
        label="Blocked days"
        optional
        icon="calendar"
        title={title}
        detail="Mark days when you need it"
        error={error}
        onPress={() => setOpen(true)}
      />
      {open && (
        <Sheet title="Blocked days" onClose={() => setOpen(false)}>
          <Text type="small" quiet>
            Tap the days when nobody can borrow it, up to a year ahead.
          </Text>
          <DayCalendar
            chosen={days}
            taken={booked}
            takenAs="booked"
            onDay={toggle}
          />
          <Row gap={12}>
            <Button
              label="Clear all"
              kind="plain"
              large
              grow
              onPress={() => change({ blockedDays: [] })}
            />
            <Button label="Done" grow={2} onPress={() => setOpen(false)} />
          </Row>
        </Sheet>
      )}
    </>
  );
}
