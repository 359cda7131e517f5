import { REFUSALS } from '@nearlend/rules/refusals';
import { Moderation, ReportKind, Role } from '@nearlend/rules/vocabulary';
import { Dependencies, Injectable } from '@nestjs/common';
import { SessionsService } from '../accounts/sessions.service.js';
import { CallOffsService } from '../bookings/call-offs.service.js';
import { Clock } from '../common/clock.js';
import { found, refuseIf } from '../common/refusal.js';
import { Database } from '../database/database.js';
import { ListingsService } from '../listings/listings.service.js';
import { NoticesService } from '../notifications/notices.service.js';
import { removeReview } from '../reviews/reviews.queries.js';
import { lockUser, updateUser } from '../users/users.queries.js';
import {
  closeReports,
  findModeration,
  findReport,
  insertModeration,
} from './moderation.queries.js';
import { findSubject } from './subjects.queries.js';

async function subjectFor(tx, kind, { subjectId, agentId }) {
  const subject = found(await findSubject(tx, kind, subjectId, agentId));
  refuseIf(subject.isOwn && REFUSALS.OWN_REPORT);
  return subject;
}

/** What agents do about reports. Each step is recorded, with its reason. */
@Injectable()
@Dependencies(
  Database,
  Clock,
  NoticesService,
  ListingsService,
  CallOffsService,
  SessionsService,
)
export class ModerationService {
  constructor(database, clock, notices, listings, callOffs, sessions) {
    this.database = database;
    this.clock = clock;
    this.notices = notices;
    this.listings = listings;
    this.callOffs = callOffs;
    this.sessions = sessions;
  }

  /** Each gives the `memberId` whom it concerns, the notice that `tells` somebody the reason, and the reports that it `upholds`. */
  #actions = {
    [Moderation.DISMISS]: async (tx, { subjectId: id, agentId, createdAt }) => {
      const { memberId } = found(await findReport(tx, agentId, id));
      const [userId] = await closeReports(tx, { id }, createdAt);
      refuseIf(!userId && REFUSALS.ALREADY_DONE);
      return { memberId, tells: { userId, event: 'report_dismissed' } };
    },

    [Moderation.REMOVE_ITEM]: async (tx, step) => {
      const { subjectId } = step;
      const subject = await subjectFor(tx, ReportKind.ITEM, step);
      await this.listings.takeDown(tx, subjectId);
      await this.callOffs.callOff(tx, { itemId: subjectId });
      return {
        ...subject,
        tells: { event: 'item_removed' },
        upholds: { subjectId },
      };
    },

    [Moderation.REMOVE_REVIEW]: async (tx, step) => {
      const { subjectId } = step;
      const subject = await subjectFor(tx, ReportKind.REVIEW, step);
      refuseIf(!(await removeReview(tx, subjectId)) && REFUSALS.ALREADY_DONE);
      return {
        ...subject,
        tells: { event: 'review_removed' },
        upholds: { subjectId },
      };
    },

    [Moderation.SUSPEND]: async (tx, step) => {
      const { memberId } = await this.#setSuspension(tx, step, step.reason);
      await this.callOffs.callOff(tx, { memberId });
      await this.sessions.endAllOf(tx, memberId);
      return {
        memberId,
        tells: { event: 'member_suspended' },
        upholds: { memberId },
      };
    },

    [Moderation.RESTORE]: async (tx, step) => ({
      ...(await this.#setSuspension(tx, step, null)),
      tells: { event: 'member_restored' },
    }),
  };

  take(agent, id, input) {
    return this.database.transaction(async (tx) => {
      const earlier = await findModeration(tx, id);
      if (earlier) return earlier;
      const step = {
        ...input,
        id,
        agentId: agent.id,
        createdAt: this.clock.now(),
      };
      const { memberId, title, tells, upholds } = await this.#actions[
        step.action
      ](tx, step);
      const reporters = upholds
        ? await closeReports(tx, upholds, step.createdAt)
        : [];
      this.notices.raise(tx, [
        { userId: memberId, details: { title, reason: step.reason }, ...tells },
        ...reporters.map((userId) => ({ userId, event: 'report_upheld' })),
      ]);
      const record = { ...step, memberId };
      insertModeration(tx, record);
      return record;
    });
  }

  async #setSuspension(tx, step, suspendedFor) {
    const { memberId } = await subjectFor(tx, ReportKind.MEMBER, step);
    const user = await lockUser(tx, memberId);
    refuseIf(user.role === Role.AGENT && REFUSALS.AGENT_STAYS);
    refuseIf(!user.suspendedFor === !suspendedFor && REFUSALS.ALREADY_DONE);
    updateUser(tx, memberId, { suspendedFor });
    await this.listings.holdBack(tx, memberId, Boolean(suspendedFor));
    return { memberId };
  }
}
