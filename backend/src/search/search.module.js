import { Module } from '@nestjs/common';
import { Settings } from '../common/settings.js';
import { CategorySuggestionService } from './category-suggestion.service.js';
import { SearchIndexService } from './search-index.service.js';
import { SearchController } from './search.controller.js';
import { loadVocabulary, Vocabulary } from './vocabulary.js';

@Module({
  controllers: [SearchController],
  providers: [
    { provide: Vocabulary, useFactory: loadVocabulary, inject: [Settings] },
    SearchIndexService,
    CategorySuggestionService,
  ],
  exports: [Vocabulary, SearchIndexService],
})
export class SearchModule {}
