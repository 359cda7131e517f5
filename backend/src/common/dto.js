import { defineCheck } from '@nearlend/rules/checks';
import { ValidationPipe } from '@nestjs/common';
import { ApiProperty } from '@nestjs/swagger';
import { Expose, Transform } from 'class-transformer';
import { ValidateBy } from 'class-validator';
import mapValues from 'lodash/mapValues.js';
import { invalidFields } from './refusal.js';

class Rejected {
  constructor(message) {
    this.message = message;
  }
}

const accepted = {
  name: 'rule',
  validator: {
    validate: (value) => !(value instanceof Rejected),
    defaultMessage: ({ value }) => value.message,
  },
};

/** A DTO class whose fields are the given checks from `rules`. */
export function dtoOf(checks) {
  class Dto {
    static checks = checks;
  }
  for (const [name, check] of Object.entries(checks)) {
    const runCheck = ({ obj }) => {
      const { value, error } = check(obj[name]);
      return error ? new Rejected(error) : value;
    };
    const decorators = [
      Expose(),
      Transform(runCheck),
      ValidateBy(accepted),
      ApiProperty({ ...check.schema, required: !check.optional }),
    ];
    for (const decorate of decorators) decorate(Dto.prototype, name);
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

export const createValidationPipe = () =>
  new ValidationPipe({
    transform: true,
    // A misspelt field would otherwise be dropped without a word.
    whitelist: true,
    forbidNonWhitelisted: true,
    exceptionFactory: (errors) =>
      invalidFields(
        Object.fromEntries(
          errors.map(({ property, constraints }) => [
            property,
            constraints.rule ?? `"${property}" is not a known field.`,
          ]),
        ),
      ),
  });
