import { isUnderWay, otherParty, partyOf } from '@nearlend/rules/booking-flow';
import { REFUSALS } from '@nearlend/rules/refusals';
import { SocketEvent } from '@nearlend/rules/vocabulary';
import { Dependencies, Injectable } from '@nestjs/common';
import { Bookings } from '../bookings/bookings.service.js';
import { standingAt } from '../bookings/held-dates.js';
import { Clock } from '../common/clock.js';
import { findPage } from '../common/paging.js';
import { found, invalidFields, Refusal } from '../common/refusal.js';
import { Database } from '../database/database.js';
import { attachPhotos } from '../media/attach-photos.js';
import { PhotoLinks } from '../media/photo-links.service.js';
import { cardPath } from '../media/photo-paths.js';
import { Realtime } from '../realtime/realtime.service.js';
import { presentUser } from '../users/user.presenter.js';

@Injectable()
@Dependencies(Database, Clock, Bookings, PhotoLinks, Realtime)
export class Chats {
  constructor(database, clock, bookings, links, realtime) {
    this.database = database;
    this.seats = database.client.chatSeat;
    this.clock = clock;
    this.bookings = bookings;
    this.links = links;
    this.realtime = realtime;
  }

  presentMessage({ photoId, ...message }) {
    return {
      ...message,
      mediaUrl: photoId && this.links.restrictedUrl(photoId),
    };
  }

  presentSeat({ chatId, userId, booking, unread, lastMessage, activeAt }) {
    return {
      id: chatId,
      bookingId: booking.id,
      title: booking.title,
      cardUrl: cardPath({ id: booking.coverPhotoId }),
      otherParty: presentUser(booking[otherParty(partyOf(booking, userId))]),
      readOnly: !isUnderWay(standingAt(booking, this.clock.now())),
      unreadCount: unread,
      lastMessage: lastMessage && this.presentMessage(lastMessage),
      activeAt,
    };
  }

  async inbox({ id: userId }, query) {
    const include = {
      lastMessage: true,
      booking: { include: { borrower: true, lender: true } },
    };
    const page = await findPage(
      this.seats,
      { where: { userId }, include, by: ['activeAt', 'chatId'] },
      query,
      (seat) => this.presentSeat(seat),
    );
    const { rows } = await this.database.prepared(
      'SELECT coalesce(sum(unread), 0)::int AS total FROM (SELECT unread FROM chat_seats WHERE user_id = $1 AND unread > 0 LIMIT 100) seats',
      [userId],
    );
    return { ...page, unreadTotal: rows[0].total };
  }

  /** Newest first, or oldest first from `since`, which is how a reconnect catches up. */
  async messages(member, chatId, query) {
    found(await this.seats.count({ where: { chatId, userId: member.id } }));
    const { since } = query;
    const list = {
      where: { chatId, sentAt: since && { gte: since } },
      by: ['sentAt', 'position'],
      direction: since ? 'asc' : 'desc',
    };
    return findPage(this.database.client.message, list, query, (message) =>
      this.presentMessage(message),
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
        if (resent) return this.presentMessage(resent);
        if (!isUnderWay(booking)) throw new Refusal(REFUSALS.CHAT_READ_ONLY);

        const [photo] = await attachPhotos(tx, {
          ownerId: member.id,
          field: 'mediaUrl',
          urls: mediaUrl ? [mediaUrl] : [],
          restricted: true,
        });
        const message = this.presentMessage(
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

  async markRead(member, { chatId }) {
    const [seat] = await this.seats.updateManyAndReturn({
      where: { chatId, userId: member.id },
      data: { unread: 0 },
      include: { booking: true },
    });
    const { borrowerId, lenderId } = found(seat).booking;
    const read = { chatId, userId: member.id };
    this.realtime.emit([borrowerId, lenderId], SocketEvent.READ, read);
    return read;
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
