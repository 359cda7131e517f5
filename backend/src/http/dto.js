import { checkFields, defineCheck } from '@nearlend/rules/checks';

import { ApiProperty } from '@nestjs/swagger';
import mapValues from 'lodash/mapValues.js';
import { invalidFields, rejectFields } from '../common/refusal.js';

/** A DTO class whose fields are the given checks from `rules`. */
export function dtoOf(checks) {
  class Dto {
    static checks = checks;
  }
  for (const [name, check] of Object.entries(checks)) {
    ApiProperty({ ...check.schema, required: !check.optional })(
      Dto.prototype,
      name,
    );
  }
  return Dto;
}

const DECIMAL = /^-?\d+(\.\d+)?(e-?\d+)?$/;

function fromQuery(check) {
  if (!['number', 'integer'].includes(check.schema.type)) return check;
  const read = (text) =>
    check(typeof text === 'string' && DECIMAL.test(text) ? Number(text) : text);
  return Object.assign(defineCheck(check.schema, read), {
    optional: check.optional,
  });
}

/** The same for a query string, where numbers arrive as text. */
export const queryDtoOf = (checks) => dtoOf(mapValues(checks, fromQuery));

/** The input as clean values, or a refusal that names each bad field. */
export function checked(Dto, input = {}) {
  // A misspelt field would otherwise be dropped without a word.
  const unknown = Object.keys(input).find(
    (name) => !Object.hasOwn(Dto.checks, name),
  );
  if (unknown !== undefined)
    throw invalidFields({
      [unknown]: `The field "${unknown}" is not known here.`,
    });

  const { values, errors } = checkFields(Dto.checks, input);
  rejectFields(errors);
  return values;
}

/** Registered once for every route. Nest's own pipe copies each input first, which costs the feed a tenth of its time. */
export const VALIDATION_PIPE = {
  transform: (input, { metatype }) =>
    metatype?.checks ? checked(metatype, input) : input,
};
