import { SEARCH_PILL } from '../../components/items/search-pill';
import { GUTTER, HALF_GAP, RADIUS, stylesHook } from '../../theme';

export const useStyles = stylesHook((colors) => ({
  bar: {
    paddingLeft: 6,
    paddingRight: GUTTER,
    paddingTop: 12,
    paddingBottom: 8,
  },
  pill: { ...SEARCH_PILL, flex: 1 },
  pillOutline: { borderRadius: RADIUS.pill, borderColor: colors.primary },
  pillInput: { minHeight: SEARCH_PILL.minHeight },
  resultsBar: { marginLeft: HALF_GAP },
  note: { margin: HALF_GAP },
  partialHeading: {
    marginHorizontal: HALF_GAP,
    marginTop: 16,
    marginBottom: 4,
  },
  recent: { marginHorizontal: HALF_GAP },
}));
