import { column, GUTTER, HALF_GAP, stylesHook } from '../../theme';

export const useStyles = stylesHook(() => ({
  sides: { ...column(420), paddingHorizontal: GUTTER, marginBottom: HALF_GAP },
  alert: { margin: HALF_GAP, paddingRight: 6 },
}));
