import { isUnderWay } from '@nearlend/rules/booking-flow';
import { REFUSALS } from '@nearlend/rules/refusals';
import { SocketEvent } from '@nearlend/rules/vocabulary';
import { Dependencies, Injectable } from '@nestjs/common';
import { BookingsService } from '../bookings/bookings.service.js';
import { found, invalidFields, Refusal } from '../common/refusal.js';
import { Database } from '../database/database.js';
import { attachPhotos } from '../media/attach-photos.js';
import { PhotoLinksService } from '../media/photo-links.service.js';
import { RealtimeGateway } from '../realtime/realtime.gateway.js';
import { presentMessage } from './chat.presenter.js';
import {
  appendMessage,
  findMessages,
  findSentBefore,
  hasSeat,
} from './chat.queries.js';

@Injectable()
@Dependencies(Database, BookingsService, PhotoLinksService, RealtimeGateway)
export class ChatsService {
  constructor(database, bookings, links, realtime) {
    this.database = database;
    this.bookings = bookings;
    this.links = links;
    this.realtime = realtime;
  }

  /** Newest first, or oldest first from `since`, which is how a reconnect catches up. */
  async messages(member, chatId, query) {
    found(await hasSeat(this.database, chatId, member.id));
    return findMessages(this.database, chatId, query, (message) =>
      presentMessage(message, this.links),
    );
  }

  async send(member, { chatId, clientId, body = '', mediaUrl }) {
    if (!body && !mediaUrl) throw invalidFields({ body: 'Enter a message.' });
    const draft = { chatId, authorId: member.id, clientId, body, mediaUrl };
    return this.bookings.whileHolding(
      member,
      chatId,
      async (tx, { booking, now }) => {
        found(booking.chatId);
        const added = isUnderWay(booking) && (await append(tx, draft, now));
        const stored = added || (await findSentBefore(tx, draft));
        if (!stored) throw new Refusal(REFUSALS.CHAT_READ_ONLY);

        const message = presentMessage(stored, this.links);
        const parties = [booking.borrowerId, booking.lenderId];
        if (added)
          tx.afterCommit(() =>
            this.realtime.emit(parties, SocketEvent.NEW, message),
          );
        return message;
      },
    );
  }
}

async function append(tx, { mediaUrl, ...draft }, now) {
  const [photo] = await attachPhotos(tx, {
    ownerId: draft.authorId,
    field: 'mediaUrl',
    urls: mediaUrl ? [mediaUrl] : [],
    restricted: true,
  });
  return appendMessage(tx, { ...draft, photoId: photo?.id }, now);
}
