import { stylesHook } from '../../theme';

export const useStyles = stylesHook((colors) => ({
  brand: { marginBottom: 12 },
  icon: {
    width: 76,
    height: 76,
    borderRadius: 22,
    marginBottom: 8,
    backgroundColor: colors.fill,
  },
}));
