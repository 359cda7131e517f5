import { daysAfter } from '@nearlend/rules/days';
import { EVERY_DAY, handoverProblems } from '@nearlend/rules/handover-days';
import { rentalPeriodProblems } from '@nearlend/rules/periods';
import { DAY } from '@nearlend/rules/time';
import { lightFormat } from 'date-fns/lightFormat';
import fc from 'fast-check';
import {
  endAfterStep,
  firstChoice,
  periodOf,
  withDayTapped,
} from '../src/services/rental-period';

const at = (day, hour) => new Date(2027, 0, day, hour);
const NOW = at(7, 15).getTime();
const DAILY = { priceUnit: 'day', unavailablePeriods: [] };
const HOURLY = { ...DAILY, priceUnit: 'hour' };

const inWords = (choice, item) =>
  Object.values(periodOf(choice, item))
    .map((moment) => lightFormat(moment, 'd H:mm'))
    .join(' to ');

const afterTaps = (choice, days, item) =>
  days.reduce(
    (each, day) => withDayTapped(each, daysAfter('2026-12-31', day), item, NOW),
    choice,
  );

test.each([
  [{}, DAILY, '8 10:00 to 9 10:00'],
  [{ from: '2027-01-14', to: '2027-01-17' }, DAILY, '14 10:00 to 17 10:00'],
  [{ from: '2027-01-14', to: '2027-01-14' }, DAILY, '14 10:00 to 14 18:00'],
  [{ from: '2027-01-14' }, HOURLY, '14 10:00 to 14 11:00'],
  [{ from: '2027-01-07', to: '2027-01-08' }, DAILY, '7 17:00 to 8 17:00'],
  [{ from: '2027-01-02', to: '2027-01-03' }, DAILY, '8 10:00 to 9 10:00'],
  [{ from: '2027-01-17', to: '2027-01-14' }, DAILY, '8 10:00 to 9 10:00'],
  [{ from: '2027-01-14', to: 'later' }, DAILY, '8 10:00 to 9 10:00'],
  [{ from: '2027-02-31' }, DAILY, '8 10:00 to 9 10:00'],
  [{ from: '2999-01-01' }, DAILY, '8 10:00 to 9 10:00'],
])(
  'given the days %j, the form opens on the right period (%#)',
  (days, item, expected) => {
    expect(inWords(firstChoice(item, days, NOW), item)).toBe(expected);
  },
);

test.each([
  [[14], '14 10:00 to 15 10:00'],
  [[14, 17], '14 10:00 to 17 10:00'],
  [[17, 14, 16], '14 10:00 to 16 10:00'],
  [[14, 17, 12], '12 10:00 to 17 10:00'],
  [[14, 17, 20], '20 10:00 to 21 10:00'],
  [[7], '7 17:00 to 8 17:00'],
])('tapping the days %j gives %s', (days, expected) => {
  expect(inWords(afterTaps({ start: at(8, 10) }, days, DAILY), DAILY)).toBe(
    expected,
  );
});

test('hours within one day move to another day together', () => {
  const moved = afterTaps({ start: at(14, 9), end: at(14, 12) }, [10], HOURLY);
  expect(inWords(moved, HOURLY)).toBe('10 9:00 to 10 12:00');
});

test('no taps within a month give a period that cannot be requested, in any item’s zone', () => {
  const days = fc.array(fc.integer({ min: 7, max: 30 }), { maxLength: 6 });
  const zone = fc.constantFrom(null, 'Pacific/Auckland', 'America/Santiago');
  fc.assert(
    fc.property(
      days,
      zone,
      fc.constantFrom(DAILY, HOURLY),
      (tapped, timeZone, kind) => {
        const item = { ...kind, timeZone };
        const period = periodOf(
          afterTaps(firstChoice(item, {}, NOW), tapped, item),
          item,
        );
        expect(rentalPeriodProblems(period, NOW)).toBeNull();
        expect(period.end - NOW).toBeLessThan(26 * DAY);
      },
    ),
    { seed: 3 },
  );
});

test.each([
  [[6, 7], DAILY, '9 10:00 to 10 10:00'],
  [[6], DAILY, '9 10:00 to 9 18:00'],
  [[6, 7], HOURLY, '9 10:00 to 9 11:00'],
  [[6], { ...DAILY, priceUnit: 'month' }, '9 10:00 to 6 10:00'],
])(
  'with handover on %j, the form opens on such days (%#)',
  (handoverDays, plain, expected) => {
    const item = { ...plain, handoverDays };
    expect(inWords(firstChoice(item, {}, NOW), item)).toBe(expected);
  },
);

test('whatever the weekdays, the first period and each step from it are allowed', () => {
  fc.assert(
    fc.property(
      fc.subarray([...EVERY_DAY], { minLength: 1 }),
      fc.constantFrom('hour', 'day', 'month'),
      fc.constantFrom('Europe/London', 'Pacific/Auckland', 'America/Santiago'),
      fc.integer({ min: 0, max: 365 }),
      fc.array(fc.constantFrom(-1, 1, 1), { maxLength: 20 }),
      (handoverDays, priceUnit, timeZone, ahead, steps) => {
        const item = { ...DAILY, handoverDays, priceUnit, timeZone };
        const now = NOW + ahead * DAY;
        const period = periodOf(firstChoice(item, {}, now), item);
        const problems = () =>
          rentalPeriodProblems(period, now) ?? handoverProblems(item, period);
        expect(problems()).toBeNull();
        for (const step of steps) {
          period.end = endAfterStep(period, item, step) ?? period.end;
          expect(problems()).toBeNull();
        }
      },
    ),
    { seed: 14, numRuns: 300 },
  );
});
