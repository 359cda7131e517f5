import { oneOf, prose, uuid } from './checks.js';
import { LIMITS } from './limits.js';
import { Moderation, ReportKind } from './vocabulary.js';

export const REASON_FIELDS = {
  reason: prose('a reason', { min: 1, max: LIMITS.reason }),
};

export const REPORT_FIELDS = {
  kind: oneOf('a kind', ReportKind),
  subjectId: uuid,
  ...REASON_FIELDS,
};

/** The subject is a report to dismiss, an item or a review to remove, or a member. */
export const MODERATION_FIELDS = {
  action: oneOf('an action', Moderation),
  subjectId: uuid,
  ...REASON_FIELDS,
};

// Digits, and Cyrillic and Greek letters, that can pass for the Latin ones.
const LOOKALIKES = {
  a: '4@аα',
  c: 'сϲ',
  d: 'ԁ',
  e: '3еε',
  l: '1i|іιӏ',
  n: 'ν',
  s: '5$ѕ',
};
const LATIN = new Map(
  Object.entries(LOOKALIKES).flatMap(([letter, others]) =>
    [...others].map((other) => [other, letter]),
  ),
);

const skeletonOf = (name) =>
  [...name.normalize('NFKD').toLowerCase()]
    .map((letter) => LATIN.get(letter) ?? letter)
    .join('')
    .replace(/[^a-z]/g, '');

const SERVICE_NAMES = ['Nearlend', 'Lender service'].map(skeletonOf);

/** Only an agent's name may. */
export const carriesServiceName = (name) =>
  SERVICE_NAMES.some((service) => skeletonOf(name).includes(service));
