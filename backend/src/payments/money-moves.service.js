import { REFUSALS } from '@nearlend/rules/refusals';
import { MoneyMove } from '@nearlend/rules/vocabulary';
import { Dependencies, Injectable } from '@nestjs/common';
import { Clock } from '../common/clock.js';
import { Refusal } from '../common/refusal.js';
import { Database, lockRow } from '../database/database.js';
import { MoveRetriesService, ONE_TRY_MS } from './move-retries.service.js';
import {
  callProvider,
  PAYMENT_PROVIDER,
  PaymentDeclined,
} from './payment-provider.js';

/** The booking waits for the answer to these. Every other move follows a change that is already made. */
export const decidesBooking = ({ kind }) =>
  kind === MoneyMove.AUTHORIZE || kind === MoneyMove.CAPTURE;

/** Moves money in three steps: record the intent, call the provider, commit its answer. */
@Injectable()
@Dependencies(Database, Clock, PAYMENT_PROVIDER, MoveRetriesService)
export class MoneyMovesService {
  constructor(database, clock, provider, retries) {
    this.database = database;
    this.clock = clock;
    this.provider = provider;
    this.retries = retries;
  }

  /** `amounts` is cents by kind of move, on the booking's card. Gives the moves that await the provider. */
  async intend(tx, { id, paymentMethod, paymentIntentId }, amounts) {
    const { [MoneyMove.KEEP]: kept, ...throughProvider } = amounts;
    const row = { bookingId: id, paymentIntentId, createdAt: this.clock.now() };
    if (kept > 0) {
      await tx.ledgerEntry.createMany({
        data: { ...row, kind: MoneyMove.KEEP, amount: kept },
      });
    }
    const retryAt = this.clock.after(ONE_TRY_MS);
    const data = Object.entries(throughProvider)
      .filter(([, amount]) => amount > 0)
      .map(([kind, amount]) => ({
        ...row,
        kind,
        amount,
        paymentMethod,
        retryAt,
      }));
    return data.length > 0 ? tx.pendingMove.createManyAndReturn({ data }) : [];
  }

  async intendTotal(tx, booking, kind) {
    const [move] = await this.intend(tx, booking, { [kind]: booking.total });
    return move;
  }

  /** Moves as `carryOut` takes them. */
  pending(where) {
    return this.database.client.pendingMove.findMany({
      where,
      include: { booking: { include: { lender: true } } },
    });
  }

  /**
   * Gives `{ intentId }` or `{ declined }`, and throws if the provider gave
   * neither. Several callers may carry out one move: the provider acts once,
   * and only the first runs `answered(tx, answer)`. `missed(tx)` runs at a
   * move's first failure. Both run with the booking locked.
   */
  async carryOut(move, { answered, missed }) {
    const { id, bookingId, kind, amount } = move;
    const withBookingLocked = (work) =>
      this.database.transaction(async (tx) => {
        await lockRow(tx, 'bookings', bookingId);
        await work(tx);
      });

    const answer = await this.ask(move).catch(async (error) => {
      await withBookingLocked(async (tx) => {
        if ((await this.retries.postpone(tx, id)) === 1) await missed?.(tx);
      });
      throw new Refusal(REFUSALS.PAYMENTS_UNAVAILABLE, {}, error);
    });
    await withBookingLocked(async (tx) => {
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
      await answered(tx, answer);
    });
    return answer;
  }

  async ask(move) {
    const intentId = move.paymentIntentId;
    try {
      const answer = await callProvider(this.provider, move.kind, {
        key: move.id,
        amount: move.amount,
        currency: move.booking.currency,
        paymentMethod: move.paymentMethod,
        intentId,
        payoutAccountId: move.booking.lender.payoutAccountId,
      });
      return { intentId, ...answer };
    } catch (error) {
      // Money that is owed stays owed, so even a refused refund is tried again.
      if (error instanceof PaymentDeclined && decidesBooking(move))
        return { declined: error.message };
      throw error;
    }
  }
}
