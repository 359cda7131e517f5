import { invalidFields } from '../common/refusal.js';

const stateOf = (value) => (value == null ? value : 'given');

/** For fields that mean nothing alone, such as a latitude and a longitude. */
export function requireTogether(input, first, second) {
  if (stateOf(input[first]) === stateOf(input[second])) return;
  const missing = input[first] == null ? first : second;
  throw invalidFields({ [missing]: `Give ${first} and ${second} together.` });
}
