import { stylesHook } from '../../theme';

export const useStyles = stylesHook(() => ({
  calendar: { paddingVertical: 8 },
}));
