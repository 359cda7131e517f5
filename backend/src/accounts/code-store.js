import { randomInt } from 'node:crypto';
import { LIMITS } from '@nearlend/rules/limits';
import { replaceCode } from './accounts.queries.js';

export const hashCode = (signer, address, code) =>
  signer.sign('one-time code', `${address} ${code}`);

/** Gives a code for the address, which takes the place of any other. */
export function storeNewCode(tx, signer, clock, address) {
  const code = String(randomInt(10 ** LIMITS.codeDigits)).padStart(
    LIMITS.codeDigits,
    '0',
  );
  replaceCode(
    tx,
    address,
    hashCode(signer, address, code),
    clock.after(LIMITS.codeLifetime),
  );
  return code;
}
