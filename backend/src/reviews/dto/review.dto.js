import { REVIEW_FIELDS } from '@nearlend/rules/fields';
import { dtoOf } from '../../common/dto.js';

export class ReviewDto extends dtoOf(REVIEW_FIELDS) {}
