import { REFUSALS } from '@nearlend/rules/refusals';
import { Dependencies, Injectable } from '@nestjs/common';
import { LOG } from '../common/log.js';
import { Refusal } from '../common/refusal.js';
import { Database } from '../database/database.js';
import {
  decidesBooking,
  MoneyMovesService,
} from '../payments/money-moves.service.js';
import { MoveRetriesService } from '../payments/move-retries.service.js';
import { findMoves } from '../payments/payments.queries.js';
import { lockBookingOfMove } from './bookings.queries.js';
import { ProviderAnswersService } from './provider-answers.service.js';

const RETRIES_AT_ONCE = 8;

/** Brings bookings up to date with the payment provider. */
@Injectable()
@Dependencies(
  Database,
  MoneyMovesService,
  MoveRetriesService,
  ProviderAnswersService,
  LOG,
)
export class SettlementService {
  constructor(database, moves, retries, answers, log) {
    this.database = database;
    this.moves = moves;
    this.retries = retries;
    this.answers = answers;
    this.log = log;
  }

  /** Carries out a move for the member who is waiting on it, and gives the provider's answer. */
  attend(move) {
    return this.carryOut(move, true);
  }

  /** The first try at a booking's releases, refunds and payouts. What fails stays owed, for the timer alone. */
  async payOwed(bookingId) {
    const pending = await findMoves(this.database, bookingId);
    await Promise.all(
      pending
        .filter((move) => move.failures === 0 && !decidesBooking(move))
        .map((move) => this.carryOut(move).catch(this.reporter(bookingId))),
    );
  }

  /** The same for a caller who may not wait for it, so it never rejects. */
  startPaying(bookingId) {
    return this.payOwed(bookingId).catch(this.reporter(bookingId));
  }

  /** Carries out a booking's moves, or the one with `id`, and any release that follows. Throws if the provider fails. */
  async retry({ bookingId, id }) {
    for (const move of await findMoves(this.database, bookingId)) {
      if (id && move.id !== id) continue;
      await this.carryOut(move);
      if (decidesBooking(move)) await this.payOwed(bookingId);
    }
  }

  /** The timer. Moves go side by side, so that one which hangs does not hold up the rest. */
  async retryDue(signal) {
    const underWay = new Set();
    let foundAny = false;
    while (!signal.aborted) {
      const move = await this.retries.takeNextDue();
      if (!move) break;
      foundAny = true;
      const attempt = this.retry(move)
        .catch(this.reporter(move.bookingId))
        .finally(() => underWay.delete(attempt));
      if (underWay.add(attempt).size === RETRIES_AT_ONCE)
        await Promise.race(underWay);
    }
    await Promise.all(underWay);
    return foundAny;
  }

  /** Several callers may carry out one move: the provider acts once, and only the first records its answer. */
  async carryOut(move, attended = false) {
    const whilePending = (work) =>
      this.database.transaction(async (tx) => {
        const booking = await lockBookingOfMove(tx, move);
        if (booking) await work(tx, booking);
      });

    const answer = await this.moves.ask(move).catch(async (error) => {
      await whilePending(async (tx, booking) => {
        if ((await this.retries.postpone(tx, booking, move.id)) === 1)
          await this.answers.missed(tx, booking, { move, attended });
      });
      throw new Refusal(REFUSALS.PAYMENTS_UNAVAILABLE, {}, error);
    });
    await whilePending((tx, booking) => {
      this.moves.record(tx, booking, move, answer);
      return this.answers.answered(tx, booking, { move, answer, attended });
    });
    return answer;
  }

  reporter(bookingId) {
    return (error) =>
      this.log.error(
        { err: error.cause ?? error, bookingId },
        'a payment move failed and will be tried again',
      );
  }
}
