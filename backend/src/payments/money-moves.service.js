import { REFUSALS } from '@nearlend/rules/refusals';
import { MoneyMove } from '@nearlend/rules/vocabulary';
import { Dependencies, Injectable } from '@nestjs/common';
import { Clock } from '../common/clock.js';
import { Refusal } from '../common/refusal.js';
import { Database, lockRow } from '../database/database.js';
import { PAYMENT_PROVIDER, PaymentDeclined } from './payment-provider.js';

// Whoever decided on a move has this long to carry it out before a timer does.
const RETRY_AFTER_MS = 20_000;

/** The booking waits for the answer to these. Every other move follows a change that is already made. */
export const decidesBooking = ({ kind }) =>
  kind === MoneyMove.AUTHORIZE || kind === MoneyMove.CAPTURE;

/** Moves money in three steps: record the intent, call the provider, commit its answer. */
@Injectable()
@Dependencies(Database, Clock, PAYMENT_PROVIDER)
export class MoneyMoves {
  constructor(database, clock, provider) {
    this.database = database;
    this.clock = clock;
    this.provider = provider;
  }

  /** `amounts` is cents by kind of move. */
  async intend(tx, booking, amounts) {
    const { [MoneyMove.KEEP]: kept, ...throughProvider } = amounts;
    const row = { bookingId: booking.id, createdAt: this.clock.now() };
    if (kept > 0) {
      await tx.ledgerEntry.createMany({
        data: {
          ...row,
          kind: MoneyMove.KEEP,
          amount: kept,
          paymentIntentId: booking.paymentIntentId,
        },
      });
    }
    const data = Object.entries(throughProvider)
      .filter(([, amount]) => amount > 0)
      .map(([kind, amount]) => ({
        ...row,
        kind,
        amount,
        retryAt: this.clock.after(RETRY_AFTER_MS),
      }));
    if (data.length > 0) await tx.pendingMove.createMany({ data });
  }

  pendingFor(bookingId) {
    return this.database.client.pendingMove.findMany({
      where: { bookingId },
      include: { booking: { include: { lender: true } } },
    });
  }

  /**
   * Gives `{ intentId }` or `{ declined }`. Several callers may carry out one
   * move: the provider acts once, and only the first runs `commit(tx, answer)`.
   */
  async carryOut(move, commit) {
    const { id, bookingId, kind, amount } = move;
    const answer = await this.ask(move);
    await this.database.transaction(async (tx) => {
      await lockRow(tx, 'bookings', bookingId);
      const { count } = await tx.pendingMove.deleteMany({ where: { id } });
      if (count === 0) return;
      if (!answer.declined) {
        await tx.ledgerEntry.createMany({
          data: {
            id,
            bookingId,
            kind,
            amount,
            paymentIntentId: answer.intentId,
            createdAt: this.clock.now(),
          },
        });
      }
      await commit(tx, answer);
    });
    return answer;
  }

  async ask(move) {
    const {
      currency,
      paymentMethod,
      paymentIntentId: intentId,
      lender,
    } = move.booking;
    const call = {
      key: move.id,
      amount: move.amount,
      currency,
      paymentMethod,
      intentId,
      payoutAccountId: lender.payoutAccountId,
    };
    try {
      return { intentId, ...(await this.provider[move.kind](call)) };
    } catch (error) {
      if (error instanceof PaymentDeclined && decidesBooking(move))
        return { declined: error.message };
      // Money that is owed stays owed, so even a refused refund is tried again.
      await this.database.client.pendingMove.updateMany({
        where: { id: move.id },
        data: { retryAt: this.clock.now() },
      });
      throw new Refusal(REFUSALS.PAYMENTS_UNAVAILABLE, {}, error);
    }
  }
}
