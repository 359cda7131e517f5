import {
  awaitsAnswerOf,
  awaitsNoShowAnswer,
  isDisputed,
} from '@nearlend/rules/booking-flow';
import { BookingStatus } from '@nearlend/rules/vocabulary';
import { capitalized } from '../../utils/format';
import { Tag } from '../ui/Tag';

const TONES = {
  [BookingStatus.APPROVED]: 'success',
  [BookingStatus.ACTIVE]: 'success',
  [BookingStatus.RETURN_PENDING]: 'warning',
  [BookingStatus.DENIED]: 'error',
};

function tagOf(booking) {
  const { status, party } = booking;
  const waiting = (label, needsYou = awaitsAnswerOf(booking, party)) => ({
    label,
    tone: needsYou ? 'warning' : 'primary',
  });
  if (status === BookingStatus.REQUESTED) {
    if (booking.approvalPending) return waiting('Approval pending');
    return waiting(booking.chargeFailedAt ? 'Charge failed' : 'Requested');
  }
  if (isDisputed(booking)) return waiting('Disputed', !party);
  if (awaitsNoShowAnswer(booking)) return waiting('No-show reported');
  if (status === BookingStatus.RETURN_PENDING && booking.notBackAt)
    return waiting('Not back yet', true);
  return { label: capitalized(status), tone: TONES[status] };
}

export const BookingTag = ({ booking }) => <Tag {...tagOf(booking)} />;
