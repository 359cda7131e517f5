import { lazily } from '../ui/lazily';

/**
 * The days from today, in `timeZone`, to a year ahead. `chosen` and `taken` list days, and chosen
 * ones can be drawn as `blocked`. Days outside `handoverDays` are faint, and cannot be tapped.
 * `takenAs` is what a screen reader says of a taken day, which `canChooseTaken` leaves tappable.
 */
export const DayCalendar = lazily(() => import('./MonthGrid'), { height: 300 });
