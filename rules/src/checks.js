/*
 * A check turns raw input into `{ value }` or `{ error }`. Its `schema` says
 * what it accepts, for the OpenAPI document.
 */
import { isValid } from 'date-fns/isValid';
import { parseISO } from 'date-fns/parseISO';
import { asOneLine, visibleLength } from './visible-text.js';

export const defineCheck = (schema, run) => Object.assign(run, { schema });

/** Runs `next` on the value that `check` accepted. */
export const refine = (check, next) =>
  defineCheck(check.schema, (input) => {
    const result = check(input);
    return result.error ? result : next(result.value);
  });

export const optional = (check) =>
  Object.assign(
    defineCheck(check.schema, (input) =>
      input === undefined ? { value: undefined } : check(input),
    ),
    { optional: true },
  );

export const nullable = (check) =>
  defineCheck({ ...check.schema, nullable: true }, (input) =>
    input === null ? { value: null } : check(input),
  );

export const allOptional = (checks) =>
  Object.fromEntries(
    Object.entries(checks).map(([name, check]) => [name, optional(check)]),
  );

// PostgreSQL cannot store NUL, and half a surrogate pair has no UTF-8 form.
const UNSTORABLE = /[\0\ud800-\udfff]/u;

const characterCount = (value) => [...value].length;

const textCheck = (label, { min = 0, max }, read) =>
  defineCheck({ type: 'string', minLength: min, maxLength: max }, (input) => {
    const missing = { error: `Enter ${label}.` };
    if (input === undefined) return missing;
    if (typeof input !== 'string') return { error: `Give ${label} as text.` };
    if (UNSTORABLE.test(input))
      return { error: 'This holds a character that cannot be stored.' };
    const { value, length } = read(input);
    if (length === 0 && min > 0) return missing;
    if (length < min) return { error: `Use at least ${min} characters.` };
    if (length > max) return { error: `Use at most ${max} characters.` };
    return { value };
  });

/** Text that is not for reading, such as a password or a token. Every character counts. */
export const text = (label, { trim = true, ...bounds }) =>
  textCheck(label, bounds, (input) => {
    const value = trim ? input.trim() : input;
    return { value, length: characterCount(value) };
  });

// The longest emoji is ten characters. Past that rate, unseen ones count after all, which bounds what is stored.
const STORED_PER_VISIBLE = 10;

const readVisible = (tidy, max) => (input) => {
  const value = tidy(input);
  const length = visibleLength(value);
  if (length === 0) return { value: '', length };
  const isPadded = characterCount(value) > max * STORED_PER_VISIBLE;
  return { value, length: isPadded ? Infinity : length };
};

/** Text that people read, such as a description. Its length is what can be seen of it. */
export const prose = (label, bounds) =>
  textCheck(
    label,
    bounds,
    readVisible((input) => input.trim(), bounds.max),
  );

/** The same on one line, such as a title or a name. */
export const line = (label, bounds) =>
  textCheck(label, bounds, readVisible(asOneLine, bounds.max));

export const number = (minimum, maximum, error) =>
  defineCheck({ type: 'number', minimum, maximum }, (value) =>
    typeof value === 'number' && value >= minimum && value <= maximum
      ? { value }
      : { error },
  );

export const integer = (minimum, maximum, error) =>
  defineCheck({ type: 'integer', minimum, maximum }, (value) =>
    Number.isInteger(value) && value >= minimum && value <= maximum
      ? { value }
      : { error },
  );

export function oneOf(label, choices) {
  const values = Object.values(choices);
  return defineCheck({ type: 'string', enum: values }, (value) => {
    if (values.includes(value)) return { value };
    return {
      error:
        value == null
          ? `Choose ${label}.`
          : `Choose ${label}: ${values.join(', ')}.`,
    };
  });
}

const UUID = /^[\da-f]{8}(-[\da-f]{4}){3}-[\da-f]{12}$/i;

export const uuid = defineCheck({ type: 'string', format: 'uuid' }, (input) =>
  typeof input === 'string' && UUID.test(input)
    ? { value: input.toLowerCase() }
    : { error: 'This is not a valid id.' },
);

const TIME_WITH_OFFSET =
  /^2\d{3}-\d\d-\d\dT\d\d:\d\d(:\d\d(\.\d{1,9})?)?(Z|[+-](0\d|1[0-4])(:?\d\d)?)$/;

export const instant = defineCheck(
  { type: 'string', format: 'date-time' },
  (input) => {
    const value =
      typeof input === 'string' &&
      TIME_WITH_OFFSET.test(input) &&
      parseISO(input);
    return value && isValid(value)
      ? { value }
      : {
          error:
            'Give a date and time with its offset, such as 2030-06-01T09:00:00Z.',
        };
  },
);

export const listOf = (check, { min = 0, max, error }) =>
  defineCheck(
    { type: 'array', items: check.schema, minItems: min, maxItems: max },
    (input) => {
      if (!Array.isArray(input) || input.length < min || input.length > max)
        return { error };
      const results = input.map((entry) => check(entry));
      return (
        results.find((result) => result.error) ?? {
          value: results.map(({ value }) => value),
        }
      );
    },
  );

/** Runs a table of checks: `{ values, errors }`, with `errors` null if all pass. */
export function checkFields(checks, input) {
  const values = {};
  const errors = {};
  for (const [name, check] of Object.entries(checks)) {
    const { value, error } = check(input?.[name]);
    if (error) errors[name] = error;
    else if (value !== undefined) values[name] = value;
  }
  return { values, errors: Object.keys(errors).length > 0 ? errors : null };
}

export function record(checks) {
  const properties = Object.fromEntries(
    Object.entries(checks).map(([name, { schema }]) => [name, schema]),
  );
  return defineCheck({ type: 'object', properties }, (input) => {
    const { values, errors } = checkFields(checks, input);
    return errors ? { error: Object.values(errors)[0] } : { value: values };
  });
}
