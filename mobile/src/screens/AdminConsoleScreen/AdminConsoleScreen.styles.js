import { stylesHook } from '../../theme';

export const useStyles = stylesHook((colors) => ({
  queue: { width: 380, paddingTop: 10 },
  entry: { margin: 6 },
  openEntry: { borderColor: colors.primary },
}));
