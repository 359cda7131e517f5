import { randomUUID } from 'node:crypto';
import { uuid } from '@nearlend/rules/checks';
import { createParamDecorator } from '@nestjs/common';

/**
 * The call's Idempotency-Key, or a key that no other call has. An answer that
 * holds tokens is never stored, so these routes recognise a repeat themselves.
 */
export const RepeatKey = createParamDecorator((_, context) => {
  const { headers } = context.switchToHttp().getRequest();
  return uuid(headers['idempotency-key']).value ?? randomUUID();
});
