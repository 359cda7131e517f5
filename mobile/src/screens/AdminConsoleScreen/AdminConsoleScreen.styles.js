import { column, GUTTER, stylesHook, WIDTH } from '../../theme';

export const useStyles = stylesHook((colors) => ({
  panes: column(WIDTH.wide),
  queue: { width: 380 },
  choices: { marginHorizontal: GUTTER, marginTop: GUTTER },
  entry: { margin: 6 },
  openEntry: { borderColor: colors.primary },
}));
