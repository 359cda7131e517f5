import { Bind, Controller, Dependencies, Get } from '@nestjs/common';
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
import { Post } from '../http/write-routes.js';
import {
  FiledReportAnswer,
  ModerationAnswer,
  ReportAnswer,
  ReportPageAnswer,
} from './dto/moderation-answer.dto.js';
import { ModerationDto, ReportDto } from './dto/moderation.dto.js';
import { ModerationService } from './moderation.service.js';
import { ReportsService } from './reports.service.js';

@Controller('api')
@Dependencies(ReportsService, ModerationService)
export class ModerationController {
  constructor(reports, moderation) {
    this.reports = reports;
    this.moderation = moderation;
  }

  @Post('reports')
  @ApiOperation({
    summary: 'Report an item, a member, a review or a chat of yours',
  })
  @ApiCreatedResponse({ type: FiledReportAnswer })
  @Bind(Member(), WriteId(), CheckedBody(ReportDto))
  file(member, id, body) {
    return this.reports.file(member, id, body);
  }

  @Get('agent/reports')
  @AgentsOnly()
  @ApiOperation({
    summary: 'Reports: open ones oldest first, or closed ones latest first',
  })
  @ApiOkResponse({ type: ReportPageAnswer })
  @Bind(Member(), CheckedQuery(QueueQuery))
  queue(agent, query) {
    return this.reports.queue(agent, query);
  }

  @Get('agent/reports/:id')
  @AgentsOnly()
  @ApiOperation({ summary: 'A report' })
  @ApiOkResponse({ type: ReportAnswer })
  @Bind(Member(), PathId())
  read(agent, { id }) {
    return this.reports.read(agent, id);
  }

  @Post('agent/moderations')
  @AgentsOnly()
  @ApiOperation({
    summary:
      'Dismiss a report, remove an item or a review, or suspend or restore a member',
  })
  @ApiCreatedResponse({ type: ModerationAnswer })
  @Bind(Member(), WriteId(), CheckedBody(ModerationDto))
  take(agent, id, body) {
    return this.moderation.take(agent, id, body);
  }
}
