import { randomUUID } from 'node:crypto';
import { partyOf } from '@nearlend/rules/booking-flow';
import { Dependencies, Injectable } from '@nestjs/common';
import { Clock } from '../common/clock.js';
import { Database } from '../database/database.js';
import { NoticeMailService } from './notice-mail.service.js';
import { NoticeSenderService } from './notice-sender.service.js';
import { presentNotice } from './notice.presenter.js';
import {
  countUnseen,
  findAgents,
  findNotices,
  insertNotices,
  markNoticesSeen,
} from './notices.queries.js';

@Injectable()
@Dependencies(Database, Clock, NoticeSenderService, NoticeMailService)
export class NoticesService {
  constructor(database, clock, sender, mail) {
    this.mail = mail;
    this.database = database;
    this.clock = clock;
    this.sender = sender;
  }

  /**
   * Each has a `userId`, an `event` with its `details`, and perhaps the user who was its `actor`.
   * They are stored with the change that they report, so that whoever is away reads them later.
   */
  raise(tx, notices) {
    const rows = notices.map((notice) => ({
      id: randomUUID(),
      actorId: notice.actor?.id ?? null,
      details: {},
      bookingId: null,
      claimId: null,
      itemId: null,
      queue: null,
      seen: false,
      createdAt: this.clock.now(),
      mailAt: this.mail.whenToMail(notice),
      ...notice,
    }));
    insertNotices(tx, rows);
    const worded = rows.map((row) => [row.userId, presentNotice(row)]);
    tx.afterCommit(() => {
      for (const [userId, notice] of worded) this.sender.send(userId, notice);
    });
  }

  /** Agents who are a party to the booking cannot act on it, so they are left out. */
  async tellAgents(tx, booking, notice) {
    const agents = await findAgents(tx);
    this.raise(
      tx,
      agents
        .filter(({ id }) => !partyOf(booking, id))
        .map(({ id }) => ({
          ...notice,
          details: { title: booking.title, ...notice.details },
          bookingId: booking.id,
          userId: id,
        })),
    );
  }

  async list({ id }, query) {
    return {
      ...(await findNotices(this.database, id, query, presentNotice)),
      unseen: await countUnseen(this.database, id),
    };
  }

  async markSeen({ id }, which) {
    await markNoticesSeen(this.database, id, which);
  }
}
