import { periodsOfDays } from '@nearlend/rules/days';
import { DAY } from '@nearlend/rules/time';
import fc from 'fast-check';
import {
  blockedDaysOf,
  fieldsForDays,
} from '../src/services/listing/blocked-days';
import { mergeLists } from '../src/services/listing/merge-lists';

const NOW = Date.parse('2027-08-20T12:00Z');
jest.useFakeTimers({ now: NOW });
fc.configureGlobal({ seed: 1, numRuns: 200 });

const lists = fc.shuffledSubarray([...'abcdef']);

test('a list that only one side changed is that side’s', () => {
  fc.assert(
    fc.property(lists, lists, (basis, changed) => {
      expect(mergeLists({ basis, mine: changed, fresh: basis })).toEqual(
        changed,
      );
      expect(mergeLists({ basis, mine: basis, fresh: changed })).toEqual(
        changed,
      );
    }),
  );
});

test('what either side added is there once, and what either removed is gone', () => {
  fc.assert(
    fc.property(lists, lists, lists, (basis, mine, fresh) => {
      const expected = [...'abcdef'].filter((entry) => {
        const sides = [mine, fresh].filter((list) => list.includes(entry));
        return sides.length >= (basis.includes(entry) ? 2 : 1);
      });
      expect(mergeLists({ basis, mine, fresh }).sort()).toEqual(expected);
    }),
  );
});

test('any change of blocked days gives exactly those days, across a clock change', () => {
  const timeZone = 'America/Santiago';
  const days = fc.subarray(
    Array.from({ length: 20 }, (_, ahead) =>
      new Date(NOW + ahead * DAY).toISOString().slice(0, 10),
    ),
  );
  fc.assert(
    fc.property(days, days, (before, after) => {
      const item = {
        timeZone,
        blockedPeriods: periodsOfDays(before, timeZone),
      };
      expect(fieldsForDays(after, item)).toEqual({
        blockedPeriods: periodsOfDays(after, timeZone),
      });
    }),
  );
});

test('a day blocked elsewhere, on an item with no zone, neither moves nor takes this device’s zone', () => {
  const [elsewhere] = periodsOfDays(['2027-09-20'], 'Pacific/Chatham');
  const item = { timeZone: null, blockedPeriods: [elsewhere] };
  expect(fieldsForDays([...blockedDaysOf(item), '2027-09-25'], item)).toEqual({
    blockedPeriods: [elsewhere, ...periodsOfDays(['2027-09-25'])],
  });
});
