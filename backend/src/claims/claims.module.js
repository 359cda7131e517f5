import { Module } from '@nestjs/common';
import { BookingsModule } from '../bookings/bookings.module.js';
import { ListingsModule } from '../listings/listings.module.js';
import { MediaModule } from '../media/media.module.js';
import { NotificationsModule } from '../notifications/notifications.module.js';
import { ClaimDeskService } from './claim-desk.service.js';
import { ClaimsController } from './claims.controller.js';
import { ClaimsService } from './claims.service.js';
import { EscalationsService } from './escalations.service.js';

@Module({
  imports: [BookingsModule, ListingsModule, MediaModule, NotificationsModule],
  controllers: [ClaimsController],
  providers: [ClaimsService, ClaimDeskService, EscalationsService],
})
export class ClaimsModule {}
