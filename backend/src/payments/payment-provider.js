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
 */
export const PAYMENT_PROVIDER = Symbol('payment provider');

/** Its message is shown to the member. */
export class PaymentDeclined extends Error {}
