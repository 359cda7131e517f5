import { Controller, Dependencies, Get } from '@nestjs/common';
import { ApiOkResponse, ApiOperation } from '@nestjs/swagger';
import pick from 'lodash/pick.js';
import { Settings } from '../common/settings.js';
import { Database } from '../database/database.js';
import { DiskSpaceService } from './disk-space.service.js';
import { ping } from './http.queries.js';
import { MAP_FILE } from './map-file.js';
import { Open } from './route-decorators.js';
import { HealthAnswer, InstallationAnswer } from './status-answer.dto.js';

const SHOWN = [
  'currency',
  'mapTileUrl',
  'mapAttribution',
  'contactEmail',
  'termsUrl',
  'privacyUrl',
  'demo',
  'sampleSignIns',
];

@Controller('api')
@Dependencies(Database, Settings, DiskSpaceService, MAP_FILE)
export class StatusController {
  constructor(database, settings, disk, mapFile) {
    this.mapFile = mapFile;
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
  @ApiOperation({ summary: 'The currency, map and links of this installation' })
  @ApiOkResponse({ type: InstallationAnswer })
  installation() {
    return {
      ...pick(this.settings, SHOWN),
      mapFile: this.mapFile?.shown ?? null,
      sendsEmail: Boolean(this.settings.mail),
    };
  }
}
