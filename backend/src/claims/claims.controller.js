import { Bind, Controller, Dependencies, Get, HttpCode } from '@nestjs/common';
import {
  ApiCreatedResponse,
  ApiOkResponse,
  ApiOperation,
} from '@nestjs/swagger';
import { QueueQuery } from '../bookings/dto/booking.dto.js';
import {
  AgentsOnly,
  CheckedBody,
  CheckedQuery,
  Member,
  PathId,
  WriteId,
} from '../http/route-decorators.js';
import { Patch, Post } from '../http/write-routes.js';
import { ClaimDeskService } from './claim-desk.service.js';
import { ClaimsService } from './claims.service.js';
import { ClaimAnswer, QueuedClaimPageAnswer } from './dto/claim-answer.dto.js';
import {
  ClaimDto,
  OutcomeDto,
  ReplyDto,
  SeverityDto,
} from './dto/claim.dto.js';

@Controller('api')
@Dependencies(ClaimsService, ClaimDeskService)
export class ClaimsController {
  constructor(claims, desk) {
    this.claims = claims;
    this.desk = desk;
  }

  @Post('bookings/:id/claims')
  @ApiOperation({ summary: 'File a claim' })
  @ApiCreatedResponse({ type: ClaimAnswer })
  @Bind(Member(), WriteId(), PathId(), CheckedBody(ClaimDto))
  file(member, claimId, { id }, body) {
    return this.claims.file(member, claimId, id, body);
  }

  @Get('claims/:id')
  @ApiOperation({
    summary: 'A claim with its booking, for its parties and for agents',
  })
  @ApiOkResponse({ type: ClaimAnswer })
  @Bind(Member(), PathId())
  read(member, { id }) {
    return this.claims.read(member, id);
  }

  @Get('agent/claims')
  @AgentsOnly()
  @ApiOperation({
    summary: 'Claims: open ones by dueBy, or closed ones latest first',
  })
  @ApiOkResponse({ type: QueuedClaimPageAnswer })
  @Bind(CheckedQuery(QueueQuery))
  queue(query) {
    return this.desk.queue(query);
  }

  @Patch('agent/claims/:id')
  @AgentsOnly()
  @ApiOperation({ summary: 'Set the severity, and with it dueBy' })
  @ApiOkResponse({ type: ClaimAnswer })
  @Bind(Member(), PathId(), CheckedBody(SeverityDto))
  setSeverity(agent, { id }, body) {
    return this.desk.setSeverity(agent, id, body);
  }

  @Post('agent/claims/:id/replies')
  @AgentsOnly()
  @ApiOperation({ summary: 'Reply to both parties' })
  @ApiCreatedResponse({ type: ClaimAnswer })
  @Bind(Member(), PathId(), WriteId(), CheckedBody(ReplyDto))
  reply(agent, { id }, replyId, body) {
    return this.desk.reply(agent, id, replyId, body);
  }

  @Post('agent/claims/:id/outcome')
  @AgentsOnly()
  @HttpCode(200)
  @ApiOperation({ summary: 'Resolve or reject' })
  @ApiOkResponse({ type: ClaimAnswer })
  @Bind(Member(), PathId(), CheckedBody(OutcomeDto))
  close(agent, { id }, body) {
    return this.desk.close(agent, id, body);
  }
}
