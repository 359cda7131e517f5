import { countOf } from '@nearlend/rules/counting';
import { BookingTag } from '../../../components/bookings/BookingTag';
import {
  CLAIM_TYPE_NAMES,
  ClaimTags,
} from '../../../components/claims/ClaimTags';
import { Row } from '../../../components/ui/Stack';
import { Text } from '../../../components/ui/Text';
import { useMoney } from '../../../hooks/useMoney';
import { capitalized, formatMoment, nameOf } from '../../../utils/format';

/* What each queue shows under an entry's title. */

const Line = (props) => <Text type="small" quiet {...props} />;

export const ClaimEntry = ({ entry: claim }) => (
  <>
    <Line>
      {CLAIM_TYPE_NAMES[claim.type]} ·{' '}
      {claim.severity
        ? `${capitalized(claim.severity)} severity`
        : 'No severity set'}
    </Line>
    <Line>
      {claim.closedAt
        ? `Closed ${formatMoment(claim.closedAt)}`
        : `Due ${formatMoment(claim.dueBy)}`}
    </Line>
    <ClaimTags claim={claim} />
  </>
);

export const ReportEntry = ({ entry: report }) => (
  <>
    <Line>
      {capitalized(report.kind)} · {nameOf(report.member)}
      {report.memberSuspended && ' (suspended)'} ·{' '}
      {formatMoment(report.createdAt)}
    </Line>
    <Line numberOfLines={2}>{report.reason}</Line>
  </>
);

export const DisputeEntry = ({ entry: booking }) => (
  <>
    <Line>
      {useMoney().exact(booking.total)} ·{' '}
      {booking.disputeClosedAt
        ? `closed ${formatMoment(booking.disputeClosedAt)}`
        : `since ${formatMoment(booking.disputedAt)}`}
    </Line>
    <Row>
      <BookingTag booking={booking} />
    </Row>
  </>
);

export const PaymentEntry = ({ entry: move }) => (
  <>
    <Text tone="warning">
      {capitalized(move.kind)} of {useMoney().exact(move.amount)}
    </Text>
    <Line>
      {countOf(move.failures, 'failure')} since {formatMoment(move.createdAt)}
    </Line>
    <Line>Next try {formatMoment(move.retryAt)}</Line>
    <Line selectable>At the provider: {move.paymentIntentId ?? move.id}</Line>
  </>
);
