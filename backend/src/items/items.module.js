import { Module } from '@nestjs/common';
import { ItemsController } from './items.controller.js';
import { ItemsService } from './items.service.js';
import { SavedItemsController } from './saved-items.controller.js';
import { SavedItemsService } from './saved-items.service.js';

@Module({
  controllers: [ItemsController, SavedItemsController],
  providers: [ItemsService, SavedItemsService],
})
export class ItemsModule {}
