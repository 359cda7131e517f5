import { stylesHook } from '../../theme';

export const useStyles = stylesHook(() => ({
  calendar: { paddingHorizontal: 10, paddingVertical: 8 },
}));
