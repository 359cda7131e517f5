import { LIMITS } from '@nearlend/rules/limits';
import { HOUR } from '@nearlend/rules/time';
import { AgentQueue } from '@nearlend/rules/vocabulary';
import { Dependencies, Injectable } from '@nestjs/common';
import pick from 'lodash/pick.js';
import { Clock } from '../common/clock.js';
import { Database } from '../database/database.js';
import { findPage } from '../database/paging.js';
import { forAgents } from '../notifications/for-agents.js';
import { NoticesService } from '../notifications/notices.service.js';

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
    this.moves = database.client.pendingMove;
    this.clock = clock;
    this.notices = notices;
  }

  /** Counts a failure, and gives how many the move has had: none if it was made meanwhile. */
  async postpone(tx, id) {
    const move = await tx.pendingMove.findUnique({
      where: { id },
      include: { booking: true },
    });
    if (!move) return 0;

    const now = this.clock.now();
    const newlyStuck =
      !move.stuckAt && now - move.createdAt >= LIMITS.paymentStuckAfter;
    const wait = Math.min(FIRST_WAIT_MS * 2 ** move.failures, LONGEST_WAIT);
    const { failures } = await tx.pendingMove.update({
      where: { id },
      data: {
        failures: { increment: 1 },
        retryAt: this.clock.after(wait),
        ...(newlyStuck && { stuckAt: now }),
      },
    });
    if (newlyStuck) {
      const notices = await forAgents(tx, move.booking, {
        queue: AgentQueue.PAYMENTS,
        body: `A payment (${move.kind}) for “${move.booking.title}” is stuck: the provider keeps failing.`,
      });
      await this.notices.raise(tx, notices);
    }
    return failures;
  }

  /** Leaves the first try at these bookings' new moves to the timer. */
  async makeDue(bookings) {
    await this.moves.updateMany({
      where: {
        bookingId: { in: bookings.map(({ id }) => id) },
        booking: { holding: false },
        failures: 0,
      },
      data: { retryAt: this.clock.now() },
    });
  }

  /** Gives the move that is longest due, if any, and keeps other timers off it for one try. */
  async takeNextDue() {
    const due = { retryAt: { lte: this.clock.now() } };
    const move = await this.moves.findFirst({
      where: due,
      orderBy: { retryAt: 'asc' },
    });
    if (!move) return null;
    const { count } = await this.moves.updateMany({
      where: { ...due, id: move.id },
      data: { retryAt: this.clock.after(ONE_TRY_MS) },
    });
    return count === 1 ? move : this.takeNextDue();
  }

  listStuck(query) {
    const list = {
      where: { stuckAt: { not: null } },
      include: { booking: true },
      direction: 'asc',
    };
    return findPage(this.moves, list, query, presentStuckMove);
  }
}
