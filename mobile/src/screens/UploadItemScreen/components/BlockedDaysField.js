import { countOf, spanInWords } from '@nearlend/rules/counting';
import { LIMITS } from '@nearlend/rules/limits';
import { useState } from 'react';
import { useDispatch } from 'react-redux';
import { api } from '../../../api';
import { ButtonField } from '../../../components/form/ButtonField';
import { DayRanges } from '../../../components/form/DayRanges';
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
  const title =
    days.length > 0 ? `${countOf(days.length, 'day')} blocked` : 'None';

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
            Days when nobody can borrow it, up to{' '}
            {spanInWords(LIMITS.blockAhead)} ahead.
            {held.length > 0 && ' Red days are requested or booked.'}
          </Text>
          <Problem>{error}</Problem>
          <DayRanges
            showing={open.showing}
            timeZone={item?.timeZone}
            days={days}
            held={held}
            onChange={(blockedDays) => change({ blockedDays })}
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
