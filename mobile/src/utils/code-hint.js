import { spanInWords } from '@nearlend/rules/counting';
import { LIMITS } from '@nearlend/rules/limits';
import { Destination } from '@nearlend/rules/vocabulary';

/** Where a code went. `sent` is what to say when it went to the member. */
export const codeHint = (destination, sent) =>
  `${destination === Destination.LOG ? 'This server cannot send codes, so look in its log.' : sent} It works for ${spanInWords(LIMITS.codeLifetime)}.`;
