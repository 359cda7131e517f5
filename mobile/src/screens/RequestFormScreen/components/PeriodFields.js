import { dayOf, periodOfDays } from '@nearlend/rules/days';
import {
  handoverDaysInWords,
  limitsHandover,
} from '@nearlend/rules/handover-days';
import { LIMITS } from '@nearlend/rules/limits';
import { overlaps } from '@nearlend/rules/periods';
import { describeUnits, unitsIn } from '@nearlend/rules/pricing';
import { REFUSALS } from '@nearlend/rules/refusals';
import { DAY } from '@nearlend/rules/time';
import { DayCalendar } from '../../../components/form/DayCalendar';
import { Field } from '../../../components/form/Field';
import { IconButton } from '../../../components/ui/Button';
import { Card, Row } from '../../../components/ui/Stack';
import { Problem, Text } from '../../../components/ui/Text';
import { endAfterStep, isTaken } from '../../../services/rental-period';
import { daysOfPeriods } from '../../../utils/days';
import { formatPeriod } from '../../../utils/format';
import { useStyles } from '../RequestFormScreen.styles';
import { MomentInput } from './MomentInput';

const MOST_DAYS_TOUCHED = LIMITS.rentalMax / DAY + 1;

export function PeriodFields({ item, choice, problems, now }) {
  const styles = useStyles();
  const { period, setStart, setEnd, tapDay } = choice;
  const { start, end } = period;
  const { priceUnit, unavailablePeriods, timeZone } = item;
  const units = Math.max(0, unitsIn(period, priceUnit));
  const [earlier, later] = [-1, 1].map((step) =>
    endAfterStep(period, item, step),
  );

  const chosen = problems?.end
    ? [dayOf(start, timeZone)]
    : daysOfPeriods([period], timeZone).slice(0, MOST_DAYS_TOUCHED);
  const takenThen = unavailablePeriods.filter((taken) =>
    chosen.some((day) => overlaps(taken, periodOfDays(day, day, timeZone))),
  );

  return (
    <>
      <Card gap={4} style={styles.calendar}>
        <DayCalendar
          showing={dayOf(start, timeZone)}
          timeZone={timeZone}
          chosen={chosen}
          taken={daysOfPeriods(unavailablePeriods, timeZone)}
          canChooseTaken
          handoverDays={item.handoverDays}
          onDay={tapDay}
        />
        <Text type="caption" quiet centre>
          Tap the first day, then the last.
          {limitsHandover(item) &&
            ` Pickup and return are on ${handoverDaysInWords(item.handoverDays)} only.`}
        </Text>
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
          earliest={new Date(now)}
          wrong={problems?.start}
          onChange={setStart}
        />
      </Field>
      <Field name="end" label="End" error={problems?.end}>
        <MomentInput
          label="End"
          value={end}
          earliest={start}
          wrong={problems?.end}
          onChange={setEnd}
        />
        <Row>
          <IconButton
            name={`One ${priceUnit} less`}
            icon="remove"
            kind="soft"
            disabled={!earlier}
            onPress={() => setEnd(earlier)}
          />
          <Text type="strong" centre grow aria-live="polite">
            {units > 0 ? describeUnits(period, priceUnit) : ''}
          </Text>
          <IconButton
            name={`One ${priceUnit} more`}
            icon="add"
            kind="soft"
            disabled={!later}
            onPress={() => setEnd(later)}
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
