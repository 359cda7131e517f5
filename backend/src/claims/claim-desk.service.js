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
import { TransitionsService } from '../bookings/transitions.service.js';
import { Clock } from '../common/clock.js';
import { found, Refusal } from '../common/refusal.js';
import { Database, lockRow } from '../database/database.js';
import { findPage } from '../database/paging.js';
import { PhotoLinksService } from '../media/photo-links.service.js';
import { NoticesService } from '../notifications/notices.service.js';
import { forParties } from './claim-notices.js';
import { CLAIM_PARTS, presentClaim } from './claim.presenter.js';
import { ClaimsService } from './claims.service.js';

const QUEUES = {
  [QueueState.OPEN]: {
    where: { closedAt: null },
    by: ['dueBy', 'id'],
    direction: 'asc',
  },
  [QueueState.CLOSED]: {
    where: { closedAt: { not: null } },
    by: ['closedAt', 'id'],
  },
};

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
    const list = { ...QUEUES[state], include: CLAIM_PARTS };
    return findPage(this.database.client.claim, list, page, (claim) =>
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
        news: `is in review, with an answer due within ${RESPONSE_HOURS[severity]} hours of filing`,
      };
    });
  }

  reply(agent, id, replyId, { body }) {
    return this.work(agent, id, async (tx, claim, now) => {
      const reply = {
        id: replyId,
        claimId: id,
        position: claim.replies.length,
        agentId: agent.id,
        body,
        at: now,
      };
      await tx.claimReply.createMany({ data: reply, skipDuplicates: true });
      return {
        data: {
          status: ClaimStatus.IN_REVIEW,
          answeredAt: claim.answeredAt ?? now,
        },
        news: 'has a reply from lender services',
      };
    });
  }

  close(agent, id, { status, resolution }) {
    return this.work(agent, id, async (tx, claim, now) => {
      const { booking, type, answeredAt } = claim;
      await this.transitions.update(tx, booking, {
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
        news: `was ${status}`,
      };
    });
  }

  /** `change(tx, claim, now)` gives the claim's new `data`, and the `news` for both parties. */
  async work(agent, id, change) {
    await this.database.transaction(async (tx) => {
      const { bookingId } = found(await tx.claim.findUnique({ where: { id } }));
      await lockRow(tx, 'bookings', bookingId);
      const claim = await tx.claim.findUnique({
        where: { id },
        include: CLAIM_PARTS,
      });
      if (partyOf(claim.booking, agent.id))
        throw new Refusal(REFUSALS.OWN_CLAIM);
      if (!isUndecided(claim)) throw new Refusal(REFUSALS.CLAIM_CLOSED);

      const { data, news } = await change(tx, claim, this.clock.now());
      await tx.claim.update({ where: { id }, data });
      await this.notices.raise(
        tx,
        forParties(claim, `The claim about “${claim.booking.title}” ${news}.`),
      );
    });
    return this.claims.read(agent, id);
  }
}
