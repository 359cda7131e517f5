import { REVIEW_FIELDS } from '@nearlend/rules/fields';
import { dtoOf } from '../../http/dto.js';

export class ReviewDto extends dtoOf(REVIEW_FIELDS) {}
