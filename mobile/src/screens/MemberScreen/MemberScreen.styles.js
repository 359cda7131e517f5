import { HALF_GAP, stylesHook } from '../../theme';

export const useStyles = stylesHook(() => ({ about: { margin: HALF_GAP } }));
