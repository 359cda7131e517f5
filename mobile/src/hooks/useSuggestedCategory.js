import { suggestCategory } from '../services/listing/suggest-category';

export const useSuggestedCategory = (title = '') => ({
  category: suggestCategory(title),
});
