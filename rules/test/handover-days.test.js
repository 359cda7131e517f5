import fc from 'fast-check';
import { dayOf, startOfDay } from '../src/days.js';
import { ITEM_FIELDS } from '../src/fields.js';
import {
  EVERY_DAY,
  handoverDaysInWords,
  handoverProblems,
  isHandoverDay,
  weekdayName,
} from '../src/handover-days.js';
import { DAY, HOUR } from '../src/time.js';

const ZONES = [
  'Europe/London',
  'America/Santiago',
  'Australia/Lord_Howe',
  'Pacific/Kiritimati',
  'Asia/Kathmandu',
];
const YEAR = Date.UTC(2030, 0, 1);

test('a period is allowed just when the wall calendar allows its first and its last instant', () => {
  const named = (instant, timeZone) =>
    new Date(instant).toLocaleDateString('en', { weekday: 'long', timeZone });
  fc.assert(
    fc.property(
      fc.constantFrom(...ZONES),
      fc.subarray([...EVERY_DAY], { minLength: 1 }),
      fc.integer({ min: 0, max: 365 }),
      fc.constantFrom(-1, 0, 1, 10 * HOUR),
      fc.constantFrom(HOUR, 23 * HOUR, DAY, 25 * HOUR, 9 * DAY),
      (timeZone, handoverDays, days, offset, length) => {
        const item = { timeZone, handoverDays };
        const midnight = startOfDay(dayOf(YEAR + days * DAY, 'UTC'), timeZone);
        const start = midnight.getTime() + offset;
        const end = start + length;
        const [starts, ends] = [start, end - 1].map((instant) =>
          handoverDays.map(weekdayName).includes(named(instant, timeZone)),
        );
        expect(
          Object.keys(handoverProblems(item, { start, end }) ?? {}),
        ).toEqual(starts ? (ends ? [] : ['end']) : ['start']);
        expect(isHandoverDay(item, dayOf(start, timeZone))).toBe(starts);
      },
    ),
    { seed: 14, numRuns: 500 },
  );
});

test.each([
  [[6, 7], 'weekends'],
  [[1, 2, 3, 4, 5], 'weekdays'],
  [[3], 'Wednesdays'],
  [[1, 2, 7], 'Mondays, Tuesdays and Sundays'],
])('%j reads as %s', (days, words) =>
  expect(handoverDaysInWords(days)).toBe(words),
);

test('weekdays are kept in order and once each', () => {
  expect(ITEM_FIELDS.handoverDays([7, 6, 7])).toEqual({ value: [6, 7] });
  for (const wrong of [[], [0], [8], ['6'], [1.5], 6])
    expect(ITEM_FIELDS.handoverDays(wrong).error).toMatch(/\d/);
});
