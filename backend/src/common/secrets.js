import {
  createHash,
  createHmac,
  createSecretKey,
  randomBytes,
  timingSafeEqual,
} from 'node:crypto';

export const randomToken = () => randomBytes(32).toString('base64url');

export const digest = (data) =>
  createHash('sha256').update(data).digest('base64url');

/** Signs with the installation's secret. The purpose keeps one use from standing in for another. */
export class Signer {
  constructor(secret) {
    this.key = createSecretKey(secret, 'base64url');
  }

  sign(purpose, text) {
    return createHmac('sha256', this.key)
      .update(`${purpose}\n${text}`)
      .digest('base64url');
  }

  verify(purpose, text, signature) {
    return timingSafeEqual(
      Buffer.from(digest(this.sign(purpose, text))),
      Buffer.from(digest(signature)),
    );
  }
}
