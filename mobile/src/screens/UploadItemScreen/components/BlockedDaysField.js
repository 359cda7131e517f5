import { countOf, spanInWords } from '@nearlend/rules/counting';
import { LIMITS } from '@nearlend/rules/limits';
import { useState } from 'react';
import { useDispatch } from 'react-redux';
import { api } from '../../../api';
import { ButtonField } from '../../../components/form/ButtonField';
import { DayCalendar } from '../../../components/form/DayCalendar';
import { Button } from '../../../components/ui/Button';
import { ButtonRow } from '../../../components/ui/ButtonRow';
import { Sheet } from '../../../components/ui/Sheet';
import { Problem, Text } from '../../../components/ui/Text';
import { heldDaysOf } from '../../../services/listing/blocked-days';

export function BlockedDaysField({ listing: { draft, item, change }, error }) {
  const dispatch = useDispatch();
  const [open, setOpen] = useState(null);
  const days = draft.blockedDays;
  const held = heldDaysOf(item);

  function show() {
    // A request may have come since the form opened.
    if (item)
      dispatch(api.util.invalidateTags([{ type: 'Item', id: item.id }]));
    setOpen({ showing: held.find((day) => days.includes(day)) });
  }
  const toggle = (day) =>
    change({
      blockedDays: days.includes(day)
        ? days.filter((other) => other !== day)
        : [...days, day].sort(),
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
        onPress={show}
      />
      {open && (
        <Sheet title="Blocked days" onClose={() => setOpen(null)}>
          <Text type="small" quiet>
            Tap the days when nobody can borrow it, up to{' '}
            {spanInWords(LIMITS.blockAhead)} ahead.
            {held.length > 0 && ' Crossed-out days are requested or booked.'}
          </Text>
          <Problem>{error}</Problem>
          <DayCalendar
            showing={open.showing}
            timeZone={item?.timeZone}
            chosen={days}
            taken={held}
            takenAs="booked"
            onDay={toggle}
          />
          <ButtonRow shares={[1, 2]}>
            <Button
              label="Clear all"
              kind="plain"
              large
              onPress={() => change({ blockedDays: [] })}
            />
            <Button label="Done" onPress={() => setOpen(null)} />
          </ButtonRow>
        </Sheet>
      )}
    </>
  );
}
