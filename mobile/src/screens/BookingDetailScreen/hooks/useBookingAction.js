import { REFUSALS } from '@nearlend/rules/refusals';
import { useState } from 'react';
import { useDispatch } from 'react-redux';
import { useConfirm } from '../../../hooks/useConfirm';
import { useFailure } from '../../../hooks/useFailure';
import { useMoney } from '../../../hooks/useMoney';
import { settle } from '../../../services/payments';
import { toastShown } from '../../../store/toast';
import { serverNow } from '../../../utils/server-time';
import { questionBefore } from '../questions';

// With these the booking changes too, which would clear a message beside the buttons unread.
const changesBooking = ({ code, approvalPending }) =>
  approvalPending || code === REFUSALS.WRONG_STATUS.code;

/** `take(offer)` asks and then acts. A question that takes a note is left in `noting`, for a form. */
export function useBookingAction(booking) {
  const dispatch = useDispatch();
  const confirm = useConfirm(booking.status);
  const money = useMoney();
  const [failure, setFailure] = useFailure(booking.updatedAt);
  const [noting, setNoting] = useState(null);

  async function take(offer) {
    const { action } = offer;
    const question = questionBefore(offer, booking, money, serverNow());
    setFailure(null);
    if (question?.takesNote) return setNoting({ ...question, action });
    if (question && !(await confirm(question))) return;
    await dispatch(settle({ booking, action, ...question?.fields })).catch(
      (failed) =>
        changesBooking(failed)
          ? dispatch(toastShown(failed.message))
          : setFailure(failed),
    );
  }

  return { take, failure, noting, stopNoting: () => setNoting(null) };
}
