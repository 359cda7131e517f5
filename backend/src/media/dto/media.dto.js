import { integer, oneOf, optional, text } from '@nearlend/rules/checks';
import { PhotoPurpose } from '@nearlend/rules/vocabulary';
import { dtoOf, queryDtoOf } from '../../http/dto.js';

export class UploadDto extends dtoOf({
  purpose: oneOf('a purpose', PhotoPurpose),
}) {}

export class PhotoPath extends dtoOf({
  name: text('a file name', { min: 1, max: 100 }),
}) {}

export class SignatureQuery extends queryDtoOf({
  expires: optional(
    integer(0, Number.MAX_SAFE_INTEGER, 'This link is not complete.'),
  ),
  signature: optional(text('a signature', { max: 100 })),
}) {}

export const UPLOAD_FORM = {
  schema: {
    type: 'object',
    required: ['purpose', 'file'],
    properties: {
      purpose: UploadDto.checks.purpose.schema,
      file: { type: 'string', format: 'binary' },
    },
  },
};
