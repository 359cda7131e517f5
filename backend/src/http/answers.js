/*
 * Describes answers for the API reference. Nothing here runs on a request:
 * presenters make the answers, and the API tests hold each against the reference.
 *
 * A field is a schema, a check from `rules`, or another answer.
 */
import { LIMITS } from '@nearlend/rules/limits';
import { ApiProperty, ApiSchema } from '@nestjs/swagger';

const schemaOf = (field) =>
  field.fields ? { type: field } : (field.schema ?? field);

/** A DTO class that the reference lists under `name`. Spread its `fields` to extend it. */
export function answerOf(name, description, fields) {
  @ApiSchema({ name, description })
  class Answer {
    static schemaName = name;
    static fields = fields;
  }
  for (const [key, field] of Object.entries(fields))
    ApiProperty(schemaOf(field))(Answer.prototype, key);
  return Answer;
}

export const described = (field, description) => ({
  ...schemaOf(field),
  ...(description && { description }),
});

export function orNull(field, description) {
  const schema = described(field, description);
  return {
    ...schema,
    nullable: true,
    ...(schema.enum && { enum: [...schema.enum, null] }),
  };
}

export const orAbsent = (field, description) => ({
  ...described(field, description),
  required: false,
});

export const arrayOf = (field, bounds) => ({
  ...(field.fields
    ? { type: [field] }
    : { type: 'array', items: schemaOf(field) }),
  ...bounds,
});

export const choiceOf = (choices) => ({
  type: 'string',
  enum: [...new Set(Object.values(choices))],
});

export const string = { type: 'string' };
export const boolean = { type: 'boolean' };
export const count = { type: 'integer', minimum: 0 };
export const amount = described(count, 'In cents');
export const currency = {
  type: 'string',
  description: 'An ISO 4217 code',
  pattern: '^[A-Z]{3}$',
  example: 'USD',
};

export const time = {
  type: 'string',
  format: 'date-time',
  pattern: /^\d{4}-\d\d-\d\dT\d\d:\d\d:\d\d\.\d{3}Z$/.source,
  example: '2030-06-01T09:00:00.000Z',
};

/** Text that `check` let in. `maxLength` would be untrue, since it counts each part of an emoji. */
export const textOf = (check) =>
  described(string, `At most ${check.schema.maxLength} visible characters`);

export const pageAnswerOf = (Entry, extraFields) =>
  answerOf(`${Entry.schemaName}Page`, 'One page of the list', {
    items: arrayOf(Entry, { maxItems: LIMITS.pageSizeMax }),
    nextCursor: orNull(
      string,
      'Send it as `cursor`, with the same filters. Null on the last page',
    ),
    ...extraFields,
  });

export const PeriodAnswer = answerOf(
  'Period',
  'It includes its start and excludes its end',
  { start: time, end: time },
);
