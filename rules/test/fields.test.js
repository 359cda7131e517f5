import fc from 'fast-check';
import { PHONE_SIGN_IN_FIELDS, SIGN_UP_FIELDS } from '../src/account-fields.js';
import { instant } from '../src/checks.js';
import * as fields from '../src/fields.js';
import { mergePeriods, overlaps } from '../src/periods.js';

fc.configureGlobal({ seed: 3, numRuns: 300 });

const { phone, code } = PHONE_SIGN_IN_FIELDS;

test.each([
  [SIGN_UP_FIELDS.email, ' Name@Example.com ', 'name@example.com'],
  [SIGN_UP_FIELDS.password, ' spaces stay ', ' spaces stay '],
  [phone, '+44 (0)7911-123456', '+447911123456'],
  [phone, '\u202a0044 7911 123456\u202c', '+447911123456'],
  [code, '１２３ 456', '123456'],
  [instant, '2030-06-01T09:00+05:30', new Date('2030-06-01T03:30Z')],
])('typed input %# is read as its plain value', (check, typed, value) => {
  expect(check(typed)).toEqual({ value });
});

test.each([
  [SIGN_UP_FIELDS.password, 8, 7],
  [SIGN_UP_FIELDS.password, 200, 201],
  [fields.PROFILE_FIELDS.displayName, 60, 61],
  [fields.CLAIM_FIELDS.description, 2000, 2001],
  [fields.REPLY_FIELDS.body, 2000, 2001],
])('text limit %# counts characters, from both sides', (check, good, bad) => {
  expect([
    check('🛶'.repeat(good)).error,
    check('🛶'.repeat(bad)).error,
  ]).toEqual([undefined, expect.stringContaining(String(good))]);
});

test.each([
  '2030-06-01',
  '2030-06-01T09:00:00',
  '2030-02-30T00:00:00Z',
  1_900_000_000_000,
])('%j is not an instant', (input) => {
  expect(instant(input).error).toMatch(/offset/);
});

test('every check answers any input with a value or a message', () => {
  const checks = [
    SIGN_UP_FIELDS,
    PHONE_SIGN_IN_FIELDS,
    ...Object.values(fields),
  ].flatMap((entry) => (entry.schema ? [entry] : Object.values(entry)));
  fc.assert(
    fc.property(
      fc.oneof(fc.jsonValue(), fc.string({ unit: 'binary' })),
      (input) => {
        for (const check of checks)
          expect([['value'], ['error']]).toContainEqual(
            Object.keys(check(input)),
          );
      },
    ),
  );
});

test('merged periods cover the same instants, and never touch', () => {
  const period = fc
    .tuple(fc.nat(40), fc.integer({ min: 1, max: 6 }))
    .map(([start, length]) => ({ start, end: start + length }));
  fc.assert(
    fc.property(fc.array(period), period, (periods, probe) => {
      const merged = mergePeriods(periods);
      expect(merged.some((each) => overlaps(each, probe))).toBe(
        periods.some((each) => overlaps(each, probe)),
      );
      expect(
        merged.slice(1).every(({ start }, index) => start > merged[index].end),
      ).toBe(true);
    }),
  );
});
