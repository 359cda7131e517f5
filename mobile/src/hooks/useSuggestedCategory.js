import { skipToken } from '@reduxjs/toolkit/query';
import { searchCalls } from '../api/search';
import { titleSoFar } from '../services/listing/suggest-category';
import { useDebounced } from './useDebounced';

const PAUSE_MS = 300;

const { useQuery, useQueryState } = searchCalls.endpoints.categorySuggestion;

/** The title as it was at the last pause in typing. */
export const useSettledTitle = (typed) =>
  useDebounced(titleSoFar(typed), PAUSE_MS);

/** While the answer for this very title `isAwaited`, the last one stays, so that the tiles do not flicker. */
export function useSuggestedCategory(typed) {
  const title = titleSoFar(typed);
  const { data: last, isError } = useQuery(useSettledTitle(typed) || skipToken);
  const { currentData: exact } = useQueryState(title || skipToken);
  if (!title) return { category: undefined, isAwaited: false };
  const answer = exact ?? (isError ? undefined : last);
  return { category: answer?.category ?? undefined, isAwaited: !exact };
}
