import { Module } from '@nestjs/common';
import { ItemsController } from './items.controller.js';
import { Items } from './items.service.js';
import { Listings } from './listings.service.js';

@Module({ controllers: [ItemsController], providers: [Items, Listings] })
export class ItemsModule {}
