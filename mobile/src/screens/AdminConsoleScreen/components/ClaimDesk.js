import { isUndecided, RESPONSE_HOURS } from '@nearlend/rules/claims';
import { OUTCOME_FIELDS, REPLY_FIELDS } from '@nearlend/rules/fields';
import { ClaimSeverity, ClaimStatus } from '@nearlend/rules/vocabulary';
import { claimCalls } from '../../../api/claims';
import { BookingSummary } from '../../../components/bookings/BookingSummary';
import { PaymentCard } from '../../../components/bookings/PaymentCard';
import { Timeline } from '../../../components/bookings/Timeline';
import { ClaimDetails } from '../../../components/claims/ClaimDetails';
import { Field } from '../../../components/form/Field';
import { FormText } from '../../../components/form/TextField';
import { Scroll } from '../../../components/layout/Scroll';
import { Card, Row } from '../../../components/layout/Stack';
import { Button } from '../../../components/ui/Button';
import { Loaded } from '../../../components/ui/Loaded';
import { Segments } from '../../../components/ui/Segments';
import { Problem } from '../../../components/ui/Text';
import { useCheckedForm } from '../../../hooks/useCheckedForm';
import { useOnline } from '../../../hooks/useOnline';
import { choicesOf } from '../../../services/format';

const SEVERITIES = choicesOf(ClaimSeverity).map(({ value, label }) => ({
  value,
  label: `${label} · ${RESPONSE_HOURS[value]} h`,
}));

function AgentTools({ claim: { id, severity } }) {
  const online = useOnline();
  const [setSeverity, setting] = claimCalls.useSetSeverityMutation();
  const [replyToClaim] = claimCalls.useReplyToClaimMutation();
  const [closeClaim] = claimCalls.useCloseClaimMutation();
  const reply = useCheckedForm(REPLY_FIELDS, { body: '' });
  const outcome = useCheckedForm(
    { resolution: OUTCOME_FIELDS.resolution },
    { resolution: '' },
  );

  const sendReply = reply.submit(async ({ body }, key) => {
    await replyToClaim({ id, key, body }).unwrap();
    reply.reset();
  });
  const close = (status) =>
    outcome.submit((fields) => closeClaim({ id, status, ...fields }).unwrap());

  return (
    <Card gap={16}>
      <Field label="Set severity" error={setting.error?.message}>
        <Segments
          name="Severity"
          choices={SEVERITIES}
          value={severity}
          disabled={!online || setting.isLoading}
          onChange={(chosen) => setSeverity({ id, severity: chosen })}
        />
      </Field>
      <FormText
        form={reply}
        name="body"
        label="Reply"
        multiline
        hint="Both parties see it."
      />
      <Problem>{reply.failure?.message}</Problem>
      <Button label="Send reply" kind="soft" writes onPress={sendReply} />
      <FormText
        form={outcome}
        name="resolution"
        label="Outcome"
        multiline
        hint="An outcome is final."
      />
      <Problem>{outcome.failure?.message}</Problem>
      <Row gap={12} align="flex-start">
        <Button
          label="Reject"
          kind="danger"
          large
          grow
          writes
          onPress={close(ClaimStatus.REJECTED)}
        />
        <Button
          label="Resolve"
          grow
          writes
          onPress={close(ClaimStatus.RESOLVED)}
        />
      </Row>
    </Card>
  );
}

export const ClaimDesk = ({ id }) => (
  <Loaded query={claimCalls.useClaimQuery(id)}>
    {(claim) => (
      <Scroll gap={12}>
        <ClaimDetails claim={claim} />
        {isUndecided(claim) && <AgentTools claim={claim} />}
        <BookingSummary booking={claim.booking} />
        <PaymentCard booking={claim.booking} />
        <Timeline booking={claim.booking} />
      </Scroll>
    )}
  </Loaded>
);
