import { Module } from '@nestjs/common';
import { NotificationsModule } from '../notifications/notifications.module.js';
import { MoneyMoves } from './money-moves.service.js';
import { PayoutSetup } from './payout-setup.service.js';
import { PayoutsController } from './payouts.controller.js';

@Module({
  imports: [NotificationsModule],
  controllers: [PayoutsController],
  providers: [MoneyMoves, PayoutSetup],
  exports: [MoneyMoves, PayoutSetup],
})
export class PaymentsModule {}
