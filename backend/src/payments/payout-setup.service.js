import { MINUTE } from '@nearlend/rules/time';
import { Dependencies, Injectable } from '@nestjs/common';
import { Clock } from '../common/clock.js';
import { digest, randomToken } from '../common/secrets.js';
import { Database } from '../database/database.js';
import { NoticesService } from '../notifications/notices.service.js';

const LINK_LIFETIME = 15 * MINUTE;

/** The local provider's onboarding: a single-use page that enables payouts. */
@Injectable()
@Dependencies(Database, Clock, NoticesService)
export class PayoutSetupService {
  constructor(database, clock, notices) {
    this.database = database;
    this.links = database.client.payoutLink;
    this.clock = clock;
    this.notices = notices;
  }

  async createLink(member, origin) {
    const token = randomToken();
    await this.links.create({
      data: {
        tokenHash: digest(token),
        userId: member.id,
        expiresAt: this.clock.after(LINK_LIFETIME),
      },
    });
    return { url: `${origin}/payouts/${token}` };
  }

  async userOf(token) {
    const link = await this.links.findFirst({
      where: { tokenHash: digest(token), expiresAt: { gt: this.clock.now() } },
    });
    return (
      link &&
      this.database.client.user.findUnique({ where: { id: link.userId } })
    );
  }

  /** False if the link is spent or has expired. */
  async complete(token) {
    const user = await this.userOf(token);
    if (!user) return false;
    return this.database.transaction(async (tx) => {
      const { count } = await tx.payoutLink.deleteMany({
        where: { tokenHash: digest(token) },
      });
      if (count === 0) return false;
      await tx.user.update({
        where: { id: user.id },
        data: payoutAccountFor(user.id),
      });
      await this.notices.raise(tx, [
        {
          userId: user.id,
          body: 'Payouts are set up, in test mode.',
          seen: true,
        },
      ]);
      return true;
    });
  }

  async forgetExpired() {
    await this.links.deleteMany({
      where: { expiresAt: { lt: this.clock.now() } },
    });
  }
}

export const payoutAccountFor = (userId) => ({
  payoutsEnabled: true,
  payoutAccountId: `local_${userId}`,
});
