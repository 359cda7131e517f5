import { GUTTER, stylesHook } from '../../theme';

export const useStyles = stylesHook((colors) => ({
  bar: {
    paddingLeft: 6,
    paddingRight: GUTTER,
    paddingTop: 12,
    paddingBottom: 8,
  },
  pill: { flex: 1, borderColor: colors.primary },
  note: { margin: 6 },
  partialHeading: { marginHorizontal: 6, marginTop: 16, marginBottom: 4 },
}));
