/**
 * A provider has one method for each move of money:
 *
 *   authorize({ key, amount, currency, paymentMethod }) -> { intentId }
 *   capture({ key, intentId, amount })
 *   release({ key, intentId, amount })
 *   refund({ key, intentId, amount })
 *   payout({ key, intentId, amount, currency, payoutAccountId })
 *
 * A repeated `key` must have one effect and the first result. A definite no is
 * a `PaymentDeclined`. After any other error the call is made again.
 *
 * Each call also has a `signal`, which aborts once the server has stopped
 * waiting. A provider may set how long that takes with its own `timeoutMs`.
 */
export const PAYMENT_PROVIDER = Symbol('payment provider');

/** Its message is shown to the member. */
export class PaymentDeclined extends Error {}

// Less than the app waits for its own call.
const USUAL_TIMEOUT_MS = 10_000;

export async function callProvider(provider, kind, call) {
  const { timeoutMs = USUAL_TIMEOUT_MS } = provider;
  const waiting = new AbortController();
  let timer;
  const tooLate = new Promise((resolve, reject) => {
    timer = setTimeout(() => {
      reject(new Error(`The provider did not answer in ${timeoutMs} ms.`));
      waiting.abort();
    }, timeoutMs);
  });
  try {
    return await Promise.race([
      provider[kind]({ ...call, signal: waiting.signal }),
      tooLate,
    ]);
  } finally {
    clearTimeout(timer);
  }
}
