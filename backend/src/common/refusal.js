import { REFUSALS } from '@nearlend/rules/refusals';

/** An answer of "no". `extra` joins the error body, and may replace its message. */
export class Refusal extends Error {
  constructor({ code, status, message }, extra = {}, cause = undefined) {
    super(extra.message ?? message, { cause });
    this.code = code;
    this.status = status;
    this.body = { code, message, ...extra };
  }
}

export const invalidFields = (fields) =>
  new Refusal(REFUSALS.INVALID_INPUT, {
    message: Object.values(fields)[0],
    fields,
  });

export function refuseIf(refusal) {
  if (refusal) throw new Refusal(refusal);
}

export function rejectFields(problems) {
  if (problems) throw invalidFields(problems);
}

export function found(row) {
  if (!row) throw new Refusal(REFUSALS.NOT_FOUND);
  return row;
}
