import mapValues from 'lodash/mapValues.js';
import { AccountAnswer } from '../../accounts/dto/account-answer.dto.js';
import { answerOf, arrayOf, time } from '../../http/answers.js';
import { ProfileAnswer } from '../../users/dto/user-answer.dto.js';
import { PARTS } from '../export.queries.js';

export const ExportAnswer = answerOf(
  'Export',
  'A member’s data, to read or keep. The fields of its lists may change',
  {
    madeAt: time,
    profile: ProfileAnswer,
    account: AccountAnswer,
    ...mapValues(PARTS, () =>
      arrayOf({ type: 'object', additionalProperties: true }),
    ),
  },
);
