import { allOptional } from '@nearlend/rules/checks';
import { latitude, longitude } from '@nearlend/rules/fields';
import { AREA, LASTING_FILTERS } from '../../feed/dto/feed.dto.js';
import { dtoOf, queryDtoOf } from '../../http/dto.js';

export class AlertDto extends dtoOf({
  ...AREA,
  ...allOptional(LASTING_FILTERS),
}) {}

export class WantedQuery extends queryDtoOf({
  lat: latitude,
  lng: longitude,
}) {}
