import { category } from '@nearlend/rules/fields';
import { answerOf, orNull } from '../../http/answers.js';

export const CategorySuggestionAnswer = answerOf(
  'CategorySuggestion',
  'The category, or null if the title points to none',
  {
    category: orNull(category),
  },
);
