import { partyOf } from '@nearlend/rules/booking-flow';
import {
  dueBy,
  ESCALATE_BEFORE_DUE,
  isUndecided,
  RESPONSE_HOURS,
} from '@nearlend/rules/claims';
import { REFUSALS } from '@nearlend/rules/refusals';
import { ClaimStatus, ClaimType, QueueState } from '@nearlend/rules/vocabulary';
import { Dependencies, Injectable } from '@nestjs/common';
import { lockBooking } from '../bookings/bookings.queries.js';
import { TransitionsService } from '../bookings/transitions.service.js';
import { Clock } from '../common/clock.js';
import { found, Refusal } from '../common/refusal.js';
import { Database } from '../database/database.js';
import { PhotoLinksService } from '../media/photo-links.service.js';
import { NoticesService } from '../notifications/notices.service.js';
import { forParties } from './claim-notices.js';
import { presentClaim } from './claim.presenter.js';
import {
  appendReply,
  findClaimRow,
  findQueue,
  updateClaim,
} from './claims.queries.js';
import { ClaimsService } from './claims.service.js';

/** The lender services team's work on claims. */
@Injectable()
@Dependencies(
  Database,
  Clock,
  ClaimsService,
  TransitionsService,
  PhotoLinksService,
  NoticesService,
)
export class ClaimDeskService {
  constructor(database, clock, claims, transitions, links, notices) {
    this.database = database;
    this.clock = clock;
    this.claims = claims;
    this.transitions = transitions;
    this.links = links;
    this.notices = notices;
  }

  queue({ state = QueueState.OPEN, ...page }) {
    return findQueue(this.database, state, page, (claim) =>
      presentClaim(claim, this.links),
    );
  }

  setSeverity(agent, id, { severity }) {
    return this.work(agent, id, (tx, claim, now) => {
      const due = dueBy(claim.filedAt, severity);
      return {
        data: {
          severity,
          dueBy: due,
          status: ClaimStatus.IN_REVIEW,
          // With time to spare again, it is escalated anew before the new deadline.
          ...(due - now > ESCALATE_BEFORE_DUE && { escalatedAt: null }),
        },
        event: 'claim_in_review',
        details: { hours: RESPONSE_HOURS[severity] },
      };
    });
  }

  reply(agent, id, replyId, { body }) {
    return this.work(agent, id, (tx, claim, now) => {
      appendReply(tx, {
        id: replyId,
        claimId: id,
        agentId: agent.id,
        body,
        at: now,
      });
      return {
        data: {
          status: ClaimStatus.IN_REVIEW,
          answeredAt: claim.answeredAt ?? now,
        },
        event: 'claim_replied',
      };
    });
  }

  close(agent, id, { status, resolution }) {
    return this.work(agent, id, (tx, claim, now) => {
      const { booking, type, answeredAt } = claim;
      this.transitions.update(tx, booking, {
        openClaims: booking.openClaims - 1,
        claimClosedAt: now,
        ...(type === ClaimType.NOT_RETURNED &&
          status === ClaimStatus.RESOLVED && { notReturnedUpheld: true }),
      });
      return {
        data: {
          status,
          resolution,
          answeredAt: answeredAt ?? now,
          closedAt: now,
        },
        event: 'claim_closed',
        details: { status },
      };
    });
  }

  /** `change(tx, claim, now)` gives the claim's new `data`, and the `event` and `details` for both parties. */
  async work(agent, id, change) {
    await this.database.transaction(async (tx) => {
      const { bookingId } = found(await findClaimRow(tx, id));
      const booking = await lockBooking(tx, bookingId);
      const claim = { ...(await findClaimRow(tx, id)), booking };
      if (partyOf(booking, agent.id)) throw new Refusal(REFUSALS.OWN_CLAIM);
      if (!isUndecided(claim)) throw new Refusal(REFUSALS.CLAIM_CLOSED);

      const { data, ...notice } = change(tx, claim, this.clock.now());
      updateClaim(tx, id, data);
      this.notices.raise(tx, forParties(booking, { ...notice, claimId: id }));
    });
    return this.claims.read(agent, id);
  }
}
