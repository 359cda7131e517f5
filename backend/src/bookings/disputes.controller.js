import { Bind, Controller, Dependencies, Get, HttpCode } from '@nestjs/common';
import { ApiOkResponse, ApiOperation } from '@nestjs/swagger';
import {
  AgentsOnly,
  CheckedBody,
  CheckedQuery,
  Member,
  PathId,
} from '../http/route-decorators.js';
import { Post } from '../http/write-routes.js';
import { DisputesService } from './disputes.service.js';
import { BookingAnswer, BookingPageAnswer } from './dto/booking-answer.dto.js';
import { QueueQuery, RulingDto } from './dto/booking.dto.js';

@Controller('api/agent/disputes')
@Dependencies(DisputesService)
export class DisputesController {
  constructor(disputes) {
    this.disputes = disputes;
  }

  @Get()
  @AgentsOnly()
  @ApiOperation({
    summary:
      'Bookings whose handover is disputed: open ones oldest first, or closed ones latest first',
  })
  @ApiOkResponse({ type: BookingPageAnswer })
  @Bind(Member(), CheckedQuery(QueueQuery))
  queue(agent, query) {
    return this.disputes.queue(agent, query);
  }

  @Get(':id')
  @AgentsOnly()
  @ApiOperation({ summary: 'A booking that is or was disputed' })
  @ApiOkResponse({ type: BookingAnswer })
  @Bind(Member(), PathId())
  read(agent, { id }) {
    return this.disputes.read(agent, id);
  }

  @Post(':id/outcome')
  @AgentsOnly()
  @HttpCode(200)
  @ApiOperation({
    summary:
      'Refund all, count it as a late cancel, or find that it was handed over',
  })
  @ApiOkResponse({ type: BookingAnswer })
  @Bind(Member(), PathId(), CheckedBody(RulingDto))
  settle(agent, { id }, body) {
    return this.disputes.settle(agent, id, body);
  }
}
