import { BookingStatus, Party } from '@nearlend/rules/vocabulary';
import { capitalized } from '../../services/format';
import { Tag } from '../ui/Tag';

function toneOf({ status, party }) {
  if (status === BookingStatus.REQUESTED)
    return party === Party.LENDER ? 'warning' : 'primary';
  const tones = {
    [BookingStatus.APPROVED]: 'success',
    [BookingStatus.ACTIVE]: 'success',
    [BookingStatus.RETURN_PENDING]: 'warning',
    [BookingStatus.DENIED]: 'error',
  };
  return tones[status];
}

export const BookingTag = ({ booking }) => (
  <Tag label={capitalized(booking.status)} tone={toneOf(booking)} />
);
