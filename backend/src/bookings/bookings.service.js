import { holdsDates, partyOf } from '@nearlend/rules/booking-flow';
import { LIMITS } from '@nearlend/rules/limits';
import {
  BookingOrder,
  BookingSide,
  BookingStatus,
} from '@nearlend/rules/vocabulary';
import { Dependencies, Injectable } from '@nestjs/common';
import sortBy from 'lodash/sortBy.js';
import { AUTHORIZING } from '../availability/held-dates.js';
import { Clock } from '../common/clock.js';
import { found, invalidFields } from '../common/refusal.js';
import { Database, lockRow } from '../database/database.js';
import { keyset, pageOf } from '../database/paging.js';
import { BOOKING_PARTS, presentBooking } from './booking.presenter.js';
import { DeadlinesService } from './deadlines.service.js';
import { TransitionsService } from './transitions.service.js';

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

/** A list is its groups one after another, each newest first. `by` is the column that tells them apart. */
const ORDERS = {
  [BookingOrder.NEWEST]: {
    by: 'holding',
    groups: [{ holding: true }, { holding: false }],
  },
  [BookingOrder.STATUS]: {
    by: 'status',
    groups: Object.values(BookingStatus).map((status) => ({
      status,
      holding: holdsDates({ status }),
    })),
  },
};

/** Gives bookings to their parties, as they stand now. */
@Injectable()
@Dependencies(Database, Clock, DeadlinesService, TransitionsService)
export class BookingsService {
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

  async list(member, query) {
    const {
      side,
      cursor,
      order = BookingOrder.NEWEST,
      limit = LIMITS.pageSize,
    } = query;
    const { by, groups } = ORDERS[order];
    const first = cursor
      ? groups.findIndex((group) => group[by] === cursor[0])
      : 0;
    if (first < 0)
      throw invalidFields({ cursor: 'This cursor is for another order.' });

    const rows = await this.deadlines.upToDate(async () => {
      const ids = [];
      for (const group of groups.slice(first)) {
        if (ids.length > limit) break;
        const { orderBy, after } = keyset(
          ['createdAt', 'id'],
          'desc',
          group === groups[first] && cursor?.slice(1),
        );
        const inGroup = await this.bookings.findMany({
          where: { AND: [visibleTo(member, side), group, after] },
          orderBy,
          select: { id: true },
          take: limit + 1 - ids.length,
        });
        ids.push(...inGroup.map(({ id }) => id));
      }
      const listed = await this.bookings.findMany({
        where: { id: { in: ids } },
        include: BOOKING_PARTS,
      });
      return sortBy(listed, ({ id }) => ids.indexOf(id));
    });
    return pageOf(
      rows,
      limit,
      (row) => [row[by], row.createdAt, row.id],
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
