import { Bind, Controller, Dependencies, Get } from '@nestjs/common';
import { ApiOkResponse, ApiOperation } from '@nestjs/swagger';
import { CheckedQuery, Member } from '../http/route-decorators.js';
import { MapAnswer, MapStartAnswer } from './dto/feed-answer.dto.js';
import { MapQuery } from './dto/feed.dto.js';
import { MapService } from './map.service.js';

@Controller('api')
@Dependencies(MapService)
export class MapController {
  constructor(map) {
    this.map = map;
  }

  @Get('map')
  @ApiOperation({
    summary: 'The full matches within a box, as pins and clusters',
  })
  @ApiOkResponse({ type: MapAnswer })
  @Bind(Member(), CheckedQuery(MapQuery))
  pins(member, query) {
    return this.map.pins(member, query);
  }

  @Get('map-start')
  @ApiOperation({ summary: 'Where most items are' })
  @ApiOkResponse({ type: MapStartAnswer })
  start() {
    return this.map.start();
  }
}
