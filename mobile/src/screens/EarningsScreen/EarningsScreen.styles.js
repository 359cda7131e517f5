import { HALF_GAP, stylesHook } from '../../theme';

export const useStyles = stylesHook(() => ({
  block: { margin: HALF_GAP },
  total: { flexGrow: 1, flexBasis: 130 },
  name: { flexGrow: 1, flexBasis: 70 },
  amounts: { marginLeft: 'auto' },
}));
