import { LIMITS } from '@nearlend/rules/limits';
import { searchCalls } from '../../api/search';

/** A title as far as the server reads it. */
export const titleSoFar = (title = '') =>
  [...title.trim()].slice(0, LIMITS.searchText).join('');

/** The category that a title points to, or undefined. Rejects if the server cannot say. */
export const suggestCategory = (title) => async (dispatch) => {
  const { initiate } = searchCalls.endpoints.categorySuggestion;
  const asking = dispatch(initiate(titleSoFar(title), { subscribe: false }));
  return (await asking.unwrap()).category ?? undefined;
};
