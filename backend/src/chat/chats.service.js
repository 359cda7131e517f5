import { isUnderWay } from '@nearlend/rules/booking-flow';
import { REFUSALS } from '@nearlend/rules/refusals';
import { SocketEvent } from '@nearlend/rules/vocabulary';
import { Dependencies, Injectable } from '@nestjs/common';
import { BookingsService } from '../bookings/bookings.service.js';
import { found, invalidFields, Refusal } from '../common/refusal.js';
import { Database } from '../database/database.js';
import { findPage } from '../database/paging.js';
import { attachPhotos } from '../media/attach-photos.js';
import { PhotoLinksService } from '../media/photo-links.service.js';
import { RealtimeGateway } from '../realtime/realtime.gateway.js';
import { presentMessage } from './chat.presenter.js';

@Injectable()
@Dependencies(Database, BookingsService, PhotoLinksService, RealtimeGateway)
export class ChatsService {
  constructor(database, bookings, links, realtime) {
    this.database = database;
    this.seats = database.client.chatSeat;
    this.bookings = bookings;
    this.links = links;
    this.realtime = realtime;
  }

  /** Newest first, or oldest first from `since`, which is how a reconnect catches up. */
  async messages(member, chatId, query) {
    found(await this.seats.count({ where: { chatId, userId: member.id } }));
    const { since, before } = query;
    const list = {
      where: {
        chatId,
        sentAt: since && { gte: since },
        position: before && { lt: before },
      },
      by: ['sentAt', 'position'],
      direction: since ? 'asc' : 'desc',
    };
    return findPage(this.database.client.message, list, query, (message) =>
      presentMessage(message, this.links),
    );
  }

  async send(member, { chatId, clientId, body = '', mediaUrl }) {
    if (!body && !mediaUrl) throw invalidFields({ body: 'Enter a message.' });
    return this.bookings.whileHolding(
      member,
      chatId,
      async (tx, { booking, now }) => {
        found(booking.chatId);
        const resent = await tx.message.findFirst({
          where: { chatId, authorId: member.id, clientId },
        });
        if (resent) return presentMessage(resent, this.links);
        if (!isUnderWay(booking)) throw new Refusal(REFUSALS.CHAT_READ_ONLY);

        const [photo] = await attachPhotos(tx, {
          ownerId: member.id,
          field: 'mediaUrl',
          urls: mediaUrl ? [mediaUrl] : [],
          restricted: true,
        });
        const message = presentMessage(
          await append(
            tx,
            {
              chatId,
              authorId: member.id,
              clientId,
              body,
              photoId: photo?.id ?? null,
            },
            now,
          ),
          this.links,
        );
        this.database.afterCommit(tx, () =>
          this.realtime.emit(
            [booking.borrowerId, booking.lenderId],
            SocketEvent.NEW,
            message,
          ),
        );
        return message;
      },
    );
  }
}

// Within a chat `sentAt` never goes back, even if servers' clocks differ, so catching up by it misses nothing.
async function append(tx, message, now) {
  const { chatId, authorId, clientId, body, photoId } = message;
  const [stored] = await tx.$queryRaw`
    WITH last AS (
      SELECT position, sent_at FROM messages WHERE chat_id = ${chatId}::uuid ORDER BY position DESC LIMIT 1
    ), added AS (
      INSERT INTO messages (id, chat_id, position, author_id, client_id, body, photo_id, sent_at)
      SELECT gen_random_uuid(), ${chatId}::uuid, coalesce(max(position), 0) + 1, ${authorId}::uuid, ${clientId}, ${body},
             ${photoId}::uuid, greatest(max(sent_at), ${now}::timestamptz)
      FROM last RETURNING id, position, sent_at
    ), seats AS (
      UPDATE chat_seats SET last_message_id = added.id, active_at = added.sent_at, unread = unread + (user_id <> ${authorId}::uuid)::int
      FROM added WHERE chat_id = ${chatId}::uuid
    )
    SELECT id::text, position, sent_at AS "sentAt" FROM added`;
  return { ...message, ...stored };
}
