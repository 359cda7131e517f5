import { GUTTER, HALF_GAP, RADIUS, stylesHook, TOUCH } from '../../theme';

export const useStyles = stylesHook((colors) => ({
  row: { margin: HALF_GAP, padding: 12 },
  withMenu: { paddingRight: 2 },
  chosen: { borderColor: colors.primary },
  fills: { flex: 1 },
  state: {
    minHeight: TOUCH,
    justifyContent: 'center',
    marginRight: 10,
    paddingHorizontal: 10,
    borderRadius: RADIUS.field,
  },
  tools: { marginHorizontal: HALF_GAP },
  chips: { marginHorizontal: HALF_GAP - GUTTER },
  finder: { marginTop: HALF_GAP },
  search: { flex: 1 },
  searchInput: { minHeight: TOUCH, paddingTop: 8, paddingBottom: 8 },
  selection: { paddingHorizontal: GUTTER, paddingBottom: 8 },
}));
