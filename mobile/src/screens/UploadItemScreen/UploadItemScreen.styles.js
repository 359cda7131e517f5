import { GUTTER, stylesHook } from '../../theme';

export const useStyles = stylesHook(() => ({
  state: { marginRight: 10 },
  units: { flexGrow: 1 },
  previewCard: { paddingHorizontal: GUTTER },
  previewOpened: { marginTop: GUTTER },
}));
