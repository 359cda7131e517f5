import { Module } from '@nestjs/common';
import { NotificationsModule } from '../notifications/notifications.module.js';
import { SearchModule } from '../search/search.module.js';
import { AlertsController } from './alerts.controller.js';
import { AlertsService } from './alerts.service.js';
import { MatchingService } from './matching.service.js';

@Module({
  imports: [SearchModule, NotificationsModule],
  controllers: [AlertsController],
  providers: [AlertsService, MatchingService],
})
export class AlertsModule {}
