import { stylesHook } from '../../theme';

export const useStyles = stylesHook(() => ({
  advice: { marginHorizontal: 8 },
  chatTags: { position: 'absolute', top: -6, right: 10, pointerEvents: 'none' },
}));
