import { SocketEvent } from '@nearlend/rules/vocabulary';
import { Dependencies, Injectable } from '@nestjs/common';
import { Clock } from '../common/clock.js';
import { found } from '../common/refusal.js';
import { Database } from '../database/database.js';
import { pageOf } from '../database/paging.js';
import { PhotoLinksService } from '../media/photo-links.service.js';
import { RealtimeGateway } from '../realtime/realtime.gateway.js';
import { presentSeat } from './chat.presenter.js';
import {
  findInbox,
  findSeat,
  lockSeat,
  recountUnread,
} from './chat.queries.js';

/** A member's chats, and how much of each is unread. */
@Injectable()
@Dependencies(Database, Clock, PhotoLinksService, RealtimeGateway)
export class InboxService {
  constructor(database, clock, links, realtime) {
    this.database = database;
    this.clock = clock;
    this.realtime = realtime;
    this.present = (seat) => presentSeat(seat, links);
  }

  async list({ id }, query) {
    const now = this.clock.now();
    const { seats, unreadTotal } = await findInbox(
      this.database,
      id,
      query,
      now,
    );
    const cursorOf = ({ activeAt, chatId }) => [activeAt, chatId];
    return { ...pageOf(seats, query, cursorOf, this.present), unreadTotal };
  }

  async one({ id }, chatId) {
    const seat = await findSeat(this.database, chatId, id, this.clock.now());
    return this.present(found(seat));
  }

  /** Up to the message at `position`, or else all of the chat. */
  async markRead({ id: userId }, { chatId, position }) {
    const { parties } = await this.database.transaction(async (tx) => {
      const seat = found(await lockSeat(tx, chatId, userId));
      recountUnread(tx, chatId, userId, position);
      return seat;
    });
    const read = { chatId, userId };
    this.realtime.emit(parties, SocketEvent.READ, read);
    return read;
  }
}
