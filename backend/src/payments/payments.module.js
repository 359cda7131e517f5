import { Module } from '@nestjs/common';
import { NotificationsModule } from '../notifications/notifications.module.js';
import { EarningsController } from './earnings.controller.js';
import { EarningsService } from './earnings.service.js';
import { MoneyMovesService } from './money-moves.service.js';
import { MoveRetriesService } from './move-retries.service.js';
import { PayoutSetupService } from './payout-setup.service.js';
import { PayoutsController } from './payouts.controller.js';
import { StuckPaymentsController } from './stuck-payments.controller.js';

@Module({
  imports: [NotificationsModule],
  controllers: [EarningsController, PayoutsController, StuckPaymentsController],
  providers: [
    EarningsService,
    MoneyMovesService,
    MoveRetriesService,
    PayoutSetupService,
  ],
  exports: [MoneyMovesService, MoveRetriesService, PayoutSetupService],
})
export class PaymentsModule {}
