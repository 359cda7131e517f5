import { partyOf } from '@nearlend/rules/booking-flow';
import { LIMITS } from '@nearlend/rules/limits';
import { BookingSide } from '@nearlend/rules/vocabulary';
import { Dependencies, Injectable } from '@nestjs/common';
import { Clock } from '../common/clock.js';
import { keyset, pageOf } from '../common/paging.js';
import { found } from '../common/refusal.js';
import { Database, lockRow } from '../database/database.js';
import { BOOKING_PARTS, presentBooking } from './booking.presenter.js';
import { DeadlinesService } from './deadlines.service.js';
import { AUTHORIZING } from './held-dates.js';
import { Transitions } from './transitions.service.js';

function onSide({ id }, side) {
  if (side === BookingSide.BORROWING) return { borrowerId: id };
  return side === BookingSide.LENDING
    ? { lenderId: id }
    : { OR: [{ borrowerId: id }, { lenderId: id }] };
}

/** To anyone but its two parties, a booking does not exist. */
const visibleTo = (member, side) => ({
  ...onSide(member, side),
  status: { not: AUTHORIZING },
});

/** Gives bookings to their parties, as they stand now. */
@Injectable()
@Dependencies(Database, Clock, DeadlinesService, Transitions)
export class Bookings {
  constructor(database, clock, deadlines, transitions) {
    this.database = database;
    this.bookings = database.client.booking;
    this.clock = clock;
    this.deadlines = deadlines;
    this.transitions = transitions;
  }

  async read(member, id) {
    const [booking] = await this.deadlines.upToDate(() =>
      this.bookings.findMany({
        where: { id, ...visibleTo(member) },
        include: BOOKING_PARTS,
      }),
    );
    return presentBooking(found(booking), member.id);
  }

  /** Bookings that have not ended come first, then the rest, each newest first. */
  async list(member, { side, cursor, limit = LIMITS.pageSize }) {
    const [cursorHolding = true, ...position] = cursor ?? [];
    const rows = await this.deadlines.upToDate(async () => {
      const gathered = [];
      for (const holding of cursorHolding ? [true, false] : [false]) {
        if (gathered.length > limit) break;
        const { orderBy, after } = keyset(
          ['createdAt', 'id'],
          'desc',
          cursor && holding === cursorHolding && position,
        );
        const where = { AND: [visibleTo(member, side), { holding }, after] };
        gathered.push(
          ...(await this.bookings.findMany({
            where,
            orderBy,
            include: BOOKING_PARTS,
            take: limit + 1 - gathered.length,
          })),
        );
      }
      return gathered;
    });
    return pageOf(
      rows,
      limit,
      (row) => [row.holding, row.createdAt, row.id],
      (row) => presentBooking(row, member.id),
    );
  }

  /**
   * Runs `work(tx, { booking, party, now })` with the member's booking locked and up to date.
   * `withItem` locks its item too: first, as an edit of the item does, so that the two cannot deadlock.
   */
  whileHolding(member, id, work, { withItem = false } = {}) {
    return this.database.transaction(async (tx) => {
      const load = async () =>
        found(
          await tx.booking.findFirst({ where: { id, ...visibleTo(member) } }),
        );
      if (withItem) await lockRow(tx, 'items', (await load()).itemId);
      await lockRow(tx, 'bookings', id);
      const stored = await load();
      const now = this.clock.now();
      return work(tx, {
        booking: await this.transitions.takeDue(tx, stored, now),
        party: partyOf(stored, member.id),
        now,
      });
    });
  }
}
