import { column, stylesHook, WIDTH } from '../../theme';

export const useStyles = stylesHook((colors) => ({
  panes: column(WIDTH.wide),
  queue: { width: 380, paddingTop: 10 },
  entry: { margin: 6 },
  openEntry: { borderColor: colors.primary },
}));
