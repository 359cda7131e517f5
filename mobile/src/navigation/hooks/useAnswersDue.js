import {
  awaitsAnswerOf,
  bookingAt,
  UPCOMING_STATUSES,
} from '@nearlend/rules/booking-flow';
import { BookingSide } from '@nearlend/rules/vocabulary';
import { useEffect } from 'react';
import { useBookingsWhile } from '../../hooks/useBookingsWhile';
import { useNow } from '../../hooks/useNow';
import { answersDue } from '../answers-due';

const mayNeedAnswer = ({ status }) => UPCOMING_STATUSES.includes(status);

function useCountOn(side) {
  const now = useNow();
  return useBookingsWhile(side, mayNeedAnswer).filter((booking) =>
    awaitsAnswerOf(bookingAt(booking, now), booking.party),
  ).length;
}

/** Holds both lists of bookings, and tells the tab bar what in them needs an answer. */
export function useAnswersDue() {
  const borrowing = useCountOn(BookingSide.BORROWING);
  const lending = useCountOn(BookingSide.LENDING);
  useEffect(() => {
    const count = borrowing + lending;
    const side = lending > 0 ? BookingSide.LENDING : BookingSide.BORROWING;
    answersDue.set(count > 0 ? { count, side } : null);
    return () => answersDue.set(null);
  }, [borrowing, lending]);
}
