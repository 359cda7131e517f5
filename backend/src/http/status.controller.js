import { Controller, Dependencies, Get } from '@nestjs/common';
import { ApiOkResponse, ApiOperation } from '@nestjs/swagger';
import { Settings } from '../common/settings.js';
import { Database } from '../database/database.js';
import { DiskSpaceService } from './disk-space.service.js';
import { ping } from './http.queries.js';
import { Open } from './route-decorators.js';
import { HealthAnswer, InstallationAnswer } from './status-answer.dto.js';

@Controller('api')
@Dependencies(Database, Settings, DiskSpaceService)
export class StatusController {
  constructor(database, settings, disk) {
    this.database = database;
    this.settings = settings;
    this.disk = disk;
  }

  @Get('health')
  @Open()
  @ApiOperation({
    summary:
      'Answers 200 while the server has disk space and can reach its database',
  })
  @ApiOkResponse({ type: HealthAnswer })
  async health() {
    this.disk.checkHealth();
    await ping(this.database);
    return { status: 'ok' };
  }

  @Get('installation')
  @Open()
  @ApiOperation({ summary: 'The currency and map tiles of this installation' })
  @ApiOkResponse({ type: InstallationAnswer })
  installation() {
    const { currency, mapTileUrl, mapAttribution, demo, sampleSignIns } =
      this.settings;
    return { currency, mapTileUrl, mapAttribution, demo, sampleSignIns };
  }
}
