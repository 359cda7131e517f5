import { HALF_GAP, stylesHook } from '../../theme';

export const useStyles = stylesHook(() => ({ entry: { margin: HALF_GAP } }));
