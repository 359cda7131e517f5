import { HALF_GAP } from '../../components/ui/PagedList';
import { stylesHook } from '../../theme';

export const useStyles = stylesHook(() => ({
  row: { margin: HALF_GAP, padding: 12 },
}));
