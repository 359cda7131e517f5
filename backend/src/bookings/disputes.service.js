import { partyOf, transitionBy } from '@nearlend/rules/booking-flow';
import { REFUSALS } from '@nearlend/rules/refusals';
import { BookingStatus, QueueState, Role } from '@nearlend/rules/vocabulary';
import { Dependencies, Injectable } from '@nestjs/common';
import { Clock } from '../common/clock.js';
import { found, Refusal } from '../common/refusal.js';
import { Database, lockRow } from '../database/database.js';
import { findPage } from '../database/paging.js';
import { BOOKING_PARTS, presentBooking } from './booking.presenter.js';
import { DeadlinesService } from './deadlines.service.js';
import { SettlementService } from './settlement.service.js';
import { TransitionsService } from './transitions.service.js';

/** To an agent, any other booking does not exist. */
const EVER_DISPUTED = { disputedAt: { not: null } };

const QUEUES = {
  [QueueState.OPEN]: {
    where: { ...EVER_DISPUTED, disputeClosedAt: null },
    by: ['disputedAt', 'id'],
    direction: 'asc',
  },
  [QueueState.CLOSED]: {
    where: { disputeClosedAt: { not: null } },
    by: ['disputeClosedAt', 'id'],
  },
};

/** The agents' work on bookings whose parties disagree about the handover. */
@Injectable()
@Dependencies(
  Database,
  Clock,
  DeadlinesService,
  TransitionsService,
  SettlementService,
)
export class DisputesService {
  constructor(database, clock, deadlines, transitions, settlement) {
    this.database = database;
    this.bookings = database.client.booking;
    this.clock = clock;
    this.deadlines = deadlines;
    this.transitions = transitions;
    this.settlement = settlement;
  }

  async queue(agent, { state = QueueState.OPEN, ...page }) {
    await this.deadlines.catchUp({ status: BookingStatus.APPROVED });
    const list = { ...QUEUES[state], include: BOOKING_PARTS };
    return findPage(this.bookings, list, page, (booking) =>
      presentBooking(booking, agent.id),
    );
  }

  async read(agent, id) {
    const [booking] = await this.deadlines.upToDate(() =>
      this.bookings.findMany({
        where: { id, ...EVER_DISPUTED },
        include: BOOKING_PARTS,
      }),
    );
    return presentBooking(found(booking), agent.id);
  }

  async settle(agent, id, { outcome, note }) {
    await this.database.transaction(async (tx) => {
      await lockRow(tx, 'bookings', id);
      const now = this.clock.now();
      const stored = found(await tx.booking.findUnique({ where: { id } }));
      const booking = await this.transitions.takeDue(tx, stored, now);
      found(booking.disputedAt);
      if (partyOf(booking, agent.id)) throw new Refusal(REFUSALS.OWN_DISPUTE);
      const ruling = transitionBy('outcome', outcome, booking);
      if (!ruling) throw new Refusal(REFUSALS.DISPUTE_CLOSED);
      await this.transitions.take(tx, booking, ruling, {
        party: Role.AGENT,
        at: now,
        note,
      });
    });
    await this.settlement.payOwed(id);
    return this.read(agent, id);
  }
}
