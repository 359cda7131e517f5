import { LocalPaymentProvider } from '../../src/payments/local-provider.js';

/** The local provider, with the failures that a real one has. */
export class FlakyProvider {
  /** Given a kind of call: 'before' to fail without acting, 'after' to act and lose the answer, or nothing. */
  failure = () => null;

  constructor(database) {
    const local = new LocalPaymentProvider(database);
    for (const kind of [
      'authorize',
      'capture',
      'release',
      'refund',
      'payout',
    ]) {
      this[kind] = async (call) => {
        const failure = await this.failure(kind);
        if (failure === 'before')
          throw new Error('The provider did not answer.');
        const answer = await local[kind](call);
        if (failure === 'after')
          throw new Error('The provider’s answer was lost.');
        return answer;
      };
    }
  }

  recover() {
    this.failure = () => null;
  }
}
