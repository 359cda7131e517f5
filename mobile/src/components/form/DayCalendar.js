import { lazy, Suspense } from 'react';
import { Spinner } from '../ui/Spinner';

// In a browser, the calendar library loads when a calendar is first shown.
const MonthGrid = lazy(() => import('./MonthGrid'));

/**
 * The days from today to a year ahead. `chosen` and `taken` list days. `takenAs`
 * is what a screen reader says of a taken day, which `canChooseTaken` leaves tappable.
 */
export const DayCalendar = (props) => (
  <Suspense fallback={<Spinner style={{ height: 300 }} />}>
    <MonthGrid {...props} />
  </Suspense>
);
