import {
  awaitsNoShowAnswer,
  hasConfirmedHandover,
  isDisputed,
  isOfferedBack,
  nextDeadline,
  noShowAnswerDue,
} from '@nearlend/rules/booking-flow';
import { BookingStatus, Party } from '@nearlend/rules/vocabulary';
import { Text } from '../../../components/ui/Text';
import { formatMoment } from '../../../utils/format';
import { useStyles } from '../BookingDetailScreen.styles';

const dueBack = ({ end }) => `Due back on ${formatMoment(end)}.`;

function aboutRequest(booking, lending) {
  if (booking.approvalPending)
    return `${lending ? 'You have' : 'The lender has'} said yes. The approval goes through by itself once the payment provider answers.`;
  const byThen = `${formatMoment(nextDeadline(booking).at)}, or the request expires.`;
  if (!booking.chargeFailedAt)
    return `${lending ? 'Answer by' : 'The lender has until'} ${byThen}`;
  return lending
    ? `The card could not be charged. The borrower can send another by ${byThen}`
    : `Your card could not be charged. Send another by ${byThen}`;
}

function aboutNoShow(booking) {
  const due = formatMoment(noShowAnswerDue(booking));
  const otherwise =
    nextDeadline(booking).transition.to === BookingStatus.CANCELLED
      ? 'the booking is cancelled'
      : 'lender services decide';
  return booking.noShowBy === booking.party
    ? `You reported a no-show. With no answer by ${due}, ${otherwise}.`
    : `The ${booking.noShowBy} reported a no-show. Agree or object by ${due}, or ${otherwise}.`;
}

function aboutHandover(booking, lending) {
  if (isDisputed(booking))
    return `Lender services will decide whether the item was handed over. The money waits until then.${lending ? '' : ' If you did get it, confirm the handover.'}`;
  if (awaitsNoShowAnswer(booking)) return aboutNoShow(booking);
  if (hasConfirmedHandover(booking, Party.BORROWER)) {
    return lending
      ? 'The borrower has confirmed the handover. Confirm it too.'
      : `You have confirmed the handover. ${dueBack(booking)}`;
  }
  if (!lending)
    return 'Arrange the meetup in the chat. Confirm the handover when you get the item.';
  return hasConfirmedHandover(booking, Party.LENDER)
    ? 'Ask the borrower to confirm the handover in their app too.'
    : 'Keep the item until the borrower has confirmed the handover in their app.';
}

const ADVICE = {
  [BookingStatus.REQUESTED]: aboutRequest,
  [BookingStatus.APPROVED]: aboutHandover,
  [BookingStatus.ACTIVE]: dueBack,
  [BookingStatus.RETURN_PENDING]: (booking, lending) =>
    lending
      ? `${isOfferedBack(booking) ? 'The borrower has offered it back early. ' : ''}Confirm the return once you have the item back.`
      : 'Return the item. The lender will then confirm it.',
};

export function NextStep({ booking }) {
  const styles = useStyles();
  const advice = ADVICE[booking.status]?.(
    booking,
    booking.party === Party.LENDER,
  );
  if (!advice) return null;
  return (
    <>
      {booking.itemNotBackYet && (
        <Text centre tone="warning" style={styles.advice}>
          This item is not back yet from an earlier rental.
        </Text>
      )}
      <Text centre aria-live="polite" style={styles.advice}>
        {advice}
      </Text>
    </>
  );
}
