import { stylesHook, RADIUS } from '../../theme';

export const useStyles = stylesHook(() => ({
  star: { padding: 8, borderRadius: RADIUS.pill },
}));
