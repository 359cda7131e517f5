import { Module } from '@nestjs/common';
import { ScheduleModule } from '@nestjs/schedule';
import { AccountsModule } from '../accounts/accounts.module.js';
import { BookingsModule } from '../bookings/bookings.module.js';
import { ClaimsModule } from '../claims/claims.module.js';
import { MediaModule } from '../media/media.module.js';
import { PaymentsModule } from '../payments/payments.module.js';
import { Timers } from './timers.service.js';

@Module({
  imports: [
    ScheduleModule.forRoot(),
    AccountsModule,
    BookingsModule,
    ClaimsModule,
    MediaModule,
    PaymentsModule,
  ],
  providers: [Timers],
})
export class TimersModule {}
