import { isOverdue, isUndecided } from '@nearlend/rules/claims';
import { ClaimStatus, ClaimType } from '@nearlend/rules/vocabulary';
import { useNow } from '../../hooks/useNow';
import { capitalized } from '../../utils/format';
import { Row } from '../ui/Stack';
import { Tag } from '../ui/Tag';

export const CLAIM_TYPE_NAMES = {
  [ClaimType.DAMAGED]: 'Damaged',
  [ClaimType.MISSING_PARTS]: 'Missing pieces',
  [ClaimType.NOT_RETURNED]: 'Not returned',
};

const TONES = {
  [ClaimStatus.RESOLVED]: 'success',
  [ClaimStatus.REJECTED]: 'error',
};

export const ClaimStatusTag = ({ claim }) => (
  <Tag
    label={capitalized(claim.status)}
    tone={TONES[claim.status] ?? 'primary'}
  />
);

export function ClaimTags({ claim }) {
  const now = useNow();
  return (
    <Row wrap gap={6}>
      <ClaimStatusTag claim={claim} />
      {claim.escalatedAt && isUndecided(claim) && (
        <Tag label="Escalated" tone="warning" />
      )}
      {isOverdue(claim, now) && <Tag label="Overdue" tone="error" />}
    </Row>
  );
}
