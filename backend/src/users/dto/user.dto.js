import { allOptional } from '@nearlend/rules/checks';
import { PROFILE_FIELDS } from '@nearlend/rules/fields';
import { dtoOf } from '../../http/dto.js';

export class ProfileDto extends dtoOf(allOptional(PROFILE_FIELDS)) {}
