import { Controller, Dependencies, Get } from '@nestjs/common';
import { ApiOkResponse, ApiOperation } from '@nestjs/swagger';
import { MapStartAnswer } from './dto/feed-answer.dto.js';
import { MapService } from './map.service.js';

@Controller('api')
@Dependencies(MapService)
export class MapController {
  constructor(map) {
    this.map = map;
  }

  @Get('map-start')
  @ApiOperation({ summary: 'Where most items are' })
  @ApiOkResponse({ type: MapStartAnswer })
  start() {
    return this.map.start();
  }
}
