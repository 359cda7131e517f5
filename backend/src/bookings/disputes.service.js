import { partyOf, transitionBy } from '@nearlend/rules/booking-flow';
import { REFUSALS } from '@nearlend/rules/refusals';
import { BookingStatus, Role } from '@nearlend/rules/vocabulary';
import { Dependencies, Injectable } from '@nestjs/common';
import { Clock } from '../common/clock.js';
import { found, Refusal } from '../common/refusal.js';
import { Database } from '../database/database.js';
import { pageOf } from '../database/paging.js';
import { presentBooking } from './booking.presenter.js';
import { findDisputes, lockBooking } from './bookings.queries.js';
import { DeadlinesService } from './deadlines.service.js';
import { SettlementService } from './settlement.service.js';
import { TransitionsService } from './transitions.service.js';

/** To an agent, any other booking does not exist. */
const wasEverDisputed = ({ disputedAt }) => Boolean(disputedAt);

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
    this.clock = clock;
    this.deadlines = deadlines;
    this.transitions = transitions;
    this.settlement = settlement;
  }

  async queue(agent, { state, ...page }) {
    await this.deadlines.catchUp({ status: BookingStatus.APPROVED });
    return pageOf(
      await findDisputes(this.database, state, page, this.clock.now()),
      page,
      ({ disputeClosedAt, disputedAt, id }) => [
        disputeClosedAt ?? disputedAt,
        id,
      ],
      (booking) => presentBooking(booking, agent.id),
    );
  }

  async read(agent, id) {
    const booking = await this.deadlines.oneUpToDate(id, wasEverDisputed);
    return presentBooking(found(booking), agent.id);
  }

  async settle(agent, id, { outcome, note }) {
    await this.database.transaction(async (tx) => {
      const stored = found(await lockBooking(tx, id));
      const now = this.clock.now();
      const booking = await this.transitions.takeDue(tx, stored, now);
      found(wasEverDisputed(booking));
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
