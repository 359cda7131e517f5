import { stylesHook } from '../../theme';

export const useStyles = stylesHook(() => ({
  advice: { marginHorizontal: 8 },
}));
