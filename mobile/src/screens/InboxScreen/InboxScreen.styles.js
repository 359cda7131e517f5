import { stylesHook, HALF_GAP } from '../../theme';

export const useStyles = stylesHook(() => ({
  thread: { margin: HALF_GAP, padding: 12 },
}));
