import { Bind, Controller, Dependencies, Get } from '@nestjs/common';
import { ApiOkResponse, ApiOperation } from '@nestjs/swagger';
import { CheckedQuery, Member, PathId } from '../http/route-decorators.js';
import {
  CardPageAnswer,
  MatchCountAnswer,
  PriceGuideAnswer,
  SimilarAnswer,
  SuggestionsAnswer,
} from './dto/feed-answer.dto.js';
import {
  FeedQuery,
  MatchCountQuery,
  PriceGuideQuery,
  SimilarQuery,
  SuggestionsQuery,
} from './dto/feed.dto.js';
import { FeedService } from './feed.service.js';
import { PriceGuideService } from './price-guide.service.js';
import { SimilarItemsService } from './similar-items.service.js';
import { SuggestionsService } from './suggestions.service.js';

@Controller('api')
@Dependencies(
  FeedService,
  SuggestionsService,
  PriceGuideService,
  SimilarItemsService,
)
export class FeedController {
  constructor(feed, suggestions, prices, similar) {
    this.similar = similar;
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

  @Get('match-count')
  @ApiOperation({ summary: 'How many full matches a search has, up to a cap' })
  @ApiOkResponse({ type: MatchCountAnswer })
  @Bind(Member(), CheckedQuery(MatchCountQuery))
  countMatches(member, query) {
    return this.feed.countMatches(member, query);
  }

  @Get('items/:id/similar')
  @ApiOperation({
    summary:
      'Others’ items of the same kind, near a point or else near the item',
  })
  @ApiOkResponse({ type: SimilarAnswer })
  @Bind(Member(), PathId(), CheckedQuery(SimilarQuery))
  similarItems(member, { id }, query) {
    return this.similar.near(member, id, query);
  }

  @Get('search-suggestions')
  @ApiOperation({
    summary: 'Ways to finish a search, from items listed nearby',
  })
  @ApiOkResponse({ type: SuggestionsAnswer })
  @Bind(Member(), CheckedQuery(SuggestionsQuery))
  async suggest(member, query) {
    return { suggestions: await this.suggestions.complete(member, query) };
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
