import { SEARCH_PILL } from '../../components/items/search-pill';
import { HALF_GAP } from '../../components/ui/PagedList';
import { GUTTER, RADIUS, raised, stylesHook } from '../../theme';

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
