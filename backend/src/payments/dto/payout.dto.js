import { text } from '@nearlend/rules/checks';
import { dtoOf } from '../../http/dto.js';

export class PayoutLinkPath extends dtoOf({
  token: text('a link', { min: 1, max: 100 }),
}) {}
