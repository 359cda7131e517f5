import { SEARCH_PILL } from '../../components/items/search-pill';
import { GUTTER, HALF_GAP, RADIUS, raised, stylesHook } from '../../theme';

export const useStyles = stylesHook((colors) => ({
  search: {
    ...raised(colors, RADIUS.pill),
    ...SEARCH_PILL,
    flexDirection: 'row',
    alignItems: 'center',
    flex: 1,
    marginRight: 4,
  },
  searchRow: { marginLeft: GUTTER, marginRight: 8, marginBottom: 4 },
  note: { margin: HALF_GAP },
}));
