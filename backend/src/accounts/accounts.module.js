import { Module } from '@nestjs/common';
import { JwtModule } from '@nestjs/jwt';
import { RealtimeModule } from '../realtime/realtime.module.js';
import { AccountsController } from './accounts.controller.js';
import { Accounts } from './accounts.service.js';
import { OneTimeCodes } from './one-time-codes.service.js';
import { Sessions } from './sessions.service.js';

@Module({
  imports: [JwtModule.register({}), RealtimeModule],
  controllers: [AccountsController],
  providers: [Accounts, Sessions, OneTimeCodes],
  exports: [Sessions, OneTimeCodes],
})
export class AccountsModule {}
