import { Controller, Dependencies, Get } from '@nestjs/common';
import { ApiOperation } from '@nestjs/swagger';
import { Database } from '../database/database.js';
import { Open } from './route-decorators.js';
import { Settings } from './settings.js';

@Controller('api')
@Dependencies(Database, Settings)
export class StatusController {
  constructor(database, settings) {
    this.database = database;
    this.settings = settings;
  }

  @Get('health')
  @Open()
  @ApiOperation({
    summary: 'Answers 200 while the server can reach its database',
  })
  async health() {
    await this.database.prepared('SELECT 1');
    return { status: 'ok' };
  }

  @Get('installation')
  @Open()
  @ApiOperation({ summary: 'The currency and map tiles of this installation' })
  installation() {
    const { currency, mapTileUrl, mapAttribution, demo } = this.settings;
    return { currency, mapTileUrl, mapAttribution, demo };
  }
}
