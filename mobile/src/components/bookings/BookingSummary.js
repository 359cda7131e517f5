import { otherParty } from '@nearlend/rules/booking-flow';
import { lenderShare } from '@nearlend/rules/pricing';
import { Party } from '@nearlend/rules/vocabulary';
import { useMoney } from '../../hooks/useMoney';
import { formatPeriod, nameOf } from '../../utils/format';
import { RowPicture } from '../ui/Photo';
import { Card, Row, Stack } from '../ui/Stack';
import { Text } from '../ui/Text';
import { BookingTag } from './BookingTag';

function partiesOf(booking) {
  if (!booking.party)
    return `${nameOf(booking.lender)} to ${nameOf(booking.borrower)}`;
  return `${booking.party === Party.LENDER ? 'To' : 'From'} ${nameOf(booking[otherParty(booking.party)])}`;
}

/** A lender sees their own share: after a late cancel, the part of it that they were paid. */
const amountFor = ({ party, total, subtotal, payment }) =>
  party === Party.LENDER ? payment.paidOut || lenderShare(subtotal) : total;

export const BookingSummary = ({ booking, ...card }) => (
  <Card {...card}>
    <Row gap={12}>
      <RowPicture path={booking.cardUrl} />
      <Stack gap={2} grow align="flex-start">
        <Text type="strong" numberOfLines={2}>
          {booking.title}
        </Text>
        <Text type="small" quiet numberOfLines={1}>
          {partiesOf(booking)}
        </Text>
        <BookingTag booking={booking} />
      </Stack>
    </Row>
    <Row spread wrap>
      <Text type="small" quiet>
        {formatPeriod(booking)}
      </Text>
      <Text type="strong" tone="primary">
        {useMoney().exact(amountFor(booking))}
      </Text>
    </Row>
  </Card>
);
