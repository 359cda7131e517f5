import fc from 'fast-check';
import { formatPhone, phoneIn } from '../src/account-fields.js';
import { CLAIM_FIELDS, ITEM_FIELDS, PROFILE_FIELDS } from '../src/fields.js';

fc.configureGlobal({ seed: 11, numRuns: 300 });

const { title, meetupPref, description } = ITEM_FIELDS;
const { displayName } = PROFILE_FIELDS;

const ZERO_WIDTH = [
  ...'\u200b\u200c\u200d\u200e\u200f\u2060\u202e\u2066\u00ad\ufeff\u034f\u{e0041}',
];
const BLANK = [...' \n\t\u00a0\u3000\u3164\uffa0\u2800\u115f'];
const VISIBLE = [
  'a',
  'é',
  'e\u0301',
  'ক',
  '鋸',
  '🛶',
  '👍🏽',
  '🇳🇴',
  '1️⃣',
  '👨‍👩‍👧‍👦',
  '👩🏽‍❤️‍💋‍👨🏿',
  '🏴󠁧󠁢󠁳󠁣󠁴󠁿',
];

const madeOf = (parts, bounds) =>
  fc.string({ unit: fc.constantFrom(...parts), ...bounds });

test('text with nothing to see counts as none', () => {
  fc.assert(
    fc.property(madeOf([...ZERO_WIDTH, ...BLANK]), (unseen) => {
      expect(
        [title, displayName, CLAIM_FIELDS.description, description].map(
          (check) => check(unseen),
        ),
      ).toEqual([
        { error: 'Enter a title.' },
        { error: 'Enter your name.' },
        { error: 'Enter a description.' },
        { value: '' },
      ]);
    }),
  );
});

test.each([
  [2, 'Use at least 3 characters.'],
  [3, undefined],
  [80, undefined],
  [81, 'Use at most 80 characters.'],
])(
  'a title of %i visible characters is judged by those alone',
  (count, error) => {
    const padded = fc.tuple(
      fc.constantFrom(...VISIBLE),
      madeOf([...'\u200b\u200e\u2060'], { maxLength: 2 }),
    );
    fc.assert(
      fc.property(
        fc.array(padded, { minLength: count, maxLength: count }),
        (parts) => {
          expect(title(parts.flat().join('')).error).toBe(error);
        },
      ),
    );
  },
);

test('unseen padding is bounded', () => {
  const paddedTo = (length) => title(`a${'\u200b'.repeat(length - 3)}bc`).error;
  expect([paddedTo(800), paddedTo(801)]).toEqual([
    undefined,
    'Use at most 80 characters.',
  ]);
});

test('a one-line field holds no break or direction override, and a second check changes nothing', () => {
  const anything = madeOf([
    ...ZERO_WIDTH,
    ...BLANK,
    ...VISIBLE,
    ...'\r\v\u0085\u2028\u2029\u202a\u2069\u001b',
  ]);
  fc.assert(
    fc.property(anything, (typed) => {
      for (const check of [title, displayName, meetupPref]) {
        const { value } = check(`${typed}saw${typed}`);
        expect(value).not.toMatch(/[\p{Cc}\u2028-\u202e\u2066-\u2069]/u);
        expect(check(value)).toEqual({ value });
      }
    }),
  );
});

test.each([
  [title, 'Cordless\r\ndrill', 'Cordless drill'],
  [title, 'Drill \u202egnp.exe', 'Drill gnp.exe'],
  [description, 'Two\nlines', 'Two\nlines'],
])('typed text %# is tidied', (check, typed, value) => {
  expect(check(typed)).toEqual({ value });
});

test.each([
  'Tent for 👨‍👩‍👧‍👦',
  'Kilt 🏴󠁧󠁢󠁳󠁣󠁴󠁿',
  'Saw ❤️',
  'اره\u200cبرقی',
  'आरी',
  'ශ්\u200dරී',
])('%s survives', (value) => {
  expect(title(value)).toEqual({ value });
});

test.each([
  ['GB', '07400 123456', '+44 7400 123456'],
  ['US', '(202) 555-0143', '+1 202 555 0143'],
  ['US', '+44 7400 123456', '+44 7400 123456'],
  ['US', '0044 7400 123456', '+44 7400 123456'],
  ['AU', '0011 44 7400 123456', '+44 7400 123456'],
])('in %s, %s is %s', (region, typed, full) => {
  expect(formatPhone(phoneIn(region)(typed).value)).toBe(full);
});

test.each(['US', '419', null, undefined])(
  'in region %s a British number needs its country code',
  (region) => {
    expect(phoneIn(region)('07400 123456').error).toMatch(/country code/);
  },
);
