import {
  hasConfirmedHandover,
  nextDeadline,
} from '@nearlend/rules/booking-flow';
import { BookingStatus, Party } from '@nearlend/rules/vocabulary';
import { Text } from '../../../components/ui/Text';
import { formatMoment } from '../../../services/format';

function adviceFor(booking) {
  const lending = booking.party === Party.LENDER;
  switch (booking.status) {
    case BookingStatus.REQUESTED:
      return `${lending ? 'Answer by' : 'The lender has until'} ${formatMoment(nextDeadline(booking).at)}, or the request expires.`;
    case BookingStatus.APPROVED:
      if (!lending)
        return 'Arrange the meetup in the chat. Confirm the handover when you get the item.';
      return hasConfirmedHandover(booking, Party.BORROWER)
        ? 'The borrower has confirmed the handover. Confirm it too.'
        : 'Keep the item until the borrower has confirmed the handover in their app.';
    case BookingStatus.ACTIVE:
      return `Due back on ${formatMoment(booking.end)}.`;
    case BookingStatus.RETURN_PENDING:
      return lending
        ? 'Confirm the return once you have the item back.'
        : 'Return the item. The lender will then confirm it.';
    default:
      return null;
  }
}

export function NextStep({ booking }) {
  const advice = adviceFor(booking);
  return (
    advice && (
      <Text centre style={{ marginHorizontal: 8 }}>
        {advice}
      </Text>
    )
  );
}
