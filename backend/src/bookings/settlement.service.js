import { Dependencies, Injectable } from '@nestjs/common';
import { LOG } from '../common/log.js';
import {
  decidesBooking,
  MoneyMovesService,
} from '../payments/money-moves.service.js';
import { MoveRetriesService } from '../payments/move-retries.service.js';
import { ProviderAnswersService } from './provider-answers.service.js';

const RETRIES_AT_ONCE = 8;

/** Brings bookings up to date with the payment provider. */
@Injectable()
@Dependencies(
  MoneyMovesService,
  MoveRetriesService,
  ProviderAnswersService,
  LOG,
)
export class SettlementService {
  constructor(moves, retries, answers, log) {
    this.moves = moves;
    this.retries = retries;
    this.answers = answers;
    this.log = log;
  }

  /** Carries out a move for the member who is waiting on it, and gives the provider's answer. */
  async attend({ id }) {
    const [move] = await this.moves.pending({ id });
    return move ? this.carryOut(move, true) : {};
  }

  /** The first try at a booking's releases, refunds and payouts. What fails stays owed, for the timer alone. */
  async payOwed(bookingId) {
    const untried = await this.moves.pending({ bookingId, failures: 0 });
    await Promise.all(
      untried
        .filter((move) => !decidesBooking(move))
        .map((move) => this.carryOut(move).catch(this.reporter(bookingId))),
    );
  }

  /** The same for a caller who may not wait for it, so it never rejects. */
  startPaying(bookingId) {
    return this.payOwed(bookingId).catch(this.reporter(bookingId));
  }

  /** Carries out what `where` finds, and any release that follows from it. Throws if the provider fails. */
  async retry(where) {
    for (const move of await this.moves.pending(where)) {
      await this.carryOut(move);
      if (decidesBooking(move)) await this.payOwed(move.bookingId);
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
      const attempt = this.retry({ id: move.id })
        .catch(this.reporter(move.bookingId))
        .finally(() => underWay.delete(attempt));
      if (underWay.add(attempt).size === RETRIES_AT_ONCE)
        await Promise.race(underWay);
    }
    await Promise.all(underWay);
    return foundAny;
  }

  carryOut(move, attended = false) {
    return this.moves.carryOut(move, {
      answered: (tx, answer) =>
        this.answers.answered(tx, move, answer, attended),
      missed: (tx) => this.answers.missed(tx, move, attended),
    });
  }

  reporter(bookingId) {
    return (error) =>
      this.log.error(
        { err: error.cause ?? error, bookingId },
        'a payment move failed and will be tried again',
      );
  }
}
