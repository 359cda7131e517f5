import { LIMITS } from '@nearlend/rules/limits';
import { REFUSALS } from '@nearlend/rules/refusals';
import { AgentQueue } from '@nearlend/rules/vocabulary';
import { Dependencies, Injectable } from '@nestjs/common';
import isMatch from 'lodash/isMatch.js';
import { Clock } from '../common/clock.js';
import { found, refuseIf } from '../common/refusal.js';
import { Database } from '../database/database.js';
import { pageOf } from '../database/paging.js';
import { findAgents } from '../notifications/notices.queries.js';
import { NoticesService } from '../notifications/notices.service.js';
import { presentUser } from '../users/user.presenter.js';
import { lockUser } from '../users/users.queries.js';
import {
  findOpenReportsBy,
  findReport,
  findReports,
  insertReport,
} from './moderation.queries.js';
import { findSubject } from './subjects.queries.js';

const presentReport = (report) => ({
  ...report,
  reporter: presentUser(report.reporter),
  member: presentUser(report.member),
  history: report.history.map((step) => ({
    ...step,
    createdAt: new Date(step.createdAt),
  })),
});

@Injectable()
@Dependencies(Database, Clock, NoticesService)
export class ReportsService {
  constructor(database, clock, notices) {
    this.database = database;
    this.clock = clock;
    this.notices = notices;
  }

  /** While a member's report of something is open, another gives that one. */
  file({ id: reporterId }, id, { kind, subjectId, reason }) {
    return this.database.transaction(async (tx) => {
      const [, subject, open] = await Promise.all([
        lockUser(tx, reporterId),
        findSubject(tx, kind, subjectId, reporterId),
        findOpenReportsBy(tx, reporterId),
      ]);
      const { isOwn, ...asItReads } = found(subject);
      refuseIf(isOwn && REFUSALS.ONESELF);
      const earlier = open.find((report) =>
        isMatch(report, { kind, subjectId }),
      );
      if (earlier) return earlier;
      refuseIf(open.length >= LIMITS.openReports && REFUSALS.TOO_MANY_REPORTS);

      insertReport(tx, {
        ...asItReads,
        id,
        reporterId,
        kind,
        subjectId,
        reason,
        createdAt: this.clock.now(),
      });
      this.notices.raise(
        tx,
        (await findAgents(tx))
          .filter((agent) => ![reporterId, subject.memberId].includes(agent.id))
          .map((agent) => ({
            userId: agent.id,
            event: 'report_filed',
            details: { kind },
            queue: AgentQueue.REPORTS,
          })),
      );
      return { id, kind, subjectId };
    });
  }

  async queue(agent, { state, ...page }) {
    return pageOf(
      await findReports(this.database, agent.id, state, page),
      page,
      ({ closedAt, createdAt, id }) => [closedAt ?? createdAt, id],
      presentReport,
    );
  }

  async read(agent, id) {
    return presentReport(found(await findReport(this.database, agent.id, id)));
  }
}
