import { Bind, Controller, Dependencies, Get } from '@nestjs/common';
import { ApiOkResponse, ApiOperation } from '@nestjs/swagger';
import { CheckedQuery, Member } from '../http/route-decorators.js';
import {
  CardPageAnswer,
  PriceGuideAnswer,
  SuggestionsAnswer,
} from './dto/feed-answer.dto.js';
import {
  FeedQuery,
  PriceGuideQuery,
  SuggestionsQuery,
} from './dto/feed.dto.js';
import { FeedService } from './feed.service.js';
import { PriceGuideService } from './price-guide.service.js';
import { SuggestionsService } from './suggestions.service.js';

@Controller('api')
@Dependencies(FeedService, SuggestionsService, PriceGuideService)
export class FeedController {
  constructor(feed, suggestions, prices) {
    this.feed = feed;
    this.suggestions = suggestions;
    this.prices = prices;
  }

  @Get('items')
  @ApiOperation({
    summary:
      'Cards near a point: full matches nearest first, or with sort=best all matches best first',
  })
  @ApiOkResponse({ type: CardPageAnswer })
  @Bind(Member(), CheckedQuery(FeedQuery))
  page(member, query) {
    return this.feed.page(member, query);
  }

  @Get('search-suggestions')
  @ApiOperation({
    summary: 'Ways to finish a search, from items listed nearby',
  })
  @ApiOkResponse({ type: SuggestionsAnswer })
  @Bind(CheckedQuery(SuggestionsQuery))
  async suggest(query) {
    return { suggestions: await this.suggestions.complete(query) };
  }

  @Get('price-guide')
  @ApiOperation({
    summary:
      'The middle range of others’ prices nearby, for the kind of thing in title',
  })
  @ApiOkResponse({ type: PriceGuideAnswer })
  @Bind(Member(), CheckedQuery(PriceGuideQuery))
  priceGuide(member, query) {
    return this.prices.range(member, query);
  }
}
