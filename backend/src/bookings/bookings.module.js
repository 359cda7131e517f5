import { Module } from '@nestjs/common';
import { NotificationsModule } from '../notifications/notifications.module.js';
import { PaymentsModule } from '../payments/payments.module.js';
import { BookingActions } from './booking-actions.service.js';
import { BookingsController } from './bookings.controller.js';
import { Bookings } from './bookings.service.js';
import { Requests } from './requests.service.js';
import { Settlement } from './settlement.service.js';
import { Transitions } from './transitions.service.js';

@Module({
  imports: [PaymentsModule, NotificationsModule],
  controllers: [BookingsController],
  providers: [Bookings, Requests, BookingActions, Transitions, Settlement],
  exports: [Bookings, Transitions, Settlement],
})
export class BookingsModule {}
