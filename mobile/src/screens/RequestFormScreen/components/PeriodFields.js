import { LIMITS } from '@nearlend/rules/limits';
import { overlaps } from '@nearlend/rules/periods';
import { describeUnits, UNIT_LENGTH, unitsIn } from '@nearlend/rules/pricing';
import { REFUSALS } from '@nearlend/rules/refusals';
import { set } from 'date-fns/set';
import { DayCalendar } from '../../../components/form/DayCalendar';
import { Field } from '../../../components/form/Field';
import { MomentInput } from '../../../components/form/MomentInput';
import { Card, Row } from '../../../components/layout/Stack';
import { IconButton } from '../../../components/ui/Button';
import { Problem, Text } from '../../../components/ui/Text';
import {
  dayOf,
  daysOfPeriods,
  periodOfDays,
  startOfDay,
} from '../../../services/days';
import { formatPeriod } from '../../../services/format';
import { isTaken, periodFrom } from '../../../services/rental-period';

export function PeriodFields({ item, period, problems, onChange }) {
  const { start, end } = period;
  const { priceUnit, unavailablePeriods } = item;
  const units = Math.max(0, unitsIn(period, priceUnit));
  const mostUnits = Math.floor(LIMITS.rentalMax / UNIT_LENGTH[priceUnit]);

  const moveStart = (moment) =>
    onChange({
      start: moment,
      end: new Date(moment.getTime() + (end - start)),
    });
  const moveToDay = (day) =>
    moveStart(
      set(startOfDay(day), {
        hours: start.getHours(),
        minutes: start.getMinutes(),
      }),
    );
  const setUnits = (count) => () =>
    onChange(periodFrom(start, Math.min(count, mostUnits), priceUnit));

  const chosen = problems?.end
    ? [dayOf(start)]
    : daysOfPeriods([period]).slice(0, 32);
  const takenThen = unavailablePeriods.filter((taken) =>
    chosen.some((day) => overlaps(taken, periodOfDays(day))),
  );

  return (
    <>
      <Card gap={4} style={{ paddingVertical: 8 }}>
        <DayCalendar
          showing={dayOf(start)}
          chosen={chosen}
          taken={daysOfPeriods(unavailablePeriods)}
          canChooseTaken
          onDay={moveToDay}
        />
        {takenThen.map((taken) => (
          <Text key={taken.start} type="caption" tone="error">
            Taken: {formatPeriod(taken)}
          </Text>
        ))}
      </Card>
      <Field name="start" label="Start" error={problems?.start}>
        <MomentInput
          label="Start"
          value={start}
          earliest={new Date()}
          wrong={problems?.start}
          onChange={moveStart}
        />
      </Field>
      <Field name="end" label="End" error={problems?.end}>
        <MomentInput
          label="End"
          value={end}
          earliest={start}
          wrong={problems?.end}
          onChange={(moment) => onChange({ start, end: moment })}
        />
        <Row>
          <IconButton
            name={`One ${priceUnit} less`}
            icon="remove"
            kind="soft"
            disabled={units <= 1}
            onPress={setUnits(units - 1)}
          />
          <Text type="strong" centre grow aria-live="polite">
            {units > 0 ? describeUnits(period, priceUnit) : ''}
          </Text>
          <IconButton
            name={`One ${priceUnit} more`}
            icon="add"
            kind="soft"
            disabled={units >= mostUnits}
            onPress={setUnits(units + 1)}
          />
        </Row>
        <Problem type="caption">
          {!problems &&
            isTaken(item, period) &&
            REFUSALS.DATES_UNAVAILABLE.message}
        </Problem>
      </Field>
    </>
  );
}
