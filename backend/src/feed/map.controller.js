import { Controller, Dependencies, Get } from '@nestjs/common';
import { ApiOperation } from '@nestjs/swagger';
import { MapService } from './map.service.js';

@Controller('api')
@Dependencies(MapService)
export class MapController {
  constructor(map) {
    this.map = map;
  }

  @Get('map-start')
  @ApiOperation({
    summary:
      'Where most items are, as the public point of one of them: { lat, lng }, both null with no items',
  })
  start() {
    return this.map.start();
  }
}
