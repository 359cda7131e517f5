import { ESCALATE_BEFORE_DUE } from '@nearlend/rules/claims';
import { Dependencies, Injectable } from '@nestjs/common';
import { Clock } from '../common/clock.js';
import { Database } from '../database/database.js';
import { forAgents } from '../notifications/for-agents.js';
import { NoticesService } from '../notifications/notices.service.js';

/** Alerts the agents to claims that are nearly due and have no answer. */
@Injectable()
@Dependencies(Database, Clock, NoticesService)
export class EscalationsService {
  constructor(database, clock, notices) {
    this.database = database;
    this.clock = clock;
    this.notices = notices;
  }

  /** The timer. The stamp is set in the statement that finds a claim, so each is escalated once. */
  async escalateDue() {
    const where = {
      closedAt: null,
      answeredAt: null,
      escalatedAt: null,
      dueBy: { lte: this.clock.after(ESCALATE_BEFORE_DUE) },
    };
    for (const { id } of await this.database.client.claim.findMany({
      where,
      select: { id: true },
    })) {
      await this.database.transaction(async (tx) => {
        const [claim] = await tx.claim.updateManyAndReturn({
          where: { ...where, id },
          data: { escalatedAt: this.clock.now() },
          include: { booking: true },
        });
        if (!claim) return;
        await this.notices.raise(
          tx,
          await forAgents(tx, claim.booking, {
            claimId: id,
            body: `Escalated: the claim about “${claim.booking.title}” has no answer yet.`,
          }),
        );
      });
    }
  }
}
