import { SocketEvent } from '@nearlend/rules/vocabulary';
import {
  Bind,
  Dependencies,
  UseFilters,
  UseInterceptors,
  UsePipes,
} from '@nestjs/common';
import {
  ConnectedSocket,
  SubscribeMessage,
  WebSocketGateway,
} from '@nestjs/websockets';
import {
  CountsAgainst,
  SocketEventsInterceptor,
} from '../accounts/socket-events.interceptor.js';
import { VALIDATION_PIPE } from '../http/dto.js';
import { CheckedMessage } from '../http/route-decorators.js';
import { SocketErrorFilter } from '../realtime/socket-error.filter.js';
import { ChatsService } from './chats.service.js';
import { MessageDto, ReadDto } from './dto/chat.dto.js';
import { InboxService } from './inbox.service.js';

@WebSocketGateway()
@UseFilters(SocketErrorFilter)
@UseInterceptors(SocketEventsInterceptor)
@UsePipes(VALIDATION_PIPE)
@Dependencies(ChatsService, InboxService)
export class ChatGateway {
  constructor(chats, inbox) {
    this.chats = chats;
    this.inbox = inbox;
  }

  @SubscribeMessage(SocketEvent.SEND)
  @CountsAgainst('messagesByMember')
  @Bind(ConnectedSocket(), CheckedMessage(MessageDto))
  send({ member }, message) {
    return this.chats.send(member, message);
  }

  @SubscribeMessage(SocketEvent.READ)
  @CountsAgainst('readsByMember')
  @Bind(ConnectedSocket(), CheckedMessage(ReadDto))
  markRead({ member }, read) {
    return this.inbox.markRead(member, read);
  }
}
