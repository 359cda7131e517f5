import { limitsHandover } from '@nearlend/rules/handover-days';
import { DayCalendar } from '../../../components/form/DayCalendar';
import { Fold } from '../../../components/form/Fold';
import { InfoRow } from '../../../components/ui/InfoRow';
import { Card } from '../../../components/ui/Stack';
import { Heading, Text } from '../../../components/ui/Text';
import { daysOfPeriods } from '../../../utils/days';

export const NOT_BACK_YET = 'Not back yet';

export function Availability({ item }) {
  const { notBackYet, timeZone, handoverDays } = item;
  const taken = daysOfPeriods(item.unavailablePeriods, timeZone);
  const calendar = <DayCalendar {...{ taken, timeZone, handoverDays }} />;
  const marks = [
    taken.length > 0 && 'Crossed-out days are taken, in whole or in part.',
    limitsHandover(item) && 'Faint days have no pickup or return.',
  ].filter(Boolean);

  if (!notBackYet && marks.length === 0)
    return (
      <Card>
        <Fold icon="calendar-outline" title="Every day is free.">
          {calendar}
        </Fold>
      </Card>
    );
  return (
    <Card gap={notBackYet ? 12 : 4}>
      <Heading>Availability</Heading>
      {notBackYet ? (
        <InfoRow
          icon="hourglass-outline"
          title={NOT_BACK_YET}
          detail="Its last rental has not been returned, so it takes no requests for now."
        />
      ) : (
        <>
          <Text type="small" quiet>
            {marks.join(' ')}
          </Text>
          {calendar}
        </>
      )}
    </Card>
  );
}
