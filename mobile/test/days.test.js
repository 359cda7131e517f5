import { dayOf, periodOfDays, periodsOfDays } from '@nearlend/rules/days';
import { DAY } from '@nearlend/rules/time';
import fc from 'fast-check';
import { daysOfPeriods, isDay, today } from '../src/utils/days';

const NOW = Date.parse('2027-01-07T20:00Z');
jest.useFakeTimers({ now: NOW });

// Clock changes at midnight, of half an hour and of two hours, and the ends of the range of offsets.
const ZONES = [
  'America/Santiago',
  'America/Havana',
  'Asia/Beirut',
  'Africa/Cairo',
  'Australia/Lord_Howe',
  'Antarctica/Troll',
  'America/St_Johns',
  'Asia/Kathmandu',
  'Pacific/Kiritimati',
  'Pacific/Pago_Pago',
  'Europe/London',
  'UTC',
];

test('a day with no midnight starts when its clocks do, and ends at the next midnight', () => {
  const period = periodOfDays('2027-09-05', '2027-09-05', 'America/Santiago');
  expect(period).toEqual({
    start: '2027-09-05T04:00:00.000Z',
    end: '2027-09-06T03:00:00.000Z',
  });
  expect(daysOfPeriods([period], 'America/Santiago')).toEqual(['2027-09-05']);
});

const YEAR = Array.from({ length: 365 }, (_, ahead) =>
  new Date(NOW + (ahead + 1) * DAY).toISOString().slice(0, 10),
);

test.each(ZONES)(
  'each day of a year in %s is where Intl has it',
  (timeZone) => {
    const { format } = new Intl.DateTimeFormat('sv', { timeZone });
    const wrong = YEAR.filter((day) => {
      const { start, end } = periodOfDays(day, day, timeZone);
      const [first, next] = [Date.parse(start), Date.parse(end)];
      return !(
        format(first - 1) < day &&
        format(first) === day &&
        format(next - 1) === day &&
        format(next) > day
      );
    });
    expect(wrong).toEqual([]);
  },
);

test('any days read back as themselves', () => {
  fc.assert(
    fc.property(fc.subarray(YEAR), fc.constantFrom(...ZONES), (days, zone) => {
      expect(daysOfPeriods(periodsOfDays(days, zone), zone)).toEqual(days);
    }),
    { seed: 1, numRuns: 30 },
  );
});

test('today is the zone’s own, and earlier days are left out', () => {
  expect([today('Asia/Tokyo'), today('America/Lima')]).toEqual([
    '2027-01-08',
    '2027-01-07',
  ]);
  const period = { start: '2020-01-01T00:00Z', end: '2027-01-08T16:00Z' };
  expect(daysOfPeriods([period], 'Asia/Tokyo')).toEqual([
    '2027-01-08',
    '2027-01-09',
  ]);
});

test('with no zone, or one that the device does not know, days are the device’s', () => {
  const local = new Date(NOW).toLocaleDateString('sv');
  expect([dayOf(NOW, null), dayOf(NOW, 'Sample/Unknown')]).toEqual([
    local,
    local,
  ]);
});

test('only a day that the calendar has is a day', () => {
  const texts = ['2028-02-29', '2027-02-29', '2027-13-45', 'soon', undefined];
  expect(texts.filter(isDay)).toEqual(['2028-02-29']);
});
