import { transitionBy } from '@nearlend/rules/booking-flow';
import { distanceKm } from '@nearlend/rules/geography';
import { Party } from '@nearlend/rules/vocabulary';
import { Dependencies, Injectable } from '@nestjs/common';
import { Clock } from '../common/clock.js';
import { ListingsService } from '../listings/listings.service.js';
import { findApproved, lockBooking } from './bookings.queries.js';
import { TransitionsService } from './transitions.service.js';

/** An item's pin is the meetup spot of its bookings, so their borrowers hear when it moves. */
@Injectable()
@Dependencies(Clock, TransitionsService, ListingsService)
export class MeetupSpotsService {
  constructor(clock, transitions, listings) {
    this.clock = clock;
    this.transitions = transitions;
    listings.onPinMoved((...change) => this.tellBorrowers(...change));
  }

  async tellBorrowers(tx, before, after) {
    for (const { id } of await findApproved(tx, after.id)) {
      const stored = await lockBooking(tx, id);
      const at = this.clock.now();
      const booking = await this.transitions.takeDue(tx, stored, at);
      const moved = transitionBy('event', 'spot_moved', booking);
      if (!moved) continue;
      await this.transitions.take(tx, booking, moved, {
        party: Party.LENDER,
        at,
        km: distanceKm(before, after),
      });
    }
  }
}
