import { limitsHandover } from '@nearlend/rules/handover-days';
import { DayCalendar } from '../../../components/form/DayCalendar';
import { InfoRow } from '../../../components/ui/InfoRow';
import { Card } from '../../../components/ui/Stack';
import { Heading, Text } from '../../../components/ui/Text';
import { daysOfPeriods } from '../../../utils/days';

export const NOT_BACK_YET = 'Not back yet';

function FreeDays({ item }) {
  const taken = daysOfPeriods(item.unavailablePeriods, item.timeZone);
  return (
    <>
      <Text type="small" quiet>
        {taken.length > 0
          ? 'Crossed-out days are taken, in whole or in part.'
          : 'Every day is free.'}
        {limitsHandover(item) && ' Faint days have no pickup or return.'}
      </Text>
      <DayCalendar
        taken={taken}
        timeZone={item.timeZone}
        handoverDays={item.handoverDays}
      />
    </>
  );
}

export const Availability = ({ item }) => (
  <Card gap={item.notBackYet ? 12 : 4}>
    <Heading>Availability</Heading>
    {item.notBackYet ? (
      <InfoRow
        icon="hourglass-outline"
        title={NOT_BACK_YET}
        detail="Its last rental has not been returned, so it takes no requests for now."
      />
    ) : (
      <FreeDays item={item} />
    )}
  </Card>
);
