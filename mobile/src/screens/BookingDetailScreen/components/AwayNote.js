import { clashesWithAway } from '@nearlend/rules/booking-flow';
import { Party } from '@nearlend/rules/vocabulary';
import { useSelector } from 'react-redux';
import { InfoRow } from '../../../components/ui/InfoRow';
import { Card } from '../../../components/ui/Stack';
import { selectAwayPeriods } from '../../../store/session';

export function AwayNote({ booking }) {
  const awayPeriods = useSelector(selectAwayPeriods);
  if (booking.party !== Party.LENDER || !clashesWithAway(booking, awayPeriods))
    return null;
  return (
    <Card>
      <InfoRow
        icon="airplane-outline"
        title="You are away for some of these dates"
        detail="It was requested before you said so, and it stands."
      />
    </Card>
  );
}
