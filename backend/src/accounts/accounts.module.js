import { Module } from '@nestjs/common';
import { JwtModule } from '@nestjs/jwt';
import { RealtimeModule } from '../realtime/realtime.module.js';
import { AccountsController } from './accounts.controller.js';
import { AccountsService } from './accounts.service.js';
import { OneTimeCodesService } from './one-time-codes.service.js';
import { SessionsGateway } from './sessions.gateway.js';
import { SessionsService } from './sessions.service.js';

@Module({
  imports: [JwtModule.register({}), RealtimeModule],
  controllers: [AccountsController],
  providers: [
    AccountsService,
    SessionsService,
    OneTimeCodesService,
    SessionsGateway,
  ],
  exports: [SessionsService],
})
export class AccountsModule {}
