import { Bind, Controller, Dependencies, Get } from '@nestjs/common';
import { ApiOperation } from '@nestjs/swagger';
import { PageQuery } from '../common/page.dto.js';
import { CheckedQuery, Member, PathId } from '../common/route-decorators.js';
import { Chats } from './chats.service.js';
import { MessagesQuery } from './dto/chat.dto.js';

@Controller('api/chats')
@Dependencies(Chats)
export class ChatsController {
  constructor(chats) {
    this.chats = chats;
  }

  @Get()
  @ApiOperation({
    summary:
      'Your chats, most recently active first. unreadTotal counts up to 100 chats',
  })
  @Bind(Member(), CheckedQuery(PageQuery))
  inbox(member, query) {
    return this.chats.inbox(member, query);
  }

  @Get(':id/messages')
  @ApiOperation({
    summary: 'Messages, newest first, or oldest first from since (inclusive)',
  })
  @Bind(Member(), PathId(), CheckedQuery(MessagesQuery))
  messages(member, { id }, query) {
    return this.chats.messages(member, id, query);
  }
}
