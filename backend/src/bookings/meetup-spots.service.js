import { transitionBy } from '@nearlend/rules/booking-flow';
import { distanceKm } from '@nearlend/rules/geography';
import { Party } from '@nearlend/rules/vocabulary';
import { Dependencies, Injectable } from '@nestjs/common';
import { Clock } from '../common/clock.js';
import { lockRow } from '../database/database.js';
import { ListingsService } from '../listings/listings.service.js';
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
    const approved = await tx.booking.findMany({
      where: { itemId: after.id, holding: true, chatId: { not: null } },
      select: { id: true },
    });
    for (const { id } of approved) {
      await lockRow(tx, 'bookings', id);
      const at = this.clock.now();
      const stored = await tx.booking.findUnique({ where: { id } });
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
