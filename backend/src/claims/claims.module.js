import { Module } from '@nestjs/common';
import { BookingsModule } from '../bookings/bookings.module.js';
import { ItemsModule } from '../items/items.module.js';
import { MediaModule } from '../media/media.module.js';
import { NotificationsModule } from '../notifications/notifications.module.js';
import { ClaimDesk } from './claim-desk.service.js';
import { ClaimsController } from './claims.controller.js';
import { Claims } from './claims.service.js';
import { EscalationsService } from './escalations.service.js';

@Module({
  imports: [BookingsModule, ItemsModule, MediaModule, NotificationsModule],
  controllers: [ClaimsController],
  providers: [Claims, ClaimDesk, EscalationsService],
})
export class ClaimsModule {}
