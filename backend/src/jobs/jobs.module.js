import { Module } from '@nestjs/common';
import { ScheduleModule } from '@nestjs/schedule';
import { TimersService } from './timers.service.js';

@Module({ imports: [ScheduleModule.forRoot()], providers: [TimersService] })
export class JobsModule {}
