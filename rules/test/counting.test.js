import { spanInWords } from '../src/counting.js';
import { REFUSALS } from '../src/refusals.js';
import { DAY, HOUR, MINUTE } from '../src/time.js';

test.each([
  ['1 minute', MINUTE],
  ['half an hour', 30 * MINUTE],
  ['1 hour', HOUR],
  ['90 minutes', 1.5 * HOUR],
  ['24 hours', DAY],
  ['48 hours', 2 * DAY],
  ['60 hours', 2.5 * DAY],
  ['3 days', 3 * DAY],
  ['364 days', 364 * DAY],
  ['a year', 366 * DAY],
  ['a year', 368 * DAY],
  ['400 days', 400 * DAY],
])('a span reads as "%s"', (words, span) => {
  expect(spanInWords(span)).toBe(words);
});

test.each([
  ['HANDOVER_TOO_EARLY', 'from 24 hours before'],
  ['NO_SHOW_TOO_EARLY', 'from 2 hours after'],
  ['CLAIM_TOO_EARLY', 'returned 24 hours after'],
  ['CLAIM_TOO_LATE', 'close 7 days after'],
  ['REVIEW_TOO_LATE', 'close 14 days after'],
  ['UNUSED_PHOTOS_FULL', 'deleted after 30 days'],
])('%s says "%s"', (refusal, words) => {
  expect(REFUSALS[refusal].message).toContain(words);
});
