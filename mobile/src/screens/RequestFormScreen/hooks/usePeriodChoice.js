import { useState } from 'react';
import {
  firstChoice,
  periodOf,
  withDayTapped,
} from '../../../services/rental-period';
import { serverNow } from '../../../utils/server-time';

/** The period in the form, and the ways to change it. `days` is `{ from, to }`, if any were chosen in Search. */
export function usePeriodChoice(item, days, onChange) {
  const [choice, setChoice] = useState(() =>
    firstChoice(item, days, serverNow()),
  );
  function change(next) {
    onChange();
    setChoice(next);
  }
  return {
    period: periodOf(choice, item),
    setStart: (start) => change({ ...choice, start, endIsLatest: false }),
    setEnd: (end) => change({ start: choice.start, end, endIsLatest: true }),
    tapDay: (day) => change(withDayTapped(choice, day, item, serverNow())),
  };
}
