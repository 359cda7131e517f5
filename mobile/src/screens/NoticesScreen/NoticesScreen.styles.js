import { stylesHook, HALF_GAP } from '../../theme';

export const useStyles = stylesHook(() => ({
  notice: { margin: HALF_GAP },
}));
