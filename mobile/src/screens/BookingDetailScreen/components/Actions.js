import {
  actionsFor,
  awaitsNoShowAnswer,
  isDisputed,
} from '@nearlend/rules/booking-flow';
import { claimWindowRefusal } from '@nearlend/rules/claims';
import { reviewRefusal } from '@nearlend/rules/reviews';
import { millis } from '@nearlend/rules/time';
import { BookingAction, BookingStatus } from '@nearlend/rules/vocabulary';
import { useNavigation } from '@react-navigation/native';
import { Button } from '../../../components/ui/Button';
import { Stack } from '../../../components/ui/Stack';
import { Problem } from '../../../components/ui/Text';
import { useBookingAction } from '../hooks/useBookingAction';
import { AnotherCard } from './AnotherCard';
import { ChatButton } from './ChatButton';
import { NoteSheet } from './NoteSheet';
import { RequestMore } from './RequestMore';

const {
  APPROVE,
  DENY,
  RESEND,
  CANCEL,
  HANDOVER,
  RETURN,
  RETURN_EARLY,
  NO_SHOW,
  AGREE,
  OBJECT,
} = BookingAction;

const BUTTONS = {
  [APPROVE]: { label: 'Approve' },
  [HANDOVER]: { label: 'Confirm handover' },
  [RETURN]: { label: 'Confirm return' },
  [RETURN_EARLY]: { label: 'Return early', kind: 'plain' },
  [NO_SHOW]: { label: 'Report a no-show', kind: 'plain' },
  [AGREE]: { label: 'Agree', kind: 'danger' },
  [OBJECT]: { label: 'Object', kind: 'plain' },
  [DENY]: { label: 'Deny', kind: 'danger' },
  [CANCEL]: { label: 'Cancel booking', kind: 'danger' },
};

/** The buttons, and the reasons for disabling them, come from the table that the server uses. */
export function Actions({ booking, now }) {
  const { id, party } = booking;
  const navigation = useNavigation();
  const { take, failure, noting, stopNoting } = useBookingAction(booking);

  // A pending approval needs nothing more from anybody.
  const offered = booking.approvalPending
    ? []
    : actionsFor(booking, party, now);
  const isOpen = (wanted) =>
    offered.some(({ action, transition }) => action === wanted && transition);
  const contested = awaitsNoShowAnswer(booking) || isDisputed(booking);
  const buttons = (...wanted) =>
    wanted
      .flatMap((each) => offered.filter(({ action }) => action === each))
      .map((offer) => (
        <Button
          key={offer.action}
          {...BUTTONS[offer.action]}
          {...(offer.action === HANDOVER && contested && { kind: 'plain' })}
          writes
          disabled={Boolean(offer.refusal)}
          note={offer.refusal?.message}
          onPress={() => take(offer)}
        />
      ));
  const open = (screen) => () => navigation.navigate(screen, { id });

  return (
    <Stack>
      <Problem centre>{failure?.message}</Problem>
      {isOpen(RESEND) && <AnotherCard booking={booking} />}
      {buttons(APPROVE, DENY, OBJECT, AGREE, HANDOVER, RETURN)}
      {!reviewRefusal({ booking, party, reviewed: booking.reviewed, now }) && (
        <Button label="Leave a review" writes onPress={open('ReviewForm')} />
      )}
      {(booking.chatId || booking.status === BookingStatus.REQUESTED) && (
        <ChatButton booking={booking} />
      )}
      {buttons(RETURN_EARLY)}
      <RequestMore booking={booking} />
      {!claimWindowRefusal(booking, now) && (
        <Button
          label="File a claim"
          kind="plain"
          writes
          onPress={open('ClaimForm')}
        />
      )}
      {buttons(now < millis(booking.start) ? CANCEL : NO_SHOW)}
      <NoteSheet
        booking={booking}
        question={isOpen(noting?.action) && noting}
        onClose={stopNoting}
      />
    </Stack>
  );
}
