import { randomUUID } from 'node:crypto';
import { MoneyMove } from '@nearlend/rules/vocabulary';
import { Dependencies, Injectable } from '@nestjs/common';
import { Clock } from '../common/clock.js';
import { addToEarnings } from './earnings.queries.js';
import { ONE_TRY_MS } from './move-retries.service.js';
import {
  callProvider,
  PAYMENT_PROVIDER,
  PaymentDeclined,
} from './payment-provider.js';
import { appendToLedger, deleteMove, insertMoves } from './payments.queries.js';

/** The booking waits for the answer to these. Every other move follows a change that is already made. */
export const decidesBooking = ({ kind }) =>
  kind === MoneyMove.AUTHORIZE || kind === MoneyMove.CAPTURE;

/** Moves money in three steps: `intend` it, `ask` the provider, and `record` its answer. The first and last need the booking locked. */
@Injectable()
@Dependencies(Clock, PAYMENT_PROVIDER)
export class MoneyMovesService {
  constructor(clock, provider) {
    this.clock = clock;
    this.provider = provider;
  }

  /** `amounts` is cents by kind of move, on the booking's card. Gives the moves that await the provider. */
  intend(tx, booking, amounts) {
    const moves = Object.entries(amounts)
      .filter(([, amount]) => amount > 0)
      .map(([kind, amount]) => ({
        id: randomUUID(),
        bookingId: booking.id,
        kind,
        amount,
        currency: booking.currency,
        paymentMethod: booking.paymentMethod,
        paymentIntentId: booking.paymentIntentId,
        createdAt: this.clock.now(),
        retryAt: this.clock.after(ONE_TRY_MS),
      }));
    const kept = moves.find(({ kind }) => kind === MoneyMove.KEEP);
    if (kept) this.#enter(tx, kept, booking.paymentIntentId);
    const throughProvider = moves.filter((move) => move !== kept);
    insertMoves(tx, throughProvider);
    return throughProvider;
  }

  intendTotal(tx, booking, kind) {
    return this.intend(tx, booking, { [kind]: booking.total })[0];
  }

  /** Gives `{ intentId }` or `{ declined }`, and throws if the provider gave neither. */
  async ask(move) {
    const { id: key, paymentIntentId: intentId } = move;
    const { amount, currency, paymentMethod, payoutAccountId } = move;
    try {
      const answer = await callProvider(this.provider, move.kind, {
        key,
        amount,
        currency,
        paymentMethod,
        intentId,
        payoutAccountId,
      });
      return { intentId, ...answer };
    } catch (error) {
      // Money that is owed stays owed, so even a refused refund is tried again.
      if (error instanceof PaymentDeclined && decidesBooking(move))
        return { declined: error.message };
      throw error;
    }
  }

  record(tx, booking, move, { declined, intentId }) {
    deleteMove(tx, move.id);
    if (declined) return;
    const entry = this.#enter(tx, move, intentId);
    addToEarnings(tx, booking, entry);
  }

  #enter(tx, { id, bookingId, kind, amount }, paymentIntentId) {
    const createdAt = this.clock.now();
    const entry = { id, bookingId, kind, amount, paymentIntentId, createdAt };
    appendToLedger(tx, entry);
    return entry;
  }
}
