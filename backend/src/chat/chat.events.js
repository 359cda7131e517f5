import { SocketEvent } from '@nearlend/rules/vocabulary';
import { Dependencies, Injectable } from '@nestjs/common';
import { checked } from '../common/dto.js';
import { checkShape } from '../common/json-body.js';
import { RateLimits } from '../common/rate-limits.js';
import { Chats } from './chats.service.js';
import { MessageDto, ReadDto } from './dto/chat.dto.js';
import { InboxService } from './inbox.service.js';

/** The socket events that members may send. `admit` runs on arrival, and `handle` in turn. */
@Injectable()
@Dependencies(Chats, InboxService, RateLimits)
export class ChatEvents {
  constructor(chats, inbox, rateLimits) {
    const event = (rate, Dto, run) => ({
      admit: (member) => rateLimits.spend(rate, member.id),
      async handle(member, payload) {
        checkShape(payload);
        return run(member, checked(Dto, payload));
      },
    });
    this.byName = {
      [SocketEvent.SEND]: event(
        'messagesByMember',
        MessageDto,
        (member, message) => chats.send(member, message),
      ),
      [SocketEvent.READ]: event('readsByMember', ReadDto, (member, read) =>
        inbox.markRead(member, read),
      ),
    };
  }
}
