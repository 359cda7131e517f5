import { Module } from '@nestjs/common';
import { RealtimeModule } from '../realtime/realtime.module.js';
import { BlocksController } from './blocks.controller.js';
import { BlocksService } from './blocks.service.js';
import { UsersController } from './users.controller.js';
import { UsersService } from './users.service.js';

@Module({
  imports: [RealtimeModule],
  controllers: [UsersController, BlocksController],
  providers: [UsersService, BlocksService],
})
export class UsersModule {}
