import { Module } from '@nestjs/common';
import { IncomingFilesService } from './incoming-files.service.js';
import { MediaController } from './media.controller.js';
import { MediaService } from './media.service.js';
import { PhotoAllowanceService } from './photo-allowance.service.js';
import { PhotoLinksService } from './photo-links.service.js';
import { PhotoSweepService } from './photo-sweep.service.js';

@Module({
  controllers: [MediaController],
  providers: [
    MediaService,
    PhotoAllowanceService,
    PhotoLinksService,
    PhotoSweepService,
    IncomingFilesService,
  ],
  exports: [PhotoLinksService, PhotoSweepService, IncomingFilesService],
})
export class MediaModule {}
