import { instant } from '@nearlend/rules/checks';
import { dtoOf } from '../../common/dto.js';

export class SeenDto extends dtoOf({ until: instant }) {}
