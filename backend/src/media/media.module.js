import { Module } from '@nestjs/common';
import { IncomingFiles } from './incoming-files.js';
import { MediaController } from './media.controller.js';
import { Media } from './media.service.js';
import { PhotoAllowanceService } from './photo-allowance.service.js';
import { PhotoLinks } from './photo-links.service.js';
import { PhotoSweep } from './photo-sweep.service.js';

@Module({
  controllers: [MediaController],
  providers: [
    Media,
    PhotoAllowanceService,
    PhotoLinks,
    PhotoSweep,
    IncomingFiles,
  ],
  exports: [PhotoLinks, PhotoSweep, IncomingFiles],
})
export class MediaModule {}
