import { Bind, Controller, Dependencies, Get } from '@nestjs/common';
import {
  ApiCreatedResponse,
  ApiOkResponse,
  ApiOperation,
} from '@nestjs/swagger';
import { PageQuery } from '../http/page.dto.js';
import {
  CheckedBody,
  CheckedQuery,
  Member,
  PathId,
  WriteId,
} from '../http/route-decorators.js';
import { Delete, Post } from '../http/write-routes.js';
import { AlertsService } from './alerts.service.js';
import {
  AlertAnswer,
  AlertPageAnswer,
  WantedAnswer,
} from './dto/alert-answer.dto.js';
import { AlertDto, WantedQuery } from './dto/alert.dto.js';

@Controller('api')
@Dependencies(AlertsService)
export class AlertsController {
  constructor(alerts) {
    this.alerts = alerts;
  }

  @Post('me/alerts')
  @ApiOperation({
    summary: 'Be told when a full match for a search is published',
  })
  @ApiCreatedResponse({ type: AlertAnswer })
  @Bind(Member(), WriteId(), CheckedBody(AlertDto))
  keep(member, id, body) {
    return this.alerts.keep(member, id, body);
  }

  @Get('me/alerts')
  @ApiOperation({ summary: 'Your alerts, newest first' })
  @ApiOkResponse({ type: AlertPageAnswer })
  @Bind(Member(), CheckedQuery(PageQuery))
  list(member, query) {
    return this.alerts.list(member, query);
  }

  @Delete('me/alerts/:id')
  @ApiOperation({ summary: 'Delete your alert' })
  @ApiOkResponse({ type: AlertAnswer })
  @Bind(Member(), PathId())
  remove(member, { id }) {
    return this.alerts.remove(member, id);
  }

  @Get('wanted')
  @ApiOperation({
    summary: 'What others’ alerts around a point are waiting for',
  })
  @ApiOkResponse({ type: WantedAnswer })
  @Bind(Member(), CheckedQuery(WantedQuery))
  wanted(member, query) {
    return this.alerts.wantedNear(member, query);
  }
}
