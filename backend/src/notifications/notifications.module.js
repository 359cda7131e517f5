import { Module } from '@nestjs/common';
import { RealtimeModule } from '../realtime/realtime.module.js';
import { NoticeSenderService } from './notice-sender.service.js';
import { NoticesController } from './notices.controller.js';
import { NoticesService } from './notices.service.js';

@Module({
  imports: [RealtimeModule],
  controllers: [NoticesController],
  providers: [NoticesService, NoticeSenderService],
  exports: [NoticesService],
})
export class NotificationsModule {}
