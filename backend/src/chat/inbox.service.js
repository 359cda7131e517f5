import { SocketEvent } from '@nearlend/rules/vocabulary';
import { Dependencies, Injectable } from '@nestjs/common';
import { Clock } from '../common/clock.js';
import { found } from '../common/refusal.js';
import { Database } from '../database/database.js';
import { findPage } from '../database/paging.js';
import { PhotoLinksService } from '../media/photo-links.service.js';
import { RealtimeGateway } from '../realtime/realtime.gateway.js';
import { presentSeat, SEAT_DETAILS } from './chat.presenter.js';

/** A member's chats, and how much of each is unread. */
@Injectable()
@Dependencies(Database, Clock, PhotoLinksService, RealtimeGateway)
export class InboxService {
  constructor(database, clock, links, realtime) {
    this.database = database;
    this.seats = database.client.chatSeat;
    this.realtime = realtime;
    this.present = (seat) => presentSeat(seat, links, clock.now());
  }

  async list({ id: userId }, query) {
    const list = {
      where: { userId, booking: query.only && { holding: true } },
      include: SEAT_DETAILS,
      by: ['activeAt', 'chatId'],
    };
    const page = await findPage(this.seats, list, query, this.present);
    const { rows } = await this.database.prepared(
      'SELECT coalesce(sum(unread), 0)::int AS total FROM (SELECT unread FROM chat_seats WHERE user_id = $1 AND unread > 0 LIMIT 100) seats',
      [userId],
    );
    return { ...page, unreadTotal: rows[0].total };
  }

  async one({ id: userId }, chatId) {
    const seat = await this.seats.findFirst({
      where: { chatId, userId },
      include: SEAT_DETAILS,
    });
    return this.present(found(seat));
  }

  /** Up to the message at `position`, or else all of the chat. */
  async markRead({ id: userId }, { chatId, position }) {
    const where = { chatId, userId };
    const { booking } = await this.database.transaction(async (tx) => {
      // Holding the seat first means that the count cannot miss a message that is being stored.
      const [seat] = await tx.chatSeat.updateManyAndReturn({
        where,
        data: { unread: { increment: 0 } },
        include: { booking: true },
      });
      const { unread } = found(seat);
      const later = position
        ? await tx.message.count({
            where: {
              chatId,
              authorId: { not: userId },
              position: { gt: position },
            },
          })
        : 0;
      if (later < unread)
        await tx.chatSeat.updateMany({ where, data: { unread: later } });
      return seat;
    });
    const { borrowerId, lenderId } = booking;
    const read = { chatId, userId };
    this.realtime.emit([borrowerId, lenderId], SocketEvent.READ, read);
    return read;
  }
}
