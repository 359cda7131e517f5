import { TRANSITIONS } from '@nearlend/rules/booking-flow';
import { BookingStatus, MoneyMove, Party } from '@nearlend/rules/vocabulary';
import { Dependencies, Injectable } from '@nestjs/common';
import { Clock } from '../common/clock.js';
import { LOG } from '../common/log.js';
import { Database, lockRow } from '../database/database.js';
import { decidesBooking, MoneyMoves } from '../payments/money-moves.service.js';
import { AUTHORIZING } from './held-dates.js';
import { Transitions } from './transitions.service.js';

const REQUEST = { event: 'requested', to: BookingStatus.REQUESTED };
const TIMER_BATCH = 200;

/** Brings bookings up to date with the payment provider and with the clock. */
@Injectable()
@Dependencies(Database, Clock, MoneyMoves, Transitions, LOG)
export class Settlement {
  constructor(database, clock, moves, transitions, log) {
    this.database = database;
    this.clock = clock;
    this.moves = moves;
    this.transitions = transitions;
    this.log = log;
  }

  /**
   * Carries out the move that the booking is waiting for, if any, and gives the
   * provider's answer. Only the borrower's own call may complete a request:
   * for anyone else it has failed, and its hold is released.
   */
  async resolve(bookingId, { completesRequest = false } = {}) {
    const move = (await this.moves.pendingFor(bookingId)).find(decidesBooking);
    if (!move) return {};
    return this.moves.carryOut(move, async (tx, answer) => {
      const booking = await tx.booking.findUnique({ where: { id: bookingId } });
      if (move.kind === MoneyMove.CAPTURE)
        return this.afterCapture(tx, booking, move, answer);
      if (answer.declined)
        return tx.booking.delete({ where: { id: bookingId } });

      const data = {
        paymentIntentId: answer.intentId,
        holding: completesRequest,
      };
      const held = await tx.booking.update({ where: { id: bookingId }, data });
      if (completesRequest)
        return this.transitions.take(tx, held, REQUEST, {
          party: Party.BORROWER,
          at: held.createdAt,
        });
      return this.moves.intend(tx, held, { [MoneyMove.RELEASE]: held.total });
    });
  }

  afterCapture(tx, booking, move, { declined }) {
    if (declined) return this.transitions.update(tx, booking, {});
    const transition = TRANSITIONS.find(({ needs }) => needs === move.kind);
    return this.transitions.take(tx, booking, transition, {
      party: transition.by[0],
      at: move.createdAt,
    });
  }

  /** Sends releases, refunds and payouts. One that fails stays owed, and a timer tries again. */
  async payOwed(bookingId) {
    const dropFailedRequest = (tx) =>
      tx.booking.deleteMany({ where: { id: bookingId, status: AUTHORIZING } });
    for (const move of await this.moves.pendingFor(bookingId)) {
      if (!decidesBooking(move))
        await this.moves
          .carryOut(move, dropFailedRequest)
          .catch((error) => this.report(bookingId, error));
    }
  }

  /** Catches up the bookings that match `where` and are behind. Gives how many there were. */
  async catchUp(where, { skipLocked = false } = {}) {
    const now = this.clock.now();
    const { booking, pendingMove } = this.database.client;
    const stalled = await pendingMove.findMany({
      where: { retryAt: { lte: now }, booking: where },
      orderBy: { retryAt: 'asc' },
      take: TIMER_BATCH,
    });
    const overdue = await booking.findMany({
      where: { ...where, deadlineAt: { lte: now } },
      select: { id: true },
      orderBy: { deadlineAt: 'asc' },
      take: TIMER_BATCH,
    });

    for (const id of new Set(stalled.map(({ bookingId }) => bookingId))) {
      await this.resolve(id).catch((error) => this.report(id, error));
      await this.advance(id, { skipLocked });
    }
    for (const { id } of overdue) await this.advance(id, { skipLocked });
    return overdue.length;
  }

  async advance(id, lockOptions) {
    const held = await this.database.transaction(async (tx) => {
      if (!(await lockRow(tx, 'bookings', id, lockOptions))) return false;
      return this.transitions.takeDue(
        tx,
        await tx.booking.findUnique({ where: { id } }),
        this.clock.now(),
      );
    });
    if (held) await this.payOwed(id);
  }

  /** The timer. Servers that run it together skip each other's rows. */
  async catchUpAll(signal) {
    while (
      (await this.catchUp({}, { skipLocked: true })) === TIMER_BATCH &&
      !signal.aborted
    );
  }

  report(bookingId, error) {
    this.log.error(
      { err: error.cause ?? error, bookingId },
      'a payment move failed and will be tried again',
    );
  }
}
