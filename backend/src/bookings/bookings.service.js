import { partyOf } from '@nearlend/rules/booking-flow';
import { LIMITS } from '@nearlend/rules/limits';
import { BookingSide } from '@nearlend/rules/vocabulary';
import { Dependencies, Injectable } from '@nestjs/common';
import { Clock } from '../common/clock.js';
import { keyset, pageOf } from '../common/paging.js';
import { found } from '../common/refusal.js';
import { Database, lockRow } from '../database/database.js';
import { BOOKING_PARTS, presentBooking } from './booking.presenter.js';
import { AUTHORIZING } from './held-dates.js';
import { Settlement } from './settlement.service.js';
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
@Dependencies(Database, Clock, Settlement, Transitions)
export class Bookings {
  constructor(database, clock, settlement, transitions) {
    this.database = database;
    this.bookings = database.client.booking;
    this.clock = clock;
    this.settlement = settlement;
    this.transitions = transitions;
  }

  async read(member, id) {
    const [booking] = await this.upToDate(() =>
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
    const rows = await this.upToDate(async () => {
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

  /** A deadline holds from its instant, so any that the timer has not reached is taken here. */
  async upToDate(load) {
    const rows = await load();
    const behind = rows.filter(
      ({ deadlineAt }) => deadlineAt && deadlineAt <= this.clock.now(),
    );
    for (const { id } of behind) await this.settlement.advance(id);
    return behind.length > 0 ? this.upToDate(load) : rows;
  }

  /** Runs `work(tx, { booking, party, now })` with the member's booking locked and up to date. */
  whileHolding(member, id, work) {
    return this.database.transaction(async (tx) => {
      await lockRow(tx, 'bookings', id);
      const stored = found(
        await tx.booking.findFirst({ where: { id, ...visibleTo(member) } }),
      );
      const now = this.clock.now();
      return work(tx, {
        booking: await this.transitions.takeDue(tx, stored, now),
        party: partyOf(stored, member.id),
        now,
      });
    });
  }
}
