import { Bind, Controller, Dependencies, Get, HttpCode } from '@nestjs/common';
import {
  ApiNoContentResponse,
  ApiOkResponse,
  ApiOperation,
} from '@nestjs/swagger';
import { PageQuery } from '../http/page.dto.js';
import { CheckedBody, CheckedQuery, Member } from '../http/route-decorators.js';
import { Post } from '../http/write-routes.js';
import { NoticePageAnswer } from './dto/notice-answer.dto.js';
import { SeenDto } from './dto/notice.dto.js';
import { NoticesService } from './notices.service.js';

@Controller('api/notices')
@Dependencies(NoticesService)
export class NoticesController {
  constructor(notices) {
    this.notices = notices;
  }

  @Get()
  @ApiOperation({
    summary: 'Your notices, newest first, and the number unseen',
  })
  @ApiOkResponse({ type: NoticePageAnswer })
  @Bind(Member(), CheckedQuery(PageQuery))
  list(member, query) {
    return this.notices.list(member, query);
  }

  @Post('seen')
  @HttpCode(204)
  @ApiOperation({
    summary:
      'Mark your notices up to a time as seen, or only those about one booking, or with the given ids',
  })
  @ApiNoContentResponse({ description: 'Marked as seen' })
  @Bind(Member(), CheckedBody(SeenDto))
  markSeen(member, body) {
    return this.notices.markSeen(member, body);
  }
}
