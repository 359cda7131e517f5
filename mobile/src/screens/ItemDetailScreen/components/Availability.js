import { DayCalendar } from '../../../components/form/DayCalendar';
import { Card } from '../../../components/layout/Stack';
import { Heading, Text } from '../../../components/ui/Text';
import { daysOfPeriods } from '../../../services/days';

export function Availability({ item }) {
  const taken = daysOfPeriods(item.unavailablePeriods);
  return (
    <Card gap={4}>
      <Heading>Availability</Heading>
      <Text type="small" quiet>
        {taken.length > 0
          ? 'Crossed-out days are taken, in whole or in part.'
          : 'Every day is free.'}
      </Text>
      <DayCalendar taken={taken} />
    </Card>
  );
}
