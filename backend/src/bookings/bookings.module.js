import { Module } from '@nestjs/common';
import { ItemsModule } from '../items/items.module.js';
import { NotificationsModule } from '../notifications/notifications.module.js';
import { PaymentsModule } from '../payments/payments.module.js';
import { RealtimeModule } from '../realtime/realtime.module.js';
import { BookingActions } from './booking-actions.service.js';
import { BookingsController } from './bookings.controller.js';
import { Bookings } from './bookings.service.js';
import { DeadlinesService } from './deadlines.service.js';
import { DisputesController } from './disputes.controller.js';
import { DisputesService } from './disputes.service.js';
import { MeetupSpotsService } from './meetup-spots.service.js';
import { ProviderAnswersService } from './provider-answers.service.js';
import { Requests } from './requests.service.js';
import { Settlement } from './settlement.service.js';
import { Transitions } from './transitions.service.js';

@Module({
  imports: [ItemsModule, PaymentsModule, NotificationsModule, RealtimeModule],
  controllers: [BookingsController, DisputesController],
  providers: [
    Bookings,
    Requests,
    BookingActions,
    Transitions,
    Settlement,
    DeadlinesService,
    DisputesService,
    MeetupSpotsService,
    ProviderAnswersService,
  ],
  exports: [Bookings, Transitions],
})
export class BookingsModule {}
