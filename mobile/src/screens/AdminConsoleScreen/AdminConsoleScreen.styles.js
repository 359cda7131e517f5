import { column, GUTTER, HALF_GAP, stylesHook, WIDTH } from '../../theme';

export const useStyles = stylesHook((colors) => ({
  panes: column(WIDTH.wide),
  queue: { width: 380 },
  choices: { marginHorizontal: GUTTER, marginTop: GUTTER },
  entry: { margin: HALF_GAP },
  openEntry: { borderColor: colors.primary },
}));
