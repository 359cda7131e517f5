import { Module } from '@nestjs/common';
import { JwtModule } from '@nestjs/jwt';
import { RealtimeModule } from '../realtime/realtime.module.js';
import { SendingModule } from '../sending/sending.module.js';
import { AccountsController } from './accounts.controller.js';
import { AccountsService } from './accounts.service.js';
import { OneTimeCodesService } from './one-time-codes.service.js';
import { OwnAccountController } from './own-account.controller.js';
import { OwnAccountService } from './own-account.service.js';
import { SessionsGateway } from './sessions.gateway.js';
import { SessionsService } from './sessions.service.js';

@Module({
  imports: [JwtModule.register({}), RealtimeModule, SendingModule],
  controllers: [AccountsController, OwnAccountController],
  providers: [
    AccountsService,
    SessionsService,
    OneTimeCodesService,
    OwnAccountService,
    SessionsGateway,
  ],
  exports: [SessionsService, OwnAccountService],
})
export class AccountsModule {}
