import { allOptional } from '@nearlend/rules/checks';
import { AWAY_FIELDS, PROFILE_FIELDS } from '@nearlend/rules/fields';
import { dtoOf } from '../../http/dto.js';

export class ProfileDto extends dtoOf(
  allOptional({ ...PROFILE_FIELDS, ...AWAY_FIELDS }),
) {}
