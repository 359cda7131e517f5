import { Module } from '@nestjs/common';
import { BookingsModule } from '../bookings/bookings.module.js';
import { MediaModule } from '../media/media.module.js';
import { NotificationsModule } from '../notifications/notifications.module.js';
import { ClaimDesk } from './claim-desk.service.js';
import { ClaimsController } from './claims.controller.js';
import { Claims } from './claims.service.js';

@Module({
  imports: [BookingsModule, MediaModule, NotificationsModule],
  controllers: [ClaimsController],
  providers: [Claims, ClaimDesk],
  exports: [ClaimDesk],
})
export class ClaimsModule {}
