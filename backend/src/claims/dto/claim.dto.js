import {
  CLAIM_FIELDS,
  OUTCOME_FIELDS,
  REPLY_FIELDS,
  SEVERITY_FIELDS,
} from '@nearlend/rules/fields';
import { dtoOf } from '../../http/dto.js';

export class ClaimDto extends dtoOf(CLAIM_FIELDS) {}
export class SeverityDto extends dtoOf(SEVERITY_FIELDS) {}
export class ReplyDto extends dtoOf(REPLY_FIELDS) {}
export class OutcomeDto extends dtoOf(OUTCOME_FIELDS) {}
