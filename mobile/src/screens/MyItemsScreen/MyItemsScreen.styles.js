import { HALF_GAP, stylesHook } from '../../theme';

export const useStyles = stylesHook(() => ({
  row: { margin: HALF_GAP, padding: 12 },
}));
