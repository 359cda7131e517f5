import { Module } from '@nestjs/common';
import { AccountsModule } from '../accounts/accounts.module.js';
import { BookingsModule } from '../bookings/bookings.module.js';
import { ListingsModule } from '../listings/listings.module.js';
import { NotificationsModule } from '../notifications/notifications.module.js';
import { ModerationController } from './moderation.controller.js';
import { ModerationService } from './moderation.service.js';
import { ReportsService } from './reports.service.js';

@Module({
  imports: [
    AccountsModule,
    BookingsModule,
    ListingsModule,
    NotificationsModule,
  ],
  controllers: [ModerationController],
  providers: [ReportsService, ModerationService],
})
export class ModerationModule {}
