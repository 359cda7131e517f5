import { HALF_GAP } from '../../components/ui/PagedList';
import { GUTTER, stylesHook } from '../../theme';

export const useStyles = stylesHook(() => ({
  search: { marginHorizontal: GUTTER, marginBottom: 4 },
  note: { margin: HALF_GAP },
}));
