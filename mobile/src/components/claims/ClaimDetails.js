import { partyOf } from '@nearlend/rules/booking-flow';
import { ASSUMED_SEVERITY } from '@nearlend/rules/claims';
import { useSeenNotices } from '../../hooks/useSeenNotices';
import { capitalized, formatMoment } from '../../utils/format';
import { PhotoStrip } from '../photos/PhotoStrip';
import { InfoRow } from '../ui/InfoRow';
import { Card, Row } from '../ui/Stack';
import { Heading, Text } from '../ui/Text';
import { CLAIM_TYPE_NAMES, ClaimTags } from './ClaimTags';

const Said = ({ who, at, children }) => (
  <Card gap={6}>
    <Row spread wrap>
      <Text type="label" tone="primary">
        {who}
      </Text>
      <Text type="caption" quiet>
        {formatMoment(at)}
      </Text>
    </Row>
    <Text selectable>{children}</Text>
  </Card>
);

/** A claim as its parties and agents all see it. */
export function ClaimDetails({ claim }) {
  useSeenNotices(claim.bookingId);
  return (
    <>
      <Card>
        <Row spread wrap>
          <Heading>{CLAIM_TYPE_NAMES[claim.type]}</Heading>
          <ClaimTags claim={claim} />
        </Row>
        <Text type="caption" quiet>
          Filed by the {partyOf(claim.booking, claim.filerId)},{' '}
          {formatMoment(claim.filedAt)}
        </Text>
        <Text selectable>{claim.description}</Text>
        {claim.photoUrls.length > 0 && (
          <PhotoStrip urls={claim.photoUrls} title="Claim photo" />
        )}
      </Card>
      <Card>
        <InfoRow
          icon="speedometer-outline"
          title="Severity"
          detail={
            claim.severity
              ? capitalized(claim.severity)
              : `${capitalized(ASSUMED_SEVERITY)}, until an agent sets it`
          }
        />
        <InfoRow
          icon="time-outline"
          title="Response due by"
          detail={formatMoment(claim.dueBy)}
        />
      </Card>
      {claim.replies.map(({ id, body, at }) => (
        <Said key={id} who="Lender services" at={at}>
          {body}
        </Said>
      ))}
      {claim.resolution && (
        <Said who={`Outcome: ${claim.status}`} at={claim.closedAt}>
          {claim.resolution}
        </Said>
      )}
    </>
  );
}
