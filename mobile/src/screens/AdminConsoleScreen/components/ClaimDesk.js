import { isUndecided, RESPONSE_HOURS } from '@nearlend/rules/claims';
import { OUTCOME_FIELDS, REPLY_FIELDS } from '@nearlend/rules/fields';
import { REFUSALS } from '@nearlend/rules/refusals';
import { ClaimSeverity, ClaimStatus } from '@nearlend/rules/vocabulary';
import { claimCalls } from '../../../api/claims';
import { BookingSummary } from '../../../components/bookings/BookingSummary';
import { PaymentCard } from '../../../components/bookings/PaymentCard';
import { Timeline } from '../../../components/bookings/Timeline';
import { ClaimDetails } from '../../../components/claims/ClaimDetails';
import { Field } from '../../../components/form/Field';
import { FormText } from '../../../components/form/TextField';
import { Scroll } from '../../../components/layout/Scroll';
import { Button } from '../../../components/ui/Button';
import { ButtonRow } from '../../../components/ui/ButtonRow';
import { Loaded } from '../../../components/ui/Loaded';
import { Segments } from '../../../components/ui/Segments';
import { Card } from '../../../components/ui/Stack';
import { Problem } from '../../../components/ui/Text';
import { useConfirm } from '../../../hooks/useConfirm';
import { useFailure } from '../../../hooks/useFailure';
import { useOnline } from '../../../hooks/useOnline';
import { capitalized, choicesOf } from '../../../utils/format';
import { useDraftForm } from '../hooks/useDraftForm';
import { ItemWorth } from './ItemWorth';
import { Leftovers } from './Leftovers';

const SEVERITIES = choicesOf(ClaimSeverity).map(({ value, label }) => ({
  value,
  label: `${label} · ${RESPONSE_HOURS[value]} h`,
}));

const OUTCOMES = [
  { status: ClaimStatus.REJECTED, verb: 'reject', danger: true },
  { status: ClaimStatus.RESOLVED, verb: 'resolve' },
];

function SeverityChoice({ claim: { id, severity } }) {
  const online = useOnline();
  const [setSeverity, { isLoading }] = claimCalls.useSetSeverityMutation();
  const [failure, setFailure] = useFailure(severity);
  function choose(chosen) {
    setFailure(null);
    setSeverity({ id, severity: chosen }).unwrap().catch(setFailure);
  }
  return (
    <Field label="Set severity" error={failure?.message}>
      <Segments
        name="Severity"
        choices={SEVERITIES}
        value={severity}
        disabled={!online || isLoading}
        onChange={choose}
      />
    </Field>
  );
}

function AgentTools({ claim }) {
  const { id } = claim;
  const confirm = useConfirm(isUndecided(claim));
  const [replyToClaim] = claimCalls.useReplyToClaimMutation();
  const [closeClaim, closing] = claimCalls.useCloseClaimMutation();
  const reply = useDraftForm(id, REPLY_FIELDS, 'body');
  const outcome = useDraftForm(
    id,
    { resolution: OUTCOME_FIELDS.resolution },
    'resolution',
  );
  if (!isUndecided(claim))
    return (
      <Leftovers forms={[reply, outcome]} why={REFUSALS.CLAIM_CLOSED.message} />
    );

  const sendReply = reply.submit(async ({ body }, key) => {
    await replyToClaim({ id, key, body }).unwrap();
    reply.clear();
  });
  const close = ({ status, verb, danger }) =>
    outcome.submit(async (fields, key) => {
      const question = {
        title: `${capitalized(verb)} this claim?`,
        body: 'Both parties are told, and it cannot be changed.',
        yes: `Yes, ${verb}`,
        danger,
      };
      if (!(await confirm(question))) return;
      await closeClaim({ id, key, status, ...fields }).unwrap();
      outcome.clear();
    });

  return (
    <Card gap={16}>
      <SeverityChoice claim={claim} />
      <FormText
        form={reply}
        name="body"
        label="Reply"
        multiline
        hint="Both parties see it."
        readOnly={reply.isSubmitting}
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
      <ButtonRow>
        {OUTCOMES.map((each) => (
          <Button
            key={each.status}
            label={capitalized(each.verb)}
            kind={each.danger ? 'danger' : 'main'}
            large
            writes
            disabled={closing.isSuccess}
            onPress={close(each)}
          />
        ))}
      </ButtonRow>
    </Card>
  );
}

export const ClaimDesk = ({ id }) => (
  <Loaded query={claimCalls.useClaimQuery(id)}>
    {(claim) => (
      <Scroll gap={12}>
        <ClaimDetails claim={claim} />
        {!claim.booking.party && <ItemWorth claim={claim} />}
        <AgentTools claim={claim} />
        <BookingSummary booking={claim.booking} />
        <PaymentCard booking={claim.booking} />
        <Timeline booking={claim.booking} />
      </Scroll>
    )}
  </Loaded>
);
