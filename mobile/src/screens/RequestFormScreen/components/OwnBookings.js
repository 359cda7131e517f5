import { holdsDates } from '@nearlend/rules/booking-flow';
import { BookingSide, BookingStatus } from '@nearlend/rules/vocabulary';
import { bookingCalls } from '../../../api/bookings';
import { InfoRow } from '../../../components/ui/InfoRow';
import { useEntries } from '../../../components/ui/PagedList';
import { Card } from '../../../components/ui/Stack';
import { formatPeriod } from '../../../utils/format';

/** The member's own bookings of the item, which the calendar cannot tell from anybody else's. */
export function OwnBookings({ item, onOpen }) {
  const query = bookingCalls.useBookingsInfiniteQuery(BookingSide.BORROWING);
  return useEntries(query.currentData)
    ?.filter((booking) => booking.itemId === item.id && holdsDates(booking))
    .map((booking) => (
      <Card key={booking.id}>
        <InfoRow
          icon="calendar-outline"
          title={`You have already ${booking.status === BookingStatus.REQUESTED ? 'requested' : 'booked'} this`}
          detail={formatPeriod(booking)}
          onPress={() => onOpen(booking)}
        />
      </Card>
    ));
}
