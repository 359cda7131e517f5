import { holdsDates, partyOf } from '@nearlend/rules/booking-flow';
import {
  BookingOrder,
  BookingSide,
  BookingStatus,
  Party,
} from '@nearlend/rules/vocabulary';
import { Dependencies, Injectable } from '@nestjs/common';
import { Clock } from '../common/clock.js';
import { found, invalidFields } from '../common/refusal.js';
import { Database } from '../database/database.js';
import { pageOf } from '../database/paging.js';
import { AUTHORIZING } from './authorizing.js';
import { presentBooking } from './booking.presenter.js';
import { findBookings, lockBooking } from './bookings.queries.js';
import { DeadlinesService } from './deadlines.service.js';
import { TransitionsService } from './transitions.service.js';

const STATUSES = Object.values(BookingStatus);

const PARTY_ON = {
  [BookingSide.BORROWING]: Party.BORROWER,
  [BookingSide.LENDING]: Party.LENDER,
};

/** A list is its groups one after another, each newest first. `groupOf` a booking is one of `names`. */
const ORDERS = {
  [BookingOrder.NEWEST]: { names: [true, false], groupOf: holdsDates },
  [BookingOrder.STATUS]: { names: STATUSES, groupOf: ({ status }) => status },
};

/** To anyone but its two parties, a booking does not exist. */
const isVisibleTo = (member) => (booking) =>
  booking.status !== AUTHORIZING && partyOf(booking, member.id);

/** Gives bookings to their parties, as they stand now. */
@Injectable()
@Dependencies(Database, Clock, DeadlinesService, TransitionsService)
export class BookingsService {
  constructor(database, clock, deadlines, transitions) {
    this.database = database;
    this.clock = clock;
    this.deadlines = deadlines;
    this.transitions = transitions;
  }

  async find(member, id) {
    const booking = await this.deadlines.oneUpToDate(id, isVisibleTo(member));
    return booking && presentBooking(booking, member.id);
  }

  async read(member, id) {
    return found(await this.find(member, id));
  }

  async list(member, { side, order = BookingOrder.NEWEST, ...query }) {
    const { names, groupOf } = ORDERS[order];
    const first = query.cursor ? names.indexOf(query.cursor[0]) : 0;
    if (first < 0)
      throw invalidFields({ cursor: 'This cursor is for another order.' });

    const wanted = {
      memberId: member.id,
      parties: side ? [PARTY_ON[side]] : Object.values(Party),
      groups: names
        .slice(first)
        .map((name) =>
          STATUSES.filter((status) => groupOf({ status }) === name),
        ),
    };
    const rows = await this.deadlines.upToDate((now) =>
      findBookings(this.database, wanted, query, now),
    );
    return pageOf(
      rows,
      query,
      (row) => [groupOf(row), row.createdAt, row.id],
      (row) => presentBooking(row, member.id),
    );
  }

  /** Runs `work(tx, { booking, party, now })` with the member's booking up to date, and held by `lock`. */
  whileHolding(member, id, work, lock = lockBooking) {
    return this.database.transaction(async (tx) => {
      const stored = found(await lock(tx, id, this.clock.now()));
      found(isVisibleTo(member)(stored));
      const now = this.clock.now();
      const booking = await this.transitions.takeDue(tx, stored, now);
      return work(tx, { booking, party: partyOf(booking, member.id), now });
    });
  }
}
