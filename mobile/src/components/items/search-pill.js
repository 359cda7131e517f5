import { raised, RADIUS, stylesHook } from '../../theme';

export const SEARCH_PROMPT = 'Search drills, kayaks, tents…';

export const useSearchPill = stylesHook((colors) => ({
  pill: {
    ...raised(colors, RADIUS.pill),
    minHeight: 52,
    paddingLeft: 18,
    paddingRight: 4,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 10,
  },
}));
