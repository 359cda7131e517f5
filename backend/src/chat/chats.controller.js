import { Bind, Controller, Dependencies, Get } from '@nestjs/common';
import { ApiExtraModels, ApiOkResponse, ApiOperation } from '@nestjs/swagger';
import { CheckedQuery, Member, PathId } from '../http/route-decorators.js';
import { ChatsService } from './chats.service.js';
import {
  ChatAnswer,
  ChatPageAnswer,
  MessagePageAnswer,
  ReadMarkAnswer,
} from './dto/chat-answer.dto.js';
import { InboxQuery, MessagesQuery } from './dto/chat.dto.js';
import { InboxService } from './inbox.service.js';

@Controller('api/chats')
@ApiExtraModels(ReadMarkAnswer)
@Dependencies(ChatsService, InboxService)
export class ChatsController {
  constructor(chats, inbox) {
    this.chats = chats;
    this.inbox = inbox;
  }

  @Get()
  @ApiOperation({ summary: 'Your chats, most recently active first' })
  @ApiOkResponse({ type: ChatPageAnswer })
  @Bind(Member(), CheckedQuery(InboxQuery))
  list(member, query) {
    return this.inbox.list(member, query);
  }

  @Get(':id')
  @ApiOperation({ summary: 'One of your chats, with its unread count' })
  @ApiOkResponse({ type: ChatAnswer })
  @Bind(Member(), PathId())
  one(member, { id }) {
    return this.inbox.one(member, id);
  }

  @Get(':id/messages')
  @ApiOperation({
    summary:
      'Messages, newest first, or oldest first from since (inclusive). before is a position (exclusive)',
  })
  @ApiOkResponse({ type: MessagePageAnswer })
  @Bind(Member(), PathId(), CheckedQuery(MessagesQuery))
  messages(member, { id }, query) {
    return this.chats.messages(member, id, query);
  }
}
