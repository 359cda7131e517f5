import { Dependencies, Injectable } from '@nestjs/common';
import { Clock } from '../common/clock.js';
import { Database } from '../database/database.js';
import { findPage } from '../database/paging.js';
import { NoticeSenderService } from './notice-sender.service.js';

const presentNotice = ({ userId, ...notice }) => notice;

@Injectable()
@Dependencies(Database, Clock, NoticeSenderService)
export class NoticesService {
  constructor(database, clock, sender) {
    this.database = database;
    this.notices = database.client.notice;
    this.clock = clock;
    this.sender = sender;
  }

  /** Stored with the change that they report, so that whoever is away reads them later. */
  async raise(tx, notices) {
    const createdAt = this.clock.now();
    const rows = await tx.notice.createManyAndReturn({
      data: notices.map((notice) => ({ ...notice, createdAt })),
    });
    this.database.afterCommit(tx, () => {
      for (const row of rows) this.sender.send(row.userId, presentNotice(row));
    });
  }

  async list({ id: userId }, query) {
    const page = await findPage(
      this.notices,
      { where: { userId } },
      query,
      presentNotice,
    );
    return {
      ...page,
      unseen: await this.notices.count({ where: { userId, seen: false } }),
    };
  }

  async markSeen({ id: userId }, { until, bookingId, ids }) {
    await this.notices.updateMany({
      where: {
        userId,
        bookingId,
        id: ids && { in: ids },
        seen: false,
        createdAt: { lte: until },
      },
      data: { seen: true },
    });
  }
}
