import { periodOfDays } from '@nearlend/rules/days';
import { useState } from 'react';
import { stylesHook, TOUCH } from '../../theme';
import { daysOfPeriods, formatDays, stretchesOf } from '../../utils/days';
import { Button } from '../ui/Button';
import { Chip, ChipWrap } from '../ui/Chip';
import { Row, Stack } from '../ui/Stack';
import { Text } from '../ui/Text';
import { DayCalendar } from './DayCalendar';

/**
 * Blocks days: a tap blocks one, and a second tap all up to another. A tap on a blocked
 * day frees it. Ranges go round the `held` days. Other props are the calendar's.
 */
export function DayRanges({ days, held = [], onChange, ...calendar }) {
  const styles = useStyles();
  const [lastTapped, setLastTapped] = useState(null);
  const firstEnd = days.includes(lastTapped) ? lastTapped : null;

  function free(gone) {
    setLastTapped(null);
    onChange(days.filter((day) => !gone.includes(day)));
  }

  function tap(day) {
    if (
      day === firstEnd ||
      (!firstEnd && days.includes(day)) ||
      held.includes(day)
    )
      return free([day]);
    const [from, to] = [firstEnd ?? day, day].sort();
    const { timeZone } = calendar;
    const range = daysOfPeriods([periodOfDays(from, to, timeZone)], timeZone);
    const added = range.filter((each) => !held.includes(each));
    setLastTapped(firstEnd ? null : day);
    onChange([...new Set([...days, ...added])].sort());
  }

  return (
    <Stack>
      <Row style={styles.hint}>
        <Text type="small" quiet grow aria-live="polite">
          {firstEnd
            ? `From ${formatDays([firstEnd])}. Now tap the last day.`
            : 'Tap the first day, then the last.'}
        </Text>
        {firstEnd && (
          <Button
            label="Only this day"
            kind="soft"
            onPress={() => setLastTapped(null)}
          />
        )}
      </Row>
      <DayCalendar
        blocked
        chosen={days}
        taken={held}
        takenAs="booked"
        onDay={tap}
        {...calendar}
      />
      <ChipWrap style={styles.ranges}>
        {stretchesOf(days).map((stretch) => (
          <Chip
            key={stretch[0]}
            icon="close"
            label={formatDays(stretch)}
            aria-label={`Free ${formatDays(stretch)}`}
            onPress={() => free(stretch)}
          />
        ))}
      </ChipWrap>
    </Stack>
  );
}

// Both keep their room while empty, so that the days do not move between two taps.
const useStyles = stylesHook(() => ({
  hint: { minHeight: TOUCH },
  ranges: { minHeight: TOUCH },
}));
