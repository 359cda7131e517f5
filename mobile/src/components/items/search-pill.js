/* The button on Feed and the box on Search look like one pill. */

export const SEARCH_PROMPT = 'Search drills, tents…';

export const SEARCH_PILL = {
  minHeight: 52,
  paddingLeft: 18,
  paddingRight: 4,
  gap: 10,
};
