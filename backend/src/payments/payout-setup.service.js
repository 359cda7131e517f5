import { MINUTE } from '@nearlend/rules/time';
import { Dependencies, Injectable } from '@nestjs/common';
import { Clock } from '../common/clock.js';
import { digest, randomToken } from '../common/secrets.js';
import { Database } from '../database/database.js';
import { NoticesService } from '../notifications/notices.service.js';
import { findUser, updateUser } from '../users/users.queries.js';
import {
  deleteExpiredLinks,
  findPayoutLink,
  insertPayoutLink,
  spendPayoutLink,
} from './payments.queries.js';

export const LINK_LIFETIME = 15 * MINUTE;

/** The local provider's onboarding: a single-use page that enables payouts. */
@Injectable()
@Dependencies(Database, Clock, NoticesService)
export class PayoutSetupService {
  constructor(database, clock, notices) {
    this.database = database;
    this.clock = clock;
    this.notices = notices;
  }

  async createLink(member, origin) {
    const token = randomToken();
    await insertPayoutLink(this.database, {
      tokenHash: digest(token),
      userId: member.id,
      expiresAt: this.clock.after(LINK_LIFETIME),
    });
    return { url: `${origin}/payouts/${token}` };
  }

  async userOf(token) {
    const { database, clock } = this;
    const link = await findPayoutLink(database, digest(token), clock.now());
    return link && findUser(database, link.userId);
  }

  /** False if the link is spent or has expired. */
  complete(token) {
    return this.database.transaction(async (tx) => {
      const link = await spendPayoutLink(tx, digest(token), this.clock.now());
      if (!link) return false;
      const { userId } = link;
      updateUser(tx, userId, payoutAccountFor(userId));
      this.notices.raise(tx, [{ userId, event: 'payouts_set_up', seen: true }]);
      return true;
    });
  }

  forgetExpired() {
    return deleteExpiredLinks(this.database, this.clock.now());
  }
}

export const payoutAccountFor = (userId) => ({
  payoutsEnabled: true,
  payoutAccountId: `local_${userId}`,
});
