import { HOUR } from '@nearlend/rules/time';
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
        const failure = await this.failure(kind, call);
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
    this.timeoutMs = undefined;
  }

  /** Holds the next call of a kind: `reached` gives it when it arrives, and `release()` lets it go. */
  hold(heldKind, { timeoutMs = HOUR } = {}) {
    const gate = {};
    const released = new Promise((resolve) => (gate.release = resolve));
    this.timeoutMs = timeoutMs;
    gate.reached = new Promise((resolve) => {
      this.failure = (kind, call) => {
        if (kind !== heldKind) return null;
        this.recover();
        resolve(call);
        return released;
      };
    });
    return gate;
  }
}
