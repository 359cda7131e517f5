import { SEARCH_PILL } from '../../components/items/search-pill';
import { GUTTER, HALF_GAP, RADIUS, raised, stylesHook } from '../../theme';

export const useStyles = stylesHook((colors) => ({
  search: {
    ...raised(colors, RADIUS.pill),
    ...SEARCH_PILL,
    flexDirection: 'row',
    alignItems: 'center',
    marginHorizontal: GUTTER,
    marginBottom: 4,
  },
  note: { margin: HALF_GAP },
}));
