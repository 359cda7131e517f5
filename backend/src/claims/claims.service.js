import { partyOf } from '@nearlend/rules/booking-flow';
import { claimRefusal, dueBy } from '@nearlend/rules/claims';
import { ClaimStatus, ClaimType, Role } from '@nearlend/rules/vocabulary';
import { Dependencies, Injectable } from '@nestjs/common';
import {
  BOOKING_PARTS,
  presentBooking,
} from '../bookings/booking.presenter.js';
import { BookingsService } from '../bookings/bookings.service.js';
import { TransitionsService } from '../bookings/transitions.service.js';
import { found, refuseIf } from '../common/refusal.js';
import { Database } from '../database/database.js';
import { ListingsService } from '../listings/listings.service.js';
import { attachPhotos } from '../media/attach-photos.js';
import { PhotoLinksService } from '../media/photo-links.service.js';
import { forAgents } from '../notifications/for-agents.js';
import { NoticesService } from '../notifications/notices.service.js';
import { forParties } from './claim-notices.js';
import { CLAIM_PARTS, presentClaim } from './claim.presenter.js';

/** Filing and reading claims. `ClaimDeskService` is the agents' side. */
@Injectable()
@Dependencies(
  Database,
  BookingsService,
  TransitionsService,
  ListingsService,
  PhotoLinksService,
  NoticesService,
)
export class ClaimsService {
  constructor(database, bookings, transitions, listings, links, notices) {
    this.database = database;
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
        const ownClaims = await tx.claim.findMany({
          where: { bookingId, filerId: member.id },
        });
        if (ownClaims.some((claim) => claim.id === id)) return;
        refuseIf(claimRefusal({ booking, party, type, ownClaims, now }));

        const photos = await attachPhotos(tx, {
          ownerId: member.id,
          field: 'photoUrls',
          urls: photoUrls,
          restricted: true,
        });
        const claim = await tx.claim.create({
          data: {
            id,
            bookingId,
            type,
            description,
            filerId: member.id,
            status: ClaimStatus.OPEN,
            filedAt: now,
            dueBy: dueBy(now),
            photos: {
              create: photos.map((photo, position) => ({
                photoId: photo.id,
                position,
              })),
            },
          },
          include: { booking: true },
        });
        await this.transitions.update(tx, booking, {
          openClaims: booking.openClaims + 1,
        });
        if (pausesItem) await this.listings.pause(tx, booking.itemId);
        const body = `A claim was filed about “${booking.title}”.`;
        await this.notices.raise(tx, [
          ...forParties(claim, body, member.id),
          ...(await forAgents(tx, booking, { claimId: id, body })),
        ]);
      },
      { withItem: pausesItem },
    );
    return this.read(member, id);
  }

  async read(member, id) {
    const include = { ...CLAIM_PARTS, booking: { include: BOOKING_PARTS } };
    const claim = found(
      await this.database.client.claim.findUnique({ where: { id }, include }),
    );
    found(member.role === Role.AGENT || partyOf(claim.booking, member.id));
    return {
      ...presentClaim(claim, this.links),
      booking: presentBooking(claim.booking, member.id),
    };
  }
}
