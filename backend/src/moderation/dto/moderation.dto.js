import { MODERATION_FIELDS, REPORT_FIELDS } from '@nearlend/rules/moderation';
import { dtoOf } from '../../http/dto.js';

export class ReportDto extends dtoOf(REPORT_FIELDS) {}

export class ModerationDto extends dtoOf(MODERATION_FIELDS) {}
