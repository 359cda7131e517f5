import { Module } from '@nestjs/common';
import { SearchModule } from '../search/search.module.js';
import { FeedController } from './feed.controller.js';
import { FeedService } from './feed.service.js';
import { MapController } from './map.controller.js';
import { MapService } from './map.service.js';
import { PriceGuideService } from './price-guide.service.js';
import { SimilarItemsService } from './similar-items.service.js';
import { SuggestionsService } from './suggestions.service.js';

@Module({
  imports: [SearchModule],
  controllers: [FeedController, MapController],
  providers: [
    FeedService,
    SuggestionsService,
    PriceGuideService,
    MapService,
    SimilarItemsService,
  ],
})
export class FeedModule {}
