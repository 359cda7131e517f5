import { partyOf } from '@nearlend/rules/booking-flow';
import { claimRefusal, dueBy } from '@nearlend/rules/claims';
import { ClaimStatus, ClaimType, Role } from '@nearlend/rules/vocabulary';
import { Dependencies, Injectable } from '@nestjs/common';
import { presentBooking } from '../bookings/booking.presenter.js';
import {
  findBooking,
  lockBooking,
  lockWithItem,
} from '../bookings/bookings.queries.js';
import { BookingsService } from '../bookings/bookings.service.js';
import { TransitionsService } from '../bookings/transitions.service.js';
import { Clock } from '../common/clock.js';
import { found, refuseIf } from '../common/refusal.js';
import { Database } from '../database/database.js';
import { findItemRow } from '../items/items.queries.js';
import { ListingsService } from '../listings/listings.service.js';
import { attachPhotos } from '../media/attach-photos.js';
import { PhotoLinksService } from '../media/photo-links.service.js';
import { NoticesService } from '../notifications/notices.service.js';
import { forParties } from './claim-notices.js';
import { presentClaim } from './claim.presenter.js';
import { findClaim, findClaimsBy, insertClaim } from './claims.queries.js';

/** Filing and reading claims. `ClaimDeskService` is the agents' side. */
@Injectable()
@Dependencies(
  Database,
  Clock,
  BookingsService,
  TransitionsService,
  ListingsService,
  PhotoLinksService,
  NoticesService,
)
export class ClaimsService {
  constructor(
    database,
    clock,
    bookings,
    transitions,
    listings,
    links,
    notices,
  ) {
    this.database = database;
    this.clock = clock;
    this.bookings = bookings;
    this.transitions = transitions;
    this.listings = listings;
    this.links = links;
    this.notices = notices;
  }

  async file(member, id, bookingId, { type, description, photoUrls = [] }) {
    const pausesItem = type === ClaimType.NOT_RETURNED;
    await this.bookings.whileHolding(
      member,
      bookingId,
      async (tx, { booking, party, now }) => {
        const ownClaims = await findClaimsBy(tx, bookingId, member.id);
        if (ownClaims.some((claim) => claim.id === id)) return;
        refuseIf(claimRefusal({ booking, party, type, ownClaims, now }));

        const photos = await attachPhotos(tx, {
          ownerId: member.id,
          field: 'photoUrls',
          urls: photoUrls,
          restricted: true,
        });
        const claim = {
          id,
          bookingId,
          type,
          description,
          filerId: member.id,
          status: ClaimStatus.OPEN,
          filedAt: now,
          dueBy: dueBy(now),
        };
        insertClaim(tx, claim, photos);
        this.transitions.update(tx, booking, {
          openClaims: booking.openClaims + 1,
        });
        if (pausesItem) await this.listings.pause(tx, booking.itemId);
        const notice = { event: 'claim_filed', claimId: id };
        this.notices.raise(tx, forParties(booking, notice, member.id));
        await this.notices.tellAgents(tx, booking, notice);
      },
      pausesItem ? lockWithItem : lockBooking,
    );
    return this.read(member, id);
  }

  async read(member, id) {
    const { database, clock } = this;
    const claim = found(await findClaim(database, id));
    const booking = await findBooking(database, claim.bookingId, clock.now());
    const party = partyOf(booking, member.id);
    found(party || member.role === Role.AGENT);
    return {
      ...presentClaim(claim, this.links),
      booking: presentBooking(booking, member.id),
      condition: booking.condition,
      worth: party ? null : booking.worth,
      presentWorth: party
        ? null
        : (await findItemRow(database, booking.itemId)).worth,
    };
  }
}
