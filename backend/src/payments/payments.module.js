import { Module } from '@nestjs/common';
import { NotificationsModule } from '../notifications/notifications.module.js';
import { MoneyMoves } from './money-moves.service.js';
import { MoveRetriesService } from './move-retries.service.js';
import { PayoutSetup } from './payout-setup.service.js';
import { PayoutsController } from './payouts.controller.js';
import { StuckPaymentsController } from './stuck-payments.controller.js';

@Module({
  imports: [NotificationsModule],
  controllers: [PayoutsController, StuckPaymentsController],
  providers: [MoneyMoves, MoveRetriesService, PayoutSetup],
  exports: [MoneyMoves, MoveRetriesService, PayoutSetup],
})
export class PaymentsModule {}
