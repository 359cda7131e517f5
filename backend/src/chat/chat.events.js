import { SocketEvent } from '@nearlend/rules/vocabulary';
import { Dependencies, Injectable } from '@nestjs/common';
import { createValidationPipe } from '../common/dto.js';
import { checkShape } from '../common/json-body.js';
import { RateLimits } from '../common/rate-limits.js';
import { Chats } from './chats.service.js';
import { MessageDto, ReadDto } from './dto/chat.dto.js';

/** The socket events that members may send. `admit` runs on arrival, and `handle` in turn. */
@Injectable()
@Dependencies(Chats, RateLimits)
export class ChatEvents {
  constructor(chats, rateLimits) {
    const pipe = createValidationPipe();
    const event = (rate, metatype, run) => ({
      admit: (member) => rateLimits.spend(rate, member.id),
      async handle(member, payload) {
        checkShape(payload);
        return run(
          member,
          await pipe.transform(payload, { type: 'body', metatype }),
        );
      },
    });
    this.byName = {
      [SocketEvent.SEND]: event(
        'messagesByMember',
        MessageDto,
        (member, message) => chats.send(member, message),
      ),
      [SocketEvent.READ]: event('readsByMember', ReadDto, (member, read) =>
        chats.markRead(member, read),
      ),
    };
  }
}
