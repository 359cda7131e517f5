import { Module } from '@nestjs/common';
import { ListingsModule } from '../listings/listings.module.js';
import { NotificationsModule } from '../notifications/notifications.module.js';
import { PaymentsModule } from '../payments/payments.module.js';
import { RealtimeModule } from '../realtime/realtime.module.js';
import { BookingActionsService } from './booking-actions.service.js';
import { BookingsController } from './bookings.controller.js';
import { BookingsService } from './bookings.service.js';
import { CallOffsService } from './call-offs.service.js';
import { DeadlinesService } from './deadlines.service.js';
import { DisputesController } from './disputes.controller.js';
import { DisputesService } from './disputes.service.js';
import { MeetupSpotsService } from './meetup-spots.service.js';
import { ProviderAnswersService } from './provider-answers.service.js';
import { RequestsService } from './requests.service.js';
import { SettlementService } from './settlement.service.js';
import { TransitionsService } from './transitions.service.js';

@Module({
  imports: [
    ListingsModule,
    PaymentsModule,
    NotificationsModule,
    RealtimeModule,
  ],
  controllers: [BookingsController, DisputesController],
  providers: [
    BookingsService,
    RequestsService,
    BookingActionsService,
    TransitionsService,
    SettlementService,
    DeadlinesService,
    DisputesService,
    CallOffsService,
    MeetupSpotsService,
    ProviderAnswersService,
  ],
  exports: [
    BookingsService,
    TransitionsService,
    CallOffsService,
    DeadlinesService,
  ],
})
export class BookingsModule {}
