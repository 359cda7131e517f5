import { holdsDates } from '@nearlend/rules/booking-flow';
import { millis } from '@nearlend/rules/time';
import { BookingStatus, Party } from '@nearlend/rules/vocabulary';
import { useNavigation } from '@react-navigation/native';
import { Button } from '../../../components/ui/Button';

/** Opens the request form on the time after this rental or, once it is over, on another as long. */
export function RequestMore({ booking }) {
  const navigation = useNavigation();
  const { party, status, itemId, cardUrl, start, end, bookedEnd } = booking;
  const isActive = status === BookingStatus.ACTIVE;
  // With no cover, the lender has deleted their account.
  if (
    party !== Party.BORROWER ||
    !cardUrl ||
    (holdsDates(booking) && !isActive)
  )
    return null;
  const wish = isActive
    ? { after: millis(end) }
    : { lasting: millis(bookedEnd ?? end) - millis(start) };
  return (
    <Button
      label={isActive ? 'Extend' : 'Rent again'}
      kind="plain"
      writes
      onPress={() =>
        navigation.navigate('RequestForm', { id: itemId, ...wish })
      }
    />
  );
}
