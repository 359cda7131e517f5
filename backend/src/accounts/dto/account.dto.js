import {
  CODE_FIELDS,
  MAIL_FIELDS,
  NEW_EMAIL_FIELDS,
  NEW_PASSWORD_FIELDS,
  PHONE_FIELDS,
  PHONE_SIGN_IN_FIELDS,
  PROOF_FIELDS,
  RESET_FIELDS,
  RESET_REQUEST_FIELDS,
  SIGN_IN_FIELDS,
  SIGN_UP_FIELDS,
} from '@nearlend/rules/account-fields';
import { text } from '@nearlend/rules/checks';
import { dtoOf } from '../../http/dto.js';

export class NewAccountDto extends dtoOf(SIGN_UP_FIELDS) {}
export class SignInDto extends dtoOf(SIGN_IN_FIELDS) {}
export class PhoneDto extends dtoOf(PHONE_FIELDS) {}
export class PhoneSignInDto extends dtoOf(PHONE_SIGN_IN_FIELDS) {}
export class ResetRequestDto extends dtoOf(RESET_REQUEST_FIELDS) {}
export class ResetDto extends dtoOf(RESET_FIELDS) {}
export class RefreshDto extends dtoOf({
  refreshToken: text('a refresh token', { min: 1, max: 500 }),
}) {}
export class SignOutDto extends dtoOf({
  unsignedToken: text('a token', { min: 1, max: 500 }),
}) {}
export class CodeDto extends dtoOf(CODE_FIELDS) {}
export class MailDto extends dtoOf(MAIL_FIELDS) {}
export class ProofDto extends dtoOf(PROOF_FIELDS) {}
export class NewPasswordDto extends dtoOf({
  ...NEW_PASSWORD_FIELDS,
  ...PROOF_FIELDS,
}) {}
export class NewEmailDto extends dtoOf({
  ...NEW_EMAIL_FIELDS,
  ...PROOF_FIELDS,
}) {}
