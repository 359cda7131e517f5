import { Module } from '@nestjs/common';
import { APP_FILTER, APP_GUARD, APP_PIPE } from '@nestjs/core';
import { AccessGuard } from './accounts/access.guard.js';
import { AccountsModule } from './accounts/accounts.module.js';
import { AlertsModule } from './alerts/alerts.module.js';
import { BookingsModule } from './bookings/bookings.module.js';
import { ChatModule } from './chat/chat.module.js';
import { ClaimsModule } from './claims/claims.module.js';
import { FeedModule } from './feed/feed.module.js';
import { CapacityGuard } from './http/capacity.guard.js';
import { DiskSpaceService } from './http/disk-space.service.js';
import { VALIDATION_PIPE } from './http/dto.js';
import { ErrorFilter } from './http/error.filter.js';
import { IdempotencyInterceptor } from './http/idempotency.interceptor.js';
import { RateLimitsService } from './http/rate-limits.service.js';
import { StatusController } from './http/status.controller.js';
import { ItemsModule } from './items/items.module.js';
import { JobsModule } from './jobs/jobs.module.js';
import { ListingsModule } from './listings/listings.module.js';
import { MediaModule } from './media/media.module.js';
import { ModerationModule } from './moderation/moderation.module.js';
import { NotificationsModule } from './notifications/notifications.module.js';
import { OwnDataModule } from './own-data/own-data.module.js';
import { PaymentsModule } from './payments/payments.module.js';
import { RealtimeModule } from './realtime/realtime.module.js';
import { ReviewsModule } from './reviews/reviews.module.js';
import { UsersModule } from './users/users.module.js';

@Module({})
class FoundationModule {}

@Module({
  imports: [
    // Routes are tried in order, and the feed is called most.
    FeedModule,
    AccountsModule,
    AlertsModule,
    BookingsModule,
    ChatModule,
    ClaimsModule,
    ItemsModule,
    JobsModule,
    ListingsModule,
    MediaModule,
    ModerationModule,
    NotificationsModule,
    OwnDataModule,
    PaymentsModule,
    RealtimeModule,
    ReviewsModule,
    UsersModule,
  ],
  controllers: [StatusController],
  providers: [
    // Guards run in order, and the first finds out who is calling.
    { provide: APP_GUARD, useClass: AccessGuard },
    { provide: APP_GUARD, useClass: CapacityGuard },
    { provide: APP_PIPE, useValue: VALIDATION_PIPE },
    { provide: APP_FILTER, useClass: ErrorFilter },
  ],
})
export class AppModule {
  /** `parts` pairs tokens with what was opened before the app: the database, the clock and so on. */
  static around(parts) {
    const providers = [
      ...parts.map(([provide, useValue]) => ({ provide, useValue })),
      RateLimitsService,
      DiskSpaceService,
      IdempotencyInterceptor,
    ];
    return {
      module: AppModule,
      imports: [
        {
          module: FoundationModule,
          global: true,
          providers,
          exports: providers,
        },
      ],
    };
  }
}
