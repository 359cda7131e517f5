import { uuid } from '@nearlend/rules/checks';
import { REFUSALS } from '@nearlend/rules/refusals';
import groupBy from 'lodash/groupBy.js';
import {
  amount,
  answerOf,
  arrayOf,
  boolean,
  choiceOf,
  count,
  described,
  orAbsent,
  PeriodAnswer,
  string,
} from './answers.js';

const quoted = ({ code }) => `\`${code}\``;

const CODES_BY_STATUS = Object.entries(groupBy(REFUSALS, 'status'))
  .map(
    ([status, refusals]) => `- ${status}: ${refusals.map(quoted).join(', ')}`,
  )
  .join('\n');

const onlyWith = (refusal, field, meaning) =>
  orAbsent(field, `With ${quoted(refusal)}: ${meaning}`);

export const RefusalAnswer = answerOf('Refusal', 'Why the call failed', {
  code: described(
    choiceOf(Object.values(REFUSALS).map(({ code }) => code)),
    `Each code has one status.\n\n${CODES_BY_STATUS}`,
  ),
  message: described(string, 'Fit to show a person'),
  fields: orAbsent(
    { type: 'object', additionalProperties: string },
    'A message for each bad field, by its name',
  ),
  retryAfterSeconds: orAbsent(count, 'With a 429: the same as `Retry-After`'),
  unknownUrls: onlyWith(
    REFUSALS.UNKNOWN_PHOTO,
    arrayOf(string),
    'the photos to upload again',
  ),
  firstId: onlyWith(
    REFUSALS.KEY_REUSED,
    uuid,
    'what the first call made, if anything',
  ),
  heldPeriods: onlyWith(
    REFUSALS.BLOCK_OVER_BOOKING,
    arrayOf(PeriodAnswer),
    'the bookings in the way',
  ),
  total: onlyWith(REFUSALS.PRICE_CHANGED, amount, 'the new total, in cents'),
  refund: onlyWith(REFUSALS.REFUND_CHANGED, amount, 'the new refund, in cents'),
  approvalPending: onlyWith(
    REFUSALS.PAYMENTS_UNAVAILABLE,
    boolean,
    'the approval is recorded, and goes through by itself',
  ),
});
