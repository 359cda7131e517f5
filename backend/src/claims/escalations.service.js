import { ESCALATE_BEFORE_DUE } from '@nearlend/rules/claims';
import { Dependencies, Injectable } from '@nestjs/common';
import { Clock } from '../common/clock.js';
import { Database } from '../database/database.js';
import { NoticesService } from '../notifications/notices.service.js';
import { escalateNext } from './claims.queries.js';

/** Alerts the agents to claims that are nearly due and have no answer. */
@Injectable()
@Dependencies(Database, Clock, NoticesService)
export class EscalationsService {
  constructor(database, clock, notices) {
    this.database = database;
    this.clock = clock;
    this.notices = notices;
  }

  /** The timer. */
  async escalateDue() {
    while (await this.database.transaction((tx) => this.#escalateOne(tx)));
  }

  async #escalateOne(tx) {
    const dueBy = this.clock.after(ESCALATE_BEFORE_DUE);
    const claim = await escalateNext(tx, dueBy, this.clock.now());
    if (!claim) return false;
    await this.notices.tellAgents(tx, claim.booking, {
      event: 'claim_escalated',
      claimId: claim.id,
    });
    return true;
  }
}
