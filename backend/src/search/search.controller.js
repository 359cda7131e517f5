import { Bind, Controller, Dependencies, Get } from '@nestjs/common';
import { ApiOkResponse, ApiOperation } from '@nestjs/swagger';
import { CheckedQuery } from '../http/route-decorators.js';
import { CategorySuggestionService } from './category-suggestion.service.js';
import { CategorySuggestionAnswer } from './dto/search-answer.dto.js';
import { TitleQuery } from './dto/search.dto.js';

@Controller('api')
@Dependencies(CategorySuggestionService)
export class SearchController {
  constructor(categories) {
    this.categories = categories;
  }

  @Get('category-suggestion')
  @ApiOperation({ summary: 'The category that a title points to' })
  @ApiOkResponse({ type: CategorySuggestionAnswer })
  @Bind(CheckedQuery(TitleQuery))
  async suggestCategory({ title }) {
    return { category: await this.categories.suggest(title) };
  }
}
