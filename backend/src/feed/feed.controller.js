import { Bind, Controller, Dependencies, Get } from '@nestjs/common';
import { ApiOperation } from '@nestjs/swagger';
import { CheckedQuery, Member } from '../common/route-decorators.js';
import { FeedQuery, PriceGuideQuery } from './dto/feed.dto.js';
import { Feed } from './feed.service.js';

@Controller('api')
@Dependencies(Feed)
export class FeedController {
  constructor(feed) {
    this.feed = feed;
  }

  @Get('items')
  @ApiOperation({
    summary:
      'Cards near a point, nearest first. correctedQuery names the words used if q was misspelt',
  })
  @Bind(Member(), CheckedQuery(FeedQuery))
  page(member, query) {
    return this.feed.page(member, query);
  }

  @Get('price-guide')
  @ApiOperation({
    summary:
      'The middle range of nearby prices: { low, high }, null with fewer than five items',
  })
  @Bind(CheckedQuery(PriceGuideQuery))
  priceGuide(query) {
    return this.feed.priceGuide(query);
  }
}
