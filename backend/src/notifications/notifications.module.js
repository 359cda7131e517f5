import { Module } from '@nestjs/common';
import { RealtimeModule } from '../realtime/realtime.module.js';
import { SendingModule } from '../sending/sending.module.js';
import { NoticeMailService } from './notice-mail.service.js';
import { NoticeSenderService } from './notice-sender.service.js';
import { NoticesController } from './notices.controller.js';
import { NoticesService } from './notices.service.js';

@Module({
  imports: [RealtimeModule, SendingModule],
  controllers: [NoticesController],
  providers: [NoticesService, NoticeSenderService, NoticeMailService],
  exports: [NoticesService],
})
export class NotificationsModule {}
