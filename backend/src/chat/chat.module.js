import { Module } from '@nestjs/common';
import { BookingsModule } from '../bookings/bookings.module.js';
import { MediaModule } from '../media/media.module.js';
import { RealtimeModule } from '../realtime/realtime.module.js';
import { ChatEvents } from './chat.events.js';
import { ChatsController } from './chats.controller.js';
import { Chats } from './chats.service.js';
import { InboxService } from './inbox.service.js';

@Module({
  imports: [BookingsModule, MediaModule, RealtimeModule],
  controllers: [ChatsController],
  providers: [Chats, InboxService, ChatEvents],
})
export class ChatModule {}
