import { Module } from '@nestjs/common';
import { AccountsModule } from '../accounts/accounts.module.js';
import { BookingsModule } from '../bookings/bookings.module.js';
import { MediaModule } from '../media/media.module.js';
import { RealtimeModule } from '../realtime/realtime.module.js';
import { ChatGateway } from './chat.gateway.js';
import { ChatsController } from './chats.controller.js';
import { ChatsService } from './chats.service.js';
import { InboxService } from './inbox.service.js';

@Module({
  imports: [AccountsModule, BookingsModule, MediaModule, RealtimeModule],
  controllers: [ChatsController],
  providers: [ChatsService, InboxService, ChatGateway],
})
export class ChatModule {}
