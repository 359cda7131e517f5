export const CODE_SENDER = Symbol('code sender');

/**
 * The local code sender. A real one has the same method, where `channel` is
 * `phone` (a sign-in code) or `email` (a password reset code).
 */
export class LogCodeSender {
  constructor(log) {
    // Whatever the log level, this line is the only way that a code reaches anyone.
    this.log = log.child({}, { level: 'info' });
  }

  async send({ channel, to, code }) {
    this.log.info({ channel, to }, `One-time code for ${to}: ${code}`);
  }
}
