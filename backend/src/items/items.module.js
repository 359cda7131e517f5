import { Module } from '@nestjs/common';
import { SearchModule } from '../search/search.module.js';
import { ItemsController } from './items.controller.js';
import { Items } from './items.service.js';
import { Listings } from './listings.service.js';

@Module({
  imports: [SearchModule],
  controllers: [ItemsController],
  providers: [Items, Listings],
  exports: [Listings],
})
export class ItemsModule {}
