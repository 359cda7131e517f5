import {
  nobodyConfirmedHandover,
  UPCOMING_STATUSES,
} from '@nearlend/rules/booking-flow';
import { Dependencies, Injectable } from '@nestjs/common';
import { Clock } from '../common/clock.js';
import { AUTHORIZING } from './authorizing.js';
import { findHeldBy, lockBooking, updateBooking } from './bookings.queries.js';
import { SettlementService } from './settlement.service.js';
import { TransitionsService } from './transitions.service.js';

/** Cancels, with all the money back, the bookings whose handover nobody has confirmed. */
@Injectable()
@Dependencies(Clock, TransitionsService, SettlementService)
export class CallOffsService {
  constructor(clock, transitions, settlement) {
    this.clock = clock;
    this.transitions = transitions;
    this.settlement = settlement;
  }

  /** Marks those of a `memberId` or an `itemId`. The mark is a deadline, so one that waits for the provider is cancelled once that answers. */
  async callOff(tx, whose) {
    const { transitions } = this;
    for (const { id } of await findHeldBy(tx, whose)) {
      const stored = await lockBooking(tx, id);
      const now = this.clock.now();
      const booking = stored && (await transitions.takeDue(tx, stored, now));
      const mark = { calledOffAt: now };
      if (booking?.status === AUTHORIZING) updateBooking(tx, id, mark);
      else if (
        UPCOMING_STATUSES.includes(booking?.status) &&
        nobodyConfirmedHandover(booking)
      )
        await transitions.takeDue(
          tx,
          transitions.update(tx, booking, mark),
          now,
        );
      tx.afterCommit(() => this.settlement.startPaying(id));
    }
  }
}
