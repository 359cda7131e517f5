import { RULING_FIELDS } from '@nearlend/rules/booking-fields';
import { isDisputed, transitionBy } from '@nearlend/rules/booking-flow';
import { REFUSALS } from '@nearlend/rules/refusals';
import { DisputeOutcome } from '@nearlend/rules/vocabulary';
import { useController } from 'react-hook-form';
import { claimCalls } from '../../../api/claims';
import { BookingSummary } from '../../../components/bookings/BookingSummary';
import { PaymentCard } from '../../../components/bookings/PaymentCard';
import { Timeline } from '../../../components/bookings/Timeline';
import { Field } from '../../../components/form/Field';
import { FormText } from '../../../components/form/TextField';
import { Scroll } from '../../../components/layout/Scroll';
import { Button } from '../../../components/ui/Button';
import { RadioRow } from '../../../components/ui/InfoRow';
import { Loaded } from '../../../components/ui/Loaded';
import { Card, Stack } from '../../../components/ui/Stack';
import { Problem } from '../../../components/ui/Text';
import { useConfirm } from '../../../hooks/useConfirm';
import { useMoney } from '../../../hooks/useMoney';
import { useSeenNotices } from '../../../hooks/useSeenNotices';
import { capitalized } from '../../../utils/format';
import { useDraftForm } from '../hooks/useDraftForm';
import { Leftovers } from './Leftovers';

const ICONS = {
  [DisputeOutcome.REFUND_ALL]: 'arrow-undo-outline',
  [DisputeOutcome.LATE_CANCEL]: 'time-outline',
  [DisputeOutcome.HANDED_OVER]: 'checkmark-outline',
};

function effectOf(outcome, booking, { exact }) {
  const moves = transitionBy('outcome', outcome, booking).moves?.(booking);
  return moves
    ? `The booking is cancelled. The borrower gets ${exact(moves.refund)} back, and the lender is paid ${exact(moves.payout)}.`
    : 'The booking goes on. The lender can claim, and is paid on completion.';
}

function Ruling({ booking }) {
  const { id } = booking;
  const money = useMoney();
  const confirm = useConfirm(isDisputed(booking));
  const [settleDispute, settling] = claimCalls.useSettleDisputeMutation();
  const form = useDraftForm(id, RULING_FIELDS, 'note');
  const { field, fieldState } = useController({
    control: form.control,
    name: 'outcome',
  });
  useSeenNotices(id);
  if (!isDisputed(booking))
    return <Leftovers forms={[form]} why={REFUSALS.DISPUTE_CLOSED.message} />;

  const settle = form.submit(async (ruling, key) => {
    const question = {
      title: 'Settle this dispute?',
      body: `${effectOf(ruling.outcome, booking, money)} This cannot be changed.`,
      yes: 'Yes, settle',
    };
    if (!(await confirm(question))) return;
    await settleDispute({ id, key, ...ruling }).unwrap();
    form.clear();
  });

  return (
    <Card gap={16}>
      <Field label="Outcome" error={fieldState.error?.message}>
        <Stack gap={12} role="radiogroup" aria-label="Outcome">
          {Object.values(DisputeOutcome).map((outcome) => (
            <RadioRow
              key={outcome}
              icon={ICONS[outcome]}
              title={capitalized(outcome)}
              detail={effectOf(outcome, booking, money)}
              chosen={field.value === outcome}
              onPress={() => field.onChange(outcome)}
            />
          ))}
        </Stack>
      </Field>
      <FormText
        form={form}
        name="note"
        label="Reason"
        hint="Both parties see it."
        optional
        multiline
      />
      <Problem>{form.failure?.message}</Problem>
      <Button
        label="Settle"
        writes
        disabled={settling.isSuccess}
        onPress={settle}
      />
    </Card>
  );
}

export const DisputeDesk = ({ id }) => (
  <Loaded query={claimCalls.useDisputeQuery(id)}>
    {(booking) => (
      <Scroll gap={12}>
        <BookingSummary booking={booking} />
        <Timeline booking={booking} />
        <Ruling booking={booking} />
        <PaymentCard booking={booking} />
      </Scroll>
    )}
  </Loaded>
);
