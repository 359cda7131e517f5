import { actionsFor, amountGivenBack } from '@nearlend/rules/booking-flow';
import { claimWindowRefusal } from '@nearlend/rules/claims';
import { reviewRefusal } from '@nearlend/rules/reviews';
import {
  BookingAction,
  BookingStatus,
  Party,
} from '@nearlend/rules/vocabulary';
import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { useDispatch } from 'react-redux';
import { Stack } from '../../../components/layout/Stack';
import { Button } from '../../../components/ui/Button';
import { useConfirm } from '../../../components/ui/Confirm';
import { Problem } from '../../../components/ui/Text';
import { useMoney } from '../../../hooks/useMoney';
import { settle } from '../../../services/payments';

const { APPROVE, DENY, CANCEL, HANDOVER, RETURN } = BookingAction;

const BUTTONS = {
  [APPROVE]: { label: 'Approve' },
  [HANDOVER]: { label: 'Confirm handover' },
  [RETURN]: { label: 'Confirm return' },
  [DENY]: { label: 'Deny', kind: 'danger' },
  [CANCEL]: { label: 'Cancel booking', kind: 'danger' },
};

function cancelTerms(booking, refund, money) {
  if (booking.status === BookingStatus.REQUESTED)
    return `The hold of ${money.exact(refund)} on your card is released.`;
  const who =
    booking.party === Party.BORROWER ? 'You get' : 'The borrower gets';
  const late =
    refund < booking.total
      ? ' The start is 24 hours away or less, so the refund is half.'
      : '';
  return `${who} ${money.exact(refund)} of ${money.exact(booking.total)} back.${late}`;
}

/** The buttons, and the reasons for disabling them, come from the table that the server uses. */
export function Actions({ booking, now }) {
  const { id, party } = booking;
  const navigation = useNavigation();
  const dispatch = useDispatch();
  const confirm = useConfirm();
  const money = useMoney();
  const [problem, setProblem] = useState(null);

  async function take({ action, transition }) {
    const expectedRefund =
      action === CANCEL
        ? amountGivenBack(transition, booking, party, Date.now())
        : undefined;
    const question = {
      [CANCEL]: () => ({
        title: 'Cancel this booking?',
        body: cancelTerms(booking, expectedRefund, money),
        yes: 'Yes, cancel',
        no: 'Keep it',
        danger: true,
      }),
      [DENY]: () => ({
        title: 'Deny this request?',
        body: 'The borrower is told, and pays nothing.',
        yes: 'Yes, deny',
        danger: true,
      }),
      [RETURN]: () => ({
        title: 'Is the item back?',
        body: 'This completes the booking and pays you. You can still claim for damage.',
        yes: 'Yes, it is back',
      }),
    }[action];
    if (question && !(await confirm(question()))) return;
    setProblem(null);
    await dispatch(settle({ id, action, expectedRefund })).catch((failure) =>
      setProblem(failure.message),
    );
  }

  const offered = actionsFor(booking, party, now);
  const buttons = (...wanted) =>
    offered
      .filter(({ action }) => wanted.includes(action))
      .map((offer) => (
        <Button
          key={offer.action}
          {...BUTTONS[offer.action]}
          writes
          disabled={Boolean(offer.refusal)}
          note={offer.refusal?.message}
          onPress={() => take(offer)}
        />
      ));
  const open = (screen) => () => navigation.navigate(screen, { id });

  return (
    <Stack>
      <Problem centre>{problem}</Problem>
      {buttons(APPROVE, DENY, HANDOVER, RETURN)}
      {!reviewRefusal({ booking, reviewed: booking.reviewed, now }) && (
        <Button label="Leave a review" writes onPress={open('ReviewForm')} />
      )}
      {(booking.chatId || booking.status === BookingStatus.REQUESTED) && (
        <Button
          label="Chat"
          icon="chatbubbles-outline"
          kind="soft"
          disabled={!booking.chatId}
          note={!booking.chatId && 'The chat opens on approval.'}
          onPress={open('Chat')}
        />
      )}
      {!claimWindowRefusal(booking, now) && (
        <Button
          label="File a claim"
          kind="plain"
          writes
          onPress={open('ClaimForm')}
        />
      )}
      {buttons(CANCEL)}
    </Stack>
  );
}
