import { HALF_GAP, stylesHook } from '../../theme';

export const useStyles = stylesHook(() => ({
  block: { margin: HALF_GAP },
  total: { flexGrow: 1, minWidth: '40%' },
  name: { flexGrow: 1 },
  amounts: { marginLeft: 'auto' },
}));
