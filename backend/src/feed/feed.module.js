import { Module } from '@nestjs/common';
import { SearchModule } from '../search/search.module.js';
import { FeedController } from './feed.controller.js';
import { FeedService } from './feed.service.js';
import { PriceGuideService } from './price-guide.service.js';
import { SuggestionsService } from './suggestions.service.js';

@Module({
  imports: [SearchModule],
  controllers: [FeedController],
  providers: [FeedService, SuggestionsService, PriceGuideService],
})
export class FeedModule {}
