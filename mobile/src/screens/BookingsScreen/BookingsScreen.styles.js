import { stylesHook, GUTTER, HALF_GAP } from '../../theme';

export const useStyles = stylesHook(() => ({
  sides: { marginHorizontal: GUTTER },
  heading: { margin: HALF_GAP, marginTop: 12 },
  booking: { margin: HALF_GAP },
}));
