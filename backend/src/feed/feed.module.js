import { Module } from '@nestjs/common';
import { FeedController } from './feed.controller.js';
import { Feed } from './feed.service.js';

@Module({ controllers: [FeedController], providers: [Feed] })
export class FeedModule {}
