import { LIMITS } from '@nearlend/rules/limits';
import { HOUR } from '@nearlend/rules/time';
import { AgentQueue } from '@nearlend/rules/vocabulary';
import { Dependencies, Injectable } from '@nestjs/common';
import pick from 'lodash/pick.js';
import { Clock } from '../common/clock.js';
import { Database } from '../database/database.js';
import { NoticesService } from '../notifications/notices.service.js';
import {
  findMoves,
  findStuckMoves,
  makeNewMovesDue,
  takeDueMove,
  updateMove,
} from './payments.queries.js';

/** Whoever starts on a move has this long to carry it out before a timer does. */
export const ONE_TRY_MS = 20_000;

const FIRST_WAIT_MS = 15_000;
const LONGEST_WAIT = HOUR;

const presentStuckMove = (move) => ({
  ...pick(move, [
    'id',
    'bookingId',
    'kind',
    'amount',
    'paymentIntentId',
    'failures',
    'createdAt',
    'retryAt',
  ]),
  title: move.booking.title,
});

/** Says when a move that failed is tried again, and shows agents those that stay stuck. */
@Injectable()
@Dependencies(Database, Clock, NoticesService)
export class MoveRetriesService {
  constructor(database, clock, notices) {
    this.database = database;
    this.clock = clock;
    this.notices = notices;
  }

  /** Counts a failure of a move of this locked booking, and gives how many it has had. */
  async postpone(tx, booking, id) {
    const move = (await findMoves(tx, booking.id)).find(
      (each) => each.id === id,
    );
    const now = this.clock.now();
    const newlyStuck =
      !move.stuckAt && now - move.createdAt >= LIMITS.paymentStuckAfter;
    const wait = Math.min(FIRST_WAIT_MS * 2 ** move.failures, LONGEST_WAIT);
    const failures = move.failures + 1;
    updateMove(tx, id, {
      failures,
      retryAt: this.clock.after(wait),
      stuckAt: newlyStuck ? now : move.stuckAt,
    });
    if (newlyStuck) {
      await this.notices.tellAgents(tx, booking, {
        event: 'payment_stuck',
        queue: AgentQueue.PAYMENTS,
        details: { kind: move.kind },
      });
    }
    return failures;
  }

  /** Leaves the first try at these bookings' new moves to the timer. */
  makeDue(bookingIds) {
    return makeNewMovesDue(this.database, bookingIds, this.clock.now());
  }

  /** Gives the move that is longest due, if any, and keeps other timers off it for one try. */
  takeNextDue() {
    const { database, clock } = this;
    return takeDueMove(database, clock.now(), clock.after(ONE_TRY_MS));
  }

  listStuck(query) {
    return findStuckMoves(this.database, query, presentStuckMove);
  }
}
