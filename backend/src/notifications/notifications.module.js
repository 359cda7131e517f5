import { Module } from '@nestjs/common';
import { RealtimeModule } from '../realtime/realtime.module.js';
import { NoticeSender } from './notice-sender.js';
import { NoticesController } from './notices.controller.js';
import { Notices } from './notices.service.js';

@Module({
  imports: [RealtimeModule],
  controllers: [NoticesController],
  providers: [Notices, NoticeSender],
  exports: [Notices],
})
export class NotificationsModule {}
